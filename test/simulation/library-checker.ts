import type { TvmazeEpisode } from "@/test/catalogue/builders";

import { type KnownShow, type KnownState, listAirings } from "./reference-plan";
import type { Reporter } from "./report";

/** Follows the episode lists that the app receives, and checks its marks against them. */
export function createLibraryChecker(state: KnownState, reporter: Reporter) {
  /** Marks of episodes removed permanently. The app may move one to a similar episode. */
  let orphanedMarkCount = 0;

  /** Uses the editor's `originalId`, which the app's client discards. */
  function moveMarks(show: KnownShow, episodes: TvmazeEpisode[], now: number) {
    for (const { id, airdate } of show.episodes) {
      const isKept = episodes.some((episode) => episode.id === id);
      if (isKept || !state.markedIds.delete(id)) continue;
      const replacement = episodes.find(
        (episode) =>
          episode.originalId === id &&
          episode.airdate === airdate &&
          Date.parse(episode.airstamp) <= now,
      );
      if (replacement) state.markedIds.add(replacement.id);
      else orphanedMarkCount += 1;
      reporter.countEvent(replacement ? "transferMark" : "orphanMark");
    }
  }

  function hasDate(show: KnownShow, now: number) {
    return listAirings(state, show).some(({ airsAt }) => airsAt > now);
  }

  return {
    recordEpisodeList(showId: number, episodes: TvmazeEpisode[], now: number) {
      const show = state.shows.get(showId)!;
      const wasDated = hasDate(show, now);
      moveMarks(show, episodes, now);
      show.episodes = episodes;
      if (!wasDated && hasDate(show, now)) show.datedAt = now;
    },
    checkMarks(storedIds: Set<number>) {
      const lostIds = [...state.markedIds].filter((id) => !storedIds.has(id));
      const extraIds = [...storedIds].filter((id) => !state.markedIds.has(id));
      if (lostIds.length > 0)
        reporter.reportViolation("lostMark", `episodes ${lostIds}`);
      if (extraIds.length > orphanedMarkCount)
        reporter.reportViolation("extraMark", `episodes ${extraIds}`);
      state.markedIds = storedIds;
      orphanedMarkCount = 0;
    },
  };
}
