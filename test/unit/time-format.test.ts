import {
  formatCountdown,
  formatDateTime,
  formatDuration,
  formatWallTime,
} from "@/utils";

import { createContext, createEpisode } from "./label-fixtures";

test.each([
  ["2025-03-04T01:00Z", "America/New_York", "Mon 3 Mar 20:00"],
  // The United States changes its clocks two weeks before France.
  ["2027-03-10T02:00Z", "Europe/Paris", "Wed 10 Mar 03:00"],
  ["2027-03-17T01:00Z", "Europe/Paris", "Wed 17 Mar 02:00"],
  ["2027-03-31T01:00Z", "Europe/Paris", "Wed 31 Mar 03:00"],
  ["2027-01-08T18:15Z", "Asia/Kathmandu", "Sat 9 Jan 00:00"],
])("%s in %s reads %s", (instant, timeZone, expected) => {
  expect(
    formatDateTime(Date.parse(instant), createContext(instant, timeZone)),
  ).toBe(expected);
});

test.each([
  ["America/New_York", "Thu 31 Dec 21:00"],
  ["Europe/Berlin", "Fri 1 Jan 2027 03:00"],
])(
  "the year is added only when it differs locally, in %s",
  (timeZone, expected) => {
    const context = createContext("2026-12-30T12:00Z", timeZone);

    expect(formatDateTime(Date.parse("2027-01-01T02:00Z"), context)).toBe(
      expected,
    );
  },
);

test.each([
  ["00:00", "12:00 AM"],
  ["09:05", "9:05 AM"],
  ["12:00", "12:00 PM"],
  ["23:59", "11:59 PM"],
])("the 12-hour clock prints %s as %s", (time, expected) => {
  expect(formatWallTime(time, true)).toBe(expected);
});

describe("the countdown at 19:12 on 7 January", () => {
  const context = createContext("2027-01-07T19:12Z");

  test.each([
    ["2027-01-07T19:12:20Z", "in 1 min"],
    ["2027-01-07T20:00Z", "in 48 min"],
    ["2027-01-07T20:11:30Z", "in 1 h"],
    ["2027-01-07T22:00Z", "in 3 h"],
    ["2027-01-08T01:00Z", "in 6 h"],
    ["2027-01-08T23:00Z", "in 1 day"],
    ["2027-01-09T01:00Z", "in 2 days"],
    ["2027-01-11T21:00Z", "in 4 days"],
  ])("to %s reads %s", (airsAt, expected) => {
    expect(formatCountdown(createEpisode(airsAt), context)).toBe(expected);
  });

  test.each([
    ["2027-01-07T20:00Z", "2027-01-07", "today"],
    ["2027-01-08T12:00Z", "2027-01-08", "in 1 day"],
  ])(
    "to the placeholder %s is counted in days",
    (airsAt, allDayDate, expected) => {
      expect(formatCountdown(createEpisode(airsAt, allDayDate), context)).toBe(
        expected,
      );
    },
  );
});

test.each([
  [42, "42 min"],
  [180, "3 h"],
  [200, "3 h 20 min"],
  [90_780, "1,513 h"],
])("%d minutes read %s", (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});
