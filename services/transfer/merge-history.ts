import { listStoredEpisodes } from "@/database/episode.table";
import { insertMarks } from "@/database/watch-mark.table";
import type {
  ImportedEpisode,
  MarkMergeCounts,
  SqlConnection,
  Timestamp,
} from "@/model";

/** Marks the aired episodes that match `watchedEpisodes` by season and number. */
export async function mergeWatchHistory(
  sql: SqlConnection,
  showId: number,
  watchedEpisodes: ImportedEpisode[],
  now: Timestamp,
): Promise<MarkMergeCounts> {
  const numberedEpisodes = (await listStoredEpisodes(sql, showId)).filter(
    ({ number }) => number !== null,
  );
  const episodesByCode = new Map(
    numberedEpisodes.map((episode) => [
      `${episode.season}:${episode.number}`,
      episode,
    ]),
  );

  const marks = watchedEpisodes.flatMap(({ season, number, watchedAt }) => {
    const episode = episodesByCode.get(`${season}:${number}`);
    if (!episode || episode.airstamp === null || episode.airstamp > now)
      return [];
    // Without a date, the air time keeps old marks out of this month's statistics.
    return [
      {
        episodeId: episode.id,
        watchedAt: Math.min(watchedAt ?? episode.airstamp, now),
      },
    ];
  });
  return {
    addedMarkCount: await insertMarks(sql, marks),
    unmatchedEpisodeCount: watchedEpisodes.length - marks.length,
  };
}
