import { writeFileSync } from "node:fs";
import path from "node:path";

import { checkEqual } from "./check-equal";
import {
  PLATFORMS,
  readProjectFile,
  runExpoBinary,
  type Platform,
} from "./scratch-project";

const FIREBASE_PACKAGES = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
];

/** The text that the config plugins add to each generated file. */
const FIREBASE_TEXT_BY_PATH = {
  "ios/Cuelight/AppDelegate.swift": "FirebaseApp.configure()",
  "ios/Cuelight.xcodeproj/project.pbxproj": "GoogleService-Info.plist",
  "ios/Podfile": "$RNFirebaseDisableSPM = true",
  "ios/Podfile.properties.json": '"ios.useFrameworks": "static"',
  "android/build.gradle": "com.google.gms:google-services",
  "android/app/build.gradle": "com.google.firebase.crashlytics",
};

export function writePlaceholderFirebaseFiles(projectRoot: string): void {
  writeFileSync(
    path.join(projectRoot, "GoogleService-Info.plist"),
    '<plist version="1.0"><dict/></plist>',
  );
  writeFileSync(path.join(projectRoot, "google-services.json"), "{}");
}

export function checkFirebase(
  projectRoot: string,
  linkedPackages: Record<Platform, string[]>,
  hasFirebaseFiles: boolean,
): void {
  for (const platform of PLATFORMS) {
    checkEqual(
      `${platform}: links ${hasFirebaseFiles ? "only Firebase's app and Crashlytics packages" : "no React Native Firebase package"}`,
      linkedPackages[platform]
        .filter((name) => name.includes("firebase"))
        .sort(),
      hasFirebaseFiles ? FIREBASE_PACKAGES : [],
    );
  }

  const configuredPaths = Object.entries(FIREBASE_TEXT_BY_PATH)
    .filter(([filePath, text]) =>
      readProjectFile(projectRoot, filePath).includes(text),
    )
    .map(([filePath]) => filePath);
  checkEqual(
    `Firebase's config plugins are ${hasFirebaseFiles ? "applied" : "not applied"}`,
    configuredPaths,
    hasFirebaseFiles ? Object.keys(FIREBASE_TEXT_BY_PATH) : [],
  );

  const { extra } = JSON.parse(
    runExpoBinary(projectRoot, "cli", ["config", "--type=public", "--json"]),
  );
  checkEqual(
    `extra.isFirebaseLinked is ${hasFirebaseFiles}`,
    extra.isFirebaseLinked,
    hasFirebaseFiles,
  );
}
