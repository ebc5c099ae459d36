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
import { createShowRecord } from "@/utils/import/record.util";
import { parseWatchDate } from "@/utils/import/watch-date.util";

const episodeSchema = z.object({
  number: integerSchema,
  is_watched: booleanSchema,
  watched_at: textSchema,
});

const titleSchema = z.object({
  id: z.object({ tvdb: positiveIntegerSchema, imdb: imdbIdSchema }),
  title: textSchema,
  is_watched: booleanSchema,
  seasons: createListSchema(
    z.object({
      number: integerSchema,
      episodes: createListSchema(episodeSchema),
    }),
  ),
});

/** TV Time Out and TV Time Liberator write the same structure. */
export const TV_TIME_EXTENSION_JSON_FORMAT: JsonListFormat = {
  sourceName: "TV Time",
  matchesItem: (item) =>
    "id" in item &&
    typeof item.id === "object" &&
    ("seasons" in item || "status" in item || "is_watched" in item),
  readItem: readTitle,
};

function readTitle(item: unknown): ImportRecord {
  const { id, title, seasons, is_watched } = titleSchema.parse(item);
  // Only a film has a watched flag of its own.
  if (is_watched !== null && seasons.length === 0) return { kind: "film" };

  const watchedEpisodes = seasons.flatMap((season) =>
    season.episodes
      .filter((episode) => episode.is_watched)
      .map((episode) => ({
        season: season.number,
        number: episode.number,
        ...parseWatchDate(episode.watched_at),
      })),
  );
  return createShowRecord({
    title,
    tvdbId: id.tvdb,
    imdbId: id.imdb,
    watchedEpisodes,
  });
}
