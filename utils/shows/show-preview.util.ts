import type {
  CatalogueEpisode,
  EpisodeDetail,
  ShowOutline,
  Timestamp,
} from "@/model";

import { groupItems } from "../common/collection.util";
import { computeAirTime, hasAired } from "../time/air-time.util";

const NULLS_FIRST = -1;
const NULLS_LAST = Number.MAX_SAFE_INTEGER;

/** Gives an unstarred show's episodes the shape and the order of stored ones. */
export function buildPreviewEpisodes(
  showId: number,
  episodes: CatalogueEpisode[],
  hidesSpecials: boolean,
): EpisodeDetail[] {
  return episodes
    .filter(({ number }) => number !== null || !hidesSpecials)
    .map((episode) => ({
      ...episode,
      ...computeAirTime(episode, null),
      showId,
      isWatched: false,
      hasTimeOverride: false,
    }))
    .sort(
      (left, right) =>
        (left.airsAt ?? NULLS_LAST) - (right.airsAt ?? NULLS_LAST) ||
        left.season - right.season ||
        (left.number ?? NULLS_FIRST) - (right.number ?? NULLS_FIRST) ||
        left.id - right.id,
    );
}

export function buildPreviewOutline(
  episodes: EpisodeDetail[],
  now: Timestamp,
): ShowOutline {
  const seasons = [...groupItems(episodes, ({ season }) => season)]
    .map(([season, seasonEpisodes]) => ({
      season,
      episodeCount: seasonEpisodes.length,
      airedCount: seasonEpisodes.filter((episode) => hasAired(episode, now))
        .length,
      watchedCount: 0,
    }))
    .sort((left, right) => left.season - right.season);
  return {
    seasons,
    latestEpisode:
      episodes.findLast(
        (episode) => episode.number !== null && hasAired(episode, now),
      ) ?? null,
    hasUpcomingDate: episodes.some(
      ({ airsAt }) => airsAt !== null && airsAt > now,
    ),
  };
}
