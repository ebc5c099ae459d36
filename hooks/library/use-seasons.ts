import { useState } from "react";

import { useServices } from "@/hooks/root/use-services";
import type { EpisodeItem, SeasonView, ShowView } from "@/model";
import { findSeasonInProgress } from "@/utils";

import { useLibraryQuery } from "./use-library-query";

/** A longer season opens with this many episodes, and offers the rest. */
const INITIAL_EPISODE_LIMIT = 60;

/** With this many seasons before the one in progress, they wait behind one row. */
const MIN_HIDDEN_SEASON_COUNT = 4;

/** The episode limit of each open season. */
type EpisodeLimits = Record<number, number>;

type Seasons = {
  seasons: SeasonView[];
  hiddenSeasonCount: number;
  showEarlierSeasons(): void;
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
  const [firstShownSeason, setFirstShownSeason] = useState(-Infinity);
  const limits = storedLimits ?? {};
  const countSeasonsBefore = (laterSeason: number): number =>
    outline.seasons.filter(({ season }) => season < laterSeason).length;

  // Chosen once, so that marking episodes does not fold the season being read.
  const seasonInProgress = findSeasonInProgress(outline.seasons);
  if (storedLimits === null && seasonInProgress !== undefined) {
    setLimits({ [seasonInProgress]: INITIAL_EPISODE_LIMIT });
    if (countSeasonsBefore(seasonInProgress) >= MIN_HIDDEN_SEASON_COUNT) {
      setFirstShownSeason(seasonInProgress);
    }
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

  const hiddenSeasonCount = countSeasonsBefore(firstShownSeason);
  return {
    hiddenSeasonCount,
    showEarlierSeasons: () => setFirstShownSeason(-Infinity),
    seasons: outline.seasons.slice(hiddenSeasonCount).map((summary) => ({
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
