import type { ReactElement } from "react";

import { ProgressCount } from "@/components/shared/progress-count";
import { Label } from "@/components/ui/label";
import { TextRow } from "@/components/ui/lists/text-row";
import { useWatchActions } from "@/hooks/library/use-watch-actions";
import type { SeasonView } from "@/model";
import { describeProgress, formatCount, isComplete } from "@/utils";

type SeasonHeaderProps = {
  season: SeasonView;
  isStarred: boolean;
  onToggle(): void;
};

export function SeasonHeader({
  season,
  isStarred,
  onToggle,
}: SeasonHeaderProps): ReactElement {
  const title = `Season ${season.season}`;
  const isOpen = season.episodes !== null;
  const hasProgress = isStarred && season.airedCount > 0;
  const size = formatCount(season.episodeCount, "episode");
  return (
    <TextRow
      isStrong
      title={title}
      aside={
        hasProgress ? (
          <ProgressCount progress={season} />
        ) : (
          <Label variant="detail" color="secondaryText">
            {size}
          </Label>
        )
      }
      glyph={isOpen ? "collapse" : "expand"}
      aria-label={`${title}, ${hasProgress ? describeProgress(season) : size}`}
      aria-expanded={isOpen}
      onPress={onToggle}
    />
  );
}

export function MarkSeasonRow({
  showId,
  season,
}: {
  showId: number;
  season: SeasonView;
}): ReactElement {
  const { setSelectionWatched } = useWatchActions();
  const shouldMarkWatched = !isComplete(season);
  return (
    <TextRow
      title={`Mark season ${season.season} ${shouldMarkWatched ? "watched" : "unwatched"}`}
      titleColor="tint"
      onPress={() =>
        setSelectionWatched(
          { kind: "season", showId, season: season.season },
          shouldMarkWatched,
        )
      }
    />
  );
}
