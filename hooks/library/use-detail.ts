import { useServices } from "@/hooks/root/use-services";
import { useShowPreview } from "@/hooks/use-discovery";
import { useTimeContext } from "@/hooks/use-time-context";
import type { EpisodeView, LoadResult, ShowView } from "@/model";
import { buildPreviewOutline } from "@/utils";

import { useLibraryQuery } from "./use-library-query";

export function useShowView(showId: number): LoadResult<ShowView> {
  const { library } = useServices();
  const { now } = useTimeContext();
  const stored = useLibraryQuery(["show", showId], () =>
    library.findShowDetail(showId),
  );
  const preview = useShowPreview(showId, stored === null);

  if (stored === undefined) return { status: "loading" };
  if (stored)
    return {
      status: "ready",
      data: { ...stored, starredShow: stored.show, previewEpisodes: [] },
    };
  if (preview.status !== "ready") return preview;

  const { show, episodes } = preview.data;
  const outline = buildPreviewOutline(episodes, now);
  return {
    status: "ready",
    data: { show, starredShow: null, outline, previewEpisodes: episodes },
  };
}

export function useEpisodeView(
  episodeId: number,
  previewShowId: number,
): LoadResult<EpisodeView> {
  const { library } = useServices();
  const stored = useLibraryQuery(["episode", episodeId], () =>
    library.findEpisodeDetail(episodeId),
  );
  const preview = useShowPreview(previewShowId, stored === null);

  if (stored === undefined) return { status: "loading" };
  if (stored)
    return { status: "ready", data: { ...stored, starredShow: stored.show } };
  if (preview.status !== "ready") return preview;

  const episode = preview.data.episodes.find(({ id }) => id === episodeId);
  return episode
    ? {
        status: "ready",
        data: { show: preview.data.show, starredShow: null, episode },
      }
    : { status: "notFound" };
}
