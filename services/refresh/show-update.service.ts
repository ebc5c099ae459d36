import { insertDateNotice } from "@/database/date-notice.table";
import { hasFutureAirstamp, isShowUpcoming } from "@/database/episode.table";
import {
  findShow,
  recordShowUnlisted,
  updateShowRecord,
} from "@/database/show.table";
import {
  type CatalogueEpisode,
  isCatalogueError,
  type RequestPriority,
  type Show,
} from "@/model";
import { isRecordExpired } from "@/utils";

import type { ChangeService } from "../change.service";
import type { ServiceContext } from "../context";
import { saveEpisodes } from "./save-episodes";

export type ShowUpdateService = {
  /** Fetches one starred show and saves it in one transaction, or rejects and changes nothing. */
  updateShow(showId: number, priority: RequestPriority): Promise<void>;
};

export function createShowUpdateService(
  { catalogue, clock, database, getScope }: ServiceContext,
  changes: ChangeService,
): ShowUpdateService {
  /** True when the record has expired, or the show has gained or lost its future dates. */
  async function shouldFetchRecord(
    show: Show,
    episodes: CatalogueEpisode[],
  ): Promise<boolean> {
    const now = clock.getNow();
    if (isRecordExpired(show, now)) return true;
    if (show.lastFetchedAt === null) return false;
    const isDated = episodes.some(
      ({ airstamp }) => airstamp !== null && airstamp > now,
    );
    // A show also loses its dates when its finale airs between two fetches.
    const comparedAt = isDated ? now : show.lastFetchedAt;
    const wasDated = await database.runQuery((sql) =>
      hasFutureAirstamp(sql, show.id, comparedAt),
    );
    return isDated !== wasDated;
  }

  async function fetchAndSaveShow(
    show: Show,
    priority: RequestPriority,
  ): Promise<void> {
    // Read first, because a suspended app receives the response hours after it was sent.
    const requestedAt = clock.getNow();
    const episodes = await catalogue.fetchEpisodes(show.id, priority);
    const record = (await shouldFetchRecord(show, episodes))
      ? await catalogue.fetchShow(show.id, priority)
      : null;

    await changes.commitChange(async (sql) => {
      // The show may have been unstarred, edited or updated during the requests.
      const current = await findShow(sql, show.id);
      if (!current) return;
      const hasNewerResponse =
        current.lastFetchedAt !== show.lastFetchedAt &&
        (current.lastFetchedAt ?? 0) > requestedAt;
      if (hasNewerResponse) return;

      const scope = getScope();
      const wasUndated =
        current.lastFetchedAt !== null &&
        !(await isShowUpcoming(sql, scope, show.id));
      if (record)
        await updateShowRecord(sql, { ...record, id: show.id }, requestedAt);
      await saveEpisodes(sql, current, episodes, scope.now, requestedAt);
      if (wasUndated && (await isShowUpcoming(sql, scope, show.id)))
        await insertDateNotice(sql, show.id, scope.now);
    });
  }

  async function updateShow(
    showId: number,
    priority: RequestPriority,
  ): Promise<void> {
    const show = await database.runQuery((sql) => findShow(sql, showId));
    if (!show) return;
    try {
      await fetchAndSaveShow(show, priority);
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
