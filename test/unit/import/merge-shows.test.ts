import { createCsvFile, createJsonFile } from "@/test/fixtures/imports";
import { mergeShows } from "@/utils/import/merge-shows.util";
import { createShowRecord } from "@/utils/import/record.util";

import { CSV_EXPORTS, JSON_EXPORTS } from "./export-fixtures";
import { readHistory } from "./import-helpers";

function mergeRecords(...records: Parameters<typeof createShowRecord>[0][]) {
  return mergeShows(records.map(createShowRecord));
}

test("merges one show across files of different trackers", async () => {
  const history = await readHistory(
    createCsvFile("list.csv", CSV_EXPORTS.imdb),
    createJsonFile("history.json", JSON_EXPORTS.traktHistory),
  );
  expect(history.sourceName).toBe("IMDb and Trakt");
  expect(history.shows).toHaveLength(1);
});

test("links a TVDB id and an IMDb id through a later record with both", () => {
  const shows = mergeRecords(
    { tvdbId: 1, title: "Salt Road" },
    { imdbId: "tt1", year: 2020 },
    { tvdbId: 1, imdbId: "tt1" },
  );
  expect(shows).toMatchObject([{ title: "Salt Road", year: 2020 }]);
});

test("keeps different TVDB ids separate despite a shared IMDb id", () => {
  const shows = mergeRecords(
    { tvdbId: 1, imdbId: "tt1" },
    { tvdbId: 2, imdbId: "tt1" },
  );
  expect(shows.map((show) => show.tvdbId)).toEqual([1, 2]);
});

test("does not assign a title to one of two shows that share it", () => {
  const title = "Salt Road";
  const shows = mergeRecords(
    { tvdbId: 1, title },
    { tvdbId: 2, title },
    { title },
    { title },
  );
  expect(shows.map((show) => show.tvdbId)).toEqual([1, 2, null]);
});

test("ignores letter case and white space in titles", () => {
  const shows = mergeRecords(
    { title: "Salt Road" },
    { title: "SALT\u00a0 road" },
  );
  expect(shows).toHaveLength(1);
});

test("keeps the same title in different years separate", () => {
  const shows = mergeRecords(
    { title: "Salt Road (1999)" },
    { title: "Salt Road (2020)" },
  );
  expect(shows.map((show) => show.year)).toEqual([1999, 2020]);
});

test("keeps the earliest known date of a repeated episode", () => {
  const watchedEpisodes = [null, 300, 100, null, 200].map((watchedAt) => ({
    season: 1,
    number: 1,
    watchedAt,
  }));
  const [show] = mergeRecords({ tvdbId: 1, watchedEpisodes });
  expect(show.watchedEpisodes).toEqual([
    { season: 1, number: 1, watchedAt: 100 },
  ]);
});
