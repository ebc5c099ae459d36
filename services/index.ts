import type { Adapters, AppConfig } from "@/model";

import { type AlertService, createAlertService } from "./alerts/alert.service";
import { type ChangeService, createChangeService } from "./change.service";
import { createServiceContext } from "./context";
import {
  createDiscoveryService,
  type DiscoveryService,
} from "./discovery.service";
import { createLibraryService, type LibraryService } from "./library.service";
import {
  createLifecycleService,
  type LifecycleService,
} from "./lifecycle.service";
import {
  createRefreshService,
  type RefreshService,
} from "./refresh/refresh.service";
import {
  createShowUpdateService,
  type ShowUpdateService,
} from "./refresh/show-update.service";
import {
  createSettingsService,
  type SettingsService,
} from "./settings.service";
import { createShortcutService } from "./shortcut.service";
import { createStarService, type StarService } from "./star.service";
import {
  createSubscriptionService,
  type SubscriptionService,
} from "./subscription.service";
import {
  createExportService,
  type ExportService,
} from "./transfer/export.service";
import {
  createImportService,
  type ImportService,
} from "./transfer/import.service";
import { createWatchService, type WatchService } from "./watch.service";

export type Services = {
  config: AppConfig;
  alerts: AlertService;
  changes: ChangeService;
  discovery: DiscoveryService;
  exports: ExportService;
  imports: ImportService;
  library: LibraryService;
  lifecycle: LifecycleService;
  refresh: RefreshService;
  settings: SettingsService;
  showUpdates: ShowUpdateService;
  stars: StarService;
  subscription: SubscriptionService;
  watch: WatchService;
};

/** Opens the database and the stored settings. Call it once per process. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const context = await createServiceContext(adapters);
  const subscription = await createSubscriptionService(context);
  const alerts = createAlertService(context);
  const changes = createChangeService(
    context,
    alerts,
    createShortcutService(context),
  );
  const showUpdates = createShowUpdateService(context, changes);
  const refresh = createRefreshService(context, changes, showUpdates);
  const stars = createStarService(context, {
    alerts,
    changes,
    showUpdates,
    subscription,
  });
  const settings = createSettingsService(context, {
    changes,
    refresh,
    subscription,
  });

  return {
    config: adapters.config,
    alerts,
    changes,
    discovery: createDiscoveryService(context),
    exports: createExportService(context),
    imports: createImportService(context, { alerts, changes, settings, stars }),
    library: createLibraryService(context),
    lifecycle: createLifecycleService(context, {
      alerts,
      changes,
      refresh,
      subscription,
    }),
    refresh,
    settings,
    showUpdates,
    stars,
    subscription,
    watch: createWatchService(context, changes),
  };
}
