import type { ReactElement } from "react";

import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { ToggleRow } from "@/components/ui/lists/toggle-row";
import {
  useIsWatched,
  useWatchActions,
} from "@/hooks/library/use-watch-actions";
import { useTimeContext } from "@/hooks/use-time-context";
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
