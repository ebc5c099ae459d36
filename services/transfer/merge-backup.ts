import {
  filterStoredEpisodeIds,
  listStoredEpisodes,
  upsertEpisodes,
} from "@/database/episode.table";
import { insertMarks } from "@/database/watch-mark.table";
import type {
  BackupShow,
  MarkMergeCounts,
  Show,
  SqlConnection,
  Timestamp,
} from "@/model";
import { transferMarks } from "@/utils";

import { saveShowPreferences } from "../save-show-preferences";

/** Adds what `backup` has and `stored` lacks. It removes nothing and needs no request. */
export async function mergeBackupShow(
  sql: SqlConnection,
  stored: Show,
  backup: BackupShow,
  appliesPreferences: boolean,
  now: Timestamp,
): Promise<MarkMergeCounts> {
  const { colorIndex, alertMode, timeOverride } = backup;
  const show = await saveShowPreferences(sql, stored, {
    starredAt: Math.min(stored.starredAt, backup.starredAt),
    ...(appliesPreferences && { colorIndex, alertMode, timeOverride }),
  });

  const storedEpisodes = await listStoredEpisodes(sql, show.id);
  const transferredMarks = transferMarks(
    backup.episodes,
    storedEpisodes,
    show.timeOverride,
    now,
  );
  // A stored list may be newer than the backup's, so it gains only episodes that carry a mark.
  const requiredEpisodes = backup.episodes.filter(
    ({ watchedAt }) => storedEpisodes.length === 0 || watchedAt !== null,
  );
  // An episode that the catalogue has moved to another starred show stays there.
  const presentIds = new Set([
    ...(await filterStoredEpisodeIds(
      sql,
      requiredEpisodes.map(({ id }) => id),
    )),
    ...transferredMarks.map(({ previousId }) => previousId),
  ]);
  const missingEpisodes = requiredEpisodes.filter(
    ({ id }) => !presentIds.has(id),
  );
  await upsertEpisodes(sql, show.id, missingEpisodes, show.timeOverride);

  const marks = backup.episodes.flatMap(({ id, watchedAt }) =>
    watchedAt === null ? [] : [{ episodeId: id, watchedAt }],
  );
  return {
    addedMarkCount: await insertMarks(sql, [...marks, ...transferredMarks]),
    unmatchedEpisodeCount: 0,
  };
}
