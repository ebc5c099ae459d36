import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from "@/constants/import-limits";
import {
  createCsvFile,
  createJsonFile,
  createPickedFile,
} from "@/test/fixtures/imports";

import { CSV_EXPORTS, JSON_EXPORTS, TRAKT_SHOW } from "./export-fixtures";
import { readErrorMessage } from "./import-helpers";

test.each([
  ["an empty file", "", "is empty"],
  ["white space", " \r\n", "is empty"],
  ["an empty list", "[]", "is empty"],
  ["an unknown object", '{"a":null}', "isn’t a Cuelight backup"],
  [
    "a package.json",
    '{"name":"app","version":"1.0.0"}',
    "isn’t a Cuelight backup",
  ],
  ["an unknown table", "name,price\ntea,3", "isn’t a Cuelight backup"],
  [
    "half a backup",
    '{"format":"cuelight-backup","shows":[{"id',
    "Cuelight backup that is cut off",
  ],
  ["truncated JSON", '[{"plays":', "isn’t valid JSON"],
  ["a header without rows", CSV_EXPORTS.imdb[0], "holds no TV shows"],
  ["only unreadable rows", "key,s_id\nother,1", "see line 2"],
  [
    "an unclosed quote",
    'key,s_id\n"user-series-a,1\nuser-series-b,2',
    "Line 2",
  ],
  ["UTF-16", Buffer.from("\ufeffkey,s_id", "utf16le"), "again as UTF-8"],
])("rejects %s", async (_, content, expected) => {
  const message = await readErrorMessage(createPickedFile("export", content));
  expect(message).toContain(expected);
  expect(message).toContain("“export”");
});

test.each([
  createCsvFile("imdb.csv", [CSV_EXPORTS.imdb[0], "1,tt2,Low Tide,Movie,2020"]),
  createCsvFile("tv-time-out.csv", [
    "uuid,tvdb_id,title,is_watched",
    "a,2,Low Tide,true",
  ]),
  createJsonFile("tv-time.json", [{ id: { tvdb: 2 }, is_watched: true }]),
  createJsonFile("trakt.json", [{ plays: 1, movie: { title: "Low Tide" } }]),
  createJsonFile("series-guide.json", [{ tmdb_id: 2, in_watchlist: false }]),
  createJsonFile("showly.json", {
    platform: "android",
    shows: {},
    movies: { cH: [{ id: 2 }] },
  }),
])("rejects the films-only $name", async (file) => {
  expect(await readErrorMessage(file)).toContain("holds only films");
});

test("rejects Trakt ratings, which are not watches", async () => {
  const rating = {
    rated_at: "2024-11-23",
    episode: { season: 1, number: 2 },
    show: TRAKT_SHOW,
  };
  expect(
    await readErrorMessage(createJsonFile("ratings.json", [rating])),
  ).toContain("isn’t a Cuelight backup");
});

test("rejects Trakt plays without a history file", async () => {
  const message = await readErrorMessage(
    createJsonFile("watched-shows.json", [{ plays: 4, show: TRAKT_SHOW }]),
    createJsonFile("lists-watchlist.json", JSON_EXPORTS.traktWatchlist),
  );
  expect(message).toContain("add its watched-history files");
});

test("rejects a backup picked with another file", async () => {
  const backup = createJsonFile("backup.json", { format: "cuelight-backup" });
  const list = createCsvFile("list.csv", CSV_EXPORTS.imdb);
  expect(await readErrorMessage(backup, list)).toContain("Pick it on its own");
});

test("rejects a file whose bytes cannot be read", async () => {
  const readBytes = jest.fn().mockRejectedValue(new Error("ENOENT"));
  expect(
    await readErrorMessage({ name: "export", byteCount: 1, readBytes }),
  ).toContain("couldn’t be opened");
});

test("rejects an oversized file without reading it", async () => {
  const file = {
    name: "export",
    byteCount: MAX_FILE_BYTE_COUNT + 1,
    readBytes: jest.fn(),
  };
  expect(await readErrorMessage(file)).toContain("up to 150 MB");
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("rejects files that together exceed the size limit", async () => {
  const file = {
    name: "export",
    byteCount: MAX_FILE_BYTE_COUNT,
    readBytes: jest.fn(),
  };
  expect(await readErrorMessage(file, file, file)).toContain("up to 400 MB");
});

test.each([
  createPickedFile(
    "rows.csv",
    `key,s_id\n${"a,1\n".repeat(MAX_ROW_COUNT + 1)}`,
  ),
  createPickedFile("rows.json", `[${"0,".repeat(MAX_ROW_COUNT)}0]`),
])("rejects $name above the row limit", async (file) => {
  expect(await readErrorMessage(file)).toContain("up to 1,000,000");
});
