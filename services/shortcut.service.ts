import { MAX_SHORTCUTS } from "@/constants/limits";
import { listUpcomingEpisodes } from "@/database/queries/upcoming.query";
import type { DatedEpisode, LibraryScope, SqlConnection } from "@/model";
import { buildShortcuts, coalesceRuns } from "@/utils";

import type { ServiceContext } from "./context";

export type ShortcutService = { synchronizeShortcuts(): Promise<void> };

/** One episode per show; remaining slots take later episodes. */
async function selectShortcutEpisodes(
  sql: SqlConnection,
  scope: LibraryScope,
): Promise<DatedEpisode[]> {
  const firstPerShow: DatedEpisode[] = [];
  while (firstPerShow.length < MAX_SHORTCUTS) {
    const excludedShowIds = firstPerShow.map(({ showId }) => showId);
    const [next] = await listUpcomingEpisodes(sql, scope, {
      limit: 1,
      excludedShowIds,
    });
    if (!next) break;
    firstPerShow.push(next);
  }
  if (firstPerShow.length === MAX_SHORTCUTS) return firstPerShow;

  const nearest = await listUpcomingEpisodes(sql, scope, {
    limit: MAX_SHORTCUTS,
  });
  const later = nearest.filter(
    ({ id }) => !firstPerShow.some((episode) => episode.id === id),
  );
  return [...firstPerShow, ...later]
    .slice(0, MAX_SHORTCUTS)
    .sort((left, right) => left.airsAt - right.airsAt);
}

export function createShortcutService({
  clock,
  database,
  settings,
  shortcutMenu,
  getScope,
}: ServiceContext): ShortcutService {
  return {
    synchronizeShortcuts: coalesceRuns(async () => {
      const episodes = await database.runQuery((sql) =>
        selectShortcutEpisodes(sql, getScope()),
      );
      await shortcutMenu.setShortcuts(
        buildShortcuts(episodes, {
          now: clock.getNow(),
          timeZone: clock.getTimeZone(),
          uses12HourClock: settings.getState().uses12HourClock,
        }),
      );
    }),
  };
}
