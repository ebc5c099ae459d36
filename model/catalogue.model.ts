import type { CatalogueEpisode } from "./episode.model";
import type { CatalogueShow } from "./show.model";
import type { IsoDate, Timestamp } from "./time.model";

/** Interactive requests never wait behind queued background requests. */
export type RequestPriority = "interactive" | "background";

export type UpdateWindow = "day" | "week" | "month";

export type ExternalShowId = { thetvdb: number } | { imdb: string };

export type ScheduledShow = { show: CatalogueShow; weight: number };

/** Every method rejects with a `CatalogueError`. */
export type Catalogue = {
  searchShows(
    query: string,
    priority: RequestPriority,
  ): Promise<CatalogueShow[]>;
  fetchShow(showId: number, priority: RequestPriority): Promise<CatalogueShow>;
  fetchEpisodes(
    showId: number,
    priority: RequestPriority,
  ): Promise<CatalogueEpisode[]>;
  /** Maps the id of each show edited within `window` to the time of the edit. */
  fetchUpdates(window: UpdateWindow): Promise<Map<number, Timestamp>>;
  /** Resolves to null when no show has that id. */
  lookupShow(externalId: ExternalShowId): Promise<CatalogueShow | null>;
  fetchBroadcastSchedule(
    date: IsoDate,
    regionCode: string,
  ): Promise<ScheduledShow[]>;
  /** Global streaming channels, and those local to `regionCode`. */
  fetchStreamingSchedule(
    date: IsoDate,
    regionCode: string,
  ): Promise<ScheduledShow[]>;
};

export type CatalogueErrorKind =
  | "unreachable"
  | "timeout"
  | "rateLimited"
  | "notFound"
  | "httpError"
  | "invalidResponse";

export class CatalogueError extends Error {
  readonly kind: CatalogueErrorKind;

  constructor(kind: CatalogueErrorKind, message: string) {
    super(message);
    this.name = "CatalogueError";
    this.kind = kind;
  }
}

export function isCatalogueError(
  error: unknown,
  ...kinds: CatalogueErrorKind[]
): boolean {
  return error instanceof CatalogueError && kinds.includes(error.kind);
}
