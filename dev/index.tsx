import "@expo/metro-runtime";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";

import { appConfig } from "@/adapters/app-config";
import { deviceRegionCode, userAgent } from "@/adapters/device";
import { fileExchange } from "@/adapters/files";
import { openSqliteConnection } from "@/adapters/sqlite";
import { createTvmazeCatalogue } from "@/adapters/tvmaze/catalogue";
import { AppRoot } from "@/components/root/app-root";
import type { KeyValueStorage } from "@/model";
import { createServices } from "@/services";

import { readCatalogueSource } from "./catalogue-source";
import { createDevConnectivity } from "./connectivity";
import { devClock } from "./dev-clock";
import { createLocalBilling } from "./local-billing";
import { DevStrip } from "./panel/dev-strip";
import { system } from "./system";

const source = readCatalogueSource();
const namespace = process.env.EXPO_PUBLIC_STORAGE_NAMESPACE ?? "cuelight-live";

const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(`${namespace}:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`${namespace}:${key}`, value),
};
const billing = createLocalBilling(storage, devClock);

const connectionPromise = openSqliteConnection(`${namespace}.db`);

/** Turns a restored backup into a library in daily use, without waiting for each show to be fetched. */
async function markShowsFetched(): Promise<void> {
  const connection = await connectionPromise;
  await connection.runAsync(
    "UPDATE show SET lastFetchedAt = $now, lastCheckedAt = $now, recordFetchedAt = $now",
    { $now: devClock.getNow() },
  );
}

const servicesPromise = createServices({
  ...system.adapters,
  config: appConfig,
  regionCode: deviceRegionCode,
  openConnection: () => connectionPromise,
  storage,
  clock: devClock,
  connectivity: createDevConnectivity(source),
  catalogue: createTvmazeCatalogue({ baseUrl: source.url, userAgent }),
  billing,
  files: fileExchange,
});

system.recoverFromLock?.(connectionPromise);
system.registerBackgroundRefresh?.(async () =>
  (await servicesPromise).lifecycle.runBackgroundRefresh(),
);
registerRootComponent(() => (
  <AppRoot servicesPromise={servicesPromise}>
    <DevStrip source={source} tools={{ billing, markShowsFetched }} />
  </AppRoot>
));
