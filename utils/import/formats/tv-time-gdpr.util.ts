import {
  InvalidFieldError,
  parseBoolean,
  parseInteger,
  parsePositiveInteger,
} from "@/utils/import/field.util";
import type {
  CsvFormat,
  CsvRow,
  EpisodeRecord,
  ImportRecord,
  ShowRecord,
  WatchDate,
} from "@/utils/import/record.model";
import { createShowRecord } from "@/utils/import/record.util";
import { parseWatchDate } from "@/utils/import/watch-date.util";

/** Few columns are required, because the export omits those that are unused. */
export const TV_TIME_GDPR_FORMATS: CsvFormat[] = [
  { requiredColumns: ["key", "s_id"], readRow: readTrackingV2Row },
  { requiredColumns: ["key", "series_name"], readRow: readTrackingV2Row },
  { requiredColumns: ["type", "entity_type"], readRow: readTrackingV1Row },
  {
    requiredColumns: [
      "tv_show_name",
      "episode_season_number",
      "episode_number",
    ],
    readRow: readSeenEpisodeRow,
  },
  { requiredColumns: ["tv_show_id", "is_followed"], readRow: readFollowRow },
  { requiredColumns: ["tv_show_id", "archived"], readRow: readFollowRow },
].map((format) => ({ sourceName: "TV Time", ...format }));

function readTrackingV2Row(row: CsvRow): ImportRecord | null {
  const key = row.getText("key").toLowerCase();
  if (/^(re)?watch-episode-/.test(key)) {
    return readShow(row, [readEpisode(row, row.getWatchDate("created_at"))]);
  }
  if (key.startsWith("user-series-")) return readFollowRow(row);
  if (key.startsWith("tracking-stats")) return null;
  if (row.getText("movie_name")) return { kind: "film" };
  throw new InvalidFieldError("a known key prefix", key);
}

function readTrackingV1Row(row: CsvRow): ImportRecord | null {
  const type = row.getText("type").toLowerCase();
  const entityType = row.getText("entity_type").toLowerCase();
  if (entityType === "movie") return { kind: "film" };
  if (type === "") throw new InvalidFieldError("a record type", type);
  if (type === "watch" || type === "rewatch") {
    return readShow(row, [readEpisode(row, readTrackingV1Date(row))]);
  }
  // The remaining types are counters derived from the watch rows.
  return type === "follow" || type === "towatch" ? readShow(row) : null;
}

/** `created_at` is the last resort: it is when the row was written. */
function readTrackingV1Date(row: CsvRow): WatchDate {
  const watchDate = row.getWatchDate("watch_date");
  if (watchDate.watchedAt !== null || watchDate.invalidDateText)
    return watchDate;
  const rangeKey = row.getText("watch_date_range_key");
  const rangeDate = parseWatchDate(rangeKey.replace(/^watch-date-/i, ""));
  return rangeDate.watchedAt === null
    ? row.getWatchDate("created_at")
    : rangeDate;
}

function readSeenEpisodeRow(row: CsvRow): ImportRecord {
  const episode = readEpisode(row, row.getWatchDate("updated_at"));
  // With no type column, only the number distinguishes a watch from a footer.
  if (row.getText("episode_number") === "") {
    throw new InvalidFieldError("an episode number", "");
  }
  return readShow(row, [episode]);
}

/** An unfollowed show is still imported through its watch rows, if it has any. */
function readFollowRow(row: CsvRow): ImportRecord | null {
  const isFollowed = parseBoolean(row.getText("is_followed")) ?? true;
  const isForLater = parseBoolean(row.getText("is_for_later"));
  return isFollowed || isForLater ? readShow(row) : null;
}

function readShow(
  row: CsvRow,
  watchedEpisodes: EpisodeRecord[] = [],
): ShowRecord {
  return createShowRecord({
    title: row.getText("series_name") || row.getText("tv_show_name"),
    tvdbId: parsePositiveInteger(
      row.getText("s_id") ||
        row.getText("series_id") ||
        row.getText("tv_show_id"),
    ),
    watchedEpisodes,
  });
}

function readEpisode(row: CsvRow, watchDate: WatchDate): EpisodeRecord {
  return {
    season: readAliasedInteger(row, [
      "season_number",
      "s_no",
      "episode_season_number",
    ]),
    // Season 0 holds the specials, but episode 0 means "unknown".
    number: readAliasedInteger(row, ["episode_number", "ep_no"]) || null,
    ...watchDate,
  };
}

/** Any of `columns` may be blank or zero while another holds the value. */
function readAliasedInteger(row: CsvRow, columns: string[]): number | null {
  const values = columns.map((column) => parseInteger(row.getText(column)));
  return values.find(Boolean) ?? (values.includes(0) ? 0 : null);
}
