import { buildEntry } from "@/test/catalogue/builders";
import {
  advanceClock,
  buildHarbourLights,
  changeSettings,
  listNightlyAirTimes,
  publishAndRefresh,
  startLibrary,
  TONIGHT,
} from "@/test/integration/helpers";

const REMINDER = "Open Cuelight to keep alerts coming.";
const FIFTIETH_ALERT = "2027-02-27T00:45Z Harbour Lights S1E50 airs at 20:00";

function startNightlyShow(episodeCount: number) {
  return startLibrary([buildHarbourLights(listNightlyAirTimes(episodeCount))]);
}

test("exactly 50 alerts carry no reminder", async () => {
  const harness = await startNightlyShow(50);

  expect(harness.listPendingAlerts().slice(49)).toEqual([FIFTIETH_ALERT]);
});

test("of 51 alerts the nearest 50 are pending, and only the last has the reminder", async () => {
  const alerts = (await startNightlyShow(51)).listPendingAlerts();

  expect(alerts).toHaveLength(50);
  expect(alerts.filter((alert) => alert.includes(REMINDER))).toEqual([
    `${FIFTIETH_ALERT}. ${REMINDER}`,
  ]);
});

test("the window and its reminder move on when the app is opened", async () => {
  const harness = await startNightlyShow(60);

  advanceClock(harness, "2027-01-10T17:00Z");
  await harness.services.lifecycle.handleForeground();

  expect(harness.listPendingAlerts().slice(47)).toEqual([
    FIFTIETH_ALERT,
    "2027-02-28T00:45Z Harbour Lights S1E51 airs at 20:00",
    `2027-03-01T00:45Z Harbour Lights S1E52 airs at 20:00. ${REMINDER}`,
  ]);
});

test("replacing every alert never holds more than 50", async () => {
  const harness = await startNightlyShow(60);
  const pendingCounts: number[] = [];
  harness.scheduler.store.subscribe(({ pendingAlerts }) =>
    pendingCounts.push(pendingAlerts.length),
  );
  const airTimes = listNightlyAirTimes(60);
  const newIds = airTimes.map((_, index) => ({ id: 900 + index }));

  await publishAndRefresh(harness, buildHarbourLights(airTimes, newIds));

  expect(Math.max(...pendingCounts)).toBe(50);
});

test.each([60, 350])(
  "a drop of %i episodes leaves a slot for another show",
  async (episodeCount) => {
    const harness = await startLibrary([
      buildHarbourLights(Array(episodeCount).fill(TONIGHT)),
      buildEntry(9, "Night Desk", ["2027-01-10T01:00Z"]),
    ]);

    expect(harness.listPendingAlerts()).toEqual([
      `2027-01-09T00:45Z Harbour Lights S1E1 and ${episodeCount - 1} more air at 20:00`,
      "2027-01-10T00:45Z Night Desk S1E1 airs at 20:00",
    ]);
  },
);

test("the status says how far ahead alerts are scheduled", async () => {
  const harness = await startNightlyShow(60);
  const { statusStore } = harness.services.alerts;
  expect(statusStore.getState().scheduledThrough).toBe(
    Date.parse("2027-02-27T00:45Z"),
  );

  await changeSettings(harness, { notificationsOn: false });

  expect(statusStore.getState().scheduledThrough).toBeNull();
});
