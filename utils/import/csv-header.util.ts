import { parse } from "papaparse";

import { IMDB_FORMAT } from "@/utils/import/formats/imdb.util";
import { TV_TIME_EXTENSION_CSV_FORMATS } from "@/utils/import/formats/tv-time-extension-csv.util";
import { TV_TIME_GDPR_FORMATS } from "@/utils/import/formats/tv-time-gdpr.util";
import type { CsvFormat } from "@/utils/import/record.model";

export type CsvHeader = {
  format: CsvFormat;
  delimiter: string;
  rowIndex: number;
  cells: string[];
  /** Returns -1 when the file has no such column. */
  getColumnIndex(column: string): number;
};

const CSV_FORMATS = [
  ...TV_TIME_GDPR_FORMATS,
  ...TV_TIME_EXTENSION_CSV_FORMATS,
  IMDB_FORMAT,
];
const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_LENGTH = 16_384;

/**
 * Finds the first row that has the columns of a known format. Each delimiter
 * is tried, because title rows mislead Papa Parse's delimiter detection.
 */
export function findCsvHeader(text: string): CsvHeader | null {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of DELIMITERS) {
    const rows = parse<string[]>(prefix, { delimiter, newline: "\n" }).data;
    for (const [rowIndex, cells] of rows.entries()) {
      const getColumnIndex = createColumnLookup(cells);
      const format = CSV_FORMATS.find(({ requiredColumns }) =>
        requiredColumns.every((column) => getColumnIndex(column) >= 0),
      );
      if (format) return { format, delimiter, rowIndex, cells, getColumnIndex };
    }
  }
  return null;
}

function createColumnLookup(cells: string[]): CsvHeader["getColumnIndex"] {
  const columns = cells.map(normalizeColumnName);
  const cachedIndexes: Record<string, number> = {};
  return (column) =>
    (cachedIndexes[column] ??= columns.indexOf(normalizeColumnName(column)));
}

/** "Title Type", "title_type" and "TITLE-TYPE" are the same column. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, "");
}
