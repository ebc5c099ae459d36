import type { TimeOverride } from "@/model";
import { buildEntry } from "@/test/catalogue/builders";
import {
  buildHarbourLights,
  changeSettings,
  LAST_WEEK,
  listNightlyAirTimes,
  NEXT_WEEK,
  publishAndRefresh,
  startLibrary,
  TONIGHT,
  TONIGHT_ALERT,
} from "@/test/integration/helpers";

const timeZone = "America/New_York";
const ONE_DAY_LATER: TimeOverride = {
  kind: "shift",
  days: 1,
  hours: 0,
  timeZone,
};

test("a muted show stays in Upcoming and uses none of the 50 slots", async () => {
  const { services, listPendingAlerts } = await startLibrary([
    buildHarbourLights(listNightlyAirTimes(55)),
    buildEntry(2, "Night Desk", ["2027-06-02T00:00Z"]),
  ]);

  await services.stars.changeShowPreferences(1, { alertMode: "muted" });

  expect(listPendingAlerts()).toEqual([
    "2027-06-01T23:45Z Night Desk S1E1 airs at 20:00",
  ]);
  expect(await services.library.listUpcoming(100)).toHaveLength(56);
});

test("a premieres-only show alerts for the first episode of a season", async () => {
  const { services, listPendingAlerts } = await startLibrary([
    buildHarbourLights(
      [LAST_WEEK, ...listNightlyAirTimes(4)],
      [
        {},
        {},
        { season: 2, number: null },
        { season: 2, number: 1 },
        { season: 2, number: 2 },
      ],
    ),
  ]);

  await services.stars.changeShowPreferences(1, { alertMode: "premieres" });

  expect(listPendingAlerts()).toEqual([
    "2027-01-11T00:45Z Harbour Lights S2E1 airs at 20:00",
  ]);
});

test("hidden specials have no alert and are not counted in one", async () => {
  const harness = await startLibrary([
    buildHarbourLights(
      [TONIGHT, TONIGHT, NEXT_WEEK],
      [{}, { number: null }, { number: null }],
    ),
  ]);

  await changeSettings(harness, { hidesSpecials: true });

  expect(harness.listPendingAlerts()).toEqual([TONIGHT_ALERT]);
});

test("shifting a show by a day moves its alert, and no airstamp or other show", async () => {
  const airstamp = Date.parse("2027-01-15T02:00Z");
  const { services, sqlite, listPendingAlerts } = await startLibrary([
    buildHarbourLights([airstamp]),
    buildEntry(2, "Night Desk", [airstamp]),
  ]);

  await services.stars.changeShowPreferences(1, {
    timeOverride: ONE_DAY_LATER,
  });

  expect(listPendingAlerts()).toEqual([
    "2027-01-15T01:45Z Night Desk S1E1 airs at 21:00",
    "2027-01-16T01:45Z Harbour Lights S1E1 airs at 21:00",
  ]);
  expect(await services.library.listUpcoming(2)).toMatchObject([
    { showId: 2, airsAt: airstamp },
    { showId: 1, airsAt: Date.parse("2027-01-15T21:00-05:00") },
  ]);
  expect(sqlite.selectRows("SELECT DISTINCT airstamp FROM episode")).toEqual([
    { airstamp },
  ]);
});

test("a shift applies to episodes that a later refresh moves", async () => {
  const harness = await startLibrary();
  await harness.services.stars.changeShowPreferences(1, {
    timeOverride: ONE_DAY_LATER,
  });

  await publishAndRefresh(harness, buildHarbourLights([NEXT_WEEK]));

  expect(harness.listPendingAlerts()).toEqual([
    "2027-01-17T00:45Z Harbour Lights S1E1 airs at 20:00",
  ]);
});

test("a fixed arrival time replaces an unannounced time", async () => {
  const { services, listPendingAlerts } = await startLibrary([
    buildHarbourLights(["2027-01-15T12:00Z"], [{ airtime: "" }]),
  ]);

  await services.stars.changeShowPreferences(1, {
    timeOverride: { kind: "fixed", days: 0, time: "18:00", timeZone },
  });

  expect(listPendingAlerts()).toEqual([
    "2027-01-15T22:45Z Harbour Lights S1E1 airs at 18:00",
  ]);
});
