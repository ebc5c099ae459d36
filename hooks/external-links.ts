import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings, openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import {
  APPLE_TV_STORE,
  GOOGLE_PLAY_STORE,
  type MediaStore,
  PRIME_VIDEO_STORE,
} from "@/constants/links";
import type { EpisodeCode } from "@/model";
import { buildStoreSearchUrl } from "@/utils";

import { reportFailure } from "./feedback";

const SETTINGS_FAILURE = "Couldn't open system settings";
const ANDROID_12_API_LEVEL = 31;

export const MEDIA_STORES = Platform.select({
  ios: [APPLE_TV_STORE],
  // The Play Store app no longer sells TV, so Android offers a second store.
  android: [GOOGLE_PLAY_STORE, PRIME_VIDEO_STORE],
  default: [PRIME_VIDEO_STORE],
});

export function openStoreSearch(
  store: MediaStore,
  showName: string,
  episode: EpisodeCode,
): Promise<void> {
  return reportFailure(
    openURL(buildStoreSearchUrl(store, showName, episode)),
    "Couldn't open store",
  );
}

export function openWebPage(url: string): Promise<void> {
  return reportFailure(openBrowserAsync(url), "Couldn't open the page");
}

export function openSystemSettings(): Promise<void> {
  return reportFailure(openSettings(), SETTINGS_FAILURE);
}

export function hasExactAlarmSetting(): boolean {
  return Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL;
}

export function openExactAlarmSettings(androidPackage: string): Promise<void> {
  return reportFailure(
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${androidPackage}`,
    }),
    SETTINGS_FAILURE,
  );
}
