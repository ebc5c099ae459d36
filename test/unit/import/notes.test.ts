import { createCsvFile, createJsonFile } from "@/test/fixtures/imports";

import { CSV_EXPORTS, JSON_EXPORTS } from "./export-fixtures";
import { readHistory } from "./import-helpers";

const traktHistoryFile = createJsonFile(
  "history.json",
  JSON_EXPORTS.traktHistory,
);

test("counts the IMDb rows that are not shows", async () => {
  const rows = [
    "2,tt2,A,Movie,",
    "3,tt3,B,tvMovie,",
    "4,tt4,C,Video Game,",
    "5,tt5,D,TV Episode,",
  ];
  const { notes } = await readHistory(
    createCsvFile("list.csv", [...CSV_EXPORTS.imdb, ...rows]),
  );
  expect(notes).toEqual([
    "2 film entries were left out.",
    "1 entry that isn’t a TV show was left out.",
    "1 episode listed without its show was left out.",
  ]);
});

test.each([
  ["an invalid number", "watch-episode-d,910001,Salt Road,one,2,,"],
  ["an id rounded to an exponent", "watch-episode-d,9.1E+05,Salt Road,1,2,,"],
  ["no show", "watch-episode-d,,,1,2,,"],
  ["an unknown key", "other-d,910001,Salt Road,1,2,,"],
  ["surplus cells", "watch-episode-d,910002,10,000,1,2,,true"],
])("reports a CSV row with %s", async (_, row) => {
  const { notes } = await readHistory(
    createCsvFile("v2.csv", [...CSV_EXPORTS.trackingV2, row]),
  );
  expect(notes).toEqual(["1 row of “v2.csv” couldn’t be read (see line 6)."]);
});

test("counts title rows, empty rows and multi-line cells in line numbers", async () => {
  const lines = [
    "Title",
    ...CSV_EXPORTS.imdb,
    "",
    '2,tt2,"A\nB",TV Series,2020',
    "Total",
  ];
  const { notes } = await readHistory(createCsvFile("list.csv", lines));
  expect(notes).toEqual([expect.stringContaining("line 7")]);
});

test("reports unreadable JSON items", async () => {
  const items = [...JSON_EXPORTS.traktHistory, null, { show: "Salt Road" }];
  const { notes } = await readHistory(createJsonFile("history.json", items));
  expect(notes).toEqual([
    "2 rows of “history.json” couldn’t be read (see entry 2).",
  ]);
});

test.each([
  [
    "_errors.json",
    [{ endpoint: "history" }],
    "Trakt marked this export as incomplete.",
  ],
  ["profile.json", { name: "viewer" }, "“profile.json” wasn’t recognised"],
  [
    "watched-shows.json",
    [{ plays: 3, show: { ids: { trakt: 72 } } }],
    "1 show has plays on Trakt but no episodes",
  ],
])("reports %s beside a history file", async (name, document, expected) => {
  const { notes } = await readHistory(
    traktHistoryFile,
    createJsonFile(name, document),
  );
  expect(notes).toEqual([expect.stringContaining(expected)]);
});
