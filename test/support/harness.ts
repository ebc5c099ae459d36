import { createTvmazeCatalogue } from "@/adapters/tvmaze/catalogue";
import type { RequestTiming } from "@/adapters/tvmaze/request-scheduler";
import { appConfig } from "@/adapters/app-config";
import { createLocalBilling } from "@/dev/local-billing";
import type {
  Adapters,
  EntryRoute,
  ExportedFile,
  PickedFile,
  Shortcut,
} from "@/model";
import { createServices } from "@/services";
import type { CatalogueEntry } from "@/test/catalogue/builders";
import { startCatalogueServer } from "@/test/catalogue/server";
import { createMemoryAlertScheduler } from "@/test/stand-ins/alert-scheduler";
import { createEmitter } from "@/test/stand-ins/emitter";
import { openNodeSqlite } from "@/test/stand-ins/sqlite";
import { createMemoryStorage } from "@/test/stand-ins/storage";

export type HarnessOptions = {
  now?: string;
  timeZone?: string;
  entries?: CatalogueEntry[];
  responses?: Map<string, unknown>;
  freeShowLimit?: number;
  timing?: Partial<RequestTiming>;
  adapters?: Partial<Adapters>;
};

export type Harness = Awaited<ReturnType<typeof createHarness>>;

const FAST_TIMING: RequestTiming = {
  timeoutMs: 20_000,
  rateWindowMs: 1,
  retryDelaysMs: [2, 4, 8],
};

/** The real services over real SQLite and a loopback catalogue, on a device that the test controls. */
export async function createHarness(options: HarnessOptions = {}) {
  const {
    now = "2027-01-08T17:00:00Z",
    timeZone = "America/New_York",
    freeShowLimit = 10_000,
  } = options;
  const device = {
    now: Date.parse(now),
    timeZone,
    isOnline: true,
    shortcuts: [] as Shortcut[],
    filesToPick: [] as PickedFile[],
    sharedFiles: [] as ExportedFile[],
  };
  const clock = {
    getNow: () => device.now,
    getTimeZone: () => device.timeZone,
  };
  const server = await startCatalogueServer({
    entries: options.entries,
    responses: options.responses,
    getNow: clock.getNow,
  });
  const sqlite = openNodeSqlite();
  const storage = createMemoryStorage();
  const scheduler = createMemoryAlertScheduler();
  const billing = createLocalBilling(storage, clock, 500);
  const connectionChanges = createEmitter<boolean>();
  const entryRoutes = createEmitter<EntryRoute>();

  const adapters: Adapters = {
    config: { ...appConfig, freeShowLimit },
    regionCode: "US",
    openConnection: async () => sqlite,
    storage,
    clock,
    connectivity: {
      isOnline: async () => device.isOnline,
      subscribeToChanges: connectionChanges.subscribe,
    },
    catalogue: createTvmazeCatalogue({
      baseUrl: server.url,
      timing: { ...FAST_TIMING, ...options.timing },
    }),
    alertScheduler: scheduler,
    shortcutMenu: {
      setShortcuts: async (shortcuts) => void (device.shortcuts = shortcuts),
    },
    entryRouteSources: [entryRoutes.subscribe],
    billing,
    files: {
      pickFiles: async () => device.filesToPick,
      shareFile: async (file) => void device.sharedFiles.push(file),
    },
    ...options.adapters,
  };

  const harness = {
    services: await createServices(adapters),
    adapters,
    billing,
    device,
    entryRoutes,
    scheduler,
    server,
    sqlite,
    storage,
    setNow(isoTime: string) {
      device.now = Date.parse(isoTime);
    },
    setOnline(isOnline: boolean) {
      device.isOnline = isOnline;
      server.interceptRequest = () =>
        isOnline ? undefined : "connectionReset";
      connectionChanges.emit(isOnline);
    },
    async starShows(...showIds: number[]) {
      for (const showId of showIds) {
        await harness.services.stars.starShow(
          await adapters.catalogue.fetchShow(showId, "interactive"),
        );
      }
    },
    /** Drops everything held in memory, as a new process would. It does not run the launch steps. */
    async restartServices() {
      harness.services = await createServices(adapters);
    },
    /** Each as "2027-01-09T00:45Z text". */
    listPendingAlerts: () =>
      scheduler.store
        .getState()
        .pendingAlerts.map(
          ({ fireAt, text }) =>
            `${new Date(fireAt).toISOString().slice(0, 16)}Z ${text}`,
        ),
    async close() {
      await server.close();
      sqlite.close();
    },
  };
  return harness;
}
