import type { ShowFilter } from "@/model";
import type { Harness } from "@/test/support/harness";

/** Above the length of every list in these tests. */
export const ROW_LIMIT = 10_000;

export function listShows(
  { services }: Harness,
  filter: Partial<ShowFilter> = {},
) {
  return services.library.listShows(
    { text: "", onlyUnwatched: false, ...filter },
    ROW_LIMIT,
  );
}

export async function listShowIds(
  harness: Harness,
  filter?: Partial<ShowFilter>,
) {
  return (await listShows(harness, filter)).map(({ showId }) => showId);
}

export async function findShow({ services }: Harness, showId: number) {
  return (await services.library.findShowDetail(showId))?.show;
}

export async function listUpcomingIds({ services }: Harness) {
  return (await services.library.listUpcoming(ROW_LIMIT)).map(({ id }) => id);
}

export async function listToWatchIds({ services }: Harness) {
  const groups = await services.library.listToWatch(ROW_LIMIT, () => ROW_LIMIT);
  return groups.flatMap(({ episodes }) => episodes.map(({ id }) => id));
}

export function listMarks({
  sqlite,
}: Harness): { episodeId: number; watchedAt: number }[] {
  return sqlite.selectRows(
    "SELECT episodeId, watchedAt FROM watch_mark ORDER BY episodeId",
  );
}

export function listMarkedIds(harness: Harness) {
  return listMarks(harness).map(({ episodeId }) => episodeId);
}

export function listNonEmptyTables({ sqlite }: Harness) {
  return sqlite
    .selectRows(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    )
    .filter(
      ({ name }) => sqlite.selectRows(`SELECT 1 FROM ${name}`).length > 0,
    );
}
