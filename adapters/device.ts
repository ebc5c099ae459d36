import { getCalendars, getLocales } from "expo-localization";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { Platform } from "react-native";

import type { Clock, Connectivity } from "@/model";

import { appConfig } from "./app-config";

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  // Read on each call: Android sends no event when the zone changes.
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};

export const deviceConnectivity: Connectivity = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribeToChanges(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};

export const deviceRegionCode = getLocales()[0].regionCode ?? "US";

export const userAgent =
  Platform.OS === "web"
    ? undefined
    : `Cuelight/${appConfig.version} (${Platform.OS})`;
