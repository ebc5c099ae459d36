import { existsSync } from "node:fs";
import path from "node:path";

import { AndroidConfig, type AndroidManifest } from "expo/config-plugins";

import { checkEqual } from "./check-equal";

const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.VIBRATE",
];
const BACKUP_ATTRIBUTES = [
  "android:allowBackup",
  "android:dataExtractionRules",
  "android:fullBackupContent",
];

/** Reads the app's manifest, then those of its npm packages. Maven artifacts need Gradle. */
function readManifests(
  projectRoot: string,
  linkedPackages: string[],
): Promise<AndroidManifest[]> {
  const appPath = path.join(
    projectRoot,
    "android/app/src/main/AndroidManifest.xml",
  );
  const libraryPaths = linkedPackages
    .map((name) =>
      path.join(
        projectRoot,
        `node_modules/${name}/android/src/main/AndroidManifest.xml`,
      ),
    )
    .filter(existsSync);
  return Promise.all(
    [appPath, ...libraryPaths].map(
      AndroidConfig.Manifest.readAndroidManifestAsync,
    ),
  );
}

function mergePermissions(manifests: AndroidManifest[]): string[] {
  const declarations = manifests.flatMap(
    ({ manifest }) => manifest["uses-permission"] ?? [],
  );
  const permissions = new Set(declarations.map(({ $ }) => $["android:name"]));
  for (const { $: attributes } of declarations) {
    if (attributes["tools:node"] === "remove") {
      permissions.delete(attributes["android:name"]);
    }
  }
  return [...permissions].sort();
}

function listBackupAttributes(manifests: AndroidManifest[]): string[] {
  return manifests
    .flatMap(({ manifest }) =>
      Object.entries(manifest.application?.[0].$ ?? {}),
    )
    .filter(([name]) => BACKUP_ATTRIBUTES.includes(name))
    .map(([name, value]) => `${name}=${value}`);
}

export async function checkAndroidProject(
  projectRoot: string,
  linkedPackages: string[],
): Promise<void> {
  const manifests = await readManifests(projectRoot, linkedPackages);
  const [appManifest] = manifests;

  checkEqual(
    "android: registers only the cuelight scheme",
    AndroidConfig.Scheme.getSchemesFromManifest(appManifest),
    ["cuelight"],
  );
  checkEqual(
    "android: requests the expected permissions and no others",
    mergePermissions(manifests),
    EXPECTED_PERMISSIONS,
  );
  checkEqual(
    "android: disables automatic push registration",
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      appManifest,
      "firebase_messaging_auto_init_enabled",
    ),
    "false",
  );
  checkEqual(
    "android: the system's backup includes the database and AsyncStorage",
    listBackupAttributes(manifests),
    // With no rules declared, Auto Backup covers the files and databases directories.
    ["android:allowBackup=true"],
  );
  checkEqual(
    "android: does not link the billing module",
    linkedPackages.includes("store-billing"),
    false,
  );
}
