import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PendingDetail } from "@/components/shared/pending-detail";
import { StarButton } from "@/components/shared/star-button";
import { ShowDetail } from "@/components/show-detail/show-detail";
import { ScreenCard } from "@/components/ui/screen-card";
import { useShowView } from "@/hooks/library/use-detail";
import { goBack, parseRouteId } from "@/hooks/navigation";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

export default function ShowScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useShowView(parseRouteId(id));

  if (result.status !== "ready") {
    return (
      <ScreenCard onBack={goBack}>
        <PendingDetail subject="show" load={result} />
      </ScreenCard>
    );
  }

  const { show, starredShow } = result.data;
  return (
    <ScreenCard
      onBack={goBack}
      actions={
        <StarButton hasText show={show} isStarred={starredShow !== null} />
      }
    >
      <ShowDetail key={show.id} view={result.data} />
    </ScreenCard>
  );
}
