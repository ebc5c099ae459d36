import { DAY_MS } from "@/constants/durations";
import type { TimeOverride } from "@/model";
import { buildEntry, type CatalogueEntry } from "@/test/catalogue/builders";

/** The harness's default: Friday 8 January, 12:00 in New York. */
export const NOW = Date.parse("2027-01-08T17:00Z");
export const LAST_WEEK = "2027-01-02T01:00Z";
export const TONIGHT = "2027-01-09T01:00Z";
export const TWO_AM = "2027-01-09T07:00Z";
export const NEXT_WEEK = "2027-01-16T01:00Z";
export const TONIGHT_ALERT =
  "2027-01-09T00:45Z Harbour Lights S1E1 airs at 20:00";

export function addDaysToNow(dayCount: number) {
  return NOW + dayCount * DAY_MS;
}

/** 20:00 in New York on each of `dayCount` winter days, from tonight. */
export function listNightlyAirTimes(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    Date.UTC(2027, 0, 9 + index, 1),
  );
}

export function createShift(days: number, hours = 0): TimeOverride {
  return { kind: "shift", days, hours, timeZone: "America/New_York" };
}

/** Show 1, whose episode N has the id 100 + N and the fields of `overrides[N - 1]`. */
export function buildHarbourLights(
  airTimes: (string | number | null)[],
  overrides: object[] = [],
): CatalogueEntry {
  const { show, episodes } = buildEntry(1, "Harbour Lights", airTimes);
  return {
    show,
    episodes: episodes.map((item, index) => ({ ...item, ...overrides[index] })),
  };
}

/** Shows 1 to `showCount`, each with an episode at every offset from `NOW`. */
export function buildEntries(showCount: number, dayOffsets: number[] = []) {
  return Array.from({ length: showCount }, (_, index) =>
    buildEntry(index + 1, `Show ${index + 1}`, dayOffsets.map(addDaysToNow)),
  );
}
