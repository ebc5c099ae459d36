import type { StoreApi } from "zustand/vanilla";

import { deleteAllShows } from "@/database/show.table";
import { type Preferences, type Settings, settingsSchema } from "@/model";

import type { ChangeService } from "./change.service";
import type { ServiceContext } from "./context";
import type { RefreshService } from "./refresh/refresh.service";
import type { SubscriptionService } from "./subscription.service";

export type SettingsService = {
  store: StoreApi<Settings>;
  changePreferences(changes: Partial<Preferences>): Promise<void>;
  deleteAllData(): Promise<void>;
};

type Dependencies = {
  changes: ChangeService;
  refresh: RefreshService;
  subscription: SubscriptionService;
};

export function createSettingsService(
  { alertScheduler, settings }: ServiceContext,
  { changes, refresh, subscription }: Dependencies,
): SettingsService {
  return {
    store: settings,
    async changePreferences(preferenceChanges) {
      // Also after a failure, since a concurrent plan may have seen the reverted values.
      await settings
        .saveChanges(preferenceChanges)
        .finally(changes.publishChange);
    },
    async deleteAllData() {
      refresh.cancelRefresh();
      await changes.commitChange(deleteAllShows);
      await settings.saveChanges(settingsSchema.parse({}));
      await alertScheduler.cancelAll();
      await subscription.recheckEntitlement();
    },
  };
}
