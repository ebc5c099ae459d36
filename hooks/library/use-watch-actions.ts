import { create } from "zustand";

import { playLightHaptic, reportFailure, showToast } from "@/hooks/feedback";
import { useServices } from "@/hooks/root/use-services";
import type { EpisodeItem, EpisodeSelection, WatchMark } from "@/model";
import { formatCode, formatCount } from "@/utils";

/** Optimistic watched states by episode id, held until the lists have been read again. */
export const usePendingMarks = create<Record<number, boolean | undefined>>(
  () => ({}),
);

function clearPendingMark(episodeId: number, isWatched: boolean): void {
  const { [episodeId]: pendingValue, ...otherMarks } =
    usePendingMarks.getState();
  if (pendingValue === isWatched) usePendingMarks.setState(otherMarks, true);
}

export function useIsWatched({ id, isWatched }: EpisodeItem): boolean {
  return usePendingMarks((pendingMarks) => pendingMarks[id] ?? isWatched);
}

const DOUBLE_TAP_INTERVAL_MS = 300;

let lastUndoBatch = { tappedAt: -Infinity, marks: [] as WatchMark[] };

/**
 * Returns the marks that share this tap's Undo. The next episode replaces a
 * ticked one under the finger, so a double tap marks two, and Undo must revert both.
 */
function joinUndoBatch(): WatchMark[] {
  const tappedAt = performance.now();
  const isDoubleTap =
    tappedAt - lastUndoBatch.tappedAt < DOUBLE_TAP_INTERVAL_MS;
  lastUndoBatch = { tappedAt, marks: isDoubleTap ? lastUndoBatch.marks : [] };
  return lastUndoBatch.marks;
}

type WatchActions = {
  setEpisodeWatched(
    episode: EpisodeItem,
    isWatched: boolean,
    options?: { offersUndo: boolean },
  ): Promise<void>;
  /** Always offers Undo. */
  setSelectionWatched(
    selection: EpisodeSelection,
    isWatched: boolean,
  ): Promise<void>;
  markWatchedUpTo(episode: EpisodeItem): Promise<void>;
};

export function useWatchActions(): WatchActions {
  const { watch } = useServices();

  function writeMarks(
    selection: EpisodeSelection,
    isWatched: boolean,
  ): Promise<WatchMark[]> {
    playLightHaptic();
    return isWatched
      ? watch.markWatched(selection)
      : watch.markUnwatched(selection);
  }

  function offerUndo(
    marks: WatchMark[],
    isWatched: boolean,
    episode?: EpisodeItem,
  ): void {
    const stateText = isWatched ? "watched" : "unwatched";
    if (marks.length === 0) return showToast(`Already ${stateText}`);
    const subject =
      episode && marks.length === 1
        ? formatCode(episode)
        : formatCount(marks.length, "episode");
    showToast(`${subject} marked ${stateText}`, {
      label: "Undo",
      onPress: () =>
        reportFailure(
          isWatched ? watch.removeMarks(marks) : watch.restoreMarks(marks),
        ),
    });
  }

  function setSelectionWatched(
    selection: EpisodeSelection,
    isWatched: boolean,
  ): Promise<void> {
    return reportFailure(
      writeMarks(selection, isWatched).then((marks) =>
        offerUndo(marks, isWatched),
      ),
    );
  }

  async function writeEpisodeMark(
    episode: EpisodeItem,
    isWatched: boolean,
    offersUndo?: boolean,
  ): Promise<void> {
    const undoBatch = offersUndo && isWatched ? joinUndoBatch() : [];
    const marks = await writeMarks(
      { kind: "episode", episodeId: episode.id },
      isWatched,
    );
    undoBatch.push(...marks);
    if (offersUndo) offerUndo(undoBatch, isWatched, episode);
  }

  return {
    async setEpisodeWatched(episode, isWatched, options) {
      usePendingMarks.setState({ [episode.id]: isWatched });
      await reportFailure(
        writeEpisodeMark(episode, isWatched, options?.offersUndo),
      );
      clearPendingMark(episode.id, isWatched);
    },
    setSelectionWatched,
    markWatchedUpTo: ({ id, showId }) =>
      setSelectionWatched({ kind: "upToEpisode", showId, episodeId: id }, true),
  };
}
