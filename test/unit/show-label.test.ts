import type { ShowItem, TimeOverride } from "@/model";
import { describeShowSchedule, describeTimeOverride } from "@/utils";

import { createContext, createEpisode } from "./label-fixtures";

const CONTEXT = createContext("2027-01-07T19:12Z");
const UNDATED_SHOW: ShowItem = {
  showId: 1,
  showName: "Quiet Street",
  posterUrl: null,
  colorIndex: 0,
  airedCount: 8,
  watchedCount: 8,
  status: "Running",
  nextAirTime: null,
  hasTimeOverride: false,
  isLoaded: true,
  isUnlisted: false,
  isMuted: false,
};

test.each<[string, Partial<ShowItem>]>([
  [
    "Running · Today 22:00",
    { nextAirTime: createEpisode("2027-01-07T22:00Z") },
  ],
  [
    "Running · Mon 11 Jan 21:00",
    {
      status: "InDevelopment",
      nextAirTime: createEpisode("2027-01-11T21:00Z"),
    },
  ],
  [
    "Running · Tomorrow · time not announced",
    { nextAirTime: createEpisode("2027-01-08T12:00Z", "2027-01-08") },
  ],
  ["Running · No upcoming date", {}],
  ["Ended · No upcoming date", { status: "Ended" }],
  ["No date · No upcoming date", { status: "ToBeDetermined" }],
  [
    "No date · No upcoming date · Muted",
    { status: "InDevelopment", isMuted: true },
  ],
  ["Running · Not loaded yet", { isLoaded: false }],
  ["Running · No longer on TVmaze", { isUnlisted: true }],
])("a show's row reads %s", (expected, fields) => {
  expect(describeShowSchedule({ ...UNDATED_SHOW, ...fields }, CONTEXT)).toBe(
    expected,
  );
});

test.each<[string, TimeOverride | null]>([
  ["As announced", null],
  ["1 day later", { kind: "shift", days: 1, hours: 0, timeZone: "UTC" }],
  [
    "2 days later · 3 hours earlier",
    { kind: "shift", days: 2, hours: -3, timeZone: "UTC" },
  ],
  ["At 09:00", { kind: "fixed", days: 0, time: "09:00", timeZone: "UTC" }],
  [
    "At 09:00 · America/New York",
    { kind: "fixed", days: 0, time: "09:00", timeZone: "America/New_York" },
  ],
])("a time override reads %s", (expected, override) => {
  expect(describeTimeOverride(override, CONTEXT)).toBe(expected);
});
