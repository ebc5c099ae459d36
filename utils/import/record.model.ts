import type { ImportedEpisode, ImportedShow } from "@/model";

export type WatchDate = Pick<ImportedEpisode, "watchedAt"> & {
  /** The source text, set only when it could not be parsed. */
  invalidDateText?: string;
};

export type EpisodeRecord = ImportedEpisode & WatchDate;

/** One mention of a show. An export usually has many for the same show. */
export type ShowRecord = Omit<ImportedShow, "watchedEpisodes"> & {
  kind: "show";
  /** A namespaced id such as "trakt:12". It joins records; TVmaze cannot look it up. */
  sourceKey: string | null;
  /** The export says that episodes were watched, even if it lists none. */
  hasPlays: boolean;
  watchedEpisodes: EpisodeRecord[];
};

export type OmittedKind = "film" | "episode-without-show" | "other-title";

/** The result of reading one CSV row or JSON list item. */
export type ImportRecord =
  ShowRecord | { kind: OmittedKind } | { kind: "unreadable"; location: string };

export type ParsedHistory = {
  kind: "history";
  sourceName: string;
  records: ImportRecord[];
};

export type ParsedContent =
  | ParsedHistory
  | { kind: "backup"; document: unknown }
  | { kind: "empty" | "unknown" | "trakt-errors" };

export type ParsedFile = ParsedContent & { fileName: string };

export type CsvRow = {
  /** The trimmed cell, or "" when the file has no such column. */
  getText(column: string): string;
  getWatchDate(column: string): WatchDate;
};

export type CsvFormat = {
  sourceName: string;
  requiredColumns: string[];
  /** Returns null for a row that holds no history, such as a counter. */
  readRow(row: CsvRow): ImportRecord | null;
};

/** A format whose document is a JSON array. */
export type JsonListFormat = {
  sourceName: string;
  matchesItem(item: object): boolean;
  readItem(item: unknown): ImportRecord;
};
