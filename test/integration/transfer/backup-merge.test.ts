import type { PickedFile } from "@/model";
import {
  buildEpisode,
  buildShow,
  type TvmazeEpisode,
} from "@/test/catalogue/builders";
import {
  addDaysToNow,
  buildEntries,
  createShift,
  failStatements,
  findShow,
  listMarkedIds,
  listMarks,
  listShowIds,
  markEpisodes,
  NOW,
  startLibrary,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";

import {
  exportBackup,
  importFile,
  preparePlan,
  readLibrary,
} from "./transfer-helpers";

let harness: Harness;
/** Shows 1 and 2 with two aired episodes each. Episode 101 was marked at `NOW`. */
let backup: PickedFile;

beforeEach(async () => {
  harness = await startLibrary(buildEntries(2, [-9, -2]));
  await markEpisodes(harness, 101);
  backup = await exportBackup(harness);
  harness.device.now = addDaysToNow(30);
});

async function replaceEpisodes(showId: number, episodes: TvmazeEpisode[]) {
  harness.server.publishEntry({
    show: buildShow(showId, `Show ${showId}`),
    episodes,
  });
  await harness.services.refresh.refreshLibrary();
}

async function restarShow(showId: number) {
  await harness.services.stars.unstarShow(showId);
  await harness.starShows(showId);
}

async function listEpisodeIdsByShow() {
  const { shows } = await readLibrary(harness);
  return shows.map(({ episodes }) => episodes.map(({ id }) => id));
}

test("restoring keeps the shows, episodes and marks added since the backup", async () => {
  buildEntries(3, [-9, -2, 5]).forEach(harness.server.publishEntry);
  await harness.starShows(1, 3);
  await markEpisodes(harness, 102, 103, 301);
  const expected = await readLibrary(harness);

  await importFile(harness, backup);

  expect(await readLibrary(harness)).toEqual(expected);
});

test("restoring adds a missing mark with its date, and counts it once", async () => {
  await restarShow(1);

  const [firstResult] = await importFile(harness, backup);
  const [secondResult] = await importFile(harness, backup);

  expect(listMarks(harness)).toEqual([{ episodeId: 101, watchedAt: NOW }]);
  expect(firstResult).toMatchObject({ isNewShow: false, addedMarkCount: 1 });
  expect(secondResult).toMatchObject({ isNewShow: false, addedMarkCount: 0 });
});

test.each([
  ["the backup's", addDaysToNow(30), NOW],
  ["the library's", addDaysToNow(-30), addDaysToNow(-30)],
])("%s star time wins when it is earlier", async (_, starredAt, expected) => {
  harness.device.now = starredAt;
  await restarShow(1);

  await importFile(harness, backup, { appliesPreferences: false });

  expect(await findShow(harness, 1)).toMatchObject({ starredAt: expected });
});

describe("the backup's settings and colours", () => {
  const showPreferences = {
    colorIndex: 8,
    alertMode: "muted",
    timeOverride: createShift(1),
  } as const;

  beforeEach(async () => {
    await harness.services.settings.changePreferences({ leadMinutes: 60 });
    await harness.services.stars.changeShowPreferences(1, showPreferences);
  });

  test("are offered in the preview", async () => {
    expect(await preparePlan(harness, backup)).toMatchObject({
      preferences: { leadMinutes: 15 },
      entries: [
        { label: "Show 1", watchedCount: 1 },
        { label: "Show 2", watchedCount: 0 },
      ],
    });
  });

  test("replace the current ones when accepted", async () => {
    await importFile(harness, backup, { appliesPreferences: true });

    const { preferences, shows } = await readLibrary(harness);
    expect(preferences.leadMinutes).toBe(15);
    expect(shows[0]).toMatchObject({
      colorIndex: 0,
      alertMode: "all",
      timeOverride: null,
    });
    expect(shows[0].episodes[0].airsAt).toBe(addDaysToNow(-9));
  });

  test("change nothing when declined", async () => {
    const expected = await readLibrary(harness);

    await importFile(harness, backup, { appliesPreferences: false });

    expect(await readLibrary(harness)).toEqual(expected);
  });
});

describe("after the catalogue has changed", () => {
  const recreatedEpisodes = [
    buildEpisode(151, addDaysToNow(-9), { number: 1 }),
    buildEpisode(152, addDaysToNow(-2), { number: 2 }),
  ];

  test("a mark reaches its re-created episode, and no duplicate appears", async () => {
    await restarShow(1);
    await replaceEpisodes(1, recreatedEpisodes);

    await importFile(harness, backup);
    await importFile(harness, backup);

    expect(listMarks(harness)).toEqual([{ episodeId: 151, watchedAt: NOW }]);
    expect(await listEpisodeIdsByShow()).toEqual([
      [151, 152],
      [201, 202],
    ]);
  });

  test("a mark restored into an empty library moves at the first refresh", async () => {
    await harness.services.settings.deleteAllData();
    await importFile(harness, backup);

    await replaceEpisodes(1, recreatedEpisodes);

    expect(listMarks(harness)).toEqual([{ episodeId: 151, watchedAt: NOW }]);
  });

  test("an episode missing from the library returns only if it has a mark", async () => {
    await replaceEpisodes(1, [buildEpisode(103, addDaysToNow(5))]);

    await importFile(harness, backup);

    expect(await listEpisodeIdsByShow()).toEqual([
      [101, 103],
      [201, 202],
    ]);
    expect(listMarkedIds(harness)).toEqual([101]);
  });

  test("an episode that moved to another show is marked there and not moved back", async () => {
    await replaceEpisodes(1, [buildEpisode(102, addDaysToNow(-2))]);
    await replaceEpisodes(2, [buildEpisode(101, addDaysToNow(-9))]);

    await importFile(harness, backup);

    expect(await listEpisodeIdsByShow()).toEqual([[102], [101]]);
    expect(listMarkedIds(harness)).toEqual([101]);
  });

  test("a restored show that has gained a date sends no new-date notice", async () => {
    await harness.services.settings.deleteAllData();
    await importFile(harness, backup);

    await replaceEpisodes(2, [buildEpisode(203, "2027-03-01T17:00Z")]);

    expect(harness.listPendingAlerts()).toEqual([
      "2027-03-01T16:45Z Show 2 S1E3 airs at 12:00",
    ]);
  });
});

test("a failed write restores no partial show, and a second run succeeds", async () => {
  await harness.services.settings.deleteAllData();
  const restoreWrites = failStatements(harness, /INTO watch_mark/);

  expect(await importFile(harness, backup)).toMatchObject([
    { outcome: "failed" },
    { outcome: "failed" },
  ]);
  expect(await listShowIds(harness)).toEqual([]);

  restoreWrites();
  await importFile(harness, backup);
  expect(listMarkedIds(harness)).toEqual([101]);
});
