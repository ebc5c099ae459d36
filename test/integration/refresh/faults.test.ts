import { createTvmazeCatalogue } from "@/adapters/tvmaze/catalogue";
import { DEFAULT_TIMING } from "@/adapters/tvmaze/request-scheduler";
import { buildEntry, buildEpisode, buildShow } from "@/test/catalogue/builders";
import { type Fault, FAULTS } from "@/test/catalogue/faults";
import {
  LAST_WEEK,
  markEpisodes,
  NEXT_WEEK,
  startLibrary,
  TONIGHT,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";

import {
  buildOneEpisodeShows,
  clearFaults,
  failRequest,
  getEpisodesPath,
  hasRefreshFailed,
  runRefresh,
} from "./refresh-helpers";

// Show 1 needs every step of an update: a new record, a re-created watched
// episode and a first future date. Show 2 needs its alert replaced.
const OLD_ENTRIES = [
  buildEntry(1, "Old Name", [LAST_WEEK]),
  buildEntry(2, "Night Desk", [TONIGHT]),
];
const NEW_ENTRIES = [
  {
    show: buildShow(1, "New Name"),
    episodes: [buildEpisode(9001, LAST_WEEK), buildEpisode(9002, NEXT_WEEK)],
  },
  buildEntry(2, "Night Desk", ["2027-01-10T01:00Z"]),
];
const OLD_SHOWS = [
  ["Old Name 101 2027-01-02 watched"],
  ["Night Desk 201 2027-01-09"],
];
const NEW_SHOWS = [
  ["New Name 9001 2027-01-02 watched", "New Name 9002 2027-01-16"],
  ["Night Desk 201 2027-01-10"],
];
const NEW_ALERTS = [
  "2027-01-08T17:00Z New date: New Name S1E2 airs Fri 15 Jan",
  "2027-01-10T00:45Z Night Desk S1E1 airs at 20:00",
  "2027-01-16T00:45Z New Name S1E2 airs at 20:00",
];
const REQUEST_PATHS = {
  fetchUpdates: "/updates/shows?since=day",
  fetchEpisodes: getEpisodesPath(1),
  fetchShow: "/shows/1",
};

async function startOutdatedLibrary(showCount = 2) {
  const unchangedEntries = buildOneEpisodeShows(showCount, LAST_WEEK).slice(2);
  const harness = await startLibrary([...OLD_ENTRIES, ...unchangedEntries]);
  await markEpisodes(harness, 101);
  NEW_ENTRIES.forEach(harness.server.publishEntry);
  return harness;
}

function readShows({ sqlite }: Harness) {
  return [1, 2].map((showId) =>
    sqlite
      .selectRows(
        `SELECT concat_ws(' ', name, episode.id, date(airstamp / 1000, 'unixepoch'), iif(watchedAt, 'watched', NULL)) AS line
         FROM show JOIN episode ON episode.showId = show.id LEFT JOIN watch_mark ON episodeId = episode.id
         WHERE show.id = ${showId} ORDER BY episode.id`,
      )
      .map(({ line }) => line),
  );
}

function injectFault(
  harness: Harness,
  method: keyof typeof REQUEST_PATHS,
  fault: Fault,
) {
  failRequest(harness, REQUEST_PATHS[method], fault);
  if (fault !== "timeout") return;
  // Only the request with no response gets a short timeout, so that no other can exceed it.
  const shortTimeoutCatalogue = createTvmazeCatalogue({
    baseUrl: harness.server.url,
    timing: { ...DEFAULT_TIMING, timeoutMs: 20, rateWindowMs: 1 },
  });
  jest
    .spyOn(harness.adapters.catalogue, method)
    .mockImplementationOnce(shortTimeoutCatalogue[method] as never);
}

async function expectRepairByNextRefresh(harness: Harness) {
  clearFaults(harness);
  await runRefresh(harness);

  expect(readShows(harness)).toEqual(NEW_SHOWS);
  expect(harness.listPendingAlerts()).toEqual(NEW_ALERTS);
  expect(hasRefreshFailed(harness)).toBe(false);
  expect(harness.services.alerts.statusStore.getState().hasFailed).toBe(false);
}

describe.each(Object.keys(FAULTS) as Fault[])("the fault %s", (fault) => {
  test.each(["fetchEpisodes", "fetchShow"] as const)(
    "in %s leaves that show unchanged and the other fully updated",
    async (method) => {
      const harness = await startOutdatedLibrary();
      injectFault(harness, method, fault);

      await runRefresh(harness);

      expect(readShows(harness)).toEqual([OLD_SHOWS[0], NEW_SHOWS[1]]);
      expect(hasRefreshFailed(harness)).toBe(true);
      await expectRepairByNextRefresh(harness);
    },
  );

  test("in fetchUpdates makes the refresh fetch every show", async () => {
    const harness = await startOutdatedLibrary(11);
    injectFault(harness, "fetchUpdates", fault);

    const requests = await runRefresh(harness);

    expect(requests.filter((path) => path.includes("episodes"))).toHaveLength(
      11,
    );
    expect(readShows(harness)).toEqual(NEW_SHOWS);
    expect(hasRefreshFailed(harness)).toBe(false);
  });
});

type FailureInjector = (harness: Harness, onCall: () => void) => void;

const injectIntoSqlite: FailureInjector = ({ sqlite }, onCall) => {
  // SQLite itself rolls back a transaction that the process abandons.
  sqlite.interceptStatement = (sql) =>
    sql === "ROLLBACK" ? undefined : onCall();
};

const injectIntoScheduler: FailureInjector = ({ scheduler }, onCall) => {
  const { schedule, cancel, getPermission } = scheduler;
  const runCall = async <Result>(call: () => Promise<Result>) => {
    onCall();
    return call();
  };
  scheduler.schedule = (...args) => runCall(() => schedule(...args));
  scheduler.cancel = (id) => runCall(() => cancel(id));
  scheduler.getPermission = () => runCall(getPermission);
};

describe.each([
  ["SQL statement", injectIntoSqlite],
  ["scheduler call", injectIntoScheduler],
])("a failure at each %s in turn", (_, injectFailure) => {
  /** Resolves to the number of calls that the failing refresh made. */
  async function checkFailingRefresh(shouldFail: (index: number) => boolean) {
    const harness = await startOutdatedLibrary();
    let callCount = 0;
    const onCall = jest.fn(() => {
      if (shouldFail(callCount++)) throw new Error("Injected failure");
    });
    injectFailure(harness, onCall);

    await runRefresh(harness);
    onCall.mockImplementation(() => undefined);

    for (const [index, show] of readShows(harness).entries())
      expect([OLD_SHOWS[index], NEW_SHOWS[index]]).toContainEqual(show);
    await expectRepairByNextRefresh(harness);
    return callCount;
  }

  test.each([
    ["occurs once", (index: number, first: number) => index === first],
    ["persists", (index: number, first: number) => index >= first],
  ])(
    "leaves whole shows and repairable alerts when it %s",
    async (_, shouldFail) => {
      const callCount = await checkFailingRefresh(() => false);
      expect(callCount).toBeGreaterThan(4);

      for (let first = 0; first < callCount; first++)
        await checkFailingRefresh((index) => shouldFail(index, first));
    },
  );
});

test("a scheduler that refuses one alert still gets the others, and is reported", async () => {
  const harness = await startOutdatedLibrary();
  const { schedule } = harness.scheduler;
  harness.scheduler.schedule = (episodeId, ...args) =>
    episodeId === 201
      ? Promise.reject(new Error("Injected failure"))
      : schedule(episodeId, ...args);

  await runRefresh(harness);

  expect(harness.listPendingAlerts()).toEqual([NEW_ALERTS[0], NEW_ALERTS[2]]);
  expect(harness.services.alerts.statusStore.getState().hasFailed).toBe(true);
});

test("a failed write of lastRefreshAt fails the refresh and keeps the new data", async () => {
  const harness = await startOutdatedLibrary();
  jest
    .spyOn(harness.storage, "setItem")
    .mockRejectedValueOnce(new Error("Injected failure"));

  await runRefresh(harness);

  expect(hasRefreshFailed(harness)).toBe(true);
  expect(readShows(harness)).toEqual(NEW_SHOWS);
});
