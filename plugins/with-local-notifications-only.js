const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

function withoutPushRegistration(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      "firebase_messaging_auto_init_enabled",
      "false",
    );
    return modConfig;
  });
}

/** expo-notifications always configures remote push, which the app does not use. */
module.exports = function withLocalNotificationsOnly(config) {
  return withoutPushRegistration(withoutPushEntitlement(config));
};
