import { type ReactElement, useState } from "react";

import { EpisodeTick } from "@/components/shared/episode-tick";
import { RoundButton } from "@/components/ui/buttons/round-button";
import { TextRow } from "@/components/ui/lists/text-row";
import { ChoiceSheet } from "@/components/ui/overlays/choice-sheet";
import { useEpisodeLabels } from "@/hooks/library/use-episode-labels";
import { useWatchActions } from "@/hooks/library/use-watch-actions";
import { openEpisode } from "@/hooks/navigation";
import { useTimeContext } from "@/hooks/use-time-context";
import type { EpisodeItem } from "@/model";
import { formatCode, formatSpokenCode, hasAired } from "@/utils";

type EpisodeRowProps = {
  episode: EpisodeItem;
  showName: string;
  isStarred: boolean;
};

export function EpisodeRow({
  episode,
  showName,
  isStarred,
}: EpisodeRowProps): ReactElement {
  const { heading, airTime, spoken } = useEpisodeLabels(episode);
  const { now } = useTimeContext();
  return (
    <TextRow
      testID="episode-row"
      title={heading}
      detail={airTime}
      aria-label={spoken}
      control={
        isStarred && (
          <>
            {hasAired(episode, now) && <EpisodeMenu episode={episode} />}
            <EpisodeTick episode={episode} showName={showName} />
          </>
        )
      }
      onPress={() =>
        openEpisode(episode.id, isStarred ? undefined : episode.showId)
      }
    />
  );
}

function EpisodeMenu({ episode }: { episode: EpisodeItem }): ReactElement {
  const { markWatchedUpTo } = useWatchActions();
  // Holds the episode itself, since this row can be recycled while its menu is open.
  const [menuEpisode, setMenuEpisode] = useState<EpisodeItem | null>(null);
  return (
    <>
      <RoundButton
        glyph="more"
        tone="plain"
        label={`Menu for ${formatSpokenCode(episode)}`}
        onPress={() => setMenuEpisode(episode)}
      />
      {menuEpisode && (
        <ChoiceSheet
          title={formatCode(menuEpisode)}
          choices={[
            {
              title: "Watched up to here",
              detail: "Marks this episode and every earlier one",
              onSelect: () => markWatchedUpTo(menuEpisode),
            },
            {
              title: "Open episode",
              onSelect: () => openEpisode(menuEpisode.id),
            },
          ]}
          onClose={() => setMenuEpisode(null)}
        />
      )}
    </>
  );
}
