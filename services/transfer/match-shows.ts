import PQueue from "p-queue";

import { MAX_CONCURRENT_REQUESTS } from "@/constants/limits";
import {
  type Catalogue,
  type CatalogueShow,
  type ImportedShow,
  type ImportEntry,
  ImportError,
  type TaskControl,
} from "@/model";
import { describeImportedShow, findCertainMatch } from "@/utils";

type Match = Pick<ImportEntry, "show" | "candidates">;

/** Resolves to null when cancelled. */
type ShowMatcher = (
  importedShows: ImportedShow[],
  starredShows: CatalogueShow[],
  control: TaskControl,
) => Promise<ImportEntry[] | null>;

async function requestMatch(
  catalogue: Catalogue,
  imported: ImportedShow,
): Promise<Match> {
  const { tvdbId, imdbId, title } = imported;
  const show =
    (tvdbId ? await catalogue.lookupShow({ thetvdb: tvdbId }) : null) ??
    (imdbId ? await catalogue.lookupShow({ imdb: imdbId }) : null);
  if (show || !title) return { show, candidates: [] };

  const candidates = await catalogue.searchShows(title, "background");
  return { show: findCertainMatch(imported, candidates), candidates };
}

export function createShowMatcher(catalogue: Catalogue): ShowMatcher {
  // Lets a cancelled or failed run continue without repeating its requests.
  const matchCache = new Map<string, Match>();

  async function getCachedMatch(imported: ImportedShow): Promise<Match> {
    const key = JSON.stringify([
      imported.tvdbId,
      imported.imdbId,
      imported.title,
      imported.year,
    ]);
    const match =
      matchCache.get(key) ?? (await requestMatch(catalogue, imported));
    matchCache.set(key, match);
    return match;
  }

  return async (importedShows, starredShows, { signal, onProgress }) => {
    const starredByExternalId = new Map<
      number | string | null,
      CatalogueShow
    >();
    for (const show of starredShows)
      starredByExternalId.set(show.tvdbId, show).set(show.imdbId, show);
    starredByExternalId.delete(null);
    const entries: ImportEntry[] = [];

    async function addEntry(
      imported: ImportedShow,
      index: number,
    ): Promise<void> {
      if (signal.aborted) return;
      const starred =
        starredByExternalId.get(imported.tvdbId) ??
        starredByExternalId.get(imported.imdbId);
      const match = starred
        ? { show: starred, candidates: [] }
        : await getCachedMatch(imported);
      const { watchedEpisodes } = imported;
      entries.push({
        ...match,
        index,
        label: describeImportedShow(imported),
        watchedCount: watchedEpisodes.length,
        content: { kind: "history", watchedEpisodes },
      });
      onProgress({
        completedCount: entries.length,
        totalCount: importedShows.length,
      });
    }

    const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
    try {
      await queue.addAll(
        importedShows.map((imported, index) => () => addEntry(imported, index)),
      );
    } catch {
      queue.clear();
      if (signal.aborted) return null;
      throw new ImportError(
        "Couldn't reach TVmaze to look up the shows in this file. Check your connection, then try again.",
      );
    }
    return signal.aborted
      ? null
      : entries.sort((left, right) => left.index - right.index);
  };
}
