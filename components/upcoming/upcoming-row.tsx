import type { ReactElement } from "react";

import { Countdown } from "@/components/shared/countdown";
import { ShowMarker } from "@/components/shared/show-marker";
import { Label } from "@/components/ui/label";
import { TextRow } from "@/components/ui/text-row";
import { openEpisode } from "@/hooks/navigation";
import { useEpisodeLabels } from "@/hooks/use-episode-labels";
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
