import { createStore, type StoreApi } from "zustand/vanilla";

import { type Database, openDatabase } from "@/database/database";
import {
  type Adapters,
  type LibraryScope,
  type Settings,
  settingsSchema,
} from "@/model";

import { loadPersistedStore, type PersistedStore } from "./persisted-store";

/** The dependencies that all services share. */
export type ServiceContext = Adapters & {
  database: Database;
  settings: PersistedStore<Settings>;
  connectionStore: StoreApi<{ isOnline: boolean }>;
  getScope(): LibraryScope;
  checkIsOnline(): Promise<boolean>;
};

export async function createServiceContext(
  adapters: Adapters,
): Promise<ServiceContext> {
  const [database, settings] = await Promise.all([
    adapters.openConnection().then(openDatabase),
    loadPersistedStore(adapters.storage, "settings", settingsSchema),
  ]);
  // Assumed until the first check, which can take seconds on iOS.
  const connectionStore = createStore(() => ({ isOnline: true }));

  return {
    ...adapters,
    database,
    settings,
    connectionStore,
    getScope: () => ({
      now: adapters.clock.getNow(),
      hidesSpecials: settings.getState().hidesSpecials,
    }),
    async checkIsOnline() {
      connectionStore.setState({
        isOnline: await adapters.connectivity.isOnline(),
      });
      return connectionStore.getState().isOnline;
    },
  };
}
