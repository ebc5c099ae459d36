import { formatCount } from "@/utils/common/text.util";
import type {
  ImportRecord,
  OmittedKind,
  ParsedFile,
  ShowRecord,
} from "@/utils/import/record.model";
import { getRecords } from "@/utils/import/record.util";

type PluralForms = [singular: string, plural: string];

const OMITTED_SUBJECTS: Record<OmittedKind, PluralForms> = {
  film: ["film entry was", "film entries were"],
  "other-title": [
    "entry that isn’t a TV show was",
    "entries that aren’t TV shows were",
  ],
  "episode-without-show": [
    "episode listed without its show was",
    "episodes listed without their show were",
  ],
};
const MAX_LISTED_FILE_COUNT = 3;

/** User-facing sentences for everything in `files` that is not in `shows`. */
export function createNotes(
  files: ParsedFile[],
  shows: ShowRecord[],
): string[] {
  const isIncomplete = files.some((file) => file.kind === "trakt-errors");
  return [
    ...(isIncomplete ? ["Trakt marked this export as incomplete."] : []),
    ...describeMissingHistory(shows),
    ...describeOmittedRecords(files.flatMap(getRecords)),
    ...files.flatMap(describeUnreadableRecords),
    ...describeInvalidDates(shows),
    ...describeUnknownFiles(files),
  ];
}

/** The user-facing reason why `files` yielded no show. */
export function describeEmptyImport(files: ParsedFile[]): string {
  const subject =
    files.length === 1 ? `“${files[0].fileName}”` : "What you picked";
  const records = files.flatMap(getRecords);
  if (records.length > 0 && records.every(({ kind }) => kind === "film")) {
    return `${subject} holds only films, and Cuelight tracks TV shows. Pick the file that holds your shows.`;
  }
  if (files.every(({ kind }) => kind === "empty")) {
    return `${subject} is empty, so there is nothing to import.`;
  }
  if (files.every(({ kind }) => kind === "empty" || kind === "unknown")) {
    return `${subject} isn’t a Cuelight backup or a show export from TV Time, Trakt, SeriesGuide, Showly or IMDb.`;
  }
  return [`${subject} holds no TV shows.`, ...createNotes(files, [])].join(" ");
}

function describeMissingHistory(shows: ShowRecord[]): string[] {
  const count = shows.filter(
    (show) => show.hasPlays && show.watchedEpisodes.length === 0,
  ).length;
  if (count === 0) return [];
  return [
    `${formatCount(count, "show has", "shows have")} plays on Trakt but no episodes in these files. A watched-history file may be missing.`,
  ];
}

function describeOmittedRecords(records: ImportRecord[]): string[] {
  return Object.entries(OMITTED_SUBJECTS).flatMap(([kind, subject]) => {
    const count = records.filter((record) => record.kind === kind).length;
    return count === 0 ? [] : [`${formatCount(count, ...subject)} left out.`];
  });
}

function describeUnreadableRecords(file: ParsedFile): string[] {
  const records = getRecords(file).filter(
    (record) => record.kind === "unreadable",
  );
  if (records.length === 0) return [];
  return [
    `${formatCount(records.length, "row")} of “${file.fileName}” couldn’t be read (see ${records[0].location}).`,
  ];
}

function describeInvalidDates(shows: ShowRecord[]): string[] {
  const episodes = shows.flatMap((show) =>
    show.watchedEpisodes.filter((episode) => episode.invalidDateText),
  );
  if (episodes.length === 0) return [];
  return [
    `${formatCount(episodes.length, "watched episode comes", "watched episodes come")} without a date, because dates like “${episodes[0].invalidDateText}” can’t be read. Use YYYY-MM-DD to keep them.`,
  ];
}

function describeUnknownFiles(files: ParsedFile[]): string[] {
  const unknownFiles = files.filter((file) => file.kind === "unknown");
  if (unknownFiles.length > MAX_LISTED_FILE_COUNT) {
    return [
      `${unknownFiles.length} files weren’t recognised and were left out.`,
    ];
  }
  return unknownFiles.map(
    (file) => `“${file.fileName}” wasn’t recognised and was left out.`,
  );
}
