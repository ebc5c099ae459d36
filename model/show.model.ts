import type { Timestamp, WallTime } from "./time.model";

export const SHOW_STATUSES = [
  "Running",
  "Ended",
  "ToBeDetermined",
  "InDevelopment",
] as const;
export type ShowStatus = (typeof SHOW_STATUSES)[number];

export const ALERT_MODES = ["all", "premieres", "muted"] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

/** The fields of a show that the catalogue owns. */
export type CatalogueShow = {
  id: number;
  name: string;
  status: ShowStatus;
  network: string | null;
  premiereYear: number | null;
  posterUrl: string | null;
  summaryHtml: string | null;
  tvdbId: number | null;
  imdbId: string | null;
};

/**
 * The user's correction to a show's air times. `timeZone` is the zone it was
 * entered in, so that travel does not move the resulting instants.
 */
export type TimeOverride = { days: number; timeZone: string } & (
  { kind: "shift"; hours: number } | { kind: "fixed"; time: WallTime }
);

/** The fields of a show that the user owns. No refresh writes them. */
export type ShowPreferences = {
  colorIndex: number;
  starredAt: Timestamp;
  alertMode: AlertMode;
  timeOverride: TimeOverride | null;
};

export type ShowFetchState = {
  id: number;
  /** When the episode list was last fetched; null if never, or if restored. */
  lastFetchedAt: Timestamp | null;
  /** When the show was last fetched or found unchanged. */
  lastCheckedAt: Timestamp | null;
  /** When the `CatalogueShow` fields were last fetched. */
  recordFetchedAt: Timestamp | null;
  /** Since when the catalogue has returned 404; null while it lists the show. */
  unlistedAt: Timestamp | null;
};

/** A starred show. */
export type Show = CatalogueShow & ShowPreferences & ShowFetchState;
