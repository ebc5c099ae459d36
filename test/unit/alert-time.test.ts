import * as fc from "fast-check";

import {
  DAY_MS,
  formatTime,
  getOffset,
  MINUTE_MS,
  readWallClock,
  skipQuietHours,
} from "@/test/simulation/reference-time";
import { computeFireAt } from "@/utils";

const START = Date.parse("2027-01-01");
const END = Date.parse("2029-01-01");
const PROBE_INTERVAL_MS = 14 * DAY_MS;

/** Bisects to the first minute that has a different offset from `before`. */
function findClockChange(before: number, after: number, zone: string): number {
  if (after - before === MINUTE_MS) return after;
  const middle = Math.floor((before + after) / 2 / MINUTE_MS) * MINUTE_MS;
  return getOffset(middle, zone) === getOffset(before, zone)
    ? findClockChange(middle, after, zone)
    : findClockChange(before, middle, zone);
}

function listClockChanges(zone: string) {
  const changes: number[] = [];
  for (let before = START; before < END; before += PROBE_INTERVAL_MS) {
    const after = before + PROBE_INTERVAL_MS;
    if (getOffset(before, zone) !== getOffset(after, zone))
      changes.push(findClockChange(before, after, zone));
  }
  return changes;
}

/** Mostly quarter hours within three hours, so that boundaries coincide; else any minute within a day. */
function generateTimeNear(center: number) {
  const nearMinutes = fc
    .integer({ min: -12, max: 12 })
    .map((step) => step * 15);
  return fc
    .oneof(nearMinutes, nearMinutes, fc.integer({ min: -1440, max: 1440 }))
    .map((minutes) => center + minutes * MINUTE_MS);
}

function generateInputNear(center: number, zone: string) {
  const wallTime = generateTimeNear(readWallClock(center, zone)).map(
    formatTime,
  );
  return fc.record({
    zone: fc.constant(zone),
    airsAt: generateTimeNear(center),
    leadMinutes: fc.constantFrom(0, 15, 30, 60),
    quietStart: wallTime,
    quietEnd: wallTime,
  });
}

test("the generator finds the clock changes of a zone", () => {
  expect(listClockChanges("Europe/Berlin").slice(0, 2)).toEqual([
    Date.parse("2027-03-28T01:00Z"),
    Date.parse("2027-10-31T01:00Z"),
  ]);
});

test("the alert time agrees with a second implementation in every IANA zone", () => {
  const anyMinute = fc
    .integer({ min: START / MINUTE_MS, max: END / MINUTE_MS })
    .map((minute) => minute * MINUTE_MS);
  const zones = Intl.supportedValuesOf("timeZone");
  expect(zones.length).toBeGreaterThan(400);

  for (const [seed, zone] of zones.entries()) {
    const changes = listClockChanges(zone).map((time) => fc.constant(time));
    const inputs = fc
      .oneof(anyMinute, ...changes)
      .chain((center) => generateInputNear(center, zone));
    const property = fc.property(inputs, ({ airsAt, ...preferences }) => {
      const dueAt = airsAt - preferences.leadMinutes * MINUTE_MS;
      return (
        computeFireAt(airsAt, preferences, zone) ===
        skipQuietHours(dueAt, preferences, zone)
      );
    });
    fc.assert(property, { seed, numRuns: changes.length > 0 ? 80 : 10 });
  }
});
