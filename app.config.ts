import type { ConfigContext, ExpoConfig } from "expo/config";

import { firebaseFiles } from "./plugins/firebase-files";

const MARK_BACKGROUND_COLOR = "#16181B";

const BLOCKED_PERMISSIONS = [
  // The project template, expo-file-system and expo-image. Files come from the system's picker.
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // expo-network, for reading the IP address.
  "android.permission.ACCESS_WIFI_STATE",
  // Gradle dependencies of expo-notifications: push, install referrer and icon badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const REASONS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1"],
  NSPrivacyAccessedAPICategoryFileTimestamp: ["0A2A.1", "3B52.1", "C617.1"],
  NSPrivacyAccessedAPICategoryDiskSpace: ["85F4.1", "E174.1"],
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
};

// Firebase's Swift packages cannot be linked statically, so it comes from CocoaPods.
const FIREBASE_PLUGINS: NonNullable<ExpoConfig["plugins"]> = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
];
const FIREBASE_IOS_BUILD_PROPERTIES = {
  useFrameworks: "static",
  forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"],
};

/** Adds the native build settings to `config`, the owner's values from app.json. */
export default function createConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    icon: "./assets/images/icon.png",
    userInterfaceStyle: "automatic",
    ios: {
      ...config.ios,
      supportsTablet: true,
      googleServicesFile: firebaseFiles?.ios,
      infoPlist: {
        ITSAppUsesNonExemptEncryption: false,
        // AsyncStorage excludes itself from the system's backup by default.
        RCTAsyncStorageExcludeFromBackup: false,
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
          ([category, reasons]) => ({
            NSPrivacyAccessedAPIType: category,
            NSPrivacyAccessedAPITypeReasons: reasons,
          }),
        ),
      },
    },
    android: {
      ...config.android,
      adaptiveIcon: {
        backgroundColor: MARK_BACKGROUND_COLOR,
        foregroundImage: "./assets/images/adaptive-icon-foreground.png",
        monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      },
      allowBackup: true,
      googleServicesFile: firebaseFiles?.android,
      // expo-notifications does not declare it, and schedules inexact alarms without it.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      ["expo-router", { sitemap: false }],
      "expo-background-task",
      "expo-localization",
      "expo-quick-actions",
      "expo-sqlite",
      "expo-status-bar",
      "expo-web-browser",
      ["expo-dev-client", { addGeneratedScheme: false }],
      // Mods run in reverse order, so this must precede expo-notifications.
      "./plugins/with-local-notifications-only",
      [
        "expo-notifications",
        { icon: "./assets/images/notification-icon.png", color: "#FFB340" },
      ],
      [
        "expo-splash-screen",
        {
          image: "./assets/images/splash-icon.png",
          imageWidth: 160,
          backgroundColor: "#ECEEF1",
          dark: { backgroundColor: "#000000" },
        },
      ],
      [
        "expo-build-properties",
        {
          ios: {
            // The iOS 27 SDK requires the scene life cycle.
            enableSceneSupport: true,
            ...(firebaseFiles && FIREBASE_IOS_BUILD_PROPERTIES),
          },
        },
      ],
      ...(firebaseFiles ? FIREBASE_PLUGINS : []),
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { ...config.extra, isFirebaseLinked: firebaseFiles !== null },
  };
}
