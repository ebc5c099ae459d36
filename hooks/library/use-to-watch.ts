import { useState } from "react";

import { useServices } from "@/hooks/root/use-services";
import type { ToWatchGroup } from "@/model";

import { type PagedList, usePagedQuery } from "./use-library-query";
import { usePendingMarks } from "./use-watch-actions";

const GROUP_PAGE_SIZE = 12;
/** Keeps a daily show from burying the others. */
const INITIAL_EPISODE_LIMIT = 4;
const EPISODE_LIMIT_STEP = 25;

export function useToWatch(): PagedList<ToWatchGroup> & {
  expandGroup(showId: number): void;
} {
  const { library } = useServices();
  const pendingMarks = usePendingMarks();
  const [episodeLimits, setEpisodeLimits] = useState<Record<number, number>>(
    {},
  );
  const getEpisodeLimit = (showId: number): number =>
    episodeLimits[showId] ?? INITIAL_EPISODE_LIMIT;
  const { items, loadMore } = usePagedQuery(
    ["toWatch", episodeLimits],
    GROUP_PAGE_SIZE,
    (limit) => library.listToWatch(limit, getEpisodeLimit),
  );

  function omitPendingMarks(group: ToWatchGroup): ToWatchGroup {
    const episodes = group.episodes.filter(({ id }) => !pendingMarks[id]);
    const pendingCount = group.episodes.length - episodes.length;
    return pendingCount === 0
      ? group
      : {
          ...group,
          episodes,
          unwatchedCount: group.unwatchedCount - pendingCount,
        };
  }

  return {
    items: items
      ?.map(omitPendingMarks)
      .filter(({ unwatchedCount }) => unwatchedCount > 0),
    loadMore,
    expandGroup: (showId) =>
      setEpisodeLimits({
        ...episodeLimits,
        [showId]: getEpisodeLimit(showId) + EPISODE_LIMIT_STEP,
      }),
  };
}
