import type { TimeOverride } from "@/model";
import { buildEpisode, buildShow } from "@/test/catalogue/builders";
import {
  addDaysToNow,
  buildEntries,
  createShift,
  listMarkedIds,
  listToWatchIds,
  listUpcomingIds,
  markEpisodes,
  ROW_LIMIT,
  startLibrary,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";

function overrideFirstShow(
  { services }: Harness,
  timeOverride: TimeOverride | null,
) {
  return services.stars.changeShowPreferences(1, { timeOverride });
}

test("a shift reorders Upcoming and leaves other shows unmoved", async () => {
  const harness = await startLibrary(buildEntries(2, [1]));

  await overrideFirstShow(harness, createShift(1, 3));

  expect(await harness.services.library.listUpcoming(ROW_LIMIT)).toMatchObject([
    {
      id: 201,
      airsAt: Date.parse("2027-01-09T17:00Z"),
      hasTimeOverride: false,
    },
    { id: 101, airsAt: Date.parse("2027-01-10T20:00Z"), hasTimeOverride: true },
  ]);
});

test("an episode shifted into the future is upcoming and cannot be marked", async () => {
  const harness = await startLibrary(buildEntries(1, [-1]));

  await overrideFirstShow(harness, createShift(2));

  expect(await listUpcomingIds(harness)).toEqual([101]);
  expect(await listToWatchIds(harness)).toEqual([]);
  await expect(markEpisodes(harness, 101)).rejects.toThrow("episodeId 101");
});

test("an episode shifted into the past is in To Watch and can be marked", async () => {
  const harness = await startLibrary(buildEntries(1, [1]));

  await overrideFirstShow(harness, createShift(-2));
  expect(await listToWatchIds(harness)).toEqual([101]);

  await markEpisodes(harness, 101);
  expect(listMarkedIds(harness)).toEqual([101]);
});

test("the seven-day rule uses the shifted time", async () => {
  const harness = await startLibrary(buildEntries(1, [-38, -37]));

  await overrideFirstShow(harness, createShift(30));

  expect(await listToWatchIds(harness)).toEqual([102]);
});

test("a mark survives a shift into the future", async () => {
  const harness = await startLibrary(buildEntries(1, [-1]));
  await markEpisodes(harness, 101);

  await overrideFirstShow(harness, createShift(7));

  expect(listMarkedIds(harness)).toEqual([101]);
});

test("removing an override restores the announced time", async () => {
  const harness = await startLibrary(buildEntries(1, [1]));
  await overrideFirstShow(harness, createShift(3, -2));

  await overrideFirstShow(harness, null);

  expect(await harness.services.library.listUpcoming(ROW_LIMIT)).toMatchObject([
    { airsAt: addDaysToNow(1), hasTimeOverride: false },
  ]);
});

test("a refresh applies the shift once, to old and new episodes", async () => {
  const harness = await startLibrary(buildEntries(1, [1]));
  await overrideFirstShow(harness, createShift(1));
  harness.server.publishEntry(buildEntries(1, [1, 8])[0]);

  await harness.services.refresh.refreshLibrary();

  expect(await harness.services.library.listUpcoming(ROW_LIMIT)).toMatchObject([
    { airsAt: addDaysToNow(2) },
    { airsAt: addDaysToNow(9) },
  ]);
});

test("a fixed time gives a clock time to an episode with none announced", async () => {
  const harness = await startLibrary([
    {
      show: buildShow(1, "Paper Moons"),
      episodes: [buildEpisode(101, "2027-01-15T12:00Z", { airtime: "" })],
    },
  ]);

  await overrideFirstShow(harness, {
    kind: "fixed",
    days: 0,
    time: "21:00",
    timeZone: "Pacific/Auckland",
  });

  expect(await harness.services.library.listUpcoming(ROW_LIMIT)).toMatchObject([
    { airsAt: Date.parse("2027-01-15T08:00Z"), allDayDate: null },
  ]);
});
