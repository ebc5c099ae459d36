import {
  InvalidFieldError,
  parseImdbId,
  parsePositiveInteger,
} from "@/utils/import/field.util";
import type {
  CsvFormat,
  CsvRow,
  ImportRecord,
} from "@/utils/import/record.model";
import { createShowRecord } from "@/utils/import/record.util";

const SHOW_TYPES = ["tvseries", "tvminiseries", "miniseries"];
const FILM_TYPES = [
  "movie",
  "featurefilm",
  "tvmovie",
  "short",
  "shortfilm",
  "documentary",
];

export const IMDB_FORMAT: CsvFormat = {
  sourceName: "IMDb",
  requiredColumns: ["Const", "Title Type"],
  readRow: readTitleRow,
};

function readTitleRow(row: CsvRow): ImportRecord {
  // "TV Mini Series" was formerly "tvMiniSeries".
  const titleType = row
    .getText("Title Type")
    .toLowerCase()
    .replace(/[\s-]/g, "");
  if (titleType === "") throw new InvalidFieldError("a title type", titleType);
  if (titleType === "tvepisode") return { kind: "episode-without-show" };
  if (FILM_TYPES.includes(titleType)) return { kind: "film" };
  if (!SHOW_TYPES.includes(titleType)) return { kind: "other-title" };
  return createShowRecord({
    title: row.getText("Title"),
    year: parsePositiveInteger(row.getText("Year")),
    imdbId: parseImdbId(row.getText("Const")),
  });
}
