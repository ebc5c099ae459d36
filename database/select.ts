import type { EpisodeItem, SqlConnection, SqlParameters } from "@/model";

/** Runs a query that selects `EPISODE_COLUMNS`, and converts its 0 and 1 flags. */
export async function selectEpisodes<Episode extends EpisodeItem>(
  sql: SqlConnection,
  query: string,
  parameters: SqlParameters,
): Promise<Episode[]> {
  const rows = await sql.getAllAsync<Episode>(query, parameters);
  return rows.map((row) => ({
    ...row,
    isWatched: Boolean(row.isWatched),
    hasTimeOverride: Boolean(row.hasTimeOverride),
  }));
}

/** Runs a query that selects one row with one numeric column. */
export async function selectNumber(
  sql: SqlConnection,
  query: string,
  parameters: SqlParameters = {},
): Promise<number> {
  const [row] = await sql.getAllAsync<Record<string, number>>(
    query,
    parameters,
  );
  return Object.values(row)[0];
}

/** Resolves to whether `query` selects any row. */
export async function selectExists(
  sql: SqlConnection,
  query: string,
  parameters: SqlParameters,
): Promise<boolean> {
  return Boolean(
    await selectNumber(sql, `SELECT EXISTS (${query})`, parameters),
  );
}

/** Runs a query that selects an `id` column. */
export async function selectIds(
  sql: SqlConnection,
  query: string,
  parameters: SqlParameters,
): Promise<number[]> {
  const rows = await sql.getAllAsync<{ id: number }>(query, parameters);
  return rows.map(({ id }) => id);
}
