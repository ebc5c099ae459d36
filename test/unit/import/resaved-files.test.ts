import {
  createCsvFile,
  createJsonFile,
  createPickedFile,
} from "@/test/fixtures/imports";

import { CSV_EXPORTS, JSON_EXPORTS } from "./export-fixtures";
import { readHistory } from "./import-helpers";

function mapCells(lines: string[], transform: (cell: string) => string) {
  return lines
    .map((line) => line.split(",").map(transform).join(","))
    .join("\n");
}

const CSV_VARIANTS: Record<string, (lines: string[]) => string> = {
  semicolons: (lines) => lines.join("\n").replaceAll(",", ";"),
  tabs: (lines) => lines.join("\n").replaceAll(",", "\t"),
  "a byte-order mark": (lines) => `\ufeff${lines.join("\n")}`,
  "CRLF line endings": (lines) => lines.join("\r\n"),
  "CR line endings": (lines) => lines.join("\r"),
  "mixed line endings": ([header, ...rows]) =>
    `${header}\r\n${rows.join("\n")}`,
  "an upper-case, spaced header": ([header, ...rows]) =>
    [header.toUpperCase().replaceAll("_", " "), ...rows].join("\n"),
  "a repeated header": (lines) => [...lines, lines[0]].join("\n"),
  "empty rows": (lines) => `\n${lines.join("\n\n,,,\n")}\n\n`,
  "title rows": (lines) =>
    ["sep=,", "My shows; 2024; all", ...lines].join("\n"),
  "reversed columns": (lines) =>
    lines.map((line) => line.split(",").reverse().join(",")).join("\n"),
  "quoted, padded cells": (lines) => mapCells(lines, (cell) => `" ${cell} "`),
  "decimal integers": (lines) =>
    mapCells(lines, (cell) => cell.replace(/^\d+$/, "$&.0")),
  "thousands separators": (lines) =>
    mapCells(lines, (cell) => (cell === "910001" ? '"910,001"' : cell)),
  "localised booleans": (lines) =>
    lines.join("\n").replaceAll("true", "WAHR").replaceAll("false", "FALSCH"),
};

describe.each(Object.entries(CSV_EXPORTS))("the %s CSV format", (_, lines) => {
  test.each(Object.entries(CSV_VARIANTS))(
    "reads the same with %s",
    async (_, createVariant) => {
      const expected = await readHistory(createCsvFile("export.csv", lines));
      const variant = createPickedFile("export.csv", createVariant(lines));
      expect(await readHistory(variant)).toEqual(expected);
    },
  );
});

test.each(Object.entries(JSON_EXPORTS))(
  "the %s JSON format reads the same when saved by Windows",
  async (_, document) => {
    const expected = await readHistory(createJsonFile("export.json", document));
    const text = JSON.stringify(document, null, "\t").replaceAll("\n", "\r\n");
    const variant = createPickedFile("export.json", `\ufeff${text}\r\n`);
    expect(await readHistory(variant)).toEqual(expected);
  },
);
