import { createCsvFile, createJsonFile } from "@/test/fixtures/imports";

import {
  CSV_EXPORTS,
  JSON_EXPORTS,
  TRAKT_SHOW,
  WATCHED_AT,
} from "./export-fixtures";
import { readEpisodes, readHistory } from "./import-helpers";

const SHOW = {
  title: "Harbour Café",
  year: 2018,
  tvdbId: 910001,
  imdbId: "tt9100010",
  watchedEpisodes: [{ season: 1, number: 2, watchedAt: WATCHED_AT }],
};

test.each([
  ["trackingV2", "TV Time", { imdbId: null }],
  ["trackingV1", "TV Time", { imdbId: null }],
  ["followedShows", "TV Time", { imdbId: null, watchedEpisodes: [] }],
  ["showData", "TV Time", { imdbId: null, watchedEpisodes: [] }],
  ["seenEpisodes", "TV Time", { tvdbId: null, imdbId: null }],
  ["outSeries", "TV Time", { watchedEpisodes: [] }],
  ["outEpisodes", "TV Time", {}],
  ["liberatorActivity", "TV Time", {}],
  ["imdb", "IMDb", { tvdbId: null, watchedEpisodes: [] }],
] as const)("reads the %s CSV format", async (name, sourceName, overrides) => {
  const history = await readHistory(createCsvFile("export", CSV_EXPORTS[name]));
  expect(history).toEqual({
    kind: "history",
    sourceName,
    shows: [{ ...SHOW, ...overrides }],
    notes: [],
  });
});

test.each([
  ["tvTimeShows", "TV Time", {}],
  ["traktHistory", "Trakt", {}],
  ["traktWatchedShows", "Trakt", {}],
  ["traktWatchlist", "Trakt", { watchedEpisodes: [] }],
  [
    "seriesGuide",
    "SeriesGuide",
    { watchedEpisodes: [{ season: 1, number: 2, watchedAt: null }] },
  ],
  ["showly", "Showly", { year: null, tvdbId: null, imdbId: null }],
] as const)("reads the %s JSON format", async (name, sourceName, overrides) => {
  const history = await readHistory(
    createJsonFile("export", JSON_EXPORTS[name]),
  );
  expect(history.shows).toEqual([{ ...SHOW, ...overrides }]);
  expect(history).toMatchObject({ sourceName, notes: [] });
});

test.each([
  ["3,,,7", 3, 7],
  ["0,3,7,0", 3, 7],
  ["0,,4,", 0, 4],
  [",,0,", null, null],
])(
  "reads TV Time's column pairs %s as season %s, episode %s",
  async (cells, season, number) => {
    const file = createCsvFile("v2.csv", [
      "key,s_id,season_number,s_no,episode_number,ep_no",
      `watch-episode-a,910001,${cells}`,
    ]);
    expect(await readEpisodes(file)).toEqual([
      { season, number, watchedAt: null },
    ]);
  },
);

test("prefers the range key of TV Time's older file to created_at", async () => {
  const file = createCsvFile("v1.csv", [
    "type,entity_type,series_id,watch_date,watch_date_range_key,created_at",
    `watch,episode,910001,,watch-date-${WATCHED_AT / 1000},2020-01-01 00:00:00`,
  ]);
  expect(await readEpisodes(file)).toMatchObject([{ watchedAt: WATCHED_AT }]);
});

test("returns each SeriesGuide show that has only a TMDB id", async () => {
  const seasons = [{ episodes: [{ watched: true }, { watched: true }] }];
  const { shows } = await readHistory(
    createJsonFile("shows.json", [
      { tmdb_id: 81, seasons },
      { tmdb_id: 82, seasons },
    ]),
  );
  const episode = { season: null, number: null, watchedAt: null };
  const show = {
    title: null,
    year: null,
    tvdbId: null,
    imdbId: null,
    watchedEpisodes: [episode, episode],
  };
  expect(shows).toEqual([show, show]);
});

test("keeps a Trakt play that lacks its episode", async () => {
  const file = createJsonFile("history.json", [
    { watched_at: "2024-11-23T20:15:00Z", show: TRAKT_SHOW },
  ]);
  expect(await readEpisodes(file)).toEqual([
    { season: null, number: null, watchedAt: WATCHED_AT },
  ]);
});
