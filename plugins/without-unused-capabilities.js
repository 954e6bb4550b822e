const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks iOS for push and expo-task-manager for background fetch, used or not.
 * This must be the first plugin listed, because plugins edit the native files in reverse order.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};
