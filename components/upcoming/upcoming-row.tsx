import type { ReactElement } from "react";

import { Countdown } from "@/components/shared/countdown";
import { ShowMarker } from "@/components/shared/show-marker";
import { Label } from "@/components/ui/label";
import { TextRow } from "@/components/ui/lists/text-row";
import { useEpisodeLabels } from "@/hooks/library/use-episode-labels";
import { openEpisode } from "@/hooks/navigation";
import { useTimeContext } from "@/hooks/use-time-context";
import type { DatedEpisode } from "@/model";
import { formatCountdown } from "@/utils";

export function UpcomingRow({
  episode,
}: {
  episode: DatedEpisode;
}): ReactElement {
  const { heading, airTime, spoken } = useEpisodeLabels(episode);
  const timeContext = useTimeContext();
  return (
    <TextRow
      testID="upcoming-row"
      isStrong
      title={episode.showName}
      detail={heading}
      leading={<ShowMarker show={episode} />}
      aside={<Countdown airTime={episode} />}
      aria-label={`${episode.showName}, ${spoken}, ${formatCountdown(episode, timeContext)}`}
      onPress={() => openEpisode(episode.id)}
    >
      <Label variant="detail">{airTime}</Label>
    </TextRow>
  );
}
