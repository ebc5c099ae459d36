import { buildEntry, buildEpisode } from "@/test/catalogue/builders";
import {
  buildHarbourLights,
  LAST_WEEK,
  listMarkedIds,
  listShows,
  markEpisodes,
  NEXT_WEEK,
  publishAndRefresh,
  startLibrary,
  TONIGHT,
  TONIGHT_ALERT,
} from "@/test/integration/helpers";

import {
  advanceHours,
  buildOneEpisodeShows,
  clearFaults,
  failRequest,
  getEpisodesPath,
  hasRefreshFailed,
  listUpdatedShowIds,
  OLD_AIR_TIME,
  publishNewAirTimes,
  recordEpisodeWrites,
  runRefresh,
} from "./refresh-helpers";

test("ten shows have every episode list fetched, and nothing else", async () => {
  const entries = buildOneEpisodeShows(10);
  const harness = await startLibrary(entries);

  expect((await runRefresh(harness)).sort()).toEqual(
    entries.map(({ show }) => getEpisodesPath(show.id)).sort(),
  );
});

test("the least recently fetched show is requested first", async () => {
  const harness = await startLibrary(buildOneEpisodeShows(3));
  for (const showId of [3, 1, 2]) {
    advanceHours(harness, 1);
    await harness.services.showUpdates.updateShow(showId, "interactive");
  }
  const fetchEpisodes = jest.spyOn(harness.adapters.catalogue, "fetchEpisodes");

  await runRefresh(harness);

  expect(fetchEpisodes.mock.calls.map(([showId]) => showId)).toEqual([3, 1, 2]);
});

test("only the episodes that differ are written", async () => {
  const harness = await startLibrary([
    buildHarbourLights([LAST_WEEK, TONIGHT, null]),
  ]);
  const listWrittenIds = recordEpisodeWrites(harness);

  await publishAndRefresh(
    harness,
    buildHarbourLights([LAST_WEEK, NEXT_WEEK, null, null]),
  );

  expect(listWrittenIds()).toEqual([102, 104]);
});

test("an episode with null airstamp and null number stops no show from updating", async () => {
  const harness = await startLibrary(buildOneEpisodeShows(3));
  publishNewAirTimes(harness, 3);
  harness.server.entries
    .get(2)!
    .episodes.push(buildEpisode(299, null, { number: null }));

  await runRefresh(harness);

  expect(listUpdatedShowIds(harness)).toEqual([1, 2, 3]);
  expect(hasRefreshFailed(harness)).toBe(false);
});

test("lastRefreshAt moves only when no show failed", async () => {
  const harness = await startLibrary(buildOneEpisodeShows(3));
  const { store } = harness.services.settings;

  failRequest(harness, getEpisodesPath(2), "serverError");
  await runRefresh(harness);
  expect(store.getState().lastRefreshAt).toBeNull();

  clearFaults(harness);
  await runRefresh(harness);
  expect(store.getState().lastRefreshAt).toBe(harness.device.now);
});

describe("the show record", () => {
  test.each([
    [7 * 24 - 1, "Show 1"],
    [7 * 24, "Renamed"],
  ])("after %i hours has the name %s", async (hourCount, expectedName) => {
    const harness = await startLibrary(buildOneEpisodeShows(1));
    advanceHours(harness, hourCount);

    await publishAndRefresh(harness, buildEntry(1, "Renamed", [OLD_AIR_TIME]));

    expect(harness.listPendingAlerts()).toEqual([
      `2027-06-01T23:45Z ${expectedName} S1E1 airs at 20:00`,
    ]);
  });

  test.each([
    ["gains", null, TONIGHT],
    ["loses", TONIGHT, null],
  ])(
    "is fetched when the show %s its future dates",
    async (_, before, after) => {
      const harness = await startLibrary([buildHarbourLights([before])]);

      await publishAndRefresh(harness, buildHarbourLights([after]));

      expect(harness.server.requests).toEqual([getEpisodesPath(1), "/shows/1"]);
    },
  );

  test("is fetched once after the last dated episode has aired", async () => {
    const harness = await startLibrary();
    advanceHours(harness, 24);

    expect(await runRefresh(harness)).toContain("/shows/1");
    expect(await runRefresh(harness)).not.toContain("/shows/1");
  });
});

describe("a show that returns 404", () => {
  const entry = buildHarbourLights([TONIGHT, LAST_WEEK]);

  async function startWithUnlistedShow() {
    const harness = await startLibrary([entry]);
    await markEpisodes(harness, 102);
    harness.server.entries.delete(1);
    await runRefresh(harness);
    return harness;
  }

  test("keeps its marks and alerts", async () => {
    const harness = await startWithUnlistedShow();

    expect(listMarkedIds(harness)).toEqual([102]);
    expect(harness.listPendingAlerts()).toEqual([TONIGHT_ALERT]);
  });

  test("fails only the first refresh", async () => {
    const harness = await startWithUnlistedShow();
    expect(hasRefreshFailed(harness)).toBe(true);

    await runRefresh(harness);

    expect(hasRefreshFailed(harness)).toBe(false);
  });

  test("is flagged as unlisted until the catalogue has it again", async () => {
    const harness = await startWithUnlistedShow();
    expect(await listShows(harness)).toMatchObject([{ isUnlisted: true }]);

    await publishAndRefresh(harness, entry);

    expect(await listShows(harness)).toMatchObject([{ isUnlisted: false }]);
  });
});
