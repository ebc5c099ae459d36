import {
  advanceClock,
  buildHarbourLights,
  changeSettings,
  LAST_WEEK,
  listNightlyAirTimes,
  startLibrary,
  TONIGHT,
  TWO_AM,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";

function getState({ services }: Harness, episodeId = 101) {
  return services.alerts.getEpisodeAlertState(episodeId);
}

test("every episode of a drop reports the shared alert", async () => {
  const harness = await startLibrary([buildHarbourLights([TONIGHT, TONIGHT])]);
  const expected = {
    kind: "scheduled",
    fireAt: Date.parse("2027-01-09T00:45Z"),
  };

  expect(await getState(harness, 101)).toEqual(expected);
  expect(await getState(harness, 102)).toEqual(expected);
});

test("an aired episode reports its held alert", async () => {
  const harness = await startLibrary([buildHarbourLights([TWO_AM])]);

  advanceClock(harness, "2027-01-09T06:30-05:00");

  expect(await getState(harness)).toEqual({
    kind: "scheduled",
    fireAt: Date.parse("2027-01-09T07:00-05:00"),
  });
});

test("the 51st episode is beyond the window", async () => {
  const harness = await startLibrary([
    buildHarbourLights(listNightlyAirTimes(51)),
  ]);

  expect(await getState(harness, 151)).toEqual({
    kind: "beyondWindow",
    fireAt: Date.parse("2027-02-28T00:45Z"),
  });
});

test("an alert that has fired is reported as sent", async () => {
  const harness = await startLibrary();

  advanceClock(harness, "2027-01-09T00:50Z");

  expect(await getState(harness)).toEqual({ kind: "sent" });
});

test("a show starred after the alert time is reported as too late", async () => {
  const harness = await startLibrary(undefined, { now: "2027-01-09T00:50Z" });

  expect(await getState(harness)).toEqual({ kind: "tooLate" });
});

test("the notifications switch is reported when it is off", async () => {
  const harness = await startLibrary();

  await changeSettings(harness, { notificationsOn: false });

  expect(await getState(harness)).toEqual({ kind: "notificationsOff" });
});

test("a revoked permission is reported", async () => {
  const harness = await startLibrary();

  harness.scheduler.store.setState({ permission: "denied" });

  expect(await getState(harness)).toEqual({ kind: "notPermitted" });
});

test.each(["muted", "premieres"] as const)(
  "the mode %s excludes the second episode of a drop",
  async (alertMode) => {
    const harness = await startLibrary([
      buildHarbourLights([TONIGHT, TONIGHT]),
    ]);

    await harness.services.stars.changeShowPreferences(1, { alertMode });

    expect(await getState(harness, 102)).toEqual({ kind: "excludedByShow" });
  },
);

test.each([
  ["an aired", 101],
  ["an undated", 102],
  ["an unknown", 999],
])("%s episode has no state", async (_, episodeId) => {
  const harness = await startLibrary([buildHarbourLights([LAST_WEEK, null])]);

  expect(await getState(harness, episodeId)).toBeNull();
});

test("an alert that the scheduler refuses is reported as failed", async () => {
  const harness = await startLibrary();
  jest
    .spyOn(harness.scheduler, "schedule")
    .mockRejectedValue(new Error("schedule rejected"));

  await changeSettings(harness, { leadMinutes: 30 });

  expect(await getState(harness)).toEqual({ kind: "failed" });
});
