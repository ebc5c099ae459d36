import type {
  AnnouncedEpisode,
  EpisodeCode,
  EpisodeDetail,
  EpisodeItem,
  LibraryScope,
  SeasonSummary,
  ShowOutline,
  SqlConnection,
} from "@/model";

import { isShowUpcoming } from "../episode.table";
import {
  bindScope,
  EPISODE_COLUMNS,
  HAS_AIRED,
  IS_ALERTABLE,
  IS_VISIBLE,
  IS_WATCHED,
  VIEWING_ORDER,
} from "../fragments";
import { selectEpisodes, selectExists } from "../select";

export async function getShowOutline(
  sql: SqlConnection,
  scope: LibraryScope,
  showId: number,
): Promise<ShowOutline> {
  const parameters = { ...bindScope(scope), $showId: showId };
  const seasons = await sql.getAllAsync<SeasonSummary>(
    `SELECT season, count(*) AS episodeCount,
       count(*) FILTER (WHERE ${HAS_AIRED}) AS airedCount,
       count(*) FILTER (WHERE ${HAS_AIRED} AND ${IS_WATCHED}) AS watchedCount
     FROM episode WHERE showId = $showId AND ${IS_VISIBLE} GROUP BY season ORDER BY season`,
    parameters,
  );
  const [latestEpisode = null] = await sql.getAllAsync<EpisodeCode>(
    `SELECT season, number FROM episode
     WHERE showId = $showId AND ${HAS_AIRED} AND number IS NOT NULL
     ORDER BY airsAt DESC, season DESC, number DESC LIMIT 1`,
    parameters,
  );
  const hasUpcomingDate = await isShowUpcoming(sql, scope, showId);
  return { seasons, latestEpisode, hasUpcomingDate };
}

export function listSeasonEpisodes(
  sql: SqlConnection,
  scope: LibraryScope,
  showId: number,
  season: number,
  limit: number,
): Promise<EpisodeItem[]> {
  return selectEpisodes(
    sql,
    `SELECT ${EPISODE_COLUMNS} FROM episode JOIN show ON show.id = episode.showId
     WHERE show.id = $showId AND season = $season AND ${IS_VISIBLE}
     ORDER BY episode.airsAt IS NULL, ${VIEWING_ORDER} LIMIT $limit`,
    { ...bindScope(scope), $showId: showId, $season: season, $limit: limit },
  );
}

export async function findEpisodeDetail(
  sql: SqlConnection,
  episodeId: number,
): Promise<EpisodeDetail | null> {
  const [episode = null] = await selectEpisodes<EpisodeDetail>(
    sql,
    `SELECT ${EPISODE_COLUMNS}, episode.summaryHtml
     FROM episode JOIN show ON show.id = episode.showId WHERE episode.id = $episodeId`,
    { $episodeId: episodeId },
  );
  return episode;
}

export function isEpisodeAlertable(
  sql: SqlConnection,
  scope: LibraryScope,
  episodeId: number,
): Promise<boolean> {
  return selectExists(
    sql,
    `SELECT 1 FROM episode JOIN show ON show.id = episode.showId
     WHERE episode.id = $episodeId AND ${IS_ALERTABLE}`,
    { ...bindScope(scope), $episodeId: episodeId },
  );
}

/** The next dated episode as the catalogue announces it, or else the last one. */
export async function findNearestEpisode(
  sql: SqlConnection,
  { now }: LibraryScope,
  showId: number,
): Promise<AnnouncedEpisode | null> {
  const [row] = await sql.getAllAsync<AnnouncedEpisode>(
    `SELECT season, number, airstamp, airdate, isTimeAnnounced FROM episode
     WHERE showId = $showId AND airstamp IS NOT NULL
     ORDER BY airstamp <= $now, abs(airstamp - $now), number LIMIT 1`,
    { $showId: showId, $now: now },
  );
  return row ? { ...row, isTimeAnnounced: Boolean(row.isTimeAnnounced) } : null;
}
