import { z } from "zod";

import { ImportError } from "@/model";
import {
  createListSchema,
  imdbIdSchema,
  integerSchema,
  positiveIntegerSchema,
  textSchema,
} from "@/utils/import/field.util";
import type {
  EpisodeRecord,
  ImportRecord,
  JsonListFormat,
  ParsedFile,
} from "@/utils/import/record.model";
import {
  createShowRecord,
  createSourceKey,
  getShowRecords,
} from "@/utils/import/record.util";
import { parseWatchDate } from "@/utils/import/watch-date.util";

const filmEntrySchema = z.object({ movie: z.object({}).nullish() });

/** History entries have `episode`, older watched-shows entries have `seasons`. */
const showEntrySchema = z.object({
  show: z.object({
    title: textSchema,
    year: positiveIntegerSchema,
    ids: z.object({
      trakt: positiveIntegerSchema,
      tvdb: positiveIntegerSchema,
      imdb: imdbIdSchema,
    }),
  }),
  plays: positiveIntegerSchema,
  listed_at: textSchema,
  watched_at: textSchema,
  episode: z.object({ season: integerSchema, number: integerSchema }).nullish(),
  seasons: createListSchema(
    z.object({
      number: integerSchema,
      episodes: createListSchema(
        z.object({ number: integerSchema, last_watched_at: textSchema }),
      ),
    }),
  ),
});

/** Ratings and collection files look alike, but have none of the three keys. */
export const TRAKT_FORMAT: JsonListFormat = {
  sourceName: "Trakt",
  matchesItem: (item) =>
    ("show" in item || "movie" in item) &&
    ("watched_at" in item || "plays" in item || "listed_at" in item),
  readItem: readEntry,
};

/** Without its history file, a watched-shows file would import as all unwatched. */
export function assertTraktHistory(files: ParsedFile[]): void {
  const shows = files
    .filter(
      (file) =>
        file.kind === "history" && file.sourceName === TRAKT_FORMAT.sourceName,
    )
    .flatMap(getShowRecords);
  const hasPlays = shows.some((show) => show.hasPlays);
  const hasEpisodes = shows.some((show) => show.watchedEpisodes.length > 0);
  if (hasPlays && !hasEpisodes) {
    throw new ImportError(
      "This Trakt export counts your plays but doesn’t list the episodes. Pick the whole zip from Trakt, or add its watched-history files.",
    );
  }
}

function readEntry(item: unknown): ImportRecord {
  if (filmEntrySchema.parse(item).movie) return { kind: "film" };
  const entry = showEntrySchema.parse(item);
  const { title, year, ids } = entry.show;
  return createShowRecord({
    title,
    year,
    tvdbId: ids.tvdb,
    imdbId: ids.imdb,
    sourceKey: createSourceKey("trakt", ids.trakt),
    hasPlays: entry.plays !== null,
    watchedEpisodes: getWatchedEpisodes(entry),
  });
}

function getWatchedEpisodes(
  entry: z.infer<typeof showEntrySchema>,
): EpisodeRecord[] {
  // An episode on the watchlist has not been watched.
  if (entry.listed_at) return [];
  if (entry.episode || entry.watched_at) {
    const numbering = entry.episode ?? { season: null, number: null };
    return [{ ...numbering, ...parseWatchDate(entry.watched_at) }];
  }
  return entry.seasons.flatMap((season) =>
    season.episodes.map(({ number, last_watched_at }) => ({
      season: season.number,
      number,
      ...parseWatchDate(last_watched_at),
    })),
  );
}
