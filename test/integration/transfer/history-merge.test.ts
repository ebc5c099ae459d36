import { buildEntry, buildEpisode, buildShow } from "@/test/catalogue/builders";
import { createJsonFile, TV_TIME_WATCHED_AT } from "@/test/fixtures/imports";
import {
  addDaysToNow,
  buildEntries,
  createShift,
  listMarkedIds,
  listMarks,
  listShowIds,
  listToWatchIds,
  markEpisodes,
  NOW,
  startLibrary,
} from "@/test/integration/helpers";
import { startHarness } from "@/test/support/start-harness";
import { buildImportReport } from "@/utils";

import {
  createHistoryFile,
  exportBackup,
  importFile,
  preparePlan,
  readLibrary,
  runPlan,
} from "./transfer-helpers";

test("two of three shows arrive with their marks, and the unlisted one is named", async () => {
  const harness = await startHarness({ entries: buildEntries(3, [-900]) });
  harness.server.entries.delete(2);

  const report = buildImportReport(
    await importFile(harness, createHistoryFile([1, 2, 3])),
  );

  expect(listMarks(harness)).toEqual([
    { episodeId: 101, watchedAt: TV_TIME_WATCHED_AT },
    { episodeId: 301, watchedAt: TV_TIME_WATCHED_AT },
  ]);
  expect(report).toMatchObject({ addedShowCount: 2, addedMarkCount: 2 });
  expect(report.omissions.flatMap(({ items }) => items)).toMatchObject([
    { label: "Show 2", episodeCount: 1 },
  ]);
});

test("existing marks keep their dates", async () => {
  const harness = await startLibrary(buildEntries(1, [-900, -890, -880]));
  await markEpisodes(harness, 102, 103);

  await importFile(
    harness,
    createHistoryFile(
      [1],
      [
        [1, 1],
        [1, 2],
      ],
    ),
  );

  expect(listMarks(harness).map(({ watchedAt }) => watchedAt)).toEqual([
    TV_TIME_WATCHED_AT,
    NOW,
    NOW,
  ]);
});

test("a second import changes nothing", async () => {
  const harness = await startHarness({ entries: buildEntries(2, [-900, 5]) });
  const file = createHistoryFile([1, 2]);
  await importFile(harness, file);
  const expected = await readLibrary(harness);
  harness.device.now = addDaysToNow(1);

  const report = buildImportReport(await importFile(harness, file));

  expect(report).toMatchObject({
    addedShowCount: 0,
    addedMarkCount: 0,
    omittedEpisodeCount: 0,
  });
  expect(await readLibrary(harness)).toEqual(expected);
});

test("an imported show adds only its last seven days to To Watch", async () => {
  const harness = await startHarness({
    entries: buildEntries(1, [-900, -400, -8, -1]),
  });

  await importFile(harness, createHistoryFile([1]));

  expect(await listToWatchIds(harness)).toEqual([104]);
});

test("an imported show gets its air alert and no new-date notice", async () => {
  const harness = await startHarness({ entries: buildEntries(1, [-900, 1]) });

  await importFile(harness, createHistoryFile([1]));
  await harness.services.refresh.refreshLibrary();

  expect(harness.listPendingAlerts()).toEqual([
    "2027-01-09T16:45Z Show 1 S1E2 airs at 12:00",
  ]);
});

test("an import that adds no show does not prompt for notification permission", async () => {
  const harness = await startHarness({ entries: buildEntries(1, [-900]) });
  const plan = await preparePlan(harness, createHistoryFile([1]));
  harness.setOnline(false);

  expect(await runPlan(harness, plan)).toMatchObject([{ outcome: "failed" }]);
  expect(harness.scheduler.store.getState().promptCount).toBe(0);
});

describe("a show restored from a backup", () => {
  async function startWithRestoredShow() {
    const harness = await startLibrary(buildEntries(1, [-900]));
    const backup = await exportBackup(harness);
    await harness.services.settings.deleteAllData();
    await importFile(harness, backup);
    return harness;
  }

  test("gets the marks of episodes that are newer than the backup", async () => {
    const harness = await startWithRestoredShow();
    harness.server.publishEntry(buildEntries(1, [-900, -800])[0]);

    await importFile(harness, createHistoryFile([1], [[1, 2]]));

    expect(listMarkedIds(harness)).toEqual([102]);
  });

  test("gets its marks when the catalogue no longer lists it", async () => {
    const harness = await startWithRestoredShow();
    harness.server.entries.delete(1);
    await harness.services.refresh.refreshLibrary();

    await importFile(harness, createHistoryFile([1]));

    expect(listMarkedIds(harness)).toEqual([101]);
  });
});

describe("episodes", () => {
  test("that are future, undated or unknown are counted and not marked", async () => {
    const harness = await startHarness({
      entries: [
        buildEntry(1, "Show 1", [addDaysToNow(-900), addDaysToNow(1), null]),
      ],
    });

    const results = await importFile(
      harness,
      createHistoryFile(
        [1],
        [
          [1, 1],
          [1, 2],
          [1, 3],
          [2, 1],
          [0, 1],
        ],
      ),
    );

    expect(results).toMatchObject([
      { addedMarkCount: 1, unmatchedEpisodeCount: 4 },
    ]);
    expect(listMarkedIds(harness)).toEqual([101]);
  });

  test.each([
    ["are marked when the user's own time has passed", 1, -2, [101]],
    ["are not marked before the user's own time", -1, 2, []],
  ])("%s", async (_, dayOffset, shiftDays, expectedIds) => {
    const harness = await startLibrary(buildEntries(1, [dayOffset]));
    await harness.services.stars.changeShowPreferences(1, {
      timeOverride: createShift(shiftDays),
    });

    await importFile(harness, createHistoryFile([1]));

    expect(listMarkedIds(harness)).toEqual(expectedIds);
  });

  test("are marked when an undated duplicate has the same code", async () => {
    const episodes = [
      buildEpisode(101, addDaysToNow(-900)),
      buildEpisode(150, null, { number: 1 }),
    ];
    const harness = await startHarness({
      entries: [{ show: buildShow(1, "Show 1"), episodes }],
    });

    await importFile(harness, createHistoryFile([1]));

    expect(listMarkedIds(harness)).toEqual([101]);
  });

  test("with no watch date are dated at their air time", async () => {
    const harness = await startHarness({ entries: buildEntries(1, [-900]) });
    const seasons = [{ season: 1, episodes: [{ episode: 1, watched: true }] }];

    await importFile(
      harness,
      createJsonFile("seriesguide-shows.json", [
        { tvdb_id: 900_001, title: "Show 1", seasons },
      ]),
    );

    expect(listMarks(harness)).toEqual([
      { episodeId: 101, watchedAt: addDaysToNow(-900) },
    ]);
  });
});

describe("with one free slot and show 3 starred", () => {
  async function prepareOverLimit() {
    const harness = await startHarness({
      entries: buildEntries(3, [-900]),
      freeShowLimit: 2,
    });
    await harness.starShows(3);
    return {
      harness,
      plan: await preparePlan(harness, createHistoryFile([1, 2, 3])),
    };
  }

  test("the limit refuses the second new show, and the starred show still gets its marks", async () => {
    const { harness, plan } = await prepareOverLimit();

    const results = await runPlan(harness, plan);

    expect(results.map(({ outcome }) => outcome)).toEqual([
      "merged",
      "limitReached",
      "merged",
    ]);
    expect(listMarkedIds(harness)).toEqual([101, 301]);
  });

  test("the user picks which show takes the slot", async () => {
    const { harness, plan } = await prepareOverLimit();

    const results = await runPlan(harness, plan, {
      selectedIndexes: new Set([1]),
    });

    expect(results.map(({ outcome }) => outcome)).toEqual([
      "notSelected",
      "merged",
      "notSelected",
    ]);
    expect(await listShowIds(harness)).toEqual([2, 3]);
  });

  test("upgrading and running again imports the rest", async () => {
    const { harness, plan } = await prepareOverLimit();
    await runPlan(harness, plan);
    await harness.services.subscription.purchaseSubscription();

    await runPlan(harness, plan);

    expect(listMarkedIds(harness)).toEqual([101, 201, 301]);
  });
});
