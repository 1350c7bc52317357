const {
  withAndroidManifest,
  withEntitlementsPlist,
  AndroidConfig,
} = require('expo/config-plugins');

/**
 * Reminders are local, but expo-notifications prepares for push. This takes that out again.
 * Expo runs the last plugin's changes first, so this one must come before it in the list.
 */
module.exports = function withoutPush(config) {
  config = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  return withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifest;
  });
};
