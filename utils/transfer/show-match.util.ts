import type { CatalogueShow, ImportedShow } from "@/model";

import { foldText } from "../common/text.util";

/** Also ignores punctuation, which catalogues spell differently. */
function normalizeTitle(title: string): string {
  return foldText(title)
    .replace(/&/g, "and")
    .replace(/[\s.,:;!?'"()\-–—]/g, "");
}

function hasConflictingId(
  imported: ImportedShow,
  show: CatalogueShow,
): boolean {
  return (["tvdbId", "imdbId"] as const).some(
    (key) =>
      imported[key] !== null &&
      show[key] !== null &&
      imported[key] !== show[key],
  );
}

/**
 * Returns the only candidate with the same title, the same year if the file
 * gives one, and no conflicting id. Anything less is for the user to confirm.
 */
export function findCertainMatch(
  imported: ImportedShow,
  candidates: CatalogueShow[],
): CatalogueShow | null {
  const title = normalizeTitle(imported.title ?? "");
  const matches = candidates.filter(
    (show) =>
      normalizeTitle(show.name) === title &&
      (imported.year === null || imported.year === show.premiereYear) &&
      !hasConflictingId(imported, show),
  );
  return matches.length === 1 ? matches[0] : null;
}

export function describeImportedShow({
  title,
  year,
  tvdbId,
  imdbId,
}: ImportedShow): string {
  if (title) return year ? `${title} (${year})` : title;
  if (tvdbId) return `TVDB show ${tvdbId}`;
  return imdbId
    ? `IMDb title ${imdbId}`
    : "A show with no title, TVDB id or IMDb id";
}
