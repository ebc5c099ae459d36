import {
  describeAirTime,
  formatCode,
  formatShortCode,
  getVisibleTitle,
} from "@/utils";

import { createContext, createEpisode } from "./label-fixtures";

const CONTEXT = createContext("2027-01-08T17:00Z", "America/New_York");
const EPISODE = createEpisode("2027-01-16T02:00Z");

test.each([
  [2, 5, "S02E05", "S2E5"],
  [12, 345, "S12E345", "S12E345"],
  [1, 0, "S01E00", "S1E0"],
  [2027, 4, "S2027E04", "S2027E4"],
  [2, null, "S02 Special", "S2 Special"],
])(
  "season %d, number %s is %s on screens and %s in alerts",
  (season, number, code, shortCode) => {
    expect(formatCode({ season, number })).toBe(code);
    expect(formatShortCode({ season, number })).toBe(shortCode);
  },
);

test.each([
  [true, false, "Title hidden"],
  [true, true, "Slack Water"],
  [false, false, "Slack Water"],
])(
  "with hidesSpoilers %s and isWatched %s the title reads %s",
  (hidesSpoilers, isWatched, expected) => {
    expect(getVisibleTitle({ ...EPISODE, isWatched }, hidesSpoilers)).toBe(
      expected,
    );
  },
);

test("a row says when the time is the user's own", () => {
  expect(describeAirTime({ ...EPISODE, hasTimeOverride: true }, CONTEXT)).toBe(
    "Fri 15 Jan 21:00 · your time",
  );
});

test("a row follows the 12-hour setting", () => {
  expect(describeAirTime(EPISODE, { ...CONTEXT, uses12HourClock: true })).toBe(
    "Fri 15 Jan 9:00 PM",
  );
});

test("an undated row says that there is no date", () => {
  expect(
    describeAirTime({ ...EPISODE, airsAt: null, allDayDate: null }, CONTEXT),
  ).toBe("No date yet");
});

test.each([
  ["2027-01-15T11:59Z", "Fri 15 Jan · time not announced"],
  ["2027-01-15T12:00Z", "due today"],
  ["2027-01-16T04:59Z", "due today"],
  ["2027-01-16T05:00Z", "Fri 15 Jan"],
])("at %s in New York, a placeholder of 12:00Z reads %s", (now, expected) => {
  const episode = createEpisode("2027-01-15T12:00Z", "2027-01-15");

  expect(describeAirTime(episode, createContext(now, "America/New_York"))).toBe(
    expected,
  );
});
