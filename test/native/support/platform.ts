import { Platform } from "react-native";

/** Defines the tests only under the preset of `platform`. */
export function describeOnPlatform(
  platform: "ios" | "android",
  defineTests: () => void,
) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
