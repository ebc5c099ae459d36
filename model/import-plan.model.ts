import type { BackupShow } from "./backup.model";
import type { ImportedEpisode } from "./import.model";
import type { Preferences } from "./settings.model";
import type { CatalogueShow } from "./show.model";

export type TaskProgress = { completedCount: number; totalCount: number };

export type TaskControl = {
  signal: AbortSignal;
  onProgress(progress: TaskProgress): void;
};

/** One show of an imported file. */
export type ImportEntry = {
  /** The entry's index in the file. */
  index: number;
  /** The show as the file names it. */
  label: string;
  watchedCount: number;
  /** Null while unmatched; the user may then choose one of `candidates`. */
  show: CatalogueShow | null;
  candidates: CatalogueShow[];
  content:
    | { kind: "backup"; show: BackupShow }
    | { kind: "history"; watchedEpisodes: ImportedEpisode[] };
};

export type ImportPlan = {
  sourceName: string;
  notes: string[];
  entries: ImportEntry[];
  /** Present only for Cuelight's own backup. */
  preferences: Preferences | null;
};

export type ImportOptions = {
  selectedIndexes: Set<number>;
  /** Whether the backup's settings and per-show preferences replace the current ones. */
  appliesPreferences: boolean;
};

export type ImportSkipReason =
  "notFound" | "notSelected" | "limitReached" | "failed" | "cancelled";

export type MarkMergeCounts = {
  addedMarkCount: number;
  unmatchedEpisodeCount: number;
};

export type ImportEntryResult = { entry: ImportEntry } & (
  | ({ outcome: "merged"; isNewShow: boolean } & MarkMergeCounts)
  | { outcome: ImportSkipReason }
);
