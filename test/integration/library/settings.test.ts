import {
  buildEntries,
  failStatements,
  listMarkedIds,
  listNonEmptyTables,
  markEpisodes,
  startLibrary,
} from "@/test/integration/helpers";
import { startHarness } from "@/test/support/start-harness";

const DEFAULT_SETTINGS = {
  notificationsOn: true,
  leadMinutes: 15,
  quietStart: "23:00",
  quietEnd: "07:00",
  hidesSpoilers: false,
  hidesSpecials: false,
  uses12HourClock: false,
  lastRefreshAt: null,
};

describe("settings", () => {
  test("start at their defaults", async () => {
    const { services } = await startHarness();

    expect(services.settings.store.getState()).toEqual(DEFAULT_SETTINGS);
  });

  test("changed concurrently all survive a restart", async () => {
    const harness = await startHarness();
    const { changePreferences } = harness.services.settings;
    await Promise.all([
      changePreferences({ leadMinutes: 60 }),
      changePreferences({ quietEnd: "08:30" }),
    ]);

    await harness.restartServices();

    expect(harness.services.settings.store.getState()).toEqual({
      ...DEFAULT_SETTINGS,
      leadMinutes: 60,
      quietEnd: "08:30",
    });
  });

  test("revert only the change whose write failed, in the alerts too", async () => {
    const harness = await startLibrary(buildEntries(1, [1]));
    const { changePreferences, store } = harness.services.settings;
    jest
      .spyOn(harness.storage, "setItem")
      .mockRejectedValueOnce(new Error("disk is full"));

    const results = await Promise.allSettled([
      changePreferences({ leadMinutes: 60 }),
      changePreferences({ hidesSpoilers: true }),
    ]);

    expect(results).toMatchObject([
      { status: "rejected" },
      { status: "fulfilled" },
    ]);
    expect(store.getState()).toEqual({
      ...DEFAULT_SETTINGS,
      hidesSpoilers: true,
    });
    expect(harness.listPendingAlerts()).toEqual([
      "2027-01-09T16:45Z Show 1 S1E1 airs at 12:00",
    ]);
  });

  test("that cannot be read fail the start instead of becoming defaults", async () => {
    const harness = await startHarness();
    jest
      .spyOn(harness.storage, "getItem")
      .mockRejectedValue(new Error("storage is locked"));

    await expect(harness.restartServices()).rejects.toThrow(
      "storage is locked",
    );
  });
});

describe("deleting all data", () => {
  async function startWithData() {
    const harness = await startLibrary(buildEntries(2, [-1, 1]));
    await markEpisodes(harness, 101);
    await harness.services.settings.changePreferences({
      leadMinutes: 0,
      hidesSpoilers: true,
      hidesSpecials: true,
      uses12HourClock: true,
    });
    await harness.services.refresh.refreshLibrary();
    return harness;
  }

  test("empties every table", async () => {
    const harness = await startWithData();
    expect(listNonEmptyTables(harness)).toContainEqual({ name: "watch_mark" });

    await harness.services.settings.deleteAllData();

    expect(listNonEmptyTables(harness)).toEqual([]);
  });

  test("cancels the alerts and resets the shortcuts", async () => {
    const harness = await startWithData();

    await harness.services.settings.deleteAllData();

    expect(harness.listPendingAlerts()).toEqual([]);
    expect(harness.device.shortcuts).toMatchObject([{ name: "Search shows" }]);
  });

  test("resets the stored settings", async () => {
    const harness = await startWithData();

    await harness.services.settings.deleteAllData();
    await harness.restartServices();

    expect(harness.services.settings.store.getState()).toEqual(
      DEFAULT_SETTINGS,
    );
  });

  test("rejects and keeps the marks, alerts and settings when the write fails", async () => {
    const harness = await startWithData();
    failStatements(harness, /^COMMIT/);

    await expect(harness.services.settings.deleteAllData()).rejects.toThrow(
      "disk is full",
    );

    expect(listMarkedIds(harness)).toEqual([101]);
    expect(harness.listPendingAlerts()).toHaveLength(2);
    expect(harness.services.settings.store.getState().leadMinutes).toBe(0);
  });
});
