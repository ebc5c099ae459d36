import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EpisodeDetail } from "@/components/episode-detail/episode-detail";
import { PendingDetail } from "@/components/shared/pending-detail";
import { ScreenCard } from "@/components/ui/screen-card";
import { useEpisodeView } from "@/hooks/library/use-detail";
import { goBack, parseRouteId } from "@/hooks/navigation";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

export default function EpisodeScreen(): ReactElement {
  const { id, show } = useLocalSearchParams<{ id: string; show?: string }>();
  const result = useEpisodeView(parseRouteId(id), parseRouteId(show));

  return (
    <ScreenCard onBack={goBack}>
      {result.status === "ready" ? (
        <EpisodeDetail key={result.data.episode.id} view={result.data} />
      ) : (
        <PendingDetail subject="episode" load={result} />
      )}
    </ScreenCard>
  );
}
