import type { ReactElement } from "react";

import { Countdown } from "@/components/shared/countdown";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { useEpisodeAlertState } from "@/hooks/use-alerts";
import { useTimeContext } from "@/hooks/use-time-context";
import type { EpisodeView } from "@/model";
import { describeAirTime, describeAlertState, formatRuntime } from "@/utils";

export function AiringGroup({
  view: { episode },
}: {
  view: EpisodeView;
}): ReactElement {
  const timeContext = useTimeContext();
  const alertState = useEpisodeAlertState(episode.id);
  const isDated = episode.airsAt !== null;

  return (
    <OutlinedGroup>
      <TextRow
        title={describeAirTime(episode, timeContext)}
        detail={formatRuntime(episode)}
        aside={isDated && <Countdown airTime={episode} />}
      />
      {isDated && alertState && (
        <TextRow
          {...describeAlertState(alertState, episode, timeContext)}
          glyph={"fireAt" in alertState ? "alert" : "alertOff"}
        />
      )}
    </OutlinedGroup>
  );
}
