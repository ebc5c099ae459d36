import type { ReactElement } from "react";

import { TickButton } from "@/components/ui/buttons/tick-button";
import {
  useIsWatched,
  useWatchActions,
} from "@/hooks/library/use-watch-actions";
import { useTimeContext } from "@/hooks/use-time-context";
import type { EpisodeItem } from "@/model";
import { canToggleWatched, formatSpokenCode } from "@/utils";

type EpisodeTickProps = {
  episode: EpisodeItem;
  showName: string;
  offersUndo?: boolean;
};

export function EpisodeTick({
  episode,
  showName,
  offersUndo = false,
}: EpisodeTickProps): ReactElement {
  const { now } = useTimeContext();
  const isWatched = useIsWatched(episode);
  const { setEpisodeWatched } = useWatchActions();
  return (
    <TickButton
      label={`Mark ${showName}, ${formatSpokenCode(episode)} watched`}
      isChecked={isWatched}
      disabled={!canToggleWatched(episode, now)}
      onPress={() => setEpisodeWatched(episode, !isWatched, { offersUndo })}
    />
  );
}
