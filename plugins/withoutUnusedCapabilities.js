const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes what libraries add for features that the app does not use: expo-notifications' push
 * entitlement and expo-task-manager's background fetch mode. Mods run in reverse order of
 * registration, so this plugin must be listed first.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
