import { ImportError } from "@/model";
import { parseCsv } from "@/utils/import/parse-csv.util";
import { parseJson } from "@/utils/import/parse-json.util";
import type { ParsedFile } from "@/utils/import/record.model";

/** Recognises one loose file or zip entry by its content. */
export function parseFile(fileName: string, bytes: Uint8Array): ParsedFile {
  const text = decodeText(fileName, bytes);
  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) return { fileName, kind: "empty" };
  const isJson = firstCharacter === "{" || firstCharacter === "[";
  const content = isJson ? parseJson(fileName, text) : parseCsv(fileName, text);
  return { fileName, ...content };
}

/** TextDecoder also removes a byte-order mark. */
function decodeText(fileName: string, bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      `“${fileName}” isn’t a zip or UTF-8 text. Pick the original export, or save the file again as UTF-8 (“CSV UTF-8” in a spreadsheet).`,
    );
  }
}
