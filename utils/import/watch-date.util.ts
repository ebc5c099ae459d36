import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/constants/durations";
import type { Timestamp } from "@/model";
import { isMissingValue } from "@/utils/import/field.util";
import type { WatchDate } from "@/utils/import/record.model";

export type DateOrder = "day-first" | "month-first";

/** Called only for a date that is valid in both orders, such as 01/02/2024. */
type DateOrderResolver = () => DateOrder | null;

type CalendarDate = { year: number; month: number; day: number };

const MAX_DATE_LENGTH = 64;
/** The spreadsheet serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL_NUMBER = 25_569;

const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(
  " ",
);
const MONTH_NAME_PATTERN = new RegExp(MONTH_NAMES.join("|"), "i");
const NUMERIC_DATE_PATTERN =
  /^(\d{1,4})([-/.]) ?(\d{1,2})\2 ?(\d{1,4})[\s,.]*$/;
const TIME_PATTERN =
  /T?(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)?\s*([ap]m)?\s*(?:Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?/i;

/** A time without an offset is UTC. A date up to 1970-01-01 means "unknown". */
export function parseWatchDate(
  text: string,
  resolveDateOrder: DateOrderResolver = () => null,
): WatchDate {
  if (isMissingValue(text) || text === "0" || text.startsWith("0000-00-00")) {
    return { watchedAt: null };
  }
  const timestamp =
    parseNumericTimestamp(text) ?? parseDateTime(text, resolveDateOrder);
  if (timestamp === null) {
    return { watchedAt: null, invalidDateText: text.slice(0, MAX_DATE_LENGTH) };
  }
  return { watchedAt: timestamp < DAY_MS ? null : timestamp };
}

/** The order that `text` proves by a day above 12, or null. */
export function detectDateOrder(text: string): DateOrder | null {
  const match = /^(\d{1,2})[-/](\d{1,2})[-/]/.exec(text);
  if (!match) return null;
  if (Number(match[1]) > 12) return "day-first";
  return Number(match[2]) > 12 ? "month-first" : null;
}

/** Epoch seconds, epoch milliseconds or a spreadsheet serial number. */
function parseNumericTimestamp(text: string): Timestamp | null {
  if (/^\d{9,10}(\.0+)?$/.test(text)) return Number(text) * SECOND_MS;
  if (/^\d{12,13}$/.test(text)) return Number(text);
  if (!/^\d{5}([.,]\d+)?$/.test(text)) return null;
  const dayCount = Number(text.replace(",", ".")) - UNIX_EPOCH_SERIAL_NUMBER;
  return Math.round((dayCount * DAY_MS) / SECOND_MS) * SECOND_MS;
}

function parseDateTime(
  text: string,
  resolveDateOrder: DateOrderResolver,
): Timestamp | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const timeMatch = TIME_PATTERN.exec(text);
  const timeOfDay = timeMatch ? getUtcTimeOfDay(timeMatch) : 0;
  const dateText = timeMatch ? text.replace(timeMatch[0], " ") : text;
  const date =
    parseNumericDate(dateText, resolveDateOrder) ??
    parseNamedMonthDate(dateText);
  if (date === null || timeOfDay === null) return null;

  const midnight = new Date(Date.UTC(date.year, date.month - 1, date.day));
  // Date.UTC overflows 31 February into March.
  const isValid =
    midnight.getUTCMonth() === date.month - 1 &&
    midnight.getUTCDate() === date.day;
  return isValid ? midnight.getTime() + timeOfDay : null;
}

/** Milliseconds from UTC midnight, or null when the hour is out of range. */
function getUtcTimeOfDay(timeMatch: RegExpExecArray): number | null {
  const [, hourText, minute, second = "0", fraction = "", meridiem] = timeMatch;
  const [offsetSign, offsetHour = "0", offsetMinute = "0"] = timeMatch.slice(6);
  let hour = Number(hourText);
  if (hour > 23) return null;
  if (meridiem) hour = (hour % 12) + (meridiem.toLowerCase() === "pm" ? 12 : 0);

  const offset = Number(offsetHour) * 60 + Number(offsetMinute);
  const minuteCount =
    hour * 60 + Number(minute) + (offsetSign === "-" ? offset : -offset);
  const millisecond = Number(fraction.padEnd(3, "0").slice(0, 3));
  return minuteCount * MINUTE_MS + Number(second) * SECOND_MS + millisecond;
}

function parseNumericDate(
  text: string,
  resolveDateOrder: DateOrderResolver,
): CalendarDate | null {
  const match = NUMERIC_DATE_PATTERN.exec(text);
  if (!match) return null;
  const [, firstText, separator, secondText, thirdText] = match;
  const first = Number(firstText);
  const second = Number(secondText);
  if (firstText.length === 4) {
    return { year: first, month: second, day: Number(thirdText) };
  }

  const year = parseYear(thirdText);
  if (year === null) return null;
  // Locales that separate with dots put the day first.
  const order =
    separator === "." || first === second
      ? "day-first"
      : (detectDateOrder(text) ?? resolveDateOrder());
  if (order === null) return null;
  return order === "day-first"
    ? { year, month: second, day: first }
    : { year, month: first, day: second };
}

/** "4 Oct 2019", "04-Oct-19", "October 4th, 2019" or "2019 Oct 4". */
function parseNamedMonthDate(text: string): CalendarDate | null {
  const monthName = MONTH_NAME_PATTERN.exec(text)?.[0].toLowerCase();
  const numbers = text.match(/\d+/g);
  if (!monthName || numbers?.length !== 2) return null;
  const [dayText, yearText] =
    numbers[0].length === 4 ? numbers.reverse() : numbers;
  const year = parseYear(yearText);
  const month = MONTH_NAMES.indexOf(monthName) + 1;
  return year === null ? null : { year, month, day: Number(dayText) };
}

function parseYear(text: string): number | null {
  const year = Number(text);
  if (text.length === 2) return year + (year < 70 ? 2000 : 1900);
  return text.length === 4 ? year : null;
}
