const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

function removePushEntitlement(mod) {
  delete mod.modResults['aps-environment'];
  return mod;
}

function removeLiveActivities(mod) {
  delete mod.modResults.NSSupportsLiveActivities;
  delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
  return mod;
}

/**
 * Removes push and Live Activities, which expo-notifications and expo-widgets always declare.
 * Mods run in reverse order of registration, so this plugin must be listed before those two.
 */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withPlugins(config, [
    [withEntitlementsPlist, removePushEntitlement],
    [withInfoPlist, removeLiveActivities],
  ]);
};
