import dayjs, { type Dayjs } from "dayjs";
import utcPlugin from "dayjs/plugin/utc";

import { DAY_MS, SECOND_MS } from "@/constants/durations";
import type { IsoDate, Timestamp, WallTime } from "@/model";

// The dayjs timezone plugin is wrong on Hermes, so offsets come from Intl here.
dayjs.extend(utcPlugin);

const ISO_DATE_FORMAT = "YYYY-MM-DD";
const MAX_CACHED_OFFSETS = 2000;

const offsetCache = new Map<string, number>();
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    });
    formattersByZone.set(timeZone, formatter);
  }
  return formatter;
}

function computeZoneOffset(instant: Timestamp, timeZone: string): number {
  const [month, day, year, hour, minute, second] = getFormatter(timeZone)
    .format(instant)
    .split(/\D+/)
    .map(Number);
  const wholeSecond = Math.floor(instant / SECOND_MS) * SECOND_MS;
  // Some Intl implementations print midnight as hour 24 despite `hourCycle`.
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute, second) - wholeSecond
  );
}

/** Cached, because Intl is slow and every plan and row converts the same few instants. */
function getZoneOffset(instant: Timestamp, timeZone: string): number {
  const key = `${timeZone} ${instant}`;
  const offset = offsetCache.get(key) ?? computeZoneOffset(instant, timeZone);
  if (offsetCache.size >= MAX_CACHED_OFFSETS) offsetCache.clear();
  offsetCache.set(key, offset);
  return offset;
}

/** Returns a UTC dayjs whose fields read as the wall clock in `timeZone`. */
export function getWallClock(instant: Timestamp, timeZone: string): Dayjs {
  return dayjs.utc(instant + getZoneOffset(instant, timeZone));
}

export function parseWallClock(date: IsoDate, time: WallTime = "00:00"): Dayjs {
  return dayjs.utc(`${date}T${time}`);
}

export function getLocalDate(instant: Timestamp, timeZone: string): IsoDate {
  return getWallClock(instant, timeZone).format(ISO_DATE_FORMAT);
}

export function getLocalTime(instant: Timestamp, timeZone: string): WallTime {
  return getWallClock(instant, timeZone).format("HH:mm");
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return parseWallClock(date).add(dayCount, "day").format(ISO_DATE_FORMAT);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return parseWallClock(to).diff(parseWallClock(from), "day");
}

export function getMonthStart(date: IsoDate, monthOffset: number): IsoDate {
  return parseWallClock(date)
    .startOf("month")
    .add(monthOffset, "month")
    .format(ISO_DATE_FORMAT);
}

/**
 * Returns the instant at which `timeZone` reads `date` and `time`. A time that
 * occurs twice gives the first occurrence at or after `notBefore`. A time that
 * a clock change skips is read with the offset from before the change.
 */
export function resolveWallTime(
  date: IsoDate,
  time: WallTime,
  timeZone: string,
  notBefore: Timestamp = -Infinity,
): Timestamp {
  const wallClock = parseWallClock(date, time).valueOf();
  const candidates = [wallClock - DAY_MS, wallClock + DAY_MS].map(
    (probe) => wallClock - getZoneOffset(probe, timeZone),
  );
  const occurrences = candidates.filter(
    (instant) => instant + getZoneOffset(instant, timeZone) === wallClock,
  );
  return (
    occurrences.find((instant) => instant >= notBefore) ??
    occurrences[0] ??
    candidates[0]
  );
}
