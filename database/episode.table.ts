import type {
  BackupEpisode,
  CatalogueEpisode,
  LibraryScope,
  SqlConnection,
  TimeOverride,
  Timestamp,
} from "@/model";
import { computeAirTime, splitIntoChunks } from "@/utils";

import { bindScope, IS_UPCOMING } from "./fragments";
import { selectExists, selectIds } from "./select";

/** Bounds the time that serializing one statement's rows blocks the JavaScript thread. */
const ROWS_PER_STATEMENT = 1000;

const VALUE_COLUMNS = [
  "showId",
  "season",
  "number",
  "title",
  "airstamp",
  "airdate",
  "isTimeAnnounced",
  "runtimeMin",
  "airsAt",
  "allDayDate",
  "summaryHtml",
] as const;
const INCOMING_VALUES = VALUE_COLUMNS.map(
  (column) => `excluded.${column}`,
).join();

// "WHERE true" stops SQLite from parsing ON CONFLICT as a join constraint.
const UPSERT_CHANGED_ROWS = `
  INSERT INTO episode (id, ${VALUE_COLUMNS.join()})
  SELECT value ->> 0, ${VALUE_COLUMNS.map((_, index) => `value ->> ${index + 1}`).join()}
  FROM json_each($rows) WHERE true
  ON CONFLICT (id) DO UPDATE SET (${VALUE_COLUMNS.join()}) = (${INCOMING_VALUES})
  WHERE (${VALUE_COLUMNS.join()}) IS NOT (${INCOMING_VALUES})`;

/** Writes only the episodes that are new or differ from the stored ones. */
export async function upsertEpisodes(
  sql: SqlConnection,
  showId: number,
  episodes: (CatalogueEpisode | BackupEpisode)[],
  timeOverride: TimeOverride | null,
): Promise<void> {
  for (const chunk of splitIntoChunks(episodes, ROWS_PER_STATEMENT)) {
    const rows = chunk.map((episode) => {
      const row = {
        summaryHtml: null,
        ...episode,
        ...computeAirTime(episode, timeOverride),
        showId,
      };
      return [row.id, ...VALUE_COLUMNS.map((column) => row[column])];
    });
    await sql.runAsync(UPSERT_CHANGED_ROWS, { $rows: JSON.stringify(rows) });
  }
}

/** Lists a show's episodes with their marks, without summaries. */
export async function listStoredEpisodes(
  sql: SqlConnection,
  showId: number,
): Promise<BackupEpisode[]> {
  // One JSON value crosses from SQLite to JavaScript far faster than many rows.
  const [{ episodes }] = await sql.getAllAsync<{ episodes: string }>(
    `SELECT json_group_array(json_object(
       'id', id, 'season', season, 'number', number, 'title', title, 'airstamp', airstamp,
       'airdate', airdate, 'isTimeAnnounced', json(iif(isTimeAnnounced, 'true', 'false')),
       'runtimeMin', runtimeMin, 'watchedAt', watchedAt) ORDER BY season, number, id) AS episodes
     FROM episode LEFT JOIN watch_mark ON episodeId = id
     WHERE episode.showId = $showId`,
    { $showId: showId },
  );
  return JSON.parse(episodes);
}

export async function recomputeAirTimes(
  sql: SqlConnection,
  showId: number,
  timeOverride: TimeOverride | null,
): Promise<void> {
  for (const chunk of splitIntoChunks(
    await listStoredEpisodes(sql, showId),
    ROWS_PER_STATEMENT,
  )) {
    const rows = chunk.map((episode) => ({
      id: episode.id,
      ...computeAirTime(episode, timeOverride),
    }));
    await sql.runAsync(
      `UPDATE episode SET airsAt = value ->> 'airsAt', allDayDate = value ->> 'allDayDate'
       FROM json_each($rows) WHERE episode.id = value ->> 'id'`,
      { $rows: JSON.stringify(rows) },
    );
  }
}

export function listEpisodeIdsExcept(
  sql: SqlConnection,
  showId: number,
  excludedIds: number[],
): Promise<number[]> {
  return selectIds(
    sql,
    "SELECT id FROM episode WHERE showId = $showId AND id NOT IN (SELECT value FROM json_each($excludedIds))",
    { $showId: showId, $excludedIds: JSON.stringify(excludedIds) },
  );
}

/** Returns those of `episodeIds` that are stored, under any show. */
export function filterStoredEpisodeIds(
  sql: SqlConnection,
  episodeIds: number[],
): Promise<number[]> {
  return selectIds(
    sql,
    "SELECT id FROM episode WHERE id IN (SELECT value FROM json_each($episodeIds))",
    { $episodeIds: JSON.stringify(episodeIds) },
  );
}

/** Whether the catalogue dates any episode after `now`, whatever the user's preferences. */
export function hasFutureAirstamp(
  sql: SqlConnection,
  showId: number,
  now: Timestamp,
): Promise<boolean> {
  return selectExists(
    sql,
    "SELECT 1 FROM episode WHERE showId = $showId AND airstamp > $now",
    { $showId: showId, $now: now },
  );
}

/** Whether the show has an episode in Upcoming. */
export function isShowUpcoming(
  sql: SqlConnection,
  scope: LibraryScope,
  showId: number,
): Promise<boolean> {
  return selectExists(
    sql,
    `SELECT 1 FROM episode WHERE showId = $showId AND ${IS_UPCOMING}`,
    { ...bindScope(scope), $showId: showId },
  );
}

/** Cascades to their marks. */
export async function deleteEpisodes(
  sql: SqlConnection,
  episodeIds: number[],
): Promise<void> {
  await sql.runAsync(
    "DELETE FROM episode WHERE id IN (SELECT value FROM json_each($episodeIds))",
    {
      $episodeIds: JSON.stringify(episodeIds),
    },
  );
}
