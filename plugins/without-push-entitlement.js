const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the iOS push entitlement that expo-notifications adds; local notifications do not need
 * it. Mods run in reverse order, so list this plugin before expo-notifications.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
