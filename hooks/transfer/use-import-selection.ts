import { useState } from "react";

import { showToast } from "@/hooks/feedback";
import { useShowCount, useStarredIds } from "@/hooks/library/use-library";
import { openPaywall } from "@/hooks/subscription/use-paywall";
import { useEntitlement } from "@/hooks/subscription/use-subscription";
import { useAppConfig } from "@/hooks/use-settings";
import type { CatalogueShow, ImportEntry, ImportPlan } from "@/model";
import { fitEntriesToLimit } from "@/utils";

export type ImportSelection = {
  entries: ImportEntry[];
  selectedEntries: ImportEntry[];
  /** Null when every matched show fits within the star limit. */
  freeSlotCount: number | null;
  toggleEntry(entry: ImportEntry): void;
  chooseMatch(entry: ImportEntry, show: CatalogueShow | null): void;
  upgradeAndSelectAll(): void;
};

/** Null until the library has been read. */
export function useImportSelection(plan: ImportPlan): ImportSelection | null {
  const [entries, setEntries] = useState(plan.entries);
  // Null means every entry that fits.
  const [chosenIndexes, setChosenIndexes] = useState<Set<number> | null>(null);
  const starredIds = useStarredIds(
    entries.flatMap(({ show }) => show?.id ?? []),
  );
  const showCount = useShowCount();
  const { freeShowLimit } = useAppConfig();
  const { isUnlimited } = useEntitlement();
  if (starredIds === undefined || showCount === undefined) return null;

  const freeSlotCount = isUnlimited
    ? Infinity
    : Math.max(0, freeShowLimit - showCount);
  const fitToLimit = (candidates: ImportEntry[]): ImportEntry[] =>
    fitEntriesToLimit(candidates, starredIds, freeSlotCount);
  const matchedEntries = entries.filter(({ show }) => show !== null);
  const selectedEntries = fitToLimit(
    matchedEntries.filter(({ index }) => chosenIndexes?.has(index) ?? true),
  );
  const selectedIndexes = selectedEntries.map(({ index }) => index);

  function upgradeAndSelectAll(): void {
    openPaywall({
      purpose: "import every show",
      resumeAction: () => setChosenIndexes(null),
    });
  }

  return {
    entries,
    selectedEntries,
    freeSlotCount:
      fitToLimit(matchedEntries).length < matchedEntries.length
        ? freeSlotCount
        : null,
    upgradeAndSelectAll,
    toggleEntry(entry) {
      if (selectedIndexes.includes(entry.index)) {
        setChosenIndexes(
          new Set(selectedIndexes.filter((index) => index !== entry.index)),
        );
      } else if (fitToLimit([...selectedEntries, entry]).includes(entry)) {
        setChosenIndexes(new Set([...selectedIndexes, entry.index]));
      } else {
        showToast("No room left on the free plan", {
          label: "Upgrade",
          onPress: upgradeAndSelectAll,
        });
      }
    },
    chooseMatch(entry, show) {
      setEntries(
        entries.map((other) =>
          other.index === entry.index ? { ...other, show } : other,
        ),
      );
      if (chosenIndexes)
        setChosenIndexes(new Set([...chosenIndexes, entry.index]));
    },
  };
}
