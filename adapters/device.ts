import { getCalendars, getLocales } from "expo-localization";
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from "expo-network";
import { Platform } from "react-native";

import type { Clock, Connectivity } from "@/model";

import { appConfig } from "./app-config";

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  // Read on each call: Android sends no event when the zone changes.
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};

/** Not `isConnected`: Android sets it to false on a transport that expo-network does not name, such as USB. */
function hasNetwork({ type }: NetworkState): boolean {
  return type !== NetworkStateType.NONE;
}

export const deviceConnectivity: Connectivity = {
  isOnline: async () => hasNetwork(await getNetworkStateAsync()),
  subscribeToChanges(listener) {
    const subscription = addNetworkStateListener((state) =>
      listener(hasNetwork(state)),
    );
    return () => subscription.remove();
  },
};

function readRegionCode(): string {
  const { regionCode } = getLocales()[0];
  // A locale can name an area instead of a country, as "419" does in es-419.
  return regionCode && /^[A-Z]{2}$/.test(regionCode) ? regionCode : "US";
}

export const deviceRegionCode = readRegionCode();

export const userAgent =
  Platform.OS === "web"
    ? undefined
    : `Cuelight/${appConfig.version} (${Platform.OS})`;
