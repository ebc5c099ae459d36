import { create } from "zustand";

import type { EpisodeItem, EpisodeSelection } from "@/model";
import { formatCode, formatCount } from "@/utils";

import { playLightHaptic, reportFailure, showToast } from "./feedback";
import { useServices } from "./use-services";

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

  async function writeMarks(
    selection: EpisodeSelection,
    isWatched: boolean,
    describeSubject?: (markCount: number) => string,
  ): Promise<void> {
    playLightHaptic();
    const marks = await (isWatched
      ? watch.markWatched(selection)
      : watch.markUnwatched(selection));
    if (!describeSubject) return;
    if (marks.length === 0)
      return showToast(isWatched ? "Already watched" : "Already unwatched");
    showToast(
      `${describeSubject(marks.length)} marked ${isWatched ? "watched" : "unwatched"}`,
      {
        label: "Undo",
        onPress: () =>
          reportFailure(
            isWatched ? watch.removeMarks(marks) : watch.restoreMarks(marks),
          ),
      },
    );
  }

  function setSelectionWatched(
    selection: EpisodeSelection,
    isWatched: boolean,
  ): Promise<void> {
    return reportFailure(
      writeMarks(selection, isWatched, (markCount) =>
        formatCount(markCount, "episode"),
      ),
    );
  }

  return {
    async setEpisodeWatched(episode, isWatched, options) {
      usePendingMarks.setState({ [episode.id]: isWatched });
      const describeSubject = options?.offersUndo
        ? () => formatCode(episode)
        : undefined;
      await reportFailure(
        writeMarks(
          { kind: "episode", episodeId: episode.id },
          isWatched,
          describeSubject,
        ),
      );
      clearPendingMark(episode.id, isWatched);
    },
    setSelectionWatched,
    markWatchedUpTo: ({ id, showId }) =>
      setSelectionWatched({ kind: "upToEpisode", showId, episodeId: id }, true),
  };
}
