import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { HOUR_MS, MINUTE_MS } from "@/constants/durations";
import { MIN_SEARCH_LENGTH, SEARCH_DEBOUNCE_MS } from "@/constants/limits";
import { useServices } from "@/hooks/root/use-services";
import {
  type CatalogueShow,
  type EpisodeDetail,
  isCatalogueError,
  type LoadResult,
} from "@/model";
import { buildPreviewEpisodes, getToday } from "@/utils";

import { useIsOnline } from "./use-refresh";
import { useSetting } from "./use-settings";
import { useTimeContext } from "./use-time-context";

function convertQuery<Data>(
  { data, error, refetch }: UseQueryResult<Data>,
  isOnline: boolean,
): LoadResult<Data> {
  if (data !== undefined) return { status: "ready", data };
  if (!isOnline) return { status: "offline" };
  if (isCatalogueError(error, "notFound")) return { status: "notFound" };
  return error
    ? { status: "failed", retryLoad: () => void refetch() }
    : { status: "loading" };
}

/** Null while `text` is too short to search for. */
export function useShowSearch(
  text: string,
): LoadResult<CatalogueShow[]> | null {
  const { discovery } = useServices();
  const isOnline = useIsOnline();
  const [searchText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const query = useQuery({
    queryKey: ["search", searchText],
    queryFn: () => discovery.searchShows(searchText),
    enabled: isOnline && searchText.length >= MIN_SEARCH_LENGTH,
    staleTime: MINUTE_MS,
  });

  if (!isOnline) return { status: "offline" };
  return text.trim().length < MIN_SEARCH_LENGTH
    ? null
    : convertQuery(query, isOnline);
}

export function useShowsOnToday(): LoadResult<CatalogueShow[]> {
  const { discovery } = useServices();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: ["onToday", getToday(useTimeContext())],
    queryFn: discovery.listShowsOnToday,
    enabled: isOnline,
    staleTime: HOUR_MS,
    gcTime: HOUR_MS,
  });
  return convertQuery(query, isOnline);
}

type ShowPreview = { show: CatalogueShow; episodes: EpisodeDetail[] };

/** Reads a show that is not starred from the catalogue. */
export function useShowPreview(
  showId: number,
  isEnabled: boolean,
): LoadResult<ShowPreview> {
  const { discovery } = useServices();
  const isOnline = useIsOnline();
  const hidesSpecials = useSetting("hidesSpecials");
  const query = useQuery({
    queryKey: ["showPreview", showId],
    queryFn: () => discovery.fetchShowPreview(showId),
    select: ({ show, episodes }) => ({
      show,
      episodes: buildPreviewEpisodes(showId, episodes, hidesSpecials),
    }),
    enabled: isOnline && isEnabled && showId > 0,
    staleTime: HOUR_MS,
  });
  return showId > 0 ? convertQuery(query, isOnline) : { status: "notFound" };
}
