import { parse } from "papaparse";

import { ImportError } from "@/model";
import type { CsvHeader } from "@/utils/import/csv-header.util";

export type CsvTable = { fileName: string; text: string; header: CsvHeader };

/**
 * Visits each data row, skipping blank rows and repeated headers. Rows are
 * streamed, because the cells of a large export exceed a phone's memory budget.
 */
export function forEachCsvRow(
  { fileName, text, header }: CsvTable,
  onRow: (cells: string[], lineNumber: number) => void,
): void {
  let rowIndex = 0;
  let rowOffset = 0;
  let lineNumber = 1;
  parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: "\n",
    step: ({ data: cells, errors, meta }) => {
      // An unbalanced quote merges the following rows into one cell.
      if (errors.length > 0 && rowIndex >= header.rowIndex) {
        throw new ImportError(
          `Line ${lineNumber} of “${fileName}” has a missing or stray quotation mark. Correct that line, or export the file again.`,
        );
      }
      if (rowIndex > header.rowIndex && isDataRow(cells, header)) {
        onRow(cells, lineNumber);
      }
      lineNumber += countLineBreaks(text.slice(rowOffset, meta.cursor));
      rowOffset = meta.cursor;
      rowIndex += 1;
    },
  });
}

export function getCellText(
  cells: string[],
  header: CsvHeader,
  column: string,
): string {
  const index = header.getColumnIndex(column);
  return index < 0 ? "" : (cells[index] ?? "").trim();
}

/** Stops counting once the count exceeds `limit`. */
export function countLineBreaks(text: string, limit = Infinity): number {
  let count = 0;
  let offset = text.indexOf("\n");
  while (offset >= 0 && count <= limit) {
    count += 1;
    offset = text.indexOf("\n", offset + 1);
  }
  return count;
}

export function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== "");
}

function isDataRow(cells: string[], header: CsvHeader): boolean {
  return (
    hasContent(cells) &&
    cells.some((cell, index) => cell !== header.cells[index])
  );
}
