import {
  findEpisodeDetail,
  findNearestEpisode,
  getShowOutline,
  listSeasonEpisodes,
} from "@/database/queries/detail.query";
import { listShowItems } from "@/database/queries/shows.query";
import {
  countMarksByColor,
  getWatchTotals,
  listMostWatchedShows,
} from "@/database/queries/statistics.query";
import {
  countToWatch,
  listToWatchGroups,
  listUpNext,
} from "@/database/queries/to-watch.query";
import { listUpcomingEpisodes } from "@/database/queries/upcoming.query";
import { countShows, filterStarredIds, findShow } from "@/database/show.table";
import type {
  AnnouncedEpisode,
  DatedEpisode,
  EpisodeDetail,
  EpisodeItem,
  MonthlyActivity,
  Show,
  ShowFilter,
  ShowItem,
  ShowOutline,
  SqlConnection,
  Statistics,
  ToWatchGroup,
  UpNextItem,
} from "@/model";
import { getLocalDate, getMonthStart, resolveWallTime } from "@/utils";

import type { ServiceContext } from "./context";

const STATISTICS_MONTH_COUNT = 12;
const MOST_WATCHED_SHOW_COUNT = 5;

/** Everything that screens read from the stored library. */
export type LibraryService = {
  countShows(): Promise<number>;
  countToWatch(): Promise<number>;
  filterStarredIds(showIds: number[]): Promise<number[]>;
  listUpcoming(limit: number): Promise<DatedEpisode[]>;
  listToWatch(
    groupLimit: number,
    getEpisodeLimit: (showId: number) => number,
  ): Promise<ToWatchGroup[]>;
  listUpNext(limit: number): Promise<UpNextItem[]>;
  listShows(filter: ShowFilter, limit: number): Promise<ShowItem[]>;
  listSeasonEpisodes(
    showId: number,
    season: number,
    limit: number,
  ): Promise<EpisodeItem[]>;
  findShowDetail(
    showId: number,
  ): Promise<{ show: Show; outline: ShowOutline } | null>;
  findEpisodeDetail(
    episodeId: number,
  ): Promise<{ show: Show; episode: EpisodeDetail } | null>;
  findNearestEpisode(showId: number): Promise<AnnouncedEpisode | null>;
  getStatistics(): Promise<Statistics>;
};

export function createLibraryService({
  clock,
  database,
  getScope,
}: ServiceContext): LibraryService {
  const { runQuery } = database;

  async function listMonthlyActivity(
    sql: SqlConnection,
  ): Promise<MonthlyActivity[]> {
    const timeZone = clock.getTimeZone();
    const today = getLocalDate(clock.getNow(), timeZone);
    const months: MonthlyActivity[] = [];
    for (let offset = 1 - STATISTICS_MONTH_COUNT; offset <= 0; offset++) {
      const firstDate = getMonthStart(today, offset);
      const start = resolveWallTime(firstDate, "00:00", timeZone);
      const end = resolveWallTime(
        getMonthStart(today, offset + 1),
        "00:00",
        timeZone,
      );
      months.push({
        firstDate,
        colorCounts: await countMarksByColor(sql, getScope(), start, end),
      });
    }
    return months;
  }

  return {
    countShows: () => runQuery(countShows),
    countToWatch: () => runQuery((sql) => countToWatch(sql, getScope())),
    filterStarredIds: (showIds) =>
      runQuery((sql) => filterStarredIds(sql, showIds)),
    listUpcoming: (limit) =>
      runQuery((sql) => listUpcomingEpisodes(sql, getScope(), { limit })),
    listToWatch: (groupLimit, getEpisodeLimit) =>
      runQuery((sql) =>
        listToWatchGroups(sql, getScope(), groupLimit, getEpisodeLimit),
      ),
    listUpNext: (limit) =>
      runQuery((sql) => listUpNext(sql, getScope(), limit)),
    listShows: (filter, limit) =>
      runQuery((sql) => listShowItems(sql, getScope(), filter, limit)),
    listSeasonEpisodes: (showId, season, limit) =>
      runQuery((sql) =>
        listSeasonEpisodes(sql, getScope(), showId, season, limit),
      ),
    findShowDetail: (showId) =>
      runQuery(async (sql) => {
        const show = await findShow(sql, showId);
        return (
          show && {
            show,
            outline: await getShowOutline(sql, getScope(), showId),
          }
        );
      }),
    findEpisodeDetail: (episodeId) =>
      runQuery(async (sql) => {
        const episode = await findEpisodeDetail(sql, episodeId);
        const show = episode && (await findShow(sql, episode.showId));
        return episode && show && { show, episode };
      }),
    findNearestEpisode: (showId) =>
      runQuery((sql) => findNearestEpisode(sql, getScope(), showId)),
    getStatistics: () =>
      runQuery(async (sql) => ({
        ...(await getWatchTotals(sql, getScope())),
        months: await listMonthlyActivity(sql),
        mostWatchedShows: await listMostWatchedShows(
          sql,
          getScope(),
          MOST_WATCHED_SHOW_COUNT,
        ),
      })),
  };
}
