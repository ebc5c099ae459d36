import {
  advanceClock,
  buildHarbourLights,
  changeSettings,
  startLibrary,
  TONIGHT,
  TWO_AM,
} from "@/test/integration/helpers";

const NINE_AM = "2027-01-15T14:00Z";
const NO_TIME = { airtime: "" };

test.each([
  [
    "a season drop",
    Array(10).fill(NINE_AM),
    [],
    "S1E1 and 9 more air at 09:00",
  ],
  [
    "two episodes held on one night",
    [TWO_AM, "2027-01-09T08:00Z"],
    [],
    "S1E1 and 1 more aired at 02:00",
  ],
  ["an unannounced time", [NINE_AM], [NO_TIME], "S1E1 airs today"],
  ["a held unannounced time", [TWO_AM], [NO_TIME], "S1E1 airs today"],
  [
    "a drop with no announced time",
    [NINE_AM, NINE_AM],
    [NO_TIME, NO_TIME],
    "S1E1 and 1 more air today",
  ],
  [
    "an absent airtime field",
    [TONIGHT],
    [{ airtime: undefined }],
    "S1E1 airs at 20:00",
  ],
  [
    "a drop with one unannounced time",
    [NINE_AM, NINE_AM],
    [{}, NO_TIME],
    "S1E1 and 1 more air today",
  ],
  ["a special", [TONIGHT], [{ number: null }], "S1 Special airs at 20:00"],
  ["a year season", [TONIGHT], [{ season: 2027 }], "S2027E1 airs at 20:00"],
])(
  "%s gives one alert with a true text",
  async (_, airTimes, overrides, expected) => {
    const harness = await startLibrary([
      buildHarbourLights(airTimes, overrides),
    ]);

    expect(advanceClock(harness, "2027-02-01")).toEqual([
      `Harbour Lights ${expected}`,
    ]);
  },
);

test("an unannounced time gives the date when the alert fires on another day", async () => {
  const harness = await startLibrary(
    [buildHarbourLights(["2027-01-15T12:00Z"], [NO_TIME])],
    { timeZone: "Pacific/Auckland" },
  );

  expect(harness.listPendingAlerts()).toEqual([
    "2027-01-15T18:00Z Harbour Lights S1E1 airs Fri 15 Jan",
  ]);
});

test("the 12-hour clock rewrites pending alerts", async () => {
  const harness = await startLibrary();

  await changeSettings(harness, { uses12HourClock: true });

  expect(advanceClock(harness, TONIGHT)).toEqual([
    "Harbour Lights S1E1 airs at 8:00 PM",
  ]);
});
