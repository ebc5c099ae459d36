import Constants from "expo-constants";

type CrashlyticsPackage = typeof import("@react-native-firebase/crashlytics");

/** Installs Crashlytics' JavaScript error handlers in a build that links Firebase. */
export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.isFirebaseLinked) {
    return;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import throws where Firebase is not linked.
  const crashlytics: CrashlyticsPackage = require("@react-native-firebase/crashlytics");
  crashlytics.getCrashlytics();
}
