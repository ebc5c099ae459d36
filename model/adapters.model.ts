import type { AlertScheduler } from "./alert.model";
import type { Billing } from "./billing.model";
import type { Catalogue } from "./catalogue.model";
import type {
  Connectivity,
  EntryRouteSource,
  KeyValueStorage,
  ShortcutMenu,
} from "./device.model";
import type { FileExchange } from "./file.model";
import type { SqlConnection } from "./sql.model";
import type { Clock } from "./time.model";

export type AppConfig = {
  version: string;
  androidPackage: string;
  freeShowLimit: number;
  subscriptionProductId: string;
  termsUrl: string;
  /** Null until the owner publishes a policy; the app then shows its own summary. */
  privacyUrl: string | null;
};

/** What an entry point hands to the app. */
export type Adapters = {
  config: AppConfig;
  /** The device's ISO 3166-1 region, such as "GB". */
  regionCode: string;
  openConnection(): Promise<SqlConnection>;
  storage: KeyValueStorage;
  clock: Clock;
  connectivity: Connectivity;
  catalogue: Catalogue;
  alertScheduler: AlertScheduler;
  shortcutMenu: ShortcutMenu;
  entryRouteSources: EntryRouteSource[];
  billing: Billing;
  files: FileExchange;
};
