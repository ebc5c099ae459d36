import type { EpisodeSelection } from "@/model";
import { buildEpisode, buildShow } from "@/test/catalogue/builders";
import {
  addDaysToNow,
  buildEntries,
  failStatements,
  listMarkedIds,
  listMarks,
  listToWatchIds,
  markEpisodes,
  NOW,
  startLibrary,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";

// Show 2 has an old season, then three episodes released together whose ids are out of order.
const TWO_SEASON_ENTRY = {
  show: buildShow(2, "Harbour Lights"),
  episodes: [
    buildEpisode(11, addDaysToNow(-60), { season: 1, number: 1 }),
    buildEpisode(12, addDaysToNow(-53), { season: 1, number: 2 }),
    buildEpisode(23, addDaysToNow(-1), { season: 2, number: 1 }),
    buildEpisode(22, addDaysToNow(-1), { season: 2, number: 2 }),
    buildEpisode(21, addDaysToNow(-1), { season: 2, number: 3 }),
    buildEpisode(24, addDaysToNow(1), { season: 2, number: 4 }),
    buildEpisode(25, null, { season: 2, number: 5 }),
  ],
};
const SECOND_SEASON: EpisodeSelection = {
  kind: "season",
  showId: 2,
  season: 2,
};

let harness: Harness;

beforeEach(async () => {
  harness = await startLibrary([...buildEntries(1, [-2]), TWO_SEASON_ENTRY]);
});

describe("marking one episode", () => {
  test("removes it from To Watch and survives a restart", async () => {
    await markEpisodes(harness, 22);
    await harness.restartServices();

    expect(await listToWatchIds(harness)).toEqual([101, 23, 21]);
    expect(await harness.services.library.findEpisodeDetail(22)).toMatchObject({
      episode: { isWatched: true },
    });
  });

  test.each([
    ["a millisecond before air time", 24],
    ["when it is undated", 25],
    ["when it is not stored", 999],
  ])("is refused %s", async (_, episodeId) => {
    harness.device.now = addDaysToNow(1) - 1;

    await expect(markEpisodes(harness, episodeId)).rejects.toThrow(
      `episodeId ${episodeId}`,
    );
    expect(listMarks(harness)).toEqual([]);
  });

  test("is allowed exactly at air time", async () => {
    harness.device.now = addDaysToNow(1);

    await markEpisodes(harness, 24);

    expect(listMarkedIds(harness)).toEqual([24]);
  });

  test("twice keeps the first date", async () => {
    await markEpisodes(harness, 11);
    harness.device.now = addDaysToNow(3);

    await markEpisodes(harness, 11);

    expect(listMarks(harness)).toEqual([{ episodeId: 11, watchedAt: NOW }]);
  });

  test("applies concurrent toggles in order", async () => {
    const { markWatched, markUnwatched } = harness.services.watch;
    const selection: EpisodeSelection = { kind: "episode", episodeId: 11 };

    await Promise.all([
      markWatched(selection),
      markUnwatched(selection),
      markWatched(selection),
    ]);

    expect(listMarkedIds(harness)).toEqual([11]);
  });
});

test.each<[string, EpisodeSelection, number[]]>([
  ["a season marks only its aired episodes", SECOND_SEASON, [21, 22, 23]],
  [
    "up to here covers earlier seasons and stops by number within one release",
    { kind: "upToEpisode", showId: 2, episodeId: 22 },
    [11, 12, 22, 23],
  ],
  [
    "up to a future episode stops at the last aired one",
    { kind: "upToEpisode", showId: 2, episodeId: 24 },
    [11, 12, 21, 22, 23],
  ],
  [
    "mark all covers only the show's To Watch episodes",
    { kind: "toWatch", showId: 2 },
    [21, 22, 23],
  ],
])("%s", async (_, selection, expectedIds) => {
  await harness.services.watch.markWatched(selection);

  expect(listMarkedIds(harness)).toEqual(expectedIds);
});

describe("Undo", () => {
  test("keeps the marks made before and after the action", async () => {
    await markEpisodes(harness, 22);
    const marks = await harness.services.watch.markWatched(SECOND_SEASON);
    await markEpisodes(harness, 11);

    await harness.services.watch.removeMarks(marks);

    expect(listMarkedIds(harness)).toEqual([11, 22]);
  });

  test("keeps a mark that was removed and made again since the action", async () => {
    const { watch } = harness.services;
    const marks = await watch.markWatched(SECOND_SEASON);
    await watch.markUnwatched({ kind: "episode", episodeId: 21 });
    harness.device.now += 1;
    await markEpisodes(harness, 21);

    await watch.removeMarks(marks);

    expect(listMarkedIds(harness)).toEqual([21]);
  });

  test("of unmarking restores the original dates", async () => {
    await markEpisodes(harness, 22);
    harness.device.now = addDaysToNow(30);
    const marks = await harness.services.watch.markUnwatched(SECOND_SEASON);
    expect(listMarks(harness)).toEqual([]);

    await harness.services.watch.restoreMarks(marks);

    expect(listMarks(harness)).toEqual([{ episodeId: 22, watchedAt: NOW }]);
  });

  test("of unmarking adds nothing after the show is unstarred", async () => {
    const { stars, watch } = harness.services;
    await watch.markWatched(SECOND_SEASON);
    const marks = await watch.markUnwatched(SECOND_SEASON);
    await stars.unstarShow(2);

    await watch.restoreMarks(marks);

    expect(listMarks(harness)).toEqual([]);
  });
});

test("a failed write rejects, stores no mark and does not block the next write", async () => {
  const restoreWrites = failStatements(harness, /^COMMIT/);
  await expect(
    harness.services.watch.markWatched(SECOND_SEASON),
  ).rejects.toThrow("disk is full");
  restoreWrites();

  await markEpisodes(harness, 11);

  expect(listMarkedIds(harness)).toEqual([11]);
});

test("a mark is saved when updating the shortcuts fails", async () => {
  jest
    .spyOn(harness.adapters.shortcutMenu, "setShortcuts")
    .mockRejectedValue(new Error("no launcher"));

  await markEpisodes(harness, 12);

  expect(listMarkedIds(harness)).toEqual([12]);
});
