import type { SeasonSummary, WatchProgress } from "@/model";

import { sumItems } from "../common/collection.util";
import { formatNumber } from "../common/text.util";

export function isComplete({
  airedCount,
  watchedCount,
}: WatchProgress): boolean {
  return airedCount > 0 && watchedCount === airedCount;
}

/**
 * Returns the first season with unwatched episodes from the user's furthest
 * mark onwards; otherwise the newest season that has started; otherwise the first.
 */
export function findSeasonInProgress(
  seasons: SeasonSummary[],
): number | undefined {
  const furthestIndex = seasons.findLastIndex(
    ({ watchedCount }) => watchedCount > 0,
  );
  const remainingSeasons =
    furthestIndex < 0 ? [] : seasons.slice(furthestIndex);
  const summary =
    remainingSeasons.find(
      ({ airedCount, watchedCount }) => watchedCount < airedCount,
    ) ??
    seasons.findLast(({ airedCount }) => airedCount > 0) ??
    seasons.at(0);
  return summary?.season;
}

export function describeProgress({
  airedCount,
  watchedCount,
}: WatchProgress): string {
  return `${formatNumber(watchedCount)} of ${formatNumber(airedCount)} watched`;
}

export function sumProgress(seasons: WatchProgress[]): WatchProgress {
  return {
    airedCount: sumItems(seasons, ({ airedCount }) => airedCount),
    watchedCount: sumItems(seasons, ({ watchedCount }) => watchedCount),
  };
}
