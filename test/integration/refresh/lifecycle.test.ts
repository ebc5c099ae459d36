import {
  advanceClock,
  buildHarbourLights,
  listNightlyAirTimes,
  startLibrary,
  TONIGHT_ALERT,
} from "@/test/integration/helpers";

import {
  advanceHours,
  buildOneEpisodeShows,
  failRequest,
  getEpisodesPath,
  hasRefreshFailed,
  listUpdatedShowIds,
  publishNewAirTimes,
  runDuringRequest,
  runRefresh,
} from "./refresh-helpers";

const PACIFIC_ALERT = "2027-01-09T00:45Z Harbour Lights S1E1 airs at 17:00";

test("a launch refreshes however recent the last refresh is", async () => {
  const { services, server } = await startLibrary();

  await services.lifecycle.handleLaunch();
  await services.lifecycle.handleLaunch();

  expect(server.requests).toEqual([getEpisodesPath(1), getEpisodesPath(1)]);
});

test.each([
  ["exactly 6 hours after a refresh", "2027-01-08T23:00Z", 0],
  ["more than 6 hours after a refresh", "2027-01-08T23:01Z", 1],
  ["with the clock set to before the last refresh", "2027-01-07T17:00Z", 1],
])(
  "returning to the foreground %s (%s) makes %i requests",
  async (_, now, requestCount) => {
    const harness = await startLibrary();
    await runRefresh(harness);
    harness.server.requests = [];

    harness.setNow(now);
    await harness.services.lifecycle.handleForeground();

    expect(
      harness.server.requests.filter(
        (request) => request === getEpisodesPath(1),
      ),
    ).toHaveLength(requestCount);
  },
);

test("a background refresh re-plans before it fetches", async () => {
  const harness = await startLibrary();
  await harness.restartServices();
  harness.device.timeZone = "America/Los_Angeles";
  let alertsAtFetch: string[] = [];
  runDuringRequest(harness, getEpisodesPath(1), () => {
    alertsAtFetch = harness.listPendingAlerts();
  });

  await harness.services.lifecycle.runBackgroundRefresh();

  expect(alertsAtFetch).toEqual([PACIFIC_ALERT]);
});

test("a failed refresh re-plans too, and does not report the device offline", async () => {
  const harness = await startLibrary();
  harness.device.timeZone = "America/Los_Angeles";
  failRequest(harness, getEpisodesPath(1), "serverError");

  await runRefresh(harness);

  expect(harness.listPendingAlerts()).toEqual([PACIFIC_ALERT]);
  expect(harness.services.lifecycle.connectionStore.getState().isOnline).toBe(
    true,
  );
});

test("a refresh that failed offline is repeated when the connection returns", async () => {
  const harness = await startLibrary();
  const { lifecycle, refresh } = harness.services;
  lifecycle.watchConnection();
  harness.setOnline(false);
  expect(await runRefresh(harness)).toEqual([]);

  await new Promise<void>((resolve) => {
    refresh.statusStore.subscribe(({ progress }) => progress ?? resolve());
    harness.setOnline(true);
  });

  expect(harness.server.requests).toEqual([getEpisodesPath(1)]);
  expect(hasRefreshFailed(harness)).toBe(false);
});

describe("a refresh that was suspended for seven hours", () => {
  test("records the time at which it started", async () => {
    const harness = await startLibrary();
    const startedAt = harness.device.now;
    runDuringRequest(harness, getEpisodesPath(1), () =>
      advanceHours(harness, 7),
    );

    await runRefresh(harness);

    expect(harness.services.settings.store.getState().lastRefreshAt).toBe(
      startedAt,
    );
  });

  test("is repeated for a caller that joins it on resuming", async () => {
    const harness = await startLibrary(buildOneEpisodeShows(1));
    let joinedRefresh: Promise<void> | undefined;
    runDuringRequest(harness, getEpisodesPath(1), () => {
      publishNewAirTimes(harness, 1);
      advanceHours(harness, 7);
      joinedRefresh = harness.services.refresh.refreshLibrary();
    });

    await runRefresh(harness);
    await joinedRefresh;

    expect(listUpdatedShowIds(harness)).toEqual([1]);
  });
});

describe("re-arming", () => {
  test.each([
    "handleLaunch",
    "handleForeground",
    "runBackgroundRefresh",
  ] as const)(
    "%s restores the alarms that the system cleared, even offline",
    async (method) => {
      const harness = await startLibrary();
      harness.setOnline(false);
      await harness.scheduler.cancelAll();

      await harness.services.lifecycle[method]();

      expect(harness.listPendingAlerts()).toEqual([TONIGHT_ALERT]);
    },
  );

  test("is repeated by the next refresh when the scheduler refused it", async () => {
    const harness = await startLibrary();
    await harness.scheduler.cancelAll();
    const schedule = jest
      .spyOn(harness.scheduler, "schedule")
      .mockRejectedValue(new Error("Injected failure"));
    await harness.services.lifecycle.handleLaunch();

    schedule.mockRestore();
    await runRefresh(harness);

    expect(harness.listPendingAlerts()).toEqual([TONIGHT_ALERT]);
  });

  test("leaves alone an overdue alarm, which Android may still deliver", async () => {
    const harness = await startLibrary();
    const onSchedulerChange = jest.fn();
    harness.scheduler.store.subscribe(onSchedulerChange);

    harness.setNow("2027-01-09T00:50Z");
    await harness.services.lifecycle.handleForeground();

    expect(onSchedulerChange).not.toHaveBeenCalled();
  });

  test("does not repeat an alert that fired while the process was suspended", async () => {
    const harness = await startLibrary([
      buildHarbourLights(listNightlyAirTimes(3)),
    ]);
    jest
      .spyOn(harness.scheduler, "schedule")
      .mockImplementationOnce(async () => {
        advanceClock(harness, "2027-01-10T12:00Z");
      });

    await harness.services.lifecycle.runBackgroundRefresh();

    expect(harness.listPendingAlerts()).toEqual([
      "2027-01-11T00:45Z Harbour Lights S1E3 airs at 20:00",
    ]);
  });

  test("is not part of an ordinary refresh", async () => {
    const harness = await startLibrary();
    const schedule = jest.spyOn(harness.scheduler, "schedule");

    await runRefresh(harness);

    expect(schedule).not.toHaveBeenCalled();
  });
});
