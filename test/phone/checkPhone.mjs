import { checkBundles } from './checkBundles.mjs';
import { checkConfiguration } from './checkConfiguration.mjs';

checkConfiguration();
console.log('The resolved iOS and Android configuration is as expected.');
checkBundles();
console.log('The iOS and Android bundles export and contain only release code.');
