import { buildEntry } from "@/test/catalogue/builders";
import {
  advanceClock,
  buildHarbourLights,
  changeSettings,
  LAST_WEEK,
  listNightlyAirTimes,
  NEXT_WEEK,
  publishAndRefresh,
  startLibrary,
  TONIGHT,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";

const UNDATED = buildHarbourLights([LAST_WEEK, null]);
const DATED = buildHarbourLights([LAST_WEEK, NEXT_WEEK]);
const NOTICE = "New date: Harbour Lights S1E2 airs Fri 15 Jan";
const AIR_ALERT = "2027-01-16T00:45Z Harbour Lights S1E2 airs at 20:00";

function listNotices({ scheduler }: Harness) {
  const { pendingAlerts } = scheduler.store.getState();
  return pendingAlerts
    .filter(({ kind }) => kind === "newDate")
    .map(({ text }) => text);
}

test("an ended show that returns is Running, with one notice and one air alert", async () => {
  const harness = await startLibrary([
    buildEntry(1, "Harbour Lights", [LAST_WEEK], { status: "Ended" }),
  ]);

  await publishAndRefresh(harness, DATED);

  const detail = await harness.services.library.findShowDetail(1);
  expect(detail?.show.status).toBe("Running");
  expect(harness.listPendingAlerts()).toEqual([
    `2027-01-08T17:00Z ${NOTICE}`,
    AIR_ALERT,
  ]);
});

test("the notice is sent once", async () => {
  const harness = await startLibrary([UNDATED]);
  await publishAndRefresh(harness, DATED);
  await harness.services.refresh.refreshLibrary();
  expect(advanceClock(harness, "2027-01-08T17:05Z")).toEqual([NOTICE]);

  await harness.restartServices();
  await harness.services.lifecycle.handleLaunch();

  expect(harness.listPendingAlerts()).toEqual([AIR_ALERT]);
});

test("the notice waits for the end of quiet hours, across launches", async () => {
  const harness = await startLibrary([UNDATED], {
    now: "2027-01-09T01:00-05:00",
  });
  await publishAndRefresh(harness, DATED);

  advanceClock(harness, "2027-01-09T06:30-05:00");
  await harness.services.lifecycle.handleLaunch();

  expect(harness.listPendingAlerts()).toEqual([
    `2027-01-09T12:00Z ${NOTICE}`,
    AIR_ALERT,
  ]);
});

test("a first fetch sends no notice, even when it follows a failed one", async () => {
  const harness = await startHarness({ entries: [DATED] });
  harness.server.interceptRequest = (request) =>
    request.includes("episodes") ? "serverError" : undefined;
  await harness.starShows(1);

  harness.server.interceptRequest = () => undefined;
  await harness.services.refresh.refreshLibrary();

  expect(harness.listPendingAlerts()).toEqual([AIR_ALERT]);
});

test("a show that already had a date sends no notice", async () => {
  const harness = await startLibrary();

  await publishAndRefresh(harness, buildHarbourLights([TONIGHT, NEXT_WEEK]));

  expect(listNotices(harness)).toEqual([]);
});

test("a shifted show that is still in Upcoming sends no notice", async () => {
  const harness = await startLibrary([UNDATED]);
  await harness.services.stars.changeShowPreferences(1, {
    timeOverride: { kind: "shift", days: 10, hours: 0, timeZone: "UTC" },
  });

  await publishAndRefresh(harness, DATED);

  expect(listNotices(harness)).toEqual([]);
});

test("a hidden special does not count as the show's date", async () => {
  const overrides = [{ number: null }];
  const harness = await startLibrary([
    buildHarbourLights([TONIGHT], overrides),
  ]);
  await changeSettings(harness, { hidesSpecials: true });

  await publishAndRefresh(
    harness,
    buildHarbourLights([TONIGHT, NEXT_WEEK], overrides),
  );

  expect(listNotices(harness)).toEqual([NOTICE]);
});

test("a waiting notice is cancelled when the date is withdrawn", async () => {
  const harness = await startLibrary([UNDATED]);
  await publishAndRefresh(harness, DATED);

  await publishAndRefresh(harness, UNDATED);

  expect(harness.listPendingAlerts()).toEqual([]);
});

test("the notice counts among the 50", async () => {
  const harness = await startLibrary([
    UNDATED,
    buildEntry(2, "Night Desk", listNightlyAirTimes(60)),
  ]);

  await publishAndRefresh(harness, DATED);

  expect(listNotices(harness)).toEqual([NOTICE]);
  expect(harness.listPendingAlerts()).toHaveLength(50);
});

test.each([0, 60])(
  "unmuting sends no notice of a date gained while muted, beside %i other alerts",
  async (alertCount) => {
    const otherEntry = buildEntry(
      2,
      "Night Desk",
      listNightlyAirTimes(alertCount),
    );
    const harness = await startLibrary([UNDATED, otherEntry]);
    const { stars } = harness.services;
    await stars.changeShowPreferences(1, { alertMode: "muted" });
    await publishAndRefresh(harness, DATED);

    await stars.changeShowPreferences(1, { alertMode: "all" });

    expect(listNotices(harness)).toEqual([]);
  },
);
