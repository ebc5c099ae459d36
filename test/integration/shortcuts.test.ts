import { buildEntry } from "@/test/catalogue/builders";
import {
  buildHarbourLights,
  listNightlyAirTimes,
  NEXT_WEEK,
  startLibrary,
  TONIGHT,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";
import { formatShortcutTitle } from "@/utils";

function listTitles({ device }: Harness) {
  return device.shortcuts.map((shortcut) => formatShortcutTitle(shortcut));
}

function listRoutes({ device }: Harness) {
  return device.shortcuts.map(({ route }) => route);
}

test("the next three shows are listed once each, and open their episodes", async () => {
  const harness = await startLibrary([
    buildHarbourLights(listNightlyAirTimes(5)),
    buildEntry(2, "Fourth", ["2027-01-14T02:00Z"]),
    buildEntry(3, "Third", ["2027-01-13T02:00Z"]),
    buildEntry(4, "Second", ["2027-01-12T02:00Z"]),
  ]);

  expect(listTitles(harness)).toEqual([
    "Harbour Lights – S1E1 Fri 20:00",
    "Second – S1E1 Mon 21:00",
    "Third – S1E1 Tue 21:00",
  ]);
  expect(listRoutes(harness)).toEqual([
    "/episode/101",
    "/episode/401",
    "/episode/301",
  ]);
});

test("remaining slots take later episodes", async () => {
  const harness = await startLibrary([
    buildHarbourLights(listNightlyAirTimes(5)),
    buildEntry(2, "Night Desk", [NEXT_WEEK]),
  ]);

  expect(listRoutes(harness)).toEqual([
    "/episode/101",
    "/episode/102",
    "/episode/201",
  ]);
});

test("with nothing upcoming the only item is Search shows", async () => {
  const harness = await startLibrary();

  await harness.services.stars.unstarShow(1);

  expect(listTitles(harness)).toEqual(["Search shows"]);
  expect(listRoutes(harness)).toEqual(["/search"]);
});

test("an aired episode leaves the menu on return to the foreground", async () => {
  const harness = await startLibrary([
    buildHarbourLights([TONIGHT, NEXT_WEEK]),
  ]);

  harness.setNow(TONIGHT);
  await harness.services.lifecycle.handleForeground();

  expect(listRoutes(harness)).toEqual(["/episode/102"]);
});

test("the weekday is the local one, not that of the air date", async () => {
  const harness = await startLibrary(
    [
      buildHarbourLights(
        ["2024-11-25T02:00Z"],
        [{ airdate: "2024-11-24", airtime: "21:00" }],
      ),
    ],
    { now: "2024-11-22T12:00Z", timeZone: "Europe/Berlin" },
  );

  expect(listTitles(harness)).toEqual(["Harbour Lights – S1E1 Mon 03:00"]);
});

test("an episode a week away has its date, since the weekday would read as today", async () => {
  const harness = await startLibrary([buildHarbourLights([NEXT_WEEK])]);

  expect(listTitles(harness)).toEqual([
    "Harbour Lights – S1E1 Fri 15 Jan 20:00",
  ]);
});

test.each([
  ["has no clock time", "2027-01-13T12:00+13:00", "Fri"],
  ["is never listed before today", "2027-01-16T00:30+13:00", "Sat"],
])("an unannounced time %s", async (_, now, weekday) => {
  const entry = buildHarbourLights(["2027-01-15T12:00Z"], [{ airtime: "" }]);
  const harness = await startLibrary([entry], {
    now,
    timeZone: "Pacific/Auckland",
  });

  expect(listTitles(harness)).toEqual([`Harbour Lights – S1E1 ${weekday}`]);
});

test("a muted, shifted show is listed at the viewer's time", async () => {
  const harness = await startLibrary();

  await harness.services.stars.changeShowPreferences(1, {
    alertMode: "muted",
    timeOverride: { kind: "shift", days: 1, hours: 2, timeZone: "UTC" },
  });

  expect(listTitles(harness)).toEqual(["Harbour Lights – S1E1 Sat 22:00"]);
});

test("a menu that throws does not stop the alerts", async () => {
  const shortcutMenu = {
    setShortcuts: () => Promise.reject(new Error("Injected failure")),
  };

  const harness = await startLibrary(undefined, { adapters: { shortcutMenu } });

  expect(harness.listPendingAlerts()).toHaveLength(1);
});

test("a length limit shortens the name and keeps the time", async () => {
  const { device } = await startLibrary();

  expect(formatShortcutTitle(device.shortcuts[0], 25)).toBe(
    "Harbour… – S1E1 Fri 20:00",
  );
});
