import { readFileSync } from "node:fs";
import path from "node:path";

import { createPickedFile } from "@/test/fixtures/imports";
import {
  readEpisodes,
  readErrorMessage,
  readHistory,
} from "@/test/unit/import/import-helpers";
import { mergeShows } from "@/utils/import/merge-shows.util";
import { parseFile } from "@/utils/import/parse-file.util";
import { getShowRecords } from "@/utils/import/record.util";

function loadSample(samplePath: string) {
  const directory = process.env.SAMPLES_DIRECTORY;
  if (!directory) throw new Error("SAMPLES_DIRECTORY is not set");
  const bytes = readFileSync(path.join(directory, "imports", samplePath));
  return createPickedFile(path.basename(samplePath), bytes);
}

/** The reader's records, one per row, before merging and cross-file checks. */
async function readShowRecords(samplePath: string) {
  const file = loadSample(samplePath);
  return getShowRecords(parseFile(file.name, await file.readBytes()));
}

function createFilmNote(count: number) {
  return `${count} film entries were left out.`;
}

// The expected counts are those of each directory's SOURCES.md.
test.each<[string, number, number, string[]]>([
  [
    "imdb/watchlist-current.csv",
    40,
    0,
    [createFilmNote(20), "3 episodes listed without their show were left out."],
  ],
  ["imdb/watchlist-camelcase-types.csv", 40, 0, [createFilmNote(20)]],
  [
    "imdb/watchlist-legacy.csv",
    18,
    0,
    [createFilmNote(20), "1 episode listed without its show was left out."],
  ],
  [
    "imdb/list-fixture.csv",
    2,
    0,
    [
      createFilmNote(5),
      "7 entries that aren’t TV shows were left out.",
      "2 episodes listed without their show were left out.",
    ],
  ],
  ["seriesguide/shows-export-example.json", 1, 1, []],
  ["seriesguide/shows-import-minimal.json", 1, 1, []],
  ["showly/showly_export_20260811143624.json", 5, 3, [createFilmNote(2)]],
  ["trakt/2025/watched/watched-shows.json", 30, 1157, []],
  ["trakt/2026/lists-watchlist.json", 12, 0, [createFilmNote(4)]],
  ["trakt/fixture/watched-history-1.json", 1, 3, []],
  ["tvtime-gdpr/real-sampled/tracking-prod-records-v2.csv", 10, 8, []],
  ["tvtime-gdpr/fixture/tracking-prod-records-v2.csv", 1, 4, []],
  ["tvtime-gdpr/fixture/tracking-prod-records.csv", 1, 1, [createFilmNote(4)]],
  ["tvtime-gdpr/fixture/followed_tv_show.csv", 2, 0, []],
  ["tvtime-gdpr/fixture/user_tv_show_data.csv", 2, 0, []],
  ["tvtime-liberator/shows.json", 3, 12, []],
  ["tvtime-out/tvtime-series-episodes.csv", 7, 7, []],
  ["tvtime-out/tvtime-series.csv", 4, 0, []],
  ["tvtime-out/tvtime-series.json", 2, 2, []],
])(
  "%s has %i shows and %i watched episodes",
  async (samplePath, showCount, episodeCount, expectedNotes) => {
    const { shows, notes } = await readHistory(loadSample(samplePath));
    expect(shows).toHaveLength(showCount);
    expect(shows.flatMap((show) => show.watchedEpisodes)).toHaveLength(
      episodeCount,
    );
    expect(notes).toEqual(expectedNotes);
  },
);

test.each([
  ["tvtime-gdpr/real-sampled/tracking-prod-records-v2.csv", 3, 8, 8],
  ["tvtime-gdpr/fixture/tracking-prod-records-v2.csv", 1, 4, 1],
  ["trakt/fixture/watched-history-1.json", 0, 25, 1],
])(
  "%s has %i follow rows and %i watch rows of %i shows",
  async (samplePath, followCount, watchCount, watchedShowCount) => {
    const records = await readShowRecords(samplePath);
    const watchRecords = records.filter(
      (record) => record.watchedEpisodes.length > 0,
    );
    expect(records).toHaveLength(followCount + watchCount);
    expect(watchRecords).toHaveLength(watchCount);
    expect(mergeShows(watchRecords)).toHaveLength(watchedShowCount);
  },
);

test.each([
  ["seriesguide/shows-export-example.json", 1],
  ["tvtime-liberator/shows.json", 23],
  ["tvtime-out/tvtime-series-episodes.csv", 10],
  ["tvtime-out/tvtime-series.json", 6],
])(
  "%s yields all %i listed episodes when every flag is true",
  async (samplePath, listedCount) => {
    const text = new TextDecoder().decode(
      await loadSample(samplePath).readBytes(),
    );
    const file = createPickedFile("sample", text.replaceAll("false", "true"));
    expect(await readEpisodes(file)).toHaveLength(listedCount);
  },
);

test("the minimal SeriesGuide show has nothing to match by", async () => {
  const { shows } = await readHistory(
    loadSample("seriesguide/shows-import-minimal.json"),
  );
  expect(shows).toMatchObject([{ title: null, tvdbId: null, imdbId: null }]);
});

describe("trakt/2026/watched-shows.json", () => {
  const samplePath = "trakt/2026/watched-shows.json";

  test("has 20 shows and 0 watched episodes", async () => {
    const shows = mergeShows(await readShowRecords(samplePath));
    expect(shows).toHaveLength(20);
    expect(shows.flatMap((show) => show.watchedEpisodes)).toEqual([]);
  });

  test("is rejected without a history file", async () => {
    expect(await readErrorMessage(loadSample(samplePath))).toContain(
      "watched-history",
    );
  });
});
