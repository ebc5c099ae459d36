import type { StoreApi } from "zustand/vanilla";

import type { EntryRoute, Unsubscribe } from "@/model";
import { isRefreshDue } from "@/utils";

import type { AlertService } from "./alerts/alert.service";
import type { ChangeService } from "./change.service";
import type { ServiceContext } from "./context";
import type { RefreshService } from "./refresh/refresh.service";
import type { SubscriptionService } from "./subscription.service";

/** Handlers for operating system events. No method rejects. */
export type LifecycleService = {
  connectionStore: StoreApi<{ isOnline: boolean }>;
  handleLaunch(): Promise<void>;
  handleForeground(): Promise<void>;
  runBackgroundRefresh(): Promise<void>;
  /** Repeats a failed refresh when the connection returns. */
  watchConnection(): Unsubscribe;
  subscribeToEntryRoutes(listener: (route: EntryRoute) => void): Unsubscribe;
};

type Dependencies = {
  alerts: AlertService;
  changes: ChangeService;
  refresh: RefreshService;
  subscription: SubscriptionService;
};

export function createLifecycleService(
  context: ServiceContext,
  { alerts, changes, refresh, subscription }: Dependencies,
): LifecycleService {
  const { clock, connectionStore, connectivity, entryRouteSources, settings } =
    context;

  /** Plans before it fetches, because the system may end the process at any time. */
  async function synchronizeApp(shouldRefresh: boolean): Promise<void> {
    alerts.requestRearm();
    await changes.publishChange();
    if (shouldRefresh) await refresh.refreshLibrary();
  }

  return {
    connectionStore,
    async handleLaunch() {
      await Promise.all([
        synchronizeApp(true),
        subscription.recheckEntitlement(),
      ]);
    },
    async handleForeground() {
      const shouldRefresh = isRefreshDue(
        settings.getState().lastRefreshAt,
        clock.getNow(),
      );
      await Promise.allSettled([
        synchronizeApp(shouldRefresh),
        subscription.recheckEntitlement(),
        context.checkIsOnline(),
      ]);
    },
    runBackgroundRefresh: () => synchronizeApp(true),
    watchConnection: () =>
      connectivity.subscribeToChanges((isOnline) => {
        const hasReconnected = isOnline && !connectionStore.getState().isOnline;
        if (hasReconnected && refresh.statusStore.getState().hasFailed)
          void refresh.refreshLibrary();
        connectionStore.setState({ isOnline });
      }),
    subscribeToEntryRoutes(listener) {
      const subscriptions = entryRouteSources.map((subscribe) =>
        subscribe(listener),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
