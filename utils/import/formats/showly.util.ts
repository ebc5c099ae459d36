import { z } from "zod";

import {
  createListSchema,
  integerSchema,
  positiveIntegerSchema,
  textSchema,
} from "@/utils/import/field.util";
import { assertRowCount } from "@/utils/import/limits.util";
import type { ImportRecord, ParsedHistory } from "@/utils/import/record.model";
import {
  createShowRecord,
  createSourceKey,
  readListItems,
} from "@/utils/import/record.util";
import { parseWatchDate } from "@/utils/import/watch-date.util";

const itemsSchema = createListSchema(z.unknown());

/** `cH` is followed, `cW` the watchlist, `cHid` hidden. */
const collectionsSchema = z.object({
  cH: itemsSchema,
  cW: itemsSchema,
  cHid: itemsSchema,
});

const documentSchema = z.object({
  platform: z.string(),
  shows: collectionsSchema.extend({ pEp: itemsSchema }),
  movies: collectionsSchema.nullish(),
});

const showSchema = z.object({ id: positiveIntegerSchema, t: textSchema });

/** Joined on `sId`, the show's Trakt id; `stmId` is the episode's TMDB id. */
const episodeSchema = z.object({
  sId: positiveIntegerSchema,
  sN: integerSchema,
  eN: integerSchema,
  a: textSchema,
});

/** Returns null when `document` is not a Showly export. */
export function readShowlyDocument(document: object): ParsedHistory | null {
  const { data } = documentSchema.safeParse(document);
  if (!data) return null;
  const shows = listCollectionItems(data.shows);
  const episodes = data.shows.pEp;
  const films = data.movies ? listCollectionItems(data.movies) : [];
  assertRowCount(shows.length + episodes.length + films.length);

  const records = [
    ...readListItems(shows, readShow),
    ...readListItems(episodes, readEpisode),
    ...readListItems(films, () => ({ kind: "film" })),
  ];
  return { kind: "history", sourceName: "Showly", records };
}

function listCollectionItems(
  collections: z.infer<typeof collectionsSchema>,
): unknown[] {
  return [...collections.cH, ...collections.cW, ...collections.cHid];
}

function readShow(item: unknown): ImportRecord {
  const { id, t: title } = showSchema.parse(item);
  return createShowRecord({ title, sourceKey: createSourceKey("trakt", id) });
}

function readEpisode(item: unknown): ImportRecord {
  const episode = episodeSchema.parse(item);
  return createShowRecord({
    sourceKey: createSourceKey("trakt", episode.sId),
    watchedEpisodes: [
      { season: episode.sN, number: episode.eN, ...parseWatchDate(episode.a) },
    ],
  });
}
