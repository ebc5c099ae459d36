import { MAX_ROW_COUNT } from "@/constants/import-limits";
import { ImportError } from "@/model";
import { findCsvHeader } from "@/utils/import/csv-header.util";
import {
  countLineBreaks,
  type CsvTable,
  forEachCsvRow,
  getCellText,
  hasContent,
} from "@/utils/import/csv-rows.util";
import { assertRowCount } from "@/utils/import/limits.util";
import type {
  CsvRow,
  ImportRecord,
  ParsedContent,
} from "@/utils/import/record.model";
import { tryReadRecord } from "@/utils/import/record.util";
import {
  type DateOrder,
  detectDateOrder,
  parseWatchDate,
} from "@/utils/import/watch-date.util";

export function parseCsv(fileName: string, sourceText: string): ParsedContent {
  // Papa Parse supports one line ending per file; edited files mix them.
  const text = sourceText.replace(/\r\n?/g, "\n");
  const header = findCsvHeader(text);
  if (!header) return { kind: "unknown" };
  assertRowCount(countLineBreaks(text, MAX_ROW_COUNT));

  const table = { fileName, text, header };
  const dateOrderCache = new Map<string, DateOrder>();
  const records: ImportRecord[] = [];
  forEachCsvRow(table, (cells, lineNumber) => {
    const location = `line ${lineNumber}`;
    // Surplus cells mean that an unquoted delimiter has shifted the columns.
    if (hasContent(cells.slice(header.cells.length))) {
      records.push({ kind: "unreadable", location });
      return;
    }
    const row = createCsvRow(table, cells, lineNumber, dateOrderCache);
    const record = tryReadRecord(location, () => header.format.readRow(row));
    if (record) records.push(record);
  });
  return { kind: "history", sourceName: header.format.sourceName, records };
}

function createCsvRow(
  table: CsvTable,
  cells: string[],
  lineNumber: number,
  dateOrderCache: Map<string, DateOrder>,
): CsvRow {
  function getText(column: string): string {
    return getCellText(cells, table.header, column);
  }

  function resolveDateOrder(column: string): DateOrder {
    const order = dateOrderCache.get(column) ?? inferDateOrder(table, column);
    if (order === null) {
      throw new ImportError(
        `Line ${lineNumber} of “${table.fileName}” has the date “${getText(column)}”, which could start with the day or the month. Format the ${column} column as YYYY-MM-DD and save the file again.`,
      );
    }
    dateOrderCache.set(column, order);
    return order;
  }

  return {
    getText,
    getWatchDate: (column) =>
      parseWatchDate(getText(column), () => resolveDateOrder(column)),
  };
}

/** Returns null when the dates in `column` prove neither order, or both. */
function inferDateOrder(table: CsvTable, column: string): DateOrder | null {
  const orders = new Set<DateOrder>();
  forEachCsvRow(table, (cells) => {
    const order = detectDateOrder(getCellText(cells, table.header, column));
    if (order) orders.add(order);
  });
  return orders.size === 1 ? [...orders][0] : null;
}
