import type { EpisodeRecord, ShowRecord } from "@/utils/import/record.model";

/** Returns one record per show, with each watched episode once. */
export function mergeShows(records: ShowRecord[]): ShowRecord[] {
  // Records with both ids go first, to link those that have only one of them.
  const showsWithId = mergeById([
    ...records.filter(hasBothCatalogueIds),
    ...records.filter(
      (record) => hasId(record) && !hasBothCatalogueIds(record),
    ),
  ]);
  const recordsWithoutId = records.filter((record) => !hasId(record));
  return mergeByTitle(showsWithId, recordsWithoutId).map((show) => ({
    ...show,
    watchedEpisodes: deduplicateEpisodes(show.watchedEpisodes),
  }));
}

function mergeById(records: ShowRecord[]): ShowRecord[] {
  const shows = new Set<ShowRecord>();
  const showsByKey = new Map<string, ShowRecord>();
  for (const record of records) {
    const keys = getIdKeys(record);
    const show =
      keys
        .map((key) => showsByKey.get(key))
        .find(
          (candidate) => candidate && !hasTvdbConflict(candidate, record),
        ) ?? createEmptyShow(record);
    addRecord(show, record);
    shows.add(show);
    for (const key of keys) showsByKey.set(key, show);
  }
  return [...shows];
}

/** A record joins a show with an id only if no other has its title and year. */
function mergeByTitle(
  showsWithId: ShowRecord[],
  records: ShowRecord[],
): ShowRecord[] {
  const shows = new Set(showsWithId);
  const showsByKey = new Map<string, ShowRecord | null>();
  for (const show of showsWithId) {
    const key = getTitleKey(show);
    showsByKey.set(key, showsByKey.has(key) ? null : show);
  }
  for (const record of records) {
    const key = getTitleKey(record);
    const show = showsByKey.get(key) ?? createEmptyShow(record);
    addRecord(show, record);
    shows.add(show);
    showsByKey.set(key, show);
  }
  return [...shows];
}

function createEmptyShow(record: ShowRecord): ShowRecord {
  return { ...record, watchedEpisodes: [] };
}

function addRecord(show: ShowRecord, record: ShowRecord): void {
  show.title ??= record.title;
  show.year ??= record.year;
  show.tvdbId ??= record.tvdbId;
  show.imdbId ??= record.imdbId;
  show.hasPlays ||= record.hasPlays;
  for (const episode of record.watchedEpisodes) {
    show.watchedEpisodes.push(episode);
  }
}

/** Keeps the earliest known date. Episodes without a number are all kept. */
function deduplicateEpisodes(episodes: EpisodeRecord[]): EpisodeRecord[] {
  const episodesByKey = new Map<string, EpisodeRecord>();
  episodes.forEach((episode, index) => {
    const { season, number, watchedAt } = episode;
    const key =
      season === null || number === null
        ? `index:${index}`
        : `${season}x${number}`;
    const previous = episodesByKey.get(key);
    if (
      !previous ||
      (watchedAt ?? Infinity) < (previous.watchedAt ?? Infinity)
    ) {
      episodesByKey.set(key, episode);
    }
  });
  return [...episodesByKey.values()];
}

function getIdKeys({ tvdbId, imdbId, sourceKey }: ShowRecord): string[] {
  const tvdbKey = tvdbId === null ? null : `tvdb:${tvdbId}`;
  return [tvdbKey, imdbId, sourceKey].filter((key) => key !== null);
}

function getTitleKey({ title, year }: ShowRecord): string {
  return `${year}:${title?.toLowerCase()}`;
}

function hasId(record: ShowRecord): boolean {
  return (record.tvdbId ?? record.imdbId ?? record.sourceKey) !== null;
}

function hasBothCatalogueIds(record: ShowRecord): boolean {
  return record.tvdbId !== null && record.imdbId !== null;
}

/** TVDB lists some revivals as separate shows that share one IMDb id. */
function hasTvdbConflict(first: ShowRecord, second: ShowRecord): boolean {
  return (
    first.tvdbId !== null &&
    second.tvdbId !== null &&
    first.tvdbId !== second.tvdbId
  );
}
