import { SECOND_MS } from "@/constants/durations";
import { buildEntry } from "@/test/catalogue/builders";
import {
  addDaysToNow,
  buildEntries,
  listToWatchIds,
  listUpcomingIds,
  markEpisodes,
  ROW_LIMIT,
  startLibrary,
} from "@/test/integration/helpers";

describe("To Watch", () => {
  test("starts exactly seven days before the star", async () => {
    const boundary = addDaysToNow(-7);
    const harness = await startLibrary([
      buildEntry(1, "Harbour Lights", [boundary - SECOND_MS, boundary]),
    ]);

    expect(await listToWatchIds(harness)).toEqual([102]);
    expect(await harness.services.library.countToWatch()).toBe(1);
  });

  test("keeps an unwatched episode however old it becomes", async () => {
    const harness = await startLibrary(buildEntries(1, [-6]));

    harness.device.now = addDaysToNow(400);

    expect(await listToWatchIds(harness)).toEqual([101]);
  });

  test("takes an episode from Upcoming exactly at its air time", async () => {
    const harness = await startLibrary(buildEntries(1, [1]));

    harness.device.now = addDaysToNow(1) - 1;
    expect(await listUpcomingIds(harness)).toEqual([101]);
    expect(await listToWatchIds(harness)).toEqual([]);

    harness.device.now = addDaysToNow(1);
    expect(await listUpcomingIds(harness)).toEqual([]);
    expect(await listToWatchIds(harness)).toEqual([101]);
  });

  test("omits an undated episode, as Upcoming does", async () => {
    const harness = await startLibrary([
      buildEntry(1, "Harbour Lights", [null]),
    ]);

    expect(await listToWatchIds(harness)).toEqual([]);
    expect(await listUpcomingIds(harness)).toEqual([]);
  });

  test("lists each show's oldest episodes under its full unwatched count", async () => {
    const harness = await startLibrary(buildEntries(2, [-1, -3, -2]));
    await markEpisodes(harness, 202);

    expect(
      await harness.services.library.listToWatch(ROW_LIMIT, () => 2),
    ).toMatchObject([
      { showId: 1, unwatchedCount: 3, episodes: [{ id: 102 }, { id: 103 }] },
      { showId: 2, unwatchedCount: 2, episodes: [{ id: 203 }, { id: 201 }] },
    ]);
  });
});

describe("Up next", () => {
  test.each([
    [
      "starts at the first episode of an old series",
      [],
      [{ id: 101, remainingCount: 3, remainingMinutes: 126 }],
    ],
    [
      "advances after a mark",
      [101],
      [{ id: 102, remainingCount: 2, remainingMinutes: 84 }],
    ],
    [
      "returns to a skipped episode",
      [101, 103],
      [{ id: 102, remainingCount: 1, remainingMinutes: 42 }],
    ],
    ["omits a show whose aired episodes are all watched", [101, 102, 103], []],
  ])("%s", async (_, markedIds, expected) => {
    const harness = await startLibrary(buildEntries(1, [-300, -200, -100, 1]));

    await markEpisodes(harness, ...markedIds);

    expect(await harness.services.library.listUpNext(ROW_LIMIT)).toMatchObject(
      expected,
    );
  });
});
