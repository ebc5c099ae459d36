import type { DatedEpisode, LibraryScope, SqlConnection } from "@/model";

import {
  bindScope,
  EPISODE_COLUMNS,
  IS_ALERTABLE,
  IS_UPCOMING,
} from "../fragments";
import { selectEpisodes } from "../select";

type UpcomingOptions = {
  limit?: number;
  onlyAlertable?: boolean;
  excludedShowIds?: number[];
};

const NO_LIMIT = -1;

/** The one query behind the Upcoming tab, alerts, shortcuts and the calendar. */
export function listUpcomingEpisodes(
  sql: SqlConnection,
  scope: LibraryScope,
  {
    limit = NO_LIMIT,
    onlyAlertable = false,
    excludedShowIds = [],
  }: UpcomingOptions = {},
): Promise<DatedEpisode[]> {
  // CROSS JOIN fixes the join order, so that the index on air time supplies the order.
  return selectEpisodes(
    sql,
    `SELECT ${EPISODE_COLUMNS}
     FROM episode CROSS JOIN show ON show.id = episode.showId
     WHERE ${IS_UPCOMING}
       AND (NOT $onlyAlertable OR (${IS_ALERTABLE}))
       AND episode.showId NOT IN (SELECT value FROM json_each($excludedShowIds))
     ORDER BY episode.airsAt, episode.showId, episode.season, episode.number, episode.id
     LIMIT $limit`,
    {
      ...bindScope(scope),
      $limit: limit,
      $onlyAlertable: Number(onlyAlertable),
      $excludedShowIds: JSON.stringify(excludedShowIds),
    },
  );
}
