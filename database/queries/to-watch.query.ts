import type {
  DatedEpisode,
  LibraryScope,
  SqlConnection,
  ToWatchGroup,
  UpNextItem,
} from "@/model";
import { groupItems } from "@/utils";

import {
  bindScope,
  EPISODE_COLUMNS,
  IS_TO_WATCH,
  SHOW_IDENTITY_COLUMNS,
  VIEWING_ORDER,
} from "../fragments";
import { selectEpisodes, selectNumber } from "../select";
import { recomputeStaleProgress } from "../show-progress.table";

export async function countToWatch(
  sql: SqlConnection,
  scope: LibraryScope,
): Promise<number> {
  await recomputeStaleProgress(sql, scope);
  return selectNumber(sql, "SELECT total(toWatchCount) FROM show_progress");
}

function listOldestEpisodes(
  sql: SqlConnection,
  scope: LibraryScope,
  showIds: number[],
  limitPerShow: number,
): Promise<DatedEpisode[]> {
  return selectEpisodes(
    sql,
    `SELECT ${EPISODE_COLUMNS}
     FROM json_each($showIds)
     CROSS JOIN show ON show.id = value
     CROSS JOIN episode ON episode.id IN (
       SELECT id FROM episode WHERE episode.showId = show.id AND ${IS_TO_WATCH}
       ORDER BY ${VIEWING_ORDER} LIMIT $limitPerShow)
     ORDER BY ${VIEWING_ORDER}`,
    {
      ...bindScope(scope),
      $showIds: JSON.stringify(showIds),
      $limitPerShow: limitPerShow,
    },
  );
}

/** Orders groups by star time, so that marking an episode never moves a group. */
export async function listToWatchGroups(
  sql: SqlConnection,
  scope: LibraryScope,
  groupLimit: number,
  getEpisodeLimit: (showId: number) => number,
): Promise<ToWatchGroup[]> {
  await recomputeStaleProgress(sql, scope);
  const groups = await sql.getAllAsync<Omit<ToWatchGroup, "episodes">>(
    `SELECT ${SHOW_IDENTITY_COLUMNS}, toWatchCount AS unwatchedCount
     FROM show CROSS JOIN show_progress ON show_progress.showId = show.id
     WHERE toWatchCount > 0 ORDER BY show.starredAt, show.id LIMIT $groupLimit`,
    { $groupLimit: groupLimit },
  );

  const showIdsByLimit = groupItems(
    groups.map(({ showId }) => showId),
    getEpisodeLimit,
  );
  const episodeLists: DatedEpisode[][] = [];
  for (const [limit, showIds] of showIdsByLimit) {
    episodeLists.push(await listOldestEpisodes(sql, scope, showIds, limit));
  }
  const episodesByShow = groupItems(
    episodeLists.flat(),
    ({ showId }) => showId,
  );
  return groups.map((group) => ({
    ...group,
    episodes: episodesByShow.get(group.showId) ?? [],
  }));
}

export async function listUpNext(
  sql: SqlConnection,
  scope: LibraryScope,
  limit: number,
): Promise<UpNextItem[]> {
  await recomputeStaleProgress(sql, scope);
  return selectEpisodes(
    sql,
    `SELECT ${EPISODE_COLUMNS}, airedCount - watchedCount AS remainingCount, remainingMinutes
     FROM show
     CROSS JOIN show_progress ON show_progress.showId = show.id
     CROSS JOIN episode ON episode.id = nextUnwatchedId
     ORDER BY show.foldedName, show.id LIMIT $limit`,
    { $limit: limit },
  );
}
