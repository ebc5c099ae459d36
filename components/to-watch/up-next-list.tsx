import type { ReactElement } from "react";

import { EpisodeTick } from "@/components/shared/episode-tick";
import { ShowMarker } from "@/components/shared/show-marker";
import { PillButton } from "@/components/ui/buttons/pill-button";
import { Label } from "@/components/ui/label";
import { GroupedList } from "@/components/ui/lists/grouped-list";
import { TextRow } from "@/components/ui/lists/text-row";
import { MessageState } from "@/components/ui/message-state";
import { Spinner } from "@/components/ui/spinner";
import { useEpisodeLabels } from "@/hooks/library/use-episode-labels";
import { useUpNext } from "@/hooks/library/use-library";
import { openEpisode, openSearch } from "@/hooks/navigation";
import { useRefreshActions } from "@/hooks/use-refresh";
import type { UpNextItem } from "@/model";
import { formatDuration, formatNumber, joinDetails } from "@/utils";

export function UpNextList(): ReactElement {
  const { items: episodes, loadMore } = useUpNext();
  const { refreshChanged } = useRefreshActions();

  if (!episodes) return <Spinner isLarge label="Loading episodes" />;
  if (episodes.length === 0) {
    return (
      <MessageState
        glyph="check"
        title="Nothing left to watch"
        detail="Each show you are behind on appears here with its next episode."
      >
        <PillButton label="Search" glyph="search" onPress={openSearch} />
      </MessageState>
    );
  }
  return (
    <GroupedList
      // Keyed by show, so that a row stays in place when its episode changes.
      groups={[
        { items: episodes.map((episode) => ({ id: episode.showId, episode })) },
      ]}
      renderItem={({ episode }) => <UpNextRow episode={episode} />}
      onEndReached={loadMore}
      onRefresh={refreshChanged}
    />
  );
}

function UpNextRow({ episode }: { episode: UpNextItem }): ReactElement {
  const { heading, spoken } = useEpisodeLabels(episode);
  const { remainingCount, remainingMinutes, showName } = episode;
  const remaining = joinDetails(
    `${formatNumber(remainingCount)} left`,
    remainingMinutes > 0 && formatDuration(remainingMinutes),
  );
  return (
    <TextRow
      testID="up-next-row"
      isStrong
      title={showName}
      detail={heading}
      leading={<ShowMarker show={episode} />}
      control={<EpisodeTick offersUndo episode={episode} showName={showName} />}
      aria-label={`${showName}, ${spoken}, ${remaining}`}
      onPress={() => openEpisode(episode.id)}
    >
      <Label variant="detail">{remaining}</Label>
    </TextRow>
  );
}
