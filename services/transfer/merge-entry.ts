import { findShow } from "@/database/show.table";
import type {
  CatalogueEpisode,
  CatalogueShow,
  ImportEntry,
  ImportEntryResult,
  SqlConnection,
  Timestamp,
} from "@/model";

import type { ServiceContext } from "../context";
import { saveEpisodes } from "../refresh/save-episodes";
import type { StarService } from "../star.service";
import { mergeBackupShow } from "./merge-backup";
import { mergeWatchHistory } from "./merge-history";

export type MatchedEntry = ImportEntry & { show: CatalogueShow };

/** An entry with everything that merging it needs from the network. */
type LoadedEntry = {
  entry: MatchedEntry;
  fetchedEpisodes: CatalogueEpisode[] | null;
};

/** Makes no request for a show that is already loaded, so that a second run continues the first. */
export async function loadEntry(
  { catalogue, database }: ServiceContext,
  entry: MatchedEntry,
): Promise<LoadedEntry> {
  if (entry.content.kind === "backup") return { entry, fetchedEpisodes: null };
  const stored = await database.runQuery((sql) => findShow(sql, entry.show.id));
  // The catalogue would return 404 for an unlisted show, whose stored episodes can still be marked.
  const fetchedEpisodes =
    stored?.lastFetchedAt || stored?.unlistedAt
      ? null
      : await catalogue.fetchEpisodes(entry.show.id, "background");
  return { entry, fetchedEpisodes };
}

type MergeOptions = {
  stars: StarService;
  appliesPreferences: boolean;
  now: Timestamp;
};

export async function mergeEntry(
  sql: SqlConnection,
  { entry, fetchedEpisodes }: LoadedEntry,
  { stars, appliesPreferences, now }: MergeOptions,
): Promise<ImportEntryResult> {
  const { content } = entry;
  const stored = await findShow(sql, entry.show.id);
  const restoredPreferences =
    content.kind === "backup" ? content.show : undefined;
  const show =
    stored ??
    (await stars.addShowWithinLimit(sql, entry.show, restoredPreferences));
  if (!show) return { entry, outcome: "limitReached" };

  if (fetchedEpisodes) await saveEpisodes(sql, show, fetchedEpisodes, now);
  const counts =
    content.kind === "backup"
      ? await mergeBackupShow(sql, show, content.show, appliesPreferences, now)
      : await mergeWatchHistory(sql, show, content.watchedEpisodes, now);
  return { entry, outcome: "merged", isNewShow: !stored, ...counts };
}
