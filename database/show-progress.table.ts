import type { LibraryScope, SqlConnection } from "@/model";

import {
  bindScope,
  HAS_AIRED,
  IS_TO_WATCH,
  IS_UNWATCHED,
  IS_UPCOMING,
  IS_VISIBLE,
  IS_WATCHED,
  VIEWING_ORDER,
} from "./fragments";

/**
 * `show_progress` caches each show's totals, so that no list counts episodes.
 * Triggers flag a row when its episodes or marks change, and it expires when an
 * episode airs. Call this before reading the table; it recomputes only those rows.
 */
export async function recomputeStaleProgress(
  sql: SqlConnection,
  scope: LibraryScope,
): Promise<void> {
  await sql.runAsync(
    `UPDATE show_progress SET
       isStale = 0,
       hidesSpecials = $hidesSpecials,
       (lastAiredAt, airedCount, watchedCount, watchedMinutes, remainingMinutes) = (
         SELECT max(airsAt), count(*), count(*) FILTER (WHERE ${IS_WATCHED}),
           total(runtimeMin) FILTER (WHERE ${IS_WATCHED}),
           total(runtimeMin) FILTER (WHERE NOT ${IS_WATCHED})
         FROM episode WHERE episode.showId = show_progress.showId AND ${HAS_AIRED} AND ${IS_VISIBLE}),
       toWatchCount = (
         SELECT count(*) FROM show JOIN episode ON episode.showId = show.id
         WHERE show.id = show_progress.showId AND ${IS_TO_WATCH}),
       (nextAirsAt, nextAllDayDate) = (
         SELECT airsAt, allDayDate FROM episode
         WHERE episode.showId = show_progress.showId AND ${IS_UPCOMING}
         ORDER BY ${VIEWING_ORDER} LIMIT 1),
       nextUnwatchedId = (
         SELECT id FROM episode
         WHERE episode.showId = show_progress.showId AND ${IS_UNWATCHED}
         ORDER BY ${VIEWING_ORDER} LIMIT 1)
     WHERE isStale OR hidesSpecials != $hidesSpecials OR nextAirsAt <= $now OR lastAiredAt > $now`,
    bindScope(scope),
  );
}
