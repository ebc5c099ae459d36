import type {
  EpisodeSelection,
  LibraryScope,
  SqlConnection,
  SqlParameters,
  WatchMark,
} from "@/model";

import { bindScope, HAS_AIRED, IS_TO_WATCH, IS_VISIBLE } from "./fragments";
import { selectNumber } from "./select";

const SELECTION_CONDITIONS: Record<EpisodeSelection["kind"], string> = {
  episode: "episode.id = $episodeId",
  season: `episode.showId = $showId AND episode.season = $season AND ${IS_VISIBLE}`,
  toWatch: `episode.showId = $showId AND ${IS_TO_WATCH}`,
  upToEpisode: `episode.showId = $showId AND (${IS_VISIBLE} OR episode.id = $episodeId)
    AND (episode.airsAt, episode.season, coalesce(episode.number, -1), episode.id) <= (
      SELECT airsAt, season, coalesce(number, -1), id FROM episode WHERE id = $episodeId)`,
};

function bindSelection(
  selection: EpisodeSelection,
  scope: LibraryScope,
): SqlParameters {
  const parameters = Object.entries(selection).map(([name, value]) => [
    `$${name}`,
    value,
  ]);
  return { ...bindScope(scope), ...Object.fromEntries(parameters) };
}

/** Marks the selected episodes that have aired. Returns only the marks that it added. */
export function markSelection(
  sql: SqlConnection,
  selection: EpisodeSelection,
  scope: LibraryScope,
): Promise<WatchMark[]> {
  return sql.getAllAsync(
    `INSERT OR IGNORE INTO watch_mark (episodeId, showId, watchedAt)
     SELECT episode.id, show.id, $now FROM episode JOIN show ON show.id = episode.showId
     WHERE ${HAS_AIRED} AND ${SELECTION_CONDITIONS[selection.kind]}
     RETURNING *`,
    bindSelection(selection, scope),
  );
}

/** Returns the marks that it removed. */
export function unmarkSelection(
  sql: SqlConnection,
  selection: EpisodeSelection,
  scope: LibraryScope,
): Promise<WatchMark[]> {
  return sql.getAllAsync(
    `DELETE FROM watch_mark WHERE episodeId IN (
       SELECT episode.id FROM episode JOIN show ON show.id = episode.showId
       WHERE ${SELECTION_CONDITIONS[selection.kind]})
     RETURNING *`,
    bindSelection(selection, scope),
  );
}

/** Keeps existing marks and skips episodes that are not stored. Returns the number added. */
export async function insertMarks(
  sql: SqlConnection,
  marks: Omit<WatchMark, "showId">[],
): Promise<number> {
  const { changes } = await sql.runAsync(
    `INSERT OR IGNORE INTO watch_mark (episodeId, showId, watchedAt)
     SELECT episode.id, episode.showId, value ->> 'watchedAt'
     FROM json_each($marks) CROSS JOIN episode ON episode.id = value ->> 'episodeId'`,
    { $marks: JSON.stringify(marks) },
  );
  return changes;
}

/** Matches on `watchedAt` too, so that an episode marked again since then keeps its mark. */
export async function deleteMarks(
  sql: SqlConnection,
  marks: WatchMark[],
): Promise<void> {
  await sql.runAsync(
    `DELETE FROM watch_mark WHERE (episodeId, watchedAt) IN (
       SELECT value ->> 'episodeId', value ->> 'watchedAt' FROM json_each($marks))`,
    { $marks: JSON.stringify(marks) },
  );
}

export function countMarks(
  sql: SqlConnection,
  showId: number,
): Promise<number> {
  return selectNumber(
    sql,
    "SELECT count(*) FROM watch_mark WHERE showId = $showId",
    { $showId: showId },
  );
}
