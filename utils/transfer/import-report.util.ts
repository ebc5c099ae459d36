import type { ImportEntryResult, ImportSkipReason } from "@/model";

import { sumItems } from "../common/collection.util";

/** A show of the file, with the number of its watched episodes that were not imported. */
type OmittedEntry = { id: number; label: string; episodeCount: number };

type ImportReport = {
  addedShowCount: number;
  addedMarkCount: number;
  omittedEpisodeCount: number;
  /** Whether running the import again could add more. */
  isIncomplete: boolean;
  omissions: { title: string; items: OmittedEntry[] }[];
};

const OMISSION_TITLES: Record<ImportEntryResult["outcome"], string> = {
  failed: "Couldn't be loaded or saved",
  cancelled: "Not reached before you stopped",
  limitReached: "Over the free limit",
  notFound: "Not matched on TVmaze",
  merged: "Episodes with no match on TVmaze, such as specials",
  notSelected: "Not selected",
};

const RETRYABLE_OUTCOMES: ImportSkipReason[] = [
  "failed",
  "cancelled",
  "limitReached",
];

function countOmittedEpisodes(result: ImportEntryResult): number {
  return result.outcome === "merged"
    ? result.unmatchedEpisodeCount
    : result.entry.watchedCount;
}

export function buildImportReport(results: ImportEntryResult[]): ImportReport {
  const merged = results.filter((result) => result.outcome === "merged");
  const omitted = results.filter(
    (result) => result.outcome !== "merged" || result.unmatchedEpisodeCount > 0,
  );
  return {
    addedShowCount: merged.filter(({ isNewShow }) => isNewShow).length,
    addedMarkCount: sumItems(merged, ({ addedMarkCount }) => addedMarkCount),
    omittedEpisodeCount: sumItems(omitted, countOmittedEpisodes),
    isIncomplete: RETRYABLE_OUTCOMES.some((reason) =>
      results.some(({ outcome }) => outcome === reason),
    ),
    omissions: Object.entries(OMISSION_TITLES).map(([outcome, title]) => ({
      title,
      items: omitted
        .filter((result) => result.outcome === outcome)
        .map((result) => ({
          id: result.entry.index,
          label: result.entry.label,
          episodeCount: countOmittedEpisodes(result),
        })),
    })),
  };
}
