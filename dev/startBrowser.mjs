import { parseArgs } from 'node:util';
import { printTestLogins } from './servers/backend.mjs';
import { startBrowserApp } from './servers/browserApp.mjs';
import { runCommand } from './servers/runCommand.mjs';

const { values } = parseArgs({
  options: { 'guest-only': { type: 'boolean' }, port: { type: 'string', default: '8081' } },
});

await runCommand(async ({ signal }) => {
  console.log('Starting Headland. The first start takes about a minute.');
  const isGuestOnly = values['guest-only'];
  const url = await startBrowserApp({ preferredPort: Number(values.port), isGuestOnly, signal });
  if (!isGuestOnly) printTestLogins();
  console.log(`Headland is running at ${url}. Press Ctrl-C to stop it.`);
});
