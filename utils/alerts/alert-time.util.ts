import { MINUTE_MS } from "@/constants/durations";
import type { Preferences, Timestamp, WallTime } from "@/model";

import {
  addDays,
  getLocalDate,
  getLocalTime,
  resolveWallTime,
} from "../time/time-zone.util";

type QuietHours = Pick<Preferences, "quietStart" | "quietEnd">;

/** Includes `quietStart` and excludes `quietEnd`; equal times mean none. */
function isQuietTime(
  time: WallTime,
  { quietStart, quietEnd }: QuietHours,
): boolean {
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

function getNextQuietEnd(
  instant: Timestamp,
  quietEnd: WallTime,
  timeZone: string,
): Timestamp {
  const date = getLocalDate(instant, timeZone);
  const sameDayEnd = resolveWallTime(date, quietEnd, timeZone, instant);
  return sameDayEnd > instant
    ? sameDayEnd
    : resolveWallTime(addDays(date, 1), quietEnd, timeZone, instant);
}

export function deferPastQuietHours(
  instant: Timestamp,
  quietHours: QuietHours,
  timeZone: string,
): Timestamp {
  let fireAt = instant;
  // Repeats only when a clock change skips `quietEnd` and the result is after `quietStart`.
  while (isQuietTime(getLocalTime(fireAt, timeZone), quietHours)) {
    fireAt = getNextQuietEnd(fireAt, quietHours.quietEnd, timeZone);
  }
  return fireAt;
}

export function computeFireAt(
  airsAt: Timestamp,
  preferences: QuietHours & Pick<Preferences, "leadMinutes">,
  timeZone: string,
): Timestamp {
  return deferPastQuietHours(
    airsAt - preferences.leadMinutes * MINUTE_MS,
    preferences,
    timeZone,
  );
}
