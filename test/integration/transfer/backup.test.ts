import type { Preferences, ShowPreferences } from "@/model";
import {
  createJsonFile,
  createPickedFile,
  createZip,
} from "@/test/fixtures/imports";
import {
  buildEntries,
  findShow,
  listMarks,
  listShowIds,
  markEpisodes,
  startLibrary,
} from "@/test/integration/helpers";
import { startHarness } from "@/test/support/start-harness";

import VERSION_1_BACKUP from "./backup-version-1.json";
import { exportBackup, importFile, readLibrary } from "./transfer-helpers";

const BACKUP_TEXT = JSON.stringify(VERSION_1_BACKUP, null, 2);

test("a backup is named after the local date", async () => {
  const harness = await startHarness({ timeZone: "Pacific/Auckland" });

  expect((await exportBackup(harness)).name).toBe(
    "cuelight-backup-2027-01-09.json",
  );
});

test("90 shows and 3,000 marks restore offline, twice, with no request", async () => {
  const dayOffsets = Array.from({ length: 40 }, (_, index) => index - 50);
  const harness = await startHarness({
    entries: buildEntries(90, dayOffsets),
    freeShowLimit: 5,
  });
  const { library, settings, subscription, watch } = harness.services;
  await subscription.purchaseSubscription();
  await harness.starShows(...harness.server.entries.keys());
  for (let showId = 1; showId <= 75; showId++)
    await watch.markWatched({ kind: "season", showId, season: 1 });
  const backup = await exportBackup(harness);
  harness.setOnline(false);
  harness.billing.modeStore.setState({ mode: "unreachable" });
  harness.server.requests.length = 0;
  await settings.deleteAllData();

  await importFile(harness, backup);
  await importFile(harness, backup);

  expect(await library.countShows()).toBe(90);
  expect(listMarks(harness)).toHaveLength(3000);
  expect(harness.server.requests).toEqual([]);
});

test("every setting and show preference reaches a new device", async () => {
  const preferences: Preferences = {
    notificationsOn: false,
    leadMinutes: 60,
    quietStart: "21:15",
    quietEnd: "09:45",
    hidesSpoilers: true,
    hidesSpecials: true,
    uses12HourClock: true,
  };
  const showPreferences: ShowPreferences = {
    colorIndex: 9,
    starredAt: Date.parse("2026-05-04T03:02:01.123Z"),
    alertMode: "premieres",
    timeOverride: {
      kind: "fixed",
      days: 2,
      time: "09:00",
      timeZone: "Europe/Berlin",
    },
  };
  const oldDevice = await startLibrary(buildEntries(1, [1]));
  await oldDevice.services.settings.changePreferences(preferences);
  await oldDevice.services.stars.changeShowPreferences(1, showPreferences);
  const newDevice = await startHarness();

  await importFile(newDevice, await exportBackup(oldDevice));

  expect(newDevice.services.settings.store.getState()).toMatchObject(
    preferences,
  );
  expect(await findShow(newDevice, 1)).toMatchObject(showPreferences);
});

describe("the entitlement", () => {
  test("leaves no trace in a backup", async () => {
    const harness = await startLibrary(buildEntries(1));
    const freeBackup = await exportBackup(harness);

    await harness.services.subscription.purchaseSubscription();

    expect((await exportBackup(harness)).text).toBe(freeBackup.text);
  });

  test("is ignored when it has been added to a backup", async () => {
    const harness = await startHarness({ freeShowLimit: 1 });
    const entitlement = { isUnlimited: true, expiresAt: null };
    const settings = { ...VERSION_1_BACKUP.settings, ...entitlement };

    const results = await importFile(
      harness,
      createJsonFile("backup.json", {
        ...VERSION_1_BACKUP,
        entitlement,
        settings,
      }),
    );

    expect(results).toMatchObject([
      { outcome: "merged" },
      { outcome: "limitReached" },
    ]);
    expect(harness.services.subscription.getShowLimit()).toBe(1);
  });
});

// Users keep these files for years: add a fixture for a new version, and never edit this one.
describe("a version 1 backup", () => {
  const file = createPickedFile("backup.json", BACKUP_TEXT);

  test("restores its shows, episodes, marks and settings", async () => {
    const harness = await startHarness();

    await importFile(harness, file);

    expect(await readLibrary(harness)).toMatchObject({
      preferences: VERSION_1_BACKUP.settings,
      marks: [{ episodeId: 101, watchedAt: Date.parse("2026-12-06T20:00Z") }],
      shows: [
        {
          name: "Harbour Café",
          colorIndex: 7,
          starredAt: Date.parse("2026-12-01T10:00Z"),
          episodes: [
            { title: "Opening Time", isWatched: true },
            { title: "Last Orders", airsAt: Date.parse("2027-01-16T02:00Z") },
          ],
        },
        {
          name: "Paper Moons",
          alertMode: "muted",
          episodes: [
            { allDayDate: "2027-01-20" },
            { number: null, airsAt: null },
          ],
        },
      ],
    });
  });

  test("schedules alerts under its settings", async () => {
    const harness = await startHarness();

    await importFile(harness, file);

    expect(harness.listPendingAlerts()).toEqual([
      "2027-01-16T01:30Z Harbour Café S1E2 airs at 9:00 PM",
    ]);
  });

  test.each([
    ["saved by Windows", `\uFEFF${BACKUP_TEXT.replaceAll("\n", "\r\n")}`],
    ["zipped", createZip({ "cuelight-backup-2027-01-07.json": BACKUP_TEXT })],
  ])("restores after being %s", async (_, content) => {
    const harness = await startHarness();

    await importFile(harness, createPickedFile("attachment", content));

    expect(await listShowIds(harness)).toEqual([1, 2]);
  });
});

test.each([
  ["an empty list", "[]", /empty/],
  ["an unrelated object", '{"a":null}', /isn’t a Cuelight backup/],
  [
    "a package.json",
    '{"name":"app","version":"1.0.0","scripts":{}}',
    /isn’t a Cuelight backup/,
  ],
  ["half a backup", BACKUP_TEXT.slice(0, BACKUP_TEXT.length / 2), /cut off/],
  [
    "a newer backup",
    JSON.stringify({ ...VERSION_1_BACKUP, version: 2 }),
    /newer Cuelight/,
  ],
  [
    "a backup with an unknown colour",
    BACKUP_TEXT.replace('"colorIndex": 11', '"colorIndex": 12'),
    /damaged.*colorIndex/,
  ],
  [
    "a backup with an unknown zone",
    BACKUP_TEXT.replace("America/New_York", "Nowhere/City"),
    /damaged.*timeZone/,
  ],
])(
  "restoring %s names the cause and changes nothing",
  async (_, text, cause) => {
    const harness = await startLibrary(buildEntries(1, [-2, -1]));
    await markEpisodes(harness, 102);
    const expected = await readLibrary(harness);

    await expect(
      importFile(harness, createPickedFile("file.json", text)),
    ).rejects.toMatchObject({
      name: "ImportError",
      message: expect.stringMatching(cause),
    });

    expect(await readLibrary(harness)).toEqual(expected);
  },
);
