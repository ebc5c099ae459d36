import { insertDateNotice } from "@/database/date-notice.table";
import { hasFutureAirstamp } from "@/database/episode.table";
import {
  findShow,
  recordShowUnlisted,
  updateShowRecord,
} from "@/database/show.table";
import { isCatalogueError, type RequestPriority, type Show } from "@/model";
import { isRecordExpired } from "@/utils";

import type { ChangeService } from "../change.service";
import type { ServiceContext } from "../context";
import { saveEpisodes } from "./save-episodes";

export type ShowUpdateService = {
  /** Fetches one starred show and saves it in one transaction, or rejects and changes nothing. */
  updateShow(showId: number, priority: RequestPriority): Promise<void>;
};

export function createShowUpdateService(
  { catalogue, clock, database }: ServiceContext,
  changes: ChangeService,
): ShowUpdateService {
  async function fetchAndSave(
    show: Show,
    priority: RequestPriority,
  ): Promise<void> {
    const episodes = await catalogue.fetchEpisodes(show.id, priority);
    const now = clock.getNow();
    const isDated = episodes.some(
      ({ airstamp }) => airstamp !== null && airstamp > now,
    );
    const wasDated = await database.runQuery((sql) =>
      hasFutureAirstamp(sql, show.id, now),
    );
    const hasDatingChanged =
      show.lastFetchedAt !== null && isDated !== wasDated;
    const record =
      hasDatingChanged || isRecordExpired(show, now)
        ? await catalogue.fetchShow(show.id, priority)
        : null;

    await changes.commitChange(async (sql) => {
      // The show may have been unstarred, edited or updated during the requests.
      const current = await findShow(sql, show.id);
      if (!current) return;
      if (
        isDated &&
        current.lastFetchedAt !== null &&
        !(await hasFutureAirstamp(sql, show.id, now))
      ) {
        await insertDateNotice(sql, show.id, clock.getNow());
      }
      if (record) await updateShowRecord(sql, { ...record, id: show.id }, now);
      await saveEpisodes(sql, current, episodes, now);
    });
  }

  async function updateShow(
    showId: number,
    priority: RequestPriority,
  ): Promise<void> {
    const show = await database.runQuery((sql) => findShow(sql, showId));
    if (!show) return;
    try {
      await fetchAndSave(show, priority);
    } catch (error) {
      if (!isCatalogueError(error, "notFound")) throw error;
      await changes.commitChange((sql) =>
        recordShowUnlisted(sql, showId, clock.getNow()),
      );
      // Only the first 404 is a failure; after that the show itself reports it.
      if (show.unlistedAt === null) throw error;
    }
  }

  return { updateShow };
}
