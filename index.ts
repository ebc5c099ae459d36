import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { appConfig } from "@/adapters/app-config";
import { registerBackgroundRefresh } from "@/adapters/background-refresh";
import { startCrashReports } from "@/adapters/crash-reports";
import {
  deviceClock,
  deviceConnectivity,
  deviceRegionCode,
  userAgent,
} from "@/adapters/device";
import { fileExchange } from "@/adapters/files";
import {
  createNotificationScheduler,
  subscribeToNotificationTaps,
} from "@/adapters/notifications";
import {
  quickActionMenu,
  subscribeToQuickActions,
} from "@/adapters/quick-actions";
import { openSqliteConnection } from "@/adapters/sqlite";
import { createStoreBilling } from "@/adapters/store-billing";
import { createTvmazeCatalogue } from "@/adapters/tvmaze/catalogue";
import { AppRoot } from "@/components/root/app-root";
import { TVMAZE_API_URL } from "@/constants/links";
import { storeBillingModule } from "@/modules/store-billing";
import { createServices } from "@/services";

startCrashReports();

// The screens and the background task share these services and their one connection.
const servicesPromise = createServices({
  config: appConfig,
  regionCode: deviceRegionCode,
  openConnection: () => openSqliteConnection("cuelight.db"),
  storage: AsyncStorage,
  clock: deviceClock,
  connectivity: deviceConnectivity,
  catalogue: createTvmazeCatalogue({ baseUrl: TVMAZE_API_URL, userAgent }),
  alertScheduler: createNotificationScheduler(),
  shortcutMenu: quickActionMenu,
  entryRouteSources: [subscribeToNotificationTaps, subscribeToQuickActions],
  billing: createStoreBilling(
    storeBillingModule,
    appConfig.subscriptionProductId,
  ),
  files: fileExchange,
});

registerBackgroundRefresh(async () =>
  (await servicesPromise).lifecycle.runBackgroundRefresh(),
);
registerRootComponent(() => createElement(AppRoot, { servicesPromise }));
