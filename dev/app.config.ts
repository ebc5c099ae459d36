import type { ExpoConfig } from "expo/config";

import appJson from "../app.json";

const { name, slug, version, scheme, ios, android, extra } = appJson.expo;

const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  extra,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../assets/images/favicon.png" },
  experiments: { reactCompiler: true },
};

export default config;
