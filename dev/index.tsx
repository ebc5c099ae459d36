import "@expo/metro-runtime";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";

import { appConfig } from "@/adapters/app-config";
import {
  deviceConnectivity,
  deviceRegionCode,
  userAgent,
} from "@/adapters/device";
import { fileExchange } from "@/adapters/files";
import { openSqliteConnection } from "@/adapters/sqlite";
import { createTvmazeCatalogue } from "@/adapters/tvmaze/catalogue";
import { AppRoot } from "@/components/root/app-root";
import type { KeyValueStorage } from "@/model";
import { createServices } from "@/services";

import { getStorageNamespace, readCatalogueSource } from "./catalogue-source";
import { devClock } from "./dev-clock";
import { createLocalBilling } from "./local-billing";
import { DevStrip } from "./panel/dev-strip";
import { system } from "./system";

const source = readCatalogueSource();
const namespace = getStorageNamespace(source);

const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(`${namespace}:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`${namespace}:${key}`, value),
};
const billing = createLocalBilling(storage, devClock);

const servicesPromise = createServices({
  ...system.adapters,
  config: appConfig,
  regionCode: deviceRegionCode,
  openConnection: () => openSqliteConnection(`${namespace}.db`),
  storage,
  clock: devClock,
  connectivity: deviceConnectivity,
  catalogue: createTvmazeCatalogue({ baseUrl: source.url, userAgent }),
  billing,
  files: fileExchange,
});

system.registerBackgroundRefresh?.(async () =>
  (await servicesPromise).lifecycle.runBackgroundRefresh(),
);
registerRootComponent(() => (
  <AppRoot servicesPromise={servicesPromise}>
    <DevStrip source={source} billing={billing} />
  </AppRoot>
));
