import { HOUR_MS } from "@/constants/durations";
import type {
  CatalogueAirTime,
  OptionalAirTime,
  TimeOverride,
  Timestamp,
} from "@/model";

import {
  addDays,
  getLocalDate,
  getLocalTime,
  resolveWallTime,
} from "./time-zone.util";

/** Moves by calendar days, which keeps the wall time across a clock change. */
function addLocalDays(
  instant: Timestamp,
  dayCount: number,
  timeZone: string,
): Timestamp {
  if (dayCount === 0) return instant;
  const date = addDays(getLocalDate(instant, timeZone), dayCount);
  return resolveWallTime(date, getLocalTime(instant, timeZone), timeZone);
}

/** The one rule for when an episode airs for this user. */
export function computeAirTime(
  { airstamp, airdate, isTimeAnnounced }: CatalogueAirTime,
  override: TimeOverride | null,
): OptionalAirTime {
  if (airstamp === null) return { airsAt: null, allDayDate: null };

  const allDayDate = isTimeAnnounced
    ? null
    : (airdate ?? getLocalDate(airstamp, "UTC"));
  if (!override) return { airsAt: airstamp, allDayDate };

  const { days, timeZone } = override;
  if (override.kind === "fixed") {
    const date = addDays(allDayDate ?? getLocalDate(airstamp, timeZone), days);
    return {
      airsAt: resolveWallTime(date, override.time, timeZone),
      allDayDate: null,
    };
  }

  const airsAt = addLocalDays(airstamp, days, timeZone);
  // Hours added to a placeholder would mean nothing, so only the days apply.
  return allDayDate
    ? { airsAt, allDayDate: addDays(allDayDate, days) }
    : { airsAt: airsAt + override.hours * HOUR_MS, allDayDate: null };
}

export function hasAired({ airsAt }: OptionalAirTime, now: Timestamp): boolean {
  return airsAt !== null && airsAt <= now;
}

/** A mark can always be removed, even after its episode has moved into the future. */
export function canToggleWatched(
  episode: OptionalAirTime & { isWatched: boolean },
  now: Timestamp,
): boolean {
  return episode.isWatched || hasAired(episode, now);
}
