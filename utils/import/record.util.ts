import { ZodError } from "zod";

import { InvalidFieldError } from "@/utils/import/field.util";
import type {
  ImportRecord,
  ParsedFile,
  ShowRecord,
} from "@/utils/import/record.model";

const YEAR_SUFFIX_PATTERN = /\(((?:19|20)\d\d)\)$/;

/** Fills in absent fields, and splits "Title (2018)" into title and year. */
export function createShowRecord(
  fields: Partial<Omit<ShowRecord, "kind">>,
): ShowRecord {
  // Titles join records that have no id, so equal text must compare equal.
  const title = (fields.title ?? "").replace(/\s+/g, " ");
  const yearSuffix = YEAR_SUFFIX_PATTERN.exec(title);
  return {
    kind: "show",
    title: title.slice(0, yearSuffix?.index).trim() || null,
    year: fields.year ?? (yearSuffix ? Number(yearSuffix[1]) : null),
    tvdbId: fields.tvdbId ?? null,
    imdbId: fields.imdbId ?? null,
    sourceKey: fields.sourceKey ?? null,
    hasPlays: fields.hasPlays ?? false,
    watchedEpisodes: fields.watchedEpisodes ?? [],
  };
}

export function createSourceKey(
  namespace: "trakt" | "tmdb",
  id: number | null,
): string | null {
  return id === null ? null : `${namespace}:${id}`;
}

/**
 * Turns an invalid field, or a show with no identifier at all, into an
 * "unreadable" record, so that one bad row does not fail the import.
 */
export function tryReadRecord<Result extends ImportRecord | null>(
  location: string,
  readRecord: () => Result,
): Result | ImportRecord {
  try {
    const record = readRecord();
    if (record?.kind !== "show" || hasIdentifier(record)) return record;
  } catch (error) {
    if (!(error instanceof InvalidFieldError || error instanceof ZodError)) {
      throw error;
    }
  }
  return { kind: "unreadable", location };
}

export function readListItems(
  items: unknown[],
  readItem: (item: unknown) => ImportRecord,
): ImportRecord[] {
  return items.map((item, index) =>
    tryReadRecord(`entry ${index + 1}`, () => readItem(item)),
  );
}

export function getRecords(file: ParsedFile): ImportRecord[] {
  return file.kind === "history" ? file.records : [];
}

export function getShowRecords(file: ParsedFile): ShowRecord[] {
  return getRecords(file).filter((record) => record.kind === "show");
}

function hasIdentifier(show: ShowRecord): boolean {
  return (show.title ?? show.tvdbId ?? show.imdbId ?? show.sourceKey) !== null;
}
