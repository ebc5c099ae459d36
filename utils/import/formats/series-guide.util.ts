import { z } from "zod";

import {
  booleanSchema,
  createListSchema,
  imdbIdSchema,
  integerSchema,
  positiveIntegerSchema,
  textSchema,
} from "@/utils/import/field.util";
import type { ImportRecord, JsonListFormat } from "@/utils/import/record.model";
import { createShowRecord, createSourceKey } from "@/utils/import/record.util";

const seasonSchema = z.object({
  season: integerSchema,
  episodes: createListSchema(
    z.object({ episode: integerSchema, watched: booleanSchema }),
  ),
});

const showSchema = z.object({
  tmdb_id: positiveIntegerSchema,
  tvdb_id: positiveIntegerSchema,
  imdb_id: imdbIdSchema,
  title: textSchema,
  first_aired: textSchema,
  in_watchlist: booleanSchema,
  seasons: createListSchema(seasonSchema),
});

export const SERIES_GUIDE_FORMAT: JsonListFormat = {
  sourceName: "SeriesGuide",
  matchesItem: (item) =>
    ("tmdb_id" in item || "tvdb_id" in item) &&
    ("seasons" in item || "in_watchlist" in item),
  readItem: readShow,
};

function readShow(item: unknown): ImportRecord {
  const show = showSchema.parse(item);
  // Only the movies backup has this field.
  if (show.in_watchlist !== null) return { kind: "film" };

  const yearMatch = /\b\d{4}\b/.exec(show.first_aired);
  return createShowRecord({
    title: show.title,
    year: yearMatch ? Number(yearMatch[0]) : null,
    tvdbId: show.tvdb_id,
    imdbId: show.imdb_id,
    sourceKey: createSourceKey("tmdb", show.tmdb_id),
    watchedEpisodes: show.seasons.flatMap(({ season, episodes }) =>
      episodes
        .filter(({ watched }) => watched)
        .map(({ episode }) => ({ season, number: episode, watchedAt: null })),
    ),
  });
}
