import { BACKUP_FORMAT, ImportError } from "@/model";
import { SERIES_GUIDE_FORMAT } from "@/utils/import/formats/series-guide.util";
import { readShowlyDocument } from "@/utils/import/formats/showly.util";
import { TRAKT_FORMAT } from "@/utils/import/formats/trakt.util";
import { TV_TIME_EXTENSION_JSON_FORMAT } from "@/utils/import/formats/tv-time-extension-json.util";
import { assertRowCount } from "@/utils/import/limits.util";
import type { ParsedContent, ParsedHistory } from "@/utils/import/record.model";
import { readListItems } from "@/utils/import/record.util";

const TRAKT_ERRORS_FILE_NAME = "_errors.json";
const LIST_FORMATS = [
  TRAKT_FORMAT,
  TV_TIME_EXTENSION_JSON_FORMAT,
  SERIES_GUIDE_FORMAT,
];

export function parseJson(fileName: string, text: string): ParsedContent {
  const document = parseDocument(fileName, text);
  if (!isObject(document)) return { kind: "unknown" };
  if ("format" in document && document.format === BACKUP_FORMAT) {
    return { kind: "backup", document };
  }
  if (isEmptyDocument(document)) return { kind: "empty" };
  // This file has no documented structure, so only its name identifies it.
  if (fileName === TRAKT_ERRORS_FILE_NAME) return { kind: "trakt-errors" };

  const history = Array.isArray(document)
    ? readList(document)
    : readShowlyDocument(document);
  return history ?? { kind: "unknown" };
}

function parseDocument(fileName: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(
      text.includes(`"${BACKUP_FORMAT}"`)
        ? `“${fileName}” is a Cuelight backup that is cut off or damaged. Copy it again, or export a new backup.`
        : `“${fileName}” is cut off or damaged: it isn’t valid JSON. Export it again.`,
    );
  }
}

function readList(items: unknown[]): ParsedHistory | null {
  assertRowCount(items.length);
  const objects = items.filter(isObject);
  const format = LIST_FORMATS.find(({ matchesItem }) =>
    objects.some(matchesItem),
  );
  if (!format) return null;
  const records = readListItems(items, format.readItem);
  return { kind: "history", sourceName: format.sourceName, records };
}

function isObject(value: unknown): value is object {
  return typeof value === "object" && value !== null;
}

function isEmptyDocument(document: object): boolean {
  const members = Array.isArray(document) ? document : Object.keys(document);
  return members.length === 0;
}
