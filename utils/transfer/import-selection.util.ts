import type { ImportEntry } from "@/model";

/**
 * Keeps the matched entries that fit, in order. A show that is already starred,
 * or that an earlier entry adds, takes none of the `freeSlotCount` slots.
 */
export function fitEntriesToLimit(
  entries: ImportEntry[],
  starredIds: number[],
  freeSlotCount: number,
): ImportEntry[] {
  const includedIds = new Set(starredIds);
  const maxShowCount = includedIds.size + freeSlotCount;
  return entries.filter(({ show }) => {
    if (show && includedIds.size < maxShowCount) includedIds.add(show.id);
    return show !== null && includedIds.has(show.id);
  });
}
