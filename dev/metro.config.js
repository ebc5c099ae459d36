const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");
// The app's source is in the parent directory; Fast Refresh needs it watched.
config.watchFolders = [path.dirname(__dirname)];
// An export inlines the catalogue URL, which Metro's cache key does not cover.
if (process.env.NODE_ENV === "production") {
  config.cacheVersion = process.env.EXPO_PUBLIC_CATALOGUE_URL;
}

module.exports = config;
