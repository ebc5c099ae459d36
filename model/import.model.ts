import type { Timestamp } from "./time.model";

/** `season` and `number` are null when the file identifies the episode otherwise. */
export type ImportedEpisode = {
  season: number | null;
  number: number | null;
  watchedAt: Timestamp | null;
};

/** What every reader of another tracker's export yields. */
export type ImportedShow = {
  title: string | null;
  year: number | null;
  tvdbId: number | null;
  imdbId: string | null;
  watchedEpisodes: ImportedEpisode[];
};

/** `message` is shown to the user and names the cause. */
export class ImportError extends Error {
  constructor(message: string) {
    super(message);
    this.name = "ImportError";
  }
}
