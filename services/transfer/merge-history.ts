import { listStoredEpisodes } from "@/database/episode.table";
import { insertMarks } from "@/database/watch-mark.table";
import type {
  ImportedEpisode,
  MarkMergeCounts,
  Show,
  SqlConnection,
  Timestamp,
} from "@/model";
import { computeAirTime, hasAired } from "@/utils";

/** Marks the aired episodes that match `watchedEpisodes` by season and number. */
export async function mergeWatchHistory(
  sql: SqlConnection,
  show: Show,
  watchedEpisodes: ImportedEpisode[],
  now: Timestamp,
): Promise<MarkMergeCounts> {
  const markableEpisodes = (await listStoredEpisodes(sql, show.id))
    .map((episode) => ({
      ...episode,
      ...computeAirTime(episode, show.timeOverride),
    }))
    .filter((episode) => episode.number !== null && hasAired(episode, now));
  const episodesByCode = new Map(
    markableEpisodes.map((episode) => [
      `${episode.season}:${episode.number}`,
      episode,
    ]),
  );

  const marks = watchedEpisodes.flatMap(({ season, number, watchedAt }) => {
    const episode = episodesByCode.get(`${season}:${number}`);
    if (!episode) return [];
    // Without a date, the air time keeps old marks out of this month's statistics.
    return [
      {
        episodeId: episode.id,
        watchedAt: Math.min(watchedAt ?? episode.airsAt ?? now, now),
      },
    ];
  });
  return {
    addedMarkCount: await insertMarks(sql, marks),
    unmatchedEpisodeCount: watchedEpisodes.length - marks.length,
  };
}
