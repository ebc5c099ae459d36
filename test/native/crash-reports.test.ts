const CRASHLYTICS_PACKAGE = "@react-native-firebase/crashlytics";

function loadAndStartCrashReports(isFirebaseLinked: boolean): void {
  jest.resetModules();
  jest.doMock("expo-constants", () => ({
    expoConfig: { extra: { isFirebaseLinked } },
  }));
  jest
    .requireActual<typeof import("@/adapters/crash-reports")>(
      "@/adapters/crash-reports",
    )
    .startCrashReports();
}

test("does not load Crashlytics in a build without Firebase", () => {
  const loadPackage = jest.fn();
  jest.doMock(CRASHLYTICS_PACKAGE, loadPackage);

  loadAndStartCrashReports(false);

  expect(loadPackage).not.toHaveBeenCalled();
});

test("starts Crashlytics in a build with Firebase", () => {
  const getCrashlytics = jest.fn();
  jest.doMock(CRASHLYTICS_PACKAGE, () => ({ getCrashlytics }));

  loadAndStartCrashReports(true);

  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});
