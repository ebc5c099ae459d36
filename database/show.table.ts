import type {
  CatalogueShow,
  Show,
  ShowFetchState,
  ShowPreferences,
  SqlConnection,
  SqlParameters,
  Timestamp,
} from "@/model";
import { foldText } from "@/utils";

import { selectIds, selectNumber } from "./select";

const RECORD_COLUMNS =
  "id, name, status, network, premiereYear, posterUrl, summaryHtml, tvdbId, imdbId";
const PREFERENCE_COLUMNS = "colorIndex, starredAt, alertMode, timeOverride";
const FETCH_STATE_COLUMNS =
  "lastFetchedAt, lastCheckedAt, recordFetchedAt, unlistedAt";

type ShowRow = Omit<Show, "timeOverride"> & { timeOverride: string | null };

function parseRow(row: ShowRow): Show {
  return { ...row, timeOverride: JSON.parse(row.timeOverride ?? "null") };
}

function bindRecord(
  show: CatalogueShow,
  fetchedAt: Timestamp | null,
): SqlParameters {
  return {
    $id: show.id,
    $name: show.name,
    $foldedName: foldText(show.name),
    $status: show.status,
    $network: show.network,
    $premiereYear: show.premiereYear,
    $posterUrl: show.posterUrl,
    $summaryHtml: show.summaryHtml,
    $tvdbId: show.tvdbId,
    $imdbId: show.imdbId,
    $fetchedAt: fetchedAt,
  };
}

function bindPreferences(preferences: ShowPreferences): SqlParameters {
  return {
    $colorIndex: preferences.colorIndex,
    $starredAt: preferences.starredAt,
    $alertMode: preferences.alertMode,
    $timeOverride:
      preferences.timeOverride && JSON.stringify(preferences.timeOverride),
  };
}

export async function findShow(
  sql: SqlConnection,
  showId: number,
): Promise<Show | null> {
  const [row] = await sql.getAllAsync<ShowRow>(
    `SELECT ${RECORD_COLUMNS}, ${PREFERENCE_COLUMNS}, ${FETCH_STATE_COLUMNS} FROM show WHERE id = $showId`,
    { $showId: showId },
  );
  return row ? parseRow(row) : null;
}

export async function listShows(
  sql: SqlConnection,
): Promise<(CatalogueShow & ShowPreferences)[]> {
  const rows = await sql.getAllAsync<ShowRow>(
    `SELECT ${RECORD_COLUMNS}, ${PREFERENCE_COLUMNS} FROM show ORDER BY foldedName, id`,
    {},
  );
  return rows.map(parseRow);
}

/** Least recently fetched first, so that an interrupted refresh continues where it stopped. */
export function listFetchStates(sql: SqlConnection): Promise<ShowFetchState[]> {
  return sql.getAllAsync(
    `SELECT id, ${FETCH_STATE_COLUMNS} FROM show ORDER BY lastFetchedAt, id`,
    {},
  );
}

export function filterStarredIds(
  sql: SqlConnection,
  showIds: number[],
): Promise<number[]> {
  return selectIds(
    sql,
    "SELECT id FROM show WHERE id IN (SELECT value FROM json_each($showIds))",
    { $showIds: JSON.stringify(showIds) },
  );
}

export function countShows(sql: SqlConnection): Promise<number> {
  return selectNumber(sql, "SELECT count(*) FROM show");
}

export async function countShowsByColor(
  sql: SqlConnection,
): Promise<Map<number, number>> {
  const rows = await sql.getAllAsync<{ colorIndex: number; showCount: number }>(
    "SELECT colorIndex, count(*) AS showCount FROM show GROUP BY colorIndex",
    {},
  );
  return new Map(
    rows.map(({ colorIndex, showCount }) => [colorIndex, showCount]),
  );
}

export async function insertShow(
  sql: SqlConnection,
  show: CatalogueShow,
  preferences: ShowPreferences,
  recordFetchedAt: Timestamp | null,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO show (${RECORD_COLUMNS}, ${PREFERENCE_COLUMNS}, foldedName, recordFetchedAt)
     VALUES ($id, $name, $status, $network, $premiereYear, $posterUrl, $summaryHtml, $tvdbId, $imdbId,
       $colorIndex, $starredAt, $alertMode, $timeOverride, $foldedName, $fetchedAt)`,
    { ...bindRecord(show, recordFetchedAt), ...bindPreferences(preferences) },
  );
}

export async function updateShowRecord(
  sql: SqlConnection,
  show: CatalogueShow,
  fetchedAt: Timestamp,
): Promise<void> {
  await sql.runAsync(
    `UPDATE show SET name = $name, foldedName = $foldedName, status = $status, network = $network,
       premiereYear = $premiereYear, posterUrl = $posterUrl, summaryHtml = $summaryHtml,
       tvdbId = $tvdbId, imdbId = $imdbId, recordFetchedAt = $fetchedAt
     WHERE id = $id`,
    bindRecord(show, fetchedAt),
  );
}

export async function updateShowPreferences(
  sql: SqlConnection,
  showId: number,
  preferences: ShowPreferences,
): Promise<void> {
  await sql.runAsync(
    `UPDATE show SET colorIndex = $colorIndex, starredAt = $starredAt,
       alertMode = $alertMode, timeOverride = $timeOverride
     WHERE id = $showId`,
    { $showId: showId, ...bindPreferences(preferences) },
  );
}

export async function recordShowFetched(
  sql: SqlConnection,
  showId: number,
  fetchedAt: Timestamp,
): Promise<void> {
  await sql.runAsync(
    `UPDATE show SET lastFetchedAt = $fetchedAt, lastCheckedAt = $fetchedAt, unlistedAt = NULL
     WHERE id = $showId`,
    { $showId: showId, $fetchedAt: fetchedAt },
  );
}

export async function recordShowsUnchanged(
  sql: SqlConnection,
  showIds: number[],
  checkedAt: Timestamp,
): Promise<void> {
  await sql.runAsync(
    "UPDATE show SET lastCheckedAt = $checkedAt WHERE id IN (SELECT value FROM json_each($showIds))",
    { $showIds: JSON.stringify(showIds), $checkedAt: checkedAt },
  );
}

export async function recordShowUnlisted(
  sql: SqlConnection,
  showId: number,
  checkedAt: Timestamp,
): Promise<void> {
  await sql.runAsync(
    `UPDATE show SET lastCheckedAt = $checkedAt, unlistedAt = coalesce(unlistedAt, $checkedAt)
     WHERE id = $showId`,
    { $showId: showId, $checkedAt: checkedAt },
  );
}

/** Cascades to the show's rows in every table but `scheduled_alert`. */
export async function deleteShow(
  sql: SqlConnection,
  showId: number,
): Promise<void> {
  await sql.runAsync("DELETE FROM show WHERE id = $showId", {
    $showId: showId,
  });
}

export async function deleteAllShows(sql: SqlConnection): Promise<void> {
  await sql.runAsync("DELETE FROM show", {});
}
