// Builds records in the shapes that TVmaze sends.

export type TvmazeEpisode = ReturnType<typeof buildEpisode>;
export type TvmazeShow = ReturnType<typeof buildShow>;
export type CatalogueEntry = { show: TvmazeShow; episodes: TvmazeEpisode[] };

export function buildNetwork(name: string) {
  return {
    id: 1,
    name,
    country: {
      name: "United States",
      code: "US",
      timezone: "America/New_York",
    },
  };
}

export function buildShow(
  id: number,
  name: string,
  overrides: Record<string, any> = {},
): Record<string, any> {
  return {
    id,
    name,
    type: "Scripted",
    language: "English",
    status: "Running",
    premiered: "2025-01-06",
    weight: 50,
    network: buildNetwork("Channel Nine"),
    webChannel: null,
    externals: {
      tvrage: null,
      thetvdb: 900_000 + id,
      imdb: `tt${9_000_000 + id}`,
    },
    // The server replaces a non-null image with the URL of a generated poster.
    image: {},
    summary: `<p>The story of <b>${name}</b>.</p>`,
    updated: 0,
    ...overrides,
  };
}

/** `airsAt` is an ISO time, epoch milliseconds, or null for an undated episode. */
export function buildEpisode(
  id: number,
  airsAt: string | number | null,
  overrides: Record<string, any> = {},
): Record<string, any> {
  const isoTime = airsAt === null ? null : new Date(airsAt).toISOString();
  return {
    id,
    name: `Episode ${id}`,
    season: 1,
    number: id % 100,
    type: overrides.number === null ? "significant_special" : "regular",
    airdate: isoTime?.slice(0, 10) ?? "",
    airtime: isoTime?.slice(11, 16) ?? "",
    airstamp: isoTime && `${isoTime.slice(0, 19)}+00:00`,
    runtime: 42,
    image: null,
    summary: null,
    ...overrides,
  };
}

/** A show with one season. Episode N has the id `showId * 100 + N`. */
export function buildEntry(
  showId: number,
  name: string,
  airTimes: (string | number | null)[],
  showOverrides: Record<string, any> = {},
): CatalogueEntry {
  return {
    show: buildShow(showId, name, showOverrides),
    episodes: airTimes.map((airsAt, index) =>
      buildEpisode(showId * 100 + index + 1, airsAt, { number: index + 1 }),
    ),
  };
}
