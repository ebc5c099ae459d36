import type {
  LibraryScope,
  OptionalAirTime,
  ShowFilter,
  ShowItem,
  SqlConnection,
} from "@/model";
import { foldText } from "@/utils";

import { SHOW_IDENTITY_COLUMNS } from "../fragments";
import { recomputeStaleProgress } from "../show-progress.table";

export async function listShowItems(
  sql: SqlConnection,
  scope: LibraryScope,
  filter: ShowFilter,
  limit: number,
): Promise<ShowItem[]> {
  await recomputeStaleProgress(sql, scope);
  const rows = await sql.getAllAsync<
    Omit<ShowItem, "nextAirTime"> & OptionalAirTime
  >(
    `SELECT ${SHOW_IDENTITY_COLUMNS}, status, airedCount, watchedCount,
       nextAirsAt AS airsAt, nextAllDayDate AS allDayDate,
       timeOverride IS NOT NULL AS hasTimeOverride,
       lastFetchedAt IS NOT NULL OR EXISTS (SELECT 1 FROM episode WHERE showId = show.id) AS isLoaded,
       unlistedAt IS NOT NULL AS isUnlisted,
       alertMode = 'muted' AS isMuted
     FROM show CROSS JOIN show_progress ON show_progress.showId = show.id
     WHERE instr(foldedName, $text) > 0 AND (NOT $onlyUnwatched OR watchedCount < airedCount)
     ORDER BY foldedName, show.id LIMIT $limit`,
    {
      $text: foldText(filter.text),
      $onlyUnwatched: Number(filter.onlyUnwatched),
      $limit: limit,
    },
  );
  return rows.map(({ airsAt, allDayDate, ...row }) => ({
    ...row,
    nextAirTime: airsAt === null ? null : { airsAt, allDayDate },
    hasTimeOverride: Boolean(row.hasTimeOverride),
    isLoaded: Boolean(row.isLoaded),
    isUnlisted: Boolean(row.isUnlisted),
    isMuted: Boolean(row.isMuted),
  }));
}
