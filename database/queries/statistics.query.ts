import type {
  ColorCount,
  LibraryScope,
  MostWatchedShow,
  SqlConnection,
  Timestamp,
  WatchTotals,
} from "@/model";

import { bindScope, SHOW_IDENTITY_COLUMNS } from "../fragments";
import { recomputeStaleProgress } from "../show-progress.table";

export async function getWatchTotals(
  sql: SqlConnection,
  scope: LibraryScope,
): Promise<WatchTotals> {
  await recomputeStaleProgress(sql, scope);
  const [totals] = await sql.getAllAsync<WatchTotals>(
    `SELECT total(watchedCount) AS watchedCount, total(watchedMinutes) AS watchedMinutes,
       total(remainingMinutes) AS remainingMinutes
     FROM show_progress`,
    {},
  );
  return totals;
}

export async function listMostWatchedShows(
  sql: SqlConnection,
  scope: LibraryScope,
  limit: number,
): Promise<MostWatchedShow[]> {
  await recomputeStaleProgress(sql, scope);
  return sql.getAllAsync(
    `SELECT ${SHOW_IDENTITY_COLUMNS}, watchedCount, watchedMinutes
     FROM (SELECT * FROM show_progress WHERE watchedCount > 0
           ORDER BY watchedMinutes DESC, watchedCount DESC LIMIT $limit) AS ranking
     CROSS JOIN show ON show.id = ranking.showId
     ORDER BY watchedMinutes DESC, watchedCount DESC`,
    { $limit: limit },
  );
}

/** Counts the marks made from `start` up to but excluding `end`. */
export function countMarksByColor(
  sql: SqlConnection,
  scope: LibraryScope,
  start: Timestamp,
  end: Timestamp,
): Promise<ColorCount[]> {
  return sql.getAllAsync(
    `SELECT colorIndex, count(*) AS episodeCount
     FROM watch_mark CROSS JOIN show ON show.id = watch_mark.showId
     WHERE watchedAt >= $start AND watchedAt < $end
       AND NOT ($hidesSpecials AND episodeId IN (SELECT id FROM episode WHERE number IS NULL))
     GROUP BY colorIndex`,
    { ...bindScope(scope), $start: start, $end: end },
  );
}
