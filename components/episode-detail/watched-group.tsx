import type { ReactElement } from "react";

import { OutlinedGroup } from "@/components/ui/outlined-group";
import { TextRow } from "@/components/ui/text-row";
import { ToggleRow } from "@/components/ui/toggle-row";
import { useTimeContext } from "@/hooks/use-time-context";
import { useIsWatched, useWatchActions } from "@/hooks/use-watch-actions";
import type { EpisodeView } from "@/model";
import { canToggleWatched, hasAired } from "@/utils";

function getDisabledReason(
  { episode, starredShow }: EpisodeView,
  now: number,
): string | null {
  if (!starredShow) return "Star the show to keep track";
  return canToggleWatched(episode, now) ? null : "Available once it has aired";
}

export function WatchedGroup({ view }: { view: EpisodeView }): ReactElement {
  const { episode, starredShow } = view;
  const { now } = useTimeContext();
  const isWatched = useIsWatched(episode);
  const { setEpisodeWatched, markWatchedUpTo } = useWatchActions();
  const disabledReason = getDisabledReason(view, now);

  return (
    <OutlinedGroup>
      <ToggleRow
        label="Watched"
        detail={disabledReason}
        isOn={isWatched}
        disabled={disabledReason !== null}
        onChange={(isOn) => setEpisodeWatched(episode, isOn)}
      />
      {starredShow && hasAired(episode, now) && (
        <TextRow
          title="Watched up to here"
          titleColor="tint"
          onPress={() => markWatchedUpTo(episode)}
        />
      )}
    </OutlinedGroup>
  );
}
