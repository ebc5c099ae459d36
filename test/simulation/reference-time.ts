// A second implementation of the time rules. It imports nothing from the app, and
// uses another method: it reads Intl's printed offset and scans minute by minute.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** Every present-day clock change falls on a quarter hour of UTC. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

type QuietHours = { quietStart: string; quietEnd: string };

const offsetReaders = new Map<string, (instant: number) => number>();

function createOffsetReader(timeZone: string) {
  const formatter = new Intl.DateTimeFormat("en-GB", {
    timeZone,
    timeZoneName: "longOffset",
  });
  const offsets = new Map<number, number>();
  return (instant: number) => {
    const stepIndex = Math.floor(instant / OFFSET_STEP_MS);
    if (!offsets.has(stepIndex)) {
      const [, sign, time = "00:00"] =
        formatter.format(instant).match(/GMT([+-])(\d\d:\d\d)/) ?? [];
      offsets.set(stepIndex, (sign === "-" ? -1 : 1) * parseTime(time));
    }
    return offsets.get(stepIndex)!;
  };
}

export function getOffset(instant: number, timeZone: string) {
  if (!offsetReaders.has(timeZone))
    offsetReaders.set(timeZone, createOffsetReader(timeZone));
  return offsetReaders.get(timeZone)!(instant);
}

/** The local date and time, as the UTC instant that has the same fields. */
export function readWallClock(instant: number, timeZone: string) {
  return instant + getOffset(instant, timeZone);
}

/** Converts "HH:mm" to milliseconds since midnight. */
export function parseTime(time: string) {
  return Date.parse(`1970-01-01T${time}Z`);
}

export function formatTime(wallClock: number) {
  return new Date(wallClock).toISOString().slice(11, 16);
}

function wrapToDay(duration: number) {
  return ((duration % DAY_MS) + DAY_MS) % DAY_MS;
}

export function isQuiet(instant: number, hours: QuietHours, timeZone: string) {
  const start = parseTime(hours.quietStart);
  const sinceStart = wrapToDay(readWallClock(instant, timeZone) - start);
  return sinceStart < wrapToDay(parseTime(hours.quietEnd) - start);
}

/** The first instant after `start` that reads `timeOfDay`, or would have but for a clock change. */
function findNextTime(start: number, timeOfDay: number, timeZone: string) {
  for (let instant = start - (start % MINUTE_MS); ; instant += MINUTE_MS) {
    const wallClock = readWallClock(instant, timeZone);
    const remaining = wrapToDay(timeOfDay - wallClock);
    const step = readWallClock(instant + MINUTE_MS, timeZone) - wallClock;
    if (wrapToDay(step) === remaining) return instant + MINUTE_MS;
    if (remaining > 0 && remaining < step) return instant + remaining;
  }
}

/** The inverse of `readWallClock`. A repeated time gives its first occurrence. */
export function findInstant(wallClock: number, timeZone: string) {
  const estimate = wallClock - getOffset(wallClock, timeZone);
  return findNextTime(estimate - 3 * HOUR_MS, wrapToDay(wallClock), timeZone);
}

export function skipQuietHours(
  instant: number,
  hours: QuietHours,
  timeZone: string,
): number {
  if (!isQuiet(instant, hours, timeZone)) return instant;
  const end = findNextTime(instant, parseTime(hours.quietEnd), timeZone);
  return skipQuietHours(end, hours, timeZone);
}
