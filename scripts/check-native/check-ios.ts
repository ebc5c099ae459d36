import { checkEqual } from "./check-equal";
import { readProjectFile } from "./scratch-project";

function listPlistKeys(plist: string): string[] {
  return [...plist.matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);
}

export function checkIosProject(
  projectRoot: string,
  linkedPackages: string[],
): void {
  const infoPlist = readProjectFile(projectRoot, "ios/Cuelight/Info.plist");
  const entitlements = readProjectFile(
    projectRoot,
    "ios/Cuelight/Cuelight.entitlements",
  );
  const sqliteSource = readProjectFile(
    projectRoot,
    "node_modules/expo-sqlite/ios/SQLiteModule.swift",
  );
  const infoKeys = listPlistKeys(infoPlist);

  checkEqual(
    "ios: registers the cuelight scheme",
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>cuelight</.test(infoPlist),
    true,
  );
  checkEqual(
    "ios: has no entitlements, push included",
    listPlistKeys(entitlements),
    [],
  );
  checkEqual(
    "ios: declares only the development client's permission",
    infoKeys.filter((key) => key.endsWith("UsageDescription")),
    // A build phase of expo-dev-launcher deletes this key from a release.
    ["NSLocalNetworkUsageDescription"],
  );
  checkEqual(
    "ios: permits the background task",
    infoKeys.includes("BGTaskSchedulerPermittedIdentifiers"),
    true,
  );
  checkEqual(
    "ios: adopts the scene life cycle",
    infoKeys.includes("UIApplicationSceneManifest"),
    true,
  );
  checkEqual(
    "ios: expo-sqlite defaults to Documents, which the system backs up",
    sqliteSource.includes(
      'documentDirectory?.appendingPathComponent("SQLite")',
    ),
    true,
  );
  checkEqual(
    "ios: the system's backup includes AsyncStorage",
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/.test(infoPlist),
    true,
  );
  checkEqual(
    "ios: links the billing module",
    linkedPackages.includes("store-billing"),
    true,
  );
}
