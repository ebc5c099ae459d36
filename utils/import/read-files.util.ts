import { type ImportedShow, ImportError, type PickedFile } from "@/model";
import { sumItems } from "@/utils/common/collection.util";
import { assertTraktHistory } from "@/utils/import/formats/trakt.util";
import { assertFileSizes, assertRowCount } from "@/utils/import/limits.util";
import { mergeShows } from "@/utils/import/merge-shows.util";
import { createNotes, describeEmptyImport } from "@/utils/import/notes.util";
import { parseFile } from "@/utils/import/parse-file.util";
import type { ParsedFile, ShowRecord } from "@/utils/import/record.model";
import { getRecords, getShowRecords } from "@/utils/import/record.util";
import { isZip, readZipEntries } from "@/utils/import/zip.util";

type ImportContent =
  /** `document.format` is "cuelight-backup"; the rest is not yet validated. */
  | { kind: "backup"; document: unknown }
  | {
      kind: "history";
      sourceName: string;
      shows: ImportedShow[];
      /** User-facing sentences about what was left out. */
      notes: string[];
    };

/** Reads zipped or loose files as one import. Rejects with `ImportError`. */
export async function readImportFiles(
  files: PickedFile[],
): Promise<ImportContent> {
  assertFileSizes(files, "These files");
  const parsedFiles = await parsePickedFiles(files);

  const backup = parsedFiles.find((file) => file.kind === "backup");
  if (!backup) return combineHistories(parsedFiles);
  if (parsedFiles.length > 1) {
    throw new ImportError(
      `“${backup.fileName}” is a Cuelight backup, which can’t be imported together with other files. Pick it on its own.`,
    );
  }
  return { kind: "backup", document: backup.document };
}

async function parsePickedFiles(files: PickedFile[]): Promise<ParsedFile[]> {
  const parsedFiles: ParsedFile[] = [];
  let rowCount = 0;
  for (const file of files) {
    const bytes = await readFileBytes(file);
    const entries = isZip(bytes)
      ? readZipEntries(file.name, bytes)
      : [{ name: file.name, bytes }];
    for (const entry of entries) {
      const parsedFile = parseFile(entry.name, entry.bytes);
      rowCount += countRows(parsedFile);
      assertRowCount(rowCount);
      parsedFiles.push(parsedFile);
    }
  }
  return parsedFiles;
}

async function readFileBytes(file: PickedFile): Promise<Uint8Array> {
  try {
    return await file.readBytes();
  } catch {
    throw new ImportError(
      `“${file.name}” couldn’t be opened. Save it to this device and pick it again.`,
    );
  }
}

/** A JSON record with nested episodes counts as one row per watched episode. */
function countRows(file: ParsedFile): number {
  return sumItems(getRecords(file), (record) =>
    record.kind === "show" ? Math.max(1, record.watchedEpisodes.length) : 1,
  );
}

function combineHistories(files: ParsedFile[]): ImportContent {
  assertTraktHistory(files);
  const shows = mergeShows(files.flatMap(getShowRecords));
  if (shows.length === 0) throw new ImportError(describeEmptyImport(files));

  const sourceNames = files
    .filter((file) => file.kind === "history")
    .map((file) => file.sourceName);
  return {
    kind: "history",
    sourceName: [...new Set(sourceNames)].join(" and "),
    shows: shows.map(convertShowRecord),
    notes: createNotes(files, shows),
  };
}

function convertShowRecord(show: ShowRecord): ImportedShow {
  const { title, year, tvdbId, imdbId } = show;
  const watchedEpisodes = show.watchedEpisodes.map(
    ({ season, number, watchedAt }) => ({ season, number, watchedAt }),
  );
  return { title, year, tvdbId, imdbId, watchedEpisodes };
}
