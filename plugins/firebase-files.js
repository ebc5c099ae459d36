const { existsSync } = require("node:fs");
const path = require("node:path");

const IOS_FILE = "./GoogleService-Info.plist";
const ANDROID_FILE = "./google-services.json";

function findFirebaseFiles() {
  const hasIosFile = existsSync(path.join(__dirname, "..", IOS_FILE));
  const hasAndroidFile = existsSync(path.join(__dirname, "..", ANDROID_FILE));
  // Firebase's config plugins cannot be applied to one platform alone.
  if (hasIosFile !== hasAndroidFile) {
    throw new Error(
      `${hasIosFile ? ANDROID_FILE : IOS_FILE} is missing. Supply both Firebase files to build with crash reports, or neither to build without.`,
    );
  }
  return hasIosFile ? { ios: IOS_FILE, android: ANDROID_FILE } : null;
}

// The single switch for Firebase's config plugins, native linking and loading.
module.exports = { firebaseFiles: findFirebaseFiles() };
