import { DAY_MS, HOUR_MS } from "@/constants/durations";
import type { ShowFetchState, Timestamp, UpdateWindow } from "@/model";

/** TVmaze caches both the update list and each episode list for an hour. */
const CACHE_MARGIN_MS = 2 * HOUR_MS;
const MAX_EPISODE_LIST_AGE_MS = 28 * DAY_MS;
const MAX_RECORD_AGE_MS = 7 * DAY_MS;
/** A refresh is due after more than 6 hours, not at exactly 6. */
const MAX_FOREGROUND_AGE_MS = 6 * HOUR_MS + 1;

/** A time after `now` was written under a wrong clock, so it counts as expired. */
function isExpired(
  time: Timestamp | null,
  maxAgeMs: number,
  now: Timestamp,
): boolean {
  return time === null || time > now || now - time >= maxAgeMs;
}

export function isRefreshDue(
  lastRefreshAt: Timestamp | null,
  now: Timestamp,
): boolean {
  return isExpired(lastRefreshAt, MAX_FOREGROUND_AGE_MS, now);
}

export function isRecordExpired(show: ShowFetchState, now: Timestamp): boolean {
  return isExpired(show.recordFetchedAt, MAX_RECORD_AGE_MS, now);
}

/** Such a show is fetched whatever the update list says. */
export function isEpisodeListExpired(
  show: ShowFetchState,
  now: Timestamp,
): boolean {
  return isExpired(show.lastFetchedAt, MAX_EPISODE_LIST_AGE_MS, now);
}

/** The smallest window that covers the least recently checked of `shows`. */
export function chooseUpdateWindow(
  shows: ShowFetchState[],
  now: Timestamp,
): UpdateWindow {
  const oldestCheckAt = shows.reduce(
    (oldest, show) => Math.min(oldest, show.lastCheckedAt ?? 0),
    now,
  );
  const spanMs = now - oldestCheckAt + CACHE_MARGIN_MS;
  if (spanMs <= DAY_MS) return "day";
  return spanMs <= 7 * DAY_MS ? "week" : "month";
}

export function isUpdatedSinceFetch(
  show: ShowFetchState,
  updates: Map<number, Timestamp>,
): boolean {
  const updatedAt = updates.get(show.id);
  return (
    updatedAt !== undefined &&
    updatedAt > (show.lastFetchedAt ?? 0) - CACHE_MARGIN_MS
  );
}
