import type {
  DatedEpisode,
  LibraryScope,
  SqlConnection,
  Timestamp,
} from "@/model";

import {
  bindScope,
  EPISODE_COLUMNS,
  IS_ALERTABLE,
  VIEWING_ORDER,
} from "./fragments";
import { selectEpisodes } from "./select";

export async function insertDateNotice(
  sql: SqlConnection,
  showId: number,
  createdAt: Timestamp,
): Promise<void> {
  await sql.runAsync(
    "INSERT OR REPLACE INTO date_notice (showId, createdAt) VALUES ($showId, $createdAt)",
    {
      $showId: showId,
      $createdAt: createdAt,
    },
  );
}

/** Lists the episode that each notice announces, unless it has aired or lost its date. */
export function listNoticeEpisodes(
  sql: SqlConnection,
  scope: LibraryScope,
): Promise<(DatedEpisode & { createdAt: Timestamp })[]> {
  return selectEpisodes(
    sql,
    `SELECT ${EPISODE_COLUMNS}, createdAt
     FROM date_notice
     CROSS JOIN show ON show.id = date_notice.showId
     CROSS JOIN episode ON episode.id = (
       SELECT id FROM episode
       WHERE episode.showId = show.id AND episode.airsAt > createdAt AND ${IS_ALERTABLE}
       ORDER BY ${VIEWING_ORDER} LIMIT 1)
     WHERE episode.airsAt > $now`,
    bindScope(scope),
  );
}

export async function deleteDateNotices(
  sql: SqlConnection,
  notices: { showId: number; fireAt: Timestamp }[],
): Promise<void> {
  // A notice created after `fireAt` announces a later date, so it stays.
  await sql.runAsync(
    `DELETE FROM date_notice WHERE EXISTS (
       SELECT 1 FROM json_each($notices) WHERE value ->> 'showId' = showId AND value ->> 'fireAt' > createdAt)`,
    { $notices: JSON.stringify(notices) },
  );
}

export async function deleteDateNoticesExcept(
  sql: SqlConnection,
  showIds: number[],
): Promise<void> {
  await sql.runAsync(
    "DELETE FROM date_notice WHERE showId NOT IN (SELECT value FROM json_each($showIds))",
    {
      $showIds: JSON.stringify(showIds),
    },
  );
}
