import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/hooks/root/use-services";
import type {
  DatedEpisode,
  ShowFilter,
  ShowItem,
  Statistics,
  UpNextItem,
} from "@/model";

import {
  LIBRARY_KEY,
  type PagedList,
  useLibraryQuery,
  usePagedQuery,
} from "./use-library-query";

const PAGE_SIZE = 30;

export function useUpcomingEpisodes(): PagedList<DatedEpisode> {
  return usePagedQuery(
    ["upcoming"],
    PAGE_SIZE,
    useServices().library.listUpcoming,
  );
}

export function useUpNext(): PagedList<UpNextItem> {
  return usePagedQuery(["upNext"], PAGE_SIZE, useServices().library.listUpNext);
}

export function useShows(filter: ShowFilter): PagedList<ShowItem> {
  const { library } = useServices();
  return usePagedQuery(["shows", filter], PAGE_SIZE, (limit) =>
    library.listShows(filter, limit),
  );
}

export function useShowCount(): number | undefined {
  return useLibraryQuery(["showCount"], useServices().library.countShows);
}

export function useStarredIds(showIds: number[]): number[] | undefined {
  const { library } = useServices();
  return useLibraryQuery(["starredIds", showIds], () =>
    library.filterStarredIds(showIds),
  );
}

export function useStatistics(): Statistics | undefined {
  return useLibraryQuery(["statistics"], useServices().library.getStatistics);
}

/** Unlike a screen's data, a count that cannot be read must not take the tabs down. */
export function useToWatchCount(): number | undefined {
  const { library } = useServices();
  return useQuery({
    queryKey: [LIBRARY_KEY, "toWatchCount"],
    queryFn: library.countToWatch,
  }).data;
}
