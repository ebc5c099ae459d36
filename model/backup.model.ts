import type { CatalogueEpisode } from "./episode.model";
import type { Preferences } from "./settings.model";
import type { CatalogueShow, ShowPreferences } from "./show.model";
import type { Timestamp } from "./time.model";

/** The `format` field that identifies a backup file. */
export const BACKUP_FORMAT = "cuelight-backup";

/** Episode summaries are left out; the first refresh after a restore fetches them. */
export type BackupEpisode = Omit<CatalogueEpisode, "summaryHtml"> & {
  watchedAt: Timestamp | null;
};

export type BackupShow = CatalogueShow &
  ShowPreferences & { episodes: BackupEpisode[] };

export type Backup = {
  exportedAt: Timestamp;
  settings: Preferences;
  shows: BackupShow[];
};
