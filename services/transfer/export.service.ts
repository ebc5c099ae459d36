import { listStoredEpisodes } from "@/database/episode.table";
import { listUpcomingEpisodes } from "@/database/queries/upcoming.query";
import { listShows } from "@/database/show.table";
import {
  buildCalendar,
  getLocalDate,
  serializeBackup,
  serializeBackupShow,
} from "@/utils";

import type { ServiceContext } from "../context";

export type ExportService = {
  exportBackup(): Promise<void>;
  /** Resolves to the number of events. With none, no file is written. */
  exportCalendar(): Promise<number>;
};

export function createExportService({
  clock,
  database,
  files,
  settings,
  getScope,
}: ServiceContext): ExportService {
  return {
    async exportBackup() {
      // One task, so that no write runs between two shows.
      const serializedShows = await database.runQuery(async (sql) => {
        const lines: string[] = [];
        for (const show of await listShows(sql)) {
          lines.push(
            serializeBackupShow({
              ...show,
              episodes: await listStoredEpisodes(sql, show.id),
            }),
          );
        }
        return lines;
      });
      const now = clock.getNow();
      await files.shareFile({
        name: `cuelight-backup-${getLocalDate(now, clock.getTimeZone())}.json`,
        mimeType: "application/json",
        text: serializeBackup(serializedShows, settings.getState(), now),
      });
    },
    async exportCalendar() {
      const episodes = await database.runQuery((sql) =>
        listUpcomingEpisodes(sql, getScope()),
      );
      if (episodes.length === 0) return 0;
      await files.shareFile({
        name: "cuelight-upcoming.ics",
        mimeType: "text/calendar",
        text: buildCalendar(
          episodes,
          settings.getState().hidesSpoilers,
          clock.getNow(),
        ),
      });
      return episodes.length;
    },
  };
}
