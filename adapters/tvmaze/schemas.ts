import { z } from "zod";

import { SECOND_MS } from "@/constants/durations";
import type { CatalogueEpisode, CatalogueShow, ShowStatus } from "@/model";

const STATUSES = new Map<unknown, ShowStatus>([
  ["Running", "Running"],
  ["Ended", "Ended"],
  ["In Development", "InDevelopment"],
]);

const channelSchema = z.object({
  name: z.string(),
  country: z.object({ code: z.string() }).nullish(),
});

const rawShowSchema = z.object({
  id: z.int(),
  name: z.string(),
  status: z.string().nullish(),
  premiered: z.string().nullish(),
  weight: z.number().nullish(),
  network: channelSchema.nullish(),
  webChannel: channelSchema.nullish(),
  externals: z
    .object({ thetvdb: z.int().nullish(), imdb: z.string().nullish() })
    .nullish(),
  image: z.object({ medium: z.string().nullish() }).nullish(),
  summary: z.string().nullish(),
});

function convertShow(show: z.infer<typeof rawShowSchema>): CatalogueShow {
  return {
    id: show.id,
    name: show.name,
    status: STATUSES.get(show.status) ?? "ToBeDetermined",
    network: show.network?.name ?? show.webChannel?.name ?? null,
    // Read from the text: a Date would put 1 January in the previous year west of UTC.
    premiereYear: Number(show.premiered?.slice(0, 4)) || null,
    posterUrl: show.image?.medium ?? null,
    summaryHtml: show.summary || null,
    tvdbId: show.externals?.thetvdb ?? null,
    imdbId: show.externals?.imdb || null,
  };
}

export const showSchema = rawShowSchema.transform(convertShow);

export const searchResultsSchema = z.array(
  z.object({ show: showSchema }).transform(({ show }) => show),
);

const rawEpisodeSchema = z.object({
  id: z.int(),
  season: z.int(),
  number: z.int().nullable(),
  name: z.string().nullish(),
  airstamp: z.iso.datetime({ offset: true }).nullable(),
  airdate: z.iso.date().or(z.literal("")).nullish(),
  airtime: z.string().nullish(),
  runtime: z.int().nullish(),
  summary: z.string().nullish(),
});

function convertEpisode(
  episode: z.infer<typeof rawEpisodeSchema>,
): CatalogueEpisode {
  return {
    id: episode.id,
    season: episode.season,
    number: episode.number,
    title: episode.name || "TBA",
    airstamp: episode.airstamp === null ? null : Date.parse(episode.airstamp),
    airdate: episode.airdate || null,
    // Only an empty airtime marks a placeholder; an absent one does not.
    isTimeAnnounced: episode.airtime !== "",
    runtimeMin: episode.runtime ?? null,
    summaryHtml: episode.summary || null,
  };
}

export const episodeListSchema = z
  .array(rawEpisodeSchema)
  .transform((episodes) => episodes.map(convertEpisode));

export const updatesSchema = z
  .record(z.string().regex(/^\d+$/), z.number())
  .transform(
    (updates) =>
      new Map(
        Object.entries(updates).map(([id, seconds]) => [
          Number(id),
          seconds * SECOND_MS,
        ]),
      ),
  );

const scheduledShowSchema = rawShowSchema.transform((show) => ({
  show: convertShow(show),
  weight: show.weight ?? 0,
  streamerRegionCode: show.webChannel?.country?.code ?? null,
}));

export const broadcastScheduleSchema = z.array(
  z.object({ show: scheduledShowSchema }).transform(({ show }) => show),
);

export const streamingScheduleSchema = z.array(
  z
    .object({ _embedded: z.object({ show: scheduledShowSchema }) })
    .transform(({ _embedded }) => _embedded.show),
);
