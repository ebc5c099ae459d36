import type { IsoDate, Timestamp } from "./time.model";

export type EpisodeCode = {
  season: number;
  /** Null for a special. */
  number: number | null;
};

export type CatalogueEpisode = EpisodeCode & {
  id: number;
  title: string;
  /** Null when undated. A placeholder unless `isTimeAnnounced`. */
  airstamp: Timestamp | null;
  airdate: IsoDate | null;
  isTimeAnnounced: boolean;
  runtimeMin: number | null;
  summaryHtml: string | null;
};

export type CatalogueAirTime = Pick<
  CatalogueEpisode,
  "airstamp" | "airdate" | "isTimeAnnounced"
>;

export type AnnouncedEpisode = EpisodeCode & CatalogueAirTime;

/** When an episode airs for this user, after the show's `TimeOverride`. */
export type AirTime = {
  airsAt: Timestamp;
  /** Set only when `airsAt` is a placeholder: the date to show instead of it. */
  allDayDate: IsoDate | null;
};

export type OptionalAirTime = AirTime | { airsAt: null; allDayDate: null };

export type WatchMark = {
  episodeId: number;
  showId: number;
  watchedAt: Timestamp;
};
