import { buildEpisode, buildShow } from "@/test/catalogue/builders";
import {
  addDaysToNow,
  listMarkedIds,
  listShows,
  listToWatchIds,
  listUpcomingIds,
  markEpisodes,
  ROW_LIMIT,
  startLibrary,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";

let harness: Harness;

beforeEach(async () => {
  harness = await startLibrary([
    {
      show: buildShow(1, "Harbour Lights"),
      episodes: [
        buildEpisode(191, addDaysToNow(-2), { number: null }),
        buildEpisode(101, addDaysToNow(-1)),
        buildEpisode(192, addDaysToNow(1), { number: null }),
        buildEpisode(102, addDaysToNow(2)),
      ],
    },
  ]);
  await harness.services.settings.changePreferences({ hidesSpecials: true });
});

test("hidden specials are in no list", async () => {
  const { library } = harness.services;

  expect(await listUpcomingIds(harness)).toEqual([102]);
  expect(await listToWatchIds(harness)).toEqual([101]);
  expect(await library.listUpNext(ROW_LIMIT)).toMatchObject([{ id: 101 }]);
  expect(await library.listSeasonEpisodes(1, 1, ROW_LIMIT)).toMatchObject([
    { id: 101 },
    { id: 102 },
  ]);
});

test("hidden specials affect neither the progress nor the next air date", async () => {
  expect(await listShows(harness)).toMatchObject([
    { airedCount: 1, nextAirTime: { airsAt: addDaysToNow(2) } },
  ]);
});

test.each([
  { kind: "season", showId: 1, season: 1 },
  { kind: "upToEpisode", showId: 1, episodeId: 101 },
  { kind: "toWatch", showId: 1 },
] as const)("marking by $kind skips hidden specials", async (selection) => {
  await harness.services.watch.markWatched(selection);

  expect(listMarkedIds(harness)).toEqual([101]);
});

test("unmarking a season keeps the mark of a hidden special", async () => {
  await markEpisodes(harness, 101, 191);

  await harness.services.watch.markUnwatched({
    kind: "season",
    showId: 1,
    season: 1,
  });

  expect(listMarkedIds(harness)).toEqual([191]);
});

test("specials return when the setting is switched off", async () => {
  await harness.services.settings.changePreferences({ hidesSpecials: false });

  expect(await listUpcomingIds(harness)).toEqual([192, 102]);
  expect(await listToWatchIds(harness)).toEqual([191, 101]);
});
