const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds, since every notification is local.
 * Mods run in reverse order, so this plugin must be listed before that one.
 */
module.exports = function withoutPushEntitlement(appConfig) {
  return withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
};
