import { MAX_CONCURRENT_REQUESTS } from "@/constants/limits";
import { CatalogueError } from "@/model";
import { buildEntry } from "@/test/catalogue/builders";
import {
  LAST_WEEK,
  markEpisodes,
  startLibrary,
} from "@/test/integration/helpers";

import {
  advanceHours,
  buildOneEpisodeShows,
  clearFaults,
  failRequest,
  getEpisodesPath,
  hasRefreshFailed,
  listUpdatedShowIds,
  NEW_AIR_TIME,
  publishNewAirTimes,
  runDuringRequest,
  runRefresh,
} from "./refresh-helpers";

const DAY_UPDATES = "/updates/shows?since=day";

function startElevenShows() {
  return startLibrary(buildOneEpisodeShows(11));
}

test("eleven shows request the update list, then only the changed shows", async () => {
  const harness = await startElevenShows();
  advanceHours(harness, 7);
  publishNewAirTimes(harness, 1);

  expect(await runRefresh(harness)).toEqual([DAY_UPDATES, getEpisodesPath(1)]);
  expect(listUpdatedShowIds(harness)).toEqual([1]);
});

test("Refresh data now fetches every list without the update list", async () => {
  const requests = await runRefresh(await startElevenShows(), "all");

  expect(requests).toEqual(
    Array(11).fill(expect.stringContaining("/episodes")),
  );
});

test("each full refresh that joins a partial one waits for every list", async () => {
  const { services, server } = await startElevenShows();
  const countRequestsAfterFullRefresh = () =>
    services.refresh.refreshLibrary("all").then(() => server.requests.length);

  void services.refresh.refreshLibrary();
  const requestCounts = await Promise.all([
    countRequestsAfterFullRefresh(),
    countRequestsAfterFullRefresh(),
  ]);

  expect(requestCounts).toEqual([12, 12]);
});

test.each([
  [22, "day"],
  [23, "week"],
  [7 * 24 - 2, "week"],
  [7 * 24 - 1, "month"],
  [28 * 24 - 1, "month"],
])(
  "a last check %i hours ago requests the %s window",
  async (hourCount, window) => {
    const harness = await startElevenShows();

    advanceHours(harness, hourCount);

    expect(await runRefresh(harness)).toEqual([
      `/updates/shows?since=${window}`,
    ]);
  },
);

test("a show found unchanged counts as checked", async () => {
  const harness = await startElevenShows();
  advanceHours(harness, 20);
  await runRefresh(harness);

  advanceHours(harness, 20);

  expect(await runRefresh(harness)).toEqual([DAY_UPDATES]);
});

test("a changed show that failed keeps the window wide enough to find it again", async () => {
  const harness = await startElevenShows();
  publishNewAirTimes(harness, 1);
  advanceHours(harness, 20);
  failRequest(harness, getEpisodesPath(1), "serverError");
  await runRefresh(harness);

  clearFaults(harness);
  advanceHours(harness, 20);

  expect(await runRefresh(harness)).toEqual([
    "/updates/shows?since=week",
    getEpisodesPath(1),
  ]);
});

test.each([
  [119, [DAY_UPDATES, getEpisodesPath(1)]],
  [120, [DAY_UPDATES]],
])(
  "an edit %i minutes before the last fetch leads to %j",
  async (minuteCount, expected) => {
    const harness = await startElevenShows();

    harness.server.entries.get(1)!.show.updated =
      harness.device.now / 1000 - minuteCount * 60;

    expect(await runRefresh(harness)).toEqual(expected);
  },
);

test("an edit made while the app was suspended during a request is found later", async () => {
  const harness = await startElevenShows();
  runDuringRequest(harness, getEpisodesPath(1), () => {
    publishNewAirTimes(harness, 1);
    advanceHours(harness, 3);
  });
  await runRefresh(harness, "all");

  await runRefresh(harness);

  expect(listUpdatedShowIds(harness)).toEqual([1]);
});

test("an empty list that was ignored does not hide the show's edit", async () => {
  const harness = await startLibrary(buildOneEpisodeShows(11, LAST_WEEK));
  const entry = buildEntry(1, "Show 1", [LAST_WEEK, NEW_AIR_TIME]);
  await markEpisodes(harness, 101);
  harness.server.publishEntry({ ...entry, episodes: [] });
  advanceHours(harness, 3);
  await runRefresh(harness);

  harness.server.entries.get(1)!.episodes = entry.episodes;
  await runRefresh(harness);

  expect(listUpdatedShowIds(harness)).toEqual([1]);
});

test("a show that never loaded is fetched, and does not widen the window", async () => {
  const harness = await startElevenShows();
  harness.server.entries.set(12, buildEntry(12, "Show 12", []));
  failRequest(harness, getEpisodesPath(12), "serverError");
  await harness.starShows(12);

  clearFaults(harness);

  expect(await runRefresh(harness)).toEqual([DAY_UPDATES, getEpisodesPath(12)]);
});

test("a show not fetched for 28 days is fetched, and does not widen the window", async () => {
  const harness = await startElevenShows();
  advanceHours(harness, 28 * 24 - 1);
  failRequest(harness, getEpisodesPath(1), "serverError");
  await runRefresh(harness, "all");

  clearFaults(harness);
  advanceHours(harness, 1);

  expect(await runRefresh(harness)).toEqual([
    DAY_UPDATES,
    getEpisodesPath(1),
    "/shows/1",
  ]);
});

test("60 shows are current after two refreshes of 40 responses each", async () => {
  const harness = await startLibrary(buildOneEpisodeShows(60));
  const { server } = harness;
  publishNewAirTimes(harness, 60);
  server.interceptRequest = () =>
    server.requests.length > 40 ? "rateLimit" : undefined;

  advanceHours(harness, 1);
  await runRefresh(harness);
  expect(hasRefreshFailed(harness)).toBe(true);
  await runRefresh(harness);

  expect(listUpdatedShowIds(harness)).toHaveLength(60);
});

test.each(["unreachable", "timeout", "rateLimited"] as const)(
  "ten consecutive %s errors end the refresh",
  async (kind) => {
    const harness = await startLibrary(buildOneEpisodeShows(20));
    const fetchEpisodes = jest
      .spyOn(harness.adapters.catalogue, "fetchEpisodes")
      .mockRejectedValue(new CatalogueError(kind, "Injected failure"));

    await runRefresh(harness, "all");

    expect(fetchEpisodes.mock.calls.length).toBeLessThan(
      10 + MAX_CONCURRENT_REQUESTS,
    );
  },
);
