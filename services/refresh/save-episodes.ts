import {
  deleteEpisodes,
  listEpisodeIdsExcept,
  listStoredEpisodes,
  upsertEpisodes,
} from "@/database/episode.table";
import { recordShowFetched } from "@/database/show.table";
import { countMarks, insertMarks } from "@/database/watch-mark.table";
import type { CatalogueEpisode, Show, SqlConnection, Timestamp } from "@/model";
import { transferMarks } from "@/utils";

/** Replaces a show's stored episodes with a fully validated catalogue response. */
export async function saveEpisodes(
  sql: SqlConnection,
  show: Show,
  episodes: CatalogueEpisode[],
  now: Timestamp,
  requestedAt = now,
): Promise<void> {
  // An empty list is more likely a catalogue fault than the end of a watched show.
  // It does not count as a fetch, so that the next refresh requests it again.
  if (episodes.length === 0 && (await countMarks(sql, show.id)) > 0) return;

  await recordShowFetched(sql, show.id, requestedAt);
  const removedIds = await listEpisodeIdsExcept(
    sql,
    show.id,
    episodes.map(({ id }) => id),
  );
  const previousEpisodes =
    removedIds.length > 0 ? await listStoredEpisodes(sql, show.id) : [];
  await upsertEpisodes(sql, show.id, episodes, show.timeOverride);
  if (removedIds.length === 0) return;

  await insertMarks(
    sql,
    transferMarks(previousEpisodes, episodes, show.timeOverride, now),
  );
  await deleteEpisodes(sql, removedIds);
}
