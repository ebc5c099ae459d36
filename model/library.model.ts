import type { AirTime, EpisodeCode, OptionalAirTime } from "./episode.model";
import type { CatalogueShow, Show, ShowStatus } from "./show.model";
import type { IsoDate, Timestamp } from "./time.model";

/** What decides which episodes a query sees and which of them have aired. */
export type LibraryScope = { now: Timestamp; hidesSpecials: boolean };

export type ShowIdentity = {
  showId: number;
  showName: string;
  posterUrl: string | null;
  colorIndex: number;
};

export type EpisodeItem = EpisodeCode &
  OptionalAirTime & {
    id: number;
    showId: number;
    title: string;
    runtimeMin: number | null;
    isWatched: boolean;
    hasTimeOverride: boolean;
  };

export type DatedEpisode = EpisodeItem & AirTime & ShowIdentity;

export type EpisodeDetail = EpisodeItem & { summaryHtml: string | null };

export type WatchProgress = {
  airedCount: number;
  /** Watched episodes among the aired ones. */
  watchedCount: number;
};

export type ShowItem = ShowIdentity &
  WatchProgress & {
    status: ShowStatus;
    nextAirTime: AirTime | null;
    hasTimeOverride: boolean;
    isLoaded: boolean;
    isUnlisted: boolean;
    isMuted: boolean;
  };

export type ShowFilter = { text: string; onlyUnwatched: boolean };

export type ToWatchGroup = ShowIdentity & {
  unwatchedCount: number;
  /** The oldest of the unwatched episodes. */
  episodes: DatedEpisode[];
};

export type UpNextItem = DatedEpisode & {
  remainingCount: number;
  remainingMinutes: number;
};

export type SeasonSummary = WatchProgress & {
  season: number;
  episodeCount: number;
};

export type WatchTotals = {
  watchedCount: number;
  watchedMinutes: number;
  remainingMinutes: number;
};

export type ColorCount = { colorIndex: number; episodeCount: number };

export type MonthlyActivity = { firstDate: IsoDate; colorCounts: ColorCount[] };

export type MostWatchedShow = ShowIdentity & {
  watchedCount: number;
  watchedMinutes: number;
};

export type Statistics = WatchTotals & {
  months: MonthlyActivity[];
  mostWatchedShows: MostWatchedShow[];
};

export type ShowOutline = {
  seasons: SeasonSummary[];
  /** The newest aired regular episode. */
  latestEpisode: EpisodeCode | null;
  hasUpcomingDate: boolean;
};

/** The episodes that one mark or unmark action applies to. */
export type EpisodeSelection =
  | { kind: "episode"; episodeId: number }
  | { kind: "upToEpisode"; showId: number; episodeId: number }
  | { kind: "season"; showId: number; season: number }
  | { kind: "toWatch"; showId: number };

/** `starredShow` is null for a show read from the catalogue without being starred. */
export type ViewedShow = { show: CatalogueShow; starredShow: Show | null };

export type ShowView = ViewedShow & {
  outline: ShowOutline;
  previewEpisodes: EpisodeItem[];
};

export type EpisodeView = ViewedShow & { episode: EpisodeDetail };

/** `episodes` is null while the season is collapsed. */
export type SeasonView = SeasonSummary & { episodes: EpisodeItem[] | null };
