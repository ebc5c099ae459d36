import {
  advanceClock,
  buildHarbourLights,
  changeSettings,
  NEXT_WEEK,
  publishAndRefresh,
  startLibrary,
  TONIGHT,
  TONIGHT_ALERT,
  TWO_AM,
} from "@/test/integration/helpers";

const HELD_ALERT = "2027-01-09T12:00Z Harbour Lights S1E1 aired at 02:00";

test.each([
  [0, "2027-01-09T01:00Z"],
  [15, "2027-01-09T00:45Z"],
  [30, "2027-01-09T00:30Z"],
  [60, "2027-01-09T00:00Z"],
] as const)("a lead of %i minutes fires at %s", async (leadMinutes, fireAt) => {
  const harness = await startLibrary();

  await changeSettings(harness, { leadMinutes });

  expect(harness.listPendingAlerts()).toEqual([
    `${fireAt} Harbour Lights S1E1 airs at 20:00`,
  ]);
});

describe("quiet hours", () => {
  // Without quiet hours the alert fires at 19:45.
  test.each([
    ["include their start", "19:45", "19:50", "2027-01-09T00:50Z"],
    ["exclude their end", "18:00", "19:45", "2027-01-09T00:45Z"],
    ["exclude the minute before", "19:46", "07:00", "2027-01-09T00:45Z"],
    ["are off when the times are equal", "19:45", "19:45", "2027-01-09T00:45Z"],
    ["can end on the next day", "19:00", "07:00", "2027-01-09T12:00Z"],
  ])("%s", async (_, quietStart, quietEnd, fireAt) => {
    const harness = await startLibrary();

    await changeSettings(harness, { quietStart, quietEnd });

    expect(harness.listPendingAlerts()).toEqual([
      expect.stringContaining(fireAt),
    ]);
  });

  test("end at the wall time on the night that the clocks change", async () => {
    const harness = await startLibrary(
      [buildHarbourLights(["2027-03-27T22:30Z"])],
      { timeZone: "Europe/Berlin" },
    );

    await changeSettings(harness, { leadMinutes: 0 });

    expect(harness.listPendingAlerts()).toEqual([
      "2027-03-28T05:00Z Harbour Lights S1E1 aired at 23:30",
    ]);
  });
});

describe("a held alert", () => {
  test("is pending at 06:30 and not repeated at 07:30", async () => {
    const harness = await startLibrary([buildHarbourLights([TWO_AM])]);

    advanceClock(harness, "2027-01-09T06:30-05:00");
    await harness.services.lifecycle.handleLaunch();
    expect(harness.listPendingAlerts()).toEqual([HELD_ALERT]);

    advanceClock(harness, "2027-01-09T07:30-05:00");
    await harness.services.lifecycle.handleLaunch();
    expect(harness.listPendingAlerts()).toEqual([]);
  });

  test("survives a launch in a repeated hour that is not yet quiet", async () => {
    const harness = await startLibrary([
      buildHarbourLights(["2027-11-07T01:50-04:00"]),
    ]);
    await changeSettings(harness, { quietStart: "01:30" });

    advanceClock(harness, "2027-11-07T01:10-05:00");
    await harness.services.lifecycle.handleLaunch();

    expect(harness.listPendingAlerts()).toEqual([
      "2027-11-07T12:00Z Harbour Lights S1E1 aired at 01:50",
    ]);
  });

  test("survives a launch just after a clock change skips the quiet end", async () => {
    const harness = await startLibrary([
      buildHarbourLights(["2027-03-14T01:00-05:00"]),
    ]);
    await changeSettings(harness, { quietEnd: "02:30" });

    advanceClock(harness, "2027-03-14T03:10-04:00");
    await harness.services.lifecycle.handleLaunch();

    expect(harness.listPendingAlerts()).toEqual([
      "2027-03-14T07:30Z Harbour Lights S1E1 aired at 01:00",
    ]);
  });

  test("is cancelled while its episode is marked watched", async () => {
    const harness = await startLibrary([buildHarbourLights([TWO_AM])]);
    advanceClock(harness, "2027-01-09T03:00-05:00");

    const marks = await harness.services.watch.markWatched({
      kind: "episode",
      episodeId: 101,
    });
    expect(harness.listPendingAlerts()).toEqual([]);

    await harness.services.watch.removeMarks(marks);
    expect(harness.listPendingAlerts()).toEqual([HELD_ALERT]);
  });
});

test("an alert whose time has passed is skipped", async () => {
  const harness = await startLibrary(undefined, { now: "2027-01-09T00:50Z" });

  expect(harness.listPendingAlerts()).toEqual([]);
});

test("a moved episode has its alert replaced", async () => {
  const harness = await startLibrary();

  await publishAndRefresh(harness, buildHarbourLights(["2027-01-10T02:00Z"]));

  expect(harness.listPendingAlerts()).toEqual([
    "2027-01-10T01:45Z Harbour Lights S1E1 airs at 21:00",
  ]);
});

test.each([
  [
    "America/Los_Angeles",
    "2027-01-13T00:45Z Harbour Lights S1E1 airs at 17:00",
  ],
  ["Europe/Berlin", "2027-01-13T06:00Z Harbour Lights S1E1 aired at 02:00"],
])("moving to %s offline re-plans the alert", async (timeZone, expected) => {
  const harness = await startLibrary([
    buildHarbourLights(["2027-01-13T01:00Z"]),
  ]);
  harness.setOnline(false);

  harness.device.timeZone = timeZone;
  await harness.services.lifecycle.handleForeground();

  expect(harness.listPendingAlerts()).toEqual([expected]);
});

test("a launch, a pull and a lead change at once leave one alert", async () => {
  const harness = await startLibrary();
  harness.server.publishEntry(buildHarbourLights([TONIGHT], [{ id: 900 }]));

  await Promise.all([
    harness.services.lifecycle.handleLaunch(),
    harness.services.refresh.refreshLibrary(),
    changeSettings(harness, { leadMinutes: 60 }),
  ]);

  expect(harness.listPendingAlerts()).toEqual([
    "2027-01-09T00:00Z Harbour Lights S1E1 airs at 20:00",
  ]);
});

describe("an alert that has fired", () => {
  async function startAfterAlert() {
    const harness = await startLibrary();
    expect(advanceClock(harness, "2027-01-09T00:50Z")).toHaveLength(1);
    await harness.restartServices();
    return harness;
  }

  test("is not repeated for a shorter lead", async () => {
    const harness = await startAfterAlert();

    await changeSettings(harness, { leadMinutes: 0 });

    expect(harness.listPendingAlerts()).toEqual([]);
  });

  test("is not repeated for the episode's new id", async () => {
    const harness = await startAfterAlert();

    await publishAndRefresh(
      harness,
      buildHarbourLights([TONIGHT], [{ id: 900 }]),
    );
    await changeSettings(harness, { leadMinutes: 0 });

    expect(harness.listPendingAlerts()).toEqual([]);
  });

  test("is not repeated when the clock is set back", async () => {
    const harness = await startAfterAlert();
    await harness.services.lifecycle.handleLaunch();

    harness.setNow("2027-01-09T00:30Z");
    await harness.services.lifecycle.handleForeground();

    expect(harness.listPendingAlerts()).toEqual([]);
  });

  test("is followed by another when the episode is postponed", async () => {
    const harness = await startAfterAlert();

    await publishAndRefresh(harness, buildHarbourLights([NEXT_WEEK]));

    expect(harness.listPendingAlerts()).toEqual([
      "2027-01-16T00:45Z Harbour Lights S1E1 airs at 20:00",
    ]);
  });
});

test("an alert that is seconds from firing is left alone", async () => {
  const harness = await startLibrary();

  advanceClock(harness, "2027-01-09T00:44:58Z");
  await changeSettings(harness, { leadMinutes: 0 });

  expect(harness.listPendingAlerts()).toEqual([TONIGHT_ALERT]);
});
