import { useState } from "react";

import type { EpisodeItem, SeasonView, ShowView } from "@/model";
import { findSeasonInProgress } from "@/utils";

import { useLibraryQuery } from "./use-library-query";
import { useServices } from "./use-services";

/** A longer season opens with this many episodes, and offers the rest. */
const INITIAL_EPISODE_LIMIT = 60;

/** The episode limit of each open season. */
type EpisodeLimits = Record<number, number>;

type Seasons = {
  seasons: SeasonView[];
  toggleSeason(season: number): void;
  showWholeSeason(season: number): void;
};

export function useSeasons({
  show,
  starredShow,
  outline,
  previewEpisodes,
}: ShowView): Seasons {
  const { library } = useServices();
  const [storedLimits, setLimits] = useState<EpisodeLimits | null>(null);
  const limits = storedLimits ?? {};

  // Chosen once, so that marking episodes does not fold the season being read.
  const seasonInProgress = findSeasonInProgress(outline.seasons);
  if (storedLimits === null && seasonInProgress !== undefined) {
    setLimits({ [seasonInProgress]: INITIAL_EPISODE_LIMIT });
  }

  const storedEpisodes = useLibraryQuery(
    ["seasonEpisodes", show.id, limits],
    async () => {
      const reads = Object.entries(limits).map(([season, limit]) =>
        library.listSeasonEpisodes(show.id, Number(season), limit),
      );
      return (await Promise.all(reads)).flat();
    },
  );
  const episodes = starredShow ? (storedEpisodes ?? []) : previewEpisodes;

  function getOpenEpisodes(season: number): EpisodeItem[] | null {
    if (!(season in limits)) return null;
    return episodes
      .filter((episode) => episode.season === season)
      .slice(0, limits[season]);
  }

  return {
    seasons: outline.seasons.map((summary) => ({
      ...summary,
      episodes: getOpenEpisodes(summary.season),
    })),
    toggleSeason(season) {
      const newLimits = { ...limits };
      if (season in limits) delete newLimits[season];
      else newLimits[season] = INITIAL_EPISODE_LIMIT;
      setLimits(newLimits);
    },
    showWholeSeason: (season) =>
      setLimits({ ...limits, [season]: Number.MAX_SAFE_INTEGER }),
  };
}
