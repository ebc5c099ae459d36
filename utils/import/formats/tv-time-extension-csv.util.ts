import {
  InvalidFieldError,
  parseBoolean,
  parseImdbId,
  parseInteger,
  parsePositiveInteger,
} from "@/utils/import/field.util";
import type {
  CsvFormat,
  CsvRow,
  EpisodeRecord,
  ImportRecord,
} from "@/utils/import/record.model";
import { createShowRecord } from "@/utils/import/record.util";

/** TV Time Liberator's one CSV file, then TV Time Out's three. */
export const TV_TIME_EXTENSION_CSV_FORMATS: CsvFormat[] = [
  {
    requiredColumns: ["type", "title", "season", "episode", "is_watched"],
    readRow: readActivityRow,
  },
  {
    requiredColumns: ["series_tvdb_id", "season", "episode", "is_watched"],
    readRow: readEpisodeRow,
  },
  { requiredColumns: ["uuid", "tvdb_id", "status"], readRow: readSeriesRow },
  { requiredColumns: ["uuid", "tvdb_id", "is_watched"], readRow: readFilmRow },
].map((format) => ({ sourceName: "TV Time", ...format }));

function readActivityRow(row: CsvRow): ImportRecord {
  const type = row.getText("type").toLowerCase();
  if (type === "movie") return readFilmRow();
  if (type === "show" || type === "series") return readSeriesRow(row);
  if (type !== "episode") throw new InvalidFieldError("an activity type", type);
  // The ids in an episode row are the episode's, so only the title is usable.
  return createShowRecord({
    title: row.getText("title"),
    watchedEpisodes: readWatchedEpisodes(row),
  });
}

function readEpisodeRow(row: CsvRow): ImportRecord {
  return createShowRecord({
    title: row.getText("title"),
    tvdbId: parsePositiveInteger(row.getText("series_tvdb_id")),
    imdbId: parseImdbId(row.getText("series_imdb_id")),
    watchedEpisodes: readWatchedEpisodes(row),
  });
}

function readSeriesRow(row: CsvRow): ImportRecord {
  return createShowRecord({
    title: row.getText("title"),
    tvdbId: parsePositiveInteger(row.getText("tvdb_id")),
    imdbId: parseImdbId(row.getText("imdb_id")),
  });
}

function readFilmRow(): ImportRecord {
  return { kind: "film" };
}

/** Unwatched episodes have rows too; they yield an empty list. */
function readWatchedEpisodes(row: CsvRow): EpisodeRecord[] {
  if (!parseBoolean(row.getText("is_watched"))) return [];
  const season = parseInteger(row.getText("season"));
  const number = parseInteger(row.getText("episode"));
  return [{ season, number, ...row.getWatchDate("watched_at") }];
}
