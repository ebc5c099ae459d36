import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/durations";
import type {
  AirTime,
  IsoDate,
  TimeContext,
  Timestamp,
  WallTime,
} from "@/model";

import { formatNumber } from "../common/text.util";
import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  parseWallClock,
} from "./time-zone.util";

export function getToday({ now, timeZone }: TimeContext): IsoDate {
  return getLocalDate(now, timeZone);
}

/** "Mon 3 Mar", with the year when it is not the current one. */
export function formatDate(date: IsoDate, context: TimeContext): string {
  const day = parseWallClock(date);
  const isCurrentYear = day.isSame(parseWallClock(getToday(context)), "year");
  return day.format(isCurrentYear ? "ddd D MMM" : "ddd D MMM YYYY");
}

/** "Today", "Tomorrow" or the date. */
export function formatRelativeDate(
  date: IsoDate,
  context: TimeContext,
): string {
  const dayCount = countDaysBetween(getToday(context), date);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Tomorrow";
  return formatDate(date, context);
}

/** "today" or the date, for use inside a sentence. */
export function formatInlineDate(date: IsoDate, context: TimeContext): string {
  return date === getToday(context) ? "today" : formatDate(date, context);
}

/** "Tue" within the coming week, where that is unambiguous; otherwise the date. */
export function formatWeekdayOrDate(
  date: IsoDate,
  context: TimeContext,
): string {
  return countDaysBetween(getToday(context), date) < 7
    ? parseWallClock(date).format("ddd")
    : formatDate(date, context);
}

export function formatWallTime(
  time: WallTime,
  uses12HourClock: boolean,
): string {
  return uses12HourClock
    ? parseWallClock("2000-01-01", time).format("h:mm A")
    : time;
}

export function formatClockTime(
  instant: Timestamp,
  context: TimeContext,
): string {
  return formatWallTime(
    getLocalTime(instant, context.timeZone),
    context.uses12HourClock,
  );
}

/** "Mon 3 Mar 20:00". */
export function formatDateTime(
  instant: Timestamp,
  context: TimeContext,
  formatDay = formatDate,
): string {
  const date = getLocalDate(instant, context.timeZone);
  return `${formatDay(date, context)} ${formatClockTime(instant, context)}`;
}

/** As `formatDateTime`, but never prints a placeholder's clock time. */
export function formatAirTime(
  { airsAt, allDayDate }: AirTime,
  context: TimeContext,
  formatDay = formatDate,
): string {
  return allDayDate
    ? formatDay(allDayDate, context)
    : formatDateTime(airsAt, context, formatDay);
}

/** The local date under which a future episode is listed; never before today. */
export function getListedDate(
  { airsAt, allDayDate }: AirTime,
  context: TimeContext,
): IsoDate {
  if (!allDayDate) return getLocalDate(airsAt, context.timeZone);
  const today = getToday(context);
  return allDayDate < today ? today : allDayDate;
}

export function formatCountdown(
  airTime: AirTime,
  context: TimeContext,
): string {
  const remainingMs = airTime.airsAt - context.now;
  const dayCount = countDaysBetween(
    getToday(context),
    getListedDate(airTime, context),
  );
  if (!airTime.allDayDate && (remainingMs < DAY_MS || dayCount === 0)) {
    const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
    return minuteCount < 60
      ? `in ${minuteCount} min`
      : `in ${Math.round(remainingMs / HOUR_MS)} h`;
  }
  if (dayCount === 0) return "today";
  return dayCount === 1 ? "in 1 day" : `in ${dayCount} days`;
}

/** "42 min", "3 h" or "3 h 20 min". */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  const hoursText = `${formatNumber(hours)} h`;
  return minutes === 0 ? hoursText : `${hoursText} ${minutes} min`;
}
