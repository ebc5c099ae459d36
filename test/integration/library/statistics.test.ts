import { buildEpisode, buildShow } from "@/test/catalogue/builders";
import {
  addDaysToNow,
  buildEntries,
  markEpisodes,
  NOW,
  startLibrary,
} from "@/test/integration/helpers";
import { startHarness } from "@/test/support/start-harness";

test("an empty library has zero totals and twelve empty months", async () => {
  const { services } = await startHarness();

  expect(await services.library.getStatistics()).toMatchObject({
    watchedCount: 0,
    watchedMinutes: 0,
    remainingMinutes: 0,
    months: Array(12).fill({ colorCounts: [] }),
    mostWatchedShows: [],
  });
});

test("the totals add the known runtimes of aired episodes", async () => {
  const harness = await startLibrary([
    {
      show: buildShow(1, "Harbour Lights"),
      episodes: [
        buildEpisode(101, addDaysToNow(-30), { runtime: 60 }),
        buildEpisode(102, addDaysToNow(-20), { runtime: null }),
        buildEpisode(103, addDaysToNow(-10), { runtime: 25 }),
        buildEpisode(104, addDaysToNow(10), { runtime: 90 }),
      ],
    },
  ]);
  await markEpisodes(harness, 101, 102);

  expect(await harness.services.library.getStatistics()).toMatchObject({
    watchedCount: 2,
    watchedMinutes: 60,
    remainingMinutes: 25,
  });
});

test("hidden specials are left out of the months, as they are of the totals", async () => {
  const harness = await startLibrary([
    {
      show: buildShow(1, "Harbour Lights"),
      episodes: [
        buildEpisode(101, addDaysToNow(-2)),
        buildEpisode(102, addDaysToNow(-1), { number: null }),
      ],
    },
  ]);
  await markEpisodes(harness, 101, 102);
  await harness.services.settings.changePreferences({ hidesSpecials: true });

  const { months } = await harness.services.library.getStatistics();

  expect(months.at(-1)?.colorCounts).toEqual([
    { colorIndex: 0, episodeCount: 1 },
  ]);
});

test("the most-watched shows are ranked, without unwatched ones", async () => {
  const harness = await startLibrary(buildEntries(3, [-2, -1]));
  await markEpisodes(harness, 101, 301, 302);

  const { mostWatchedShows } = await harness.services.library.getStatistics();

  expect(mostWatchedShows).toMatchObject([
    { showId: 3, watchedCount: 2, watchedMinutes: 84 },
    { showId: 1, watchedCount: 1, watchedMinutes: 42 },
  ]);
});

test("marks are counted by colour in the last twelve local months", async () => {
  const harness = await startLibrary(buildEntries(2, [-500, -499]));
  // Midnight in New York is 05:00Z.
  for (const [episodeId, watchedAt] of [
    [101, "2026-02-01T04:59Z"],
    [102, "2026-02-01T05:00Z"],
    [201, "2027-01-01T04:59Z"],
    [202, "2027-01-01T05:00Z"],
  ] as const) {
    harness.setNow(watchedAt);
    await markEpisodes(harness, episodeId);
  }
  harness.device.now = NOW;

  const { months } = await harness.services.library.getStatistics();

  expect(months.filter(({ colorCounts }) => colorCounts.length > 0)).toEqual([
    {
      firstDate: "2026-02-01",
      colorCounts: [{ colorIndex: 0, episodeCount: 1 }],
    },
    {
      firstDate: "2026-12-01",
      colorCounts: [{ colorIndex: 1, episodeCount: 1 }],
    },
    {
      firstDate: "2027-01-01",
      colorCounts: [{ colorIndex: 1, episodeCount: 1 }],
    },
  ]);
});
