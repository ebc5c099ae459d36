import type { ReactElement } from "react";

import { ProgressCount } from "@/components/shared/progress-count";
import { ShowMarker } from "@/components/shared/show-marker";
import { TextRow } from "@/components/ui/lists/text-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SHOW_COLORS } from "@/constants/palette";
import { openShow } from "@/hooks/navigation";
import { useTimeContext } from "@/hooks/use-time-context";
import type { ShowItem } from "@/model";
import { describeProgress, describeShowSchedule } from "@/utils";

export function ShowRow({ show }: { show: ShowItem }): ReactElement {
  const schedule = describeShowSchedule(show, useTimeContext());
  const hasProgress = show.airedCount > 0;
  const spokenProgress = hasProgress ? `, ${describeProgress(show)}` : "";
  return (
    <TextRow
      testID="show-row"
      isStrong
      title={show.showName}
      detail={schedule}
      leading={<ShowMarker show={show} />}
      aside={hasProgress && <ProgressCount progress={show} />}
      aria-label={`${show.showName}, ${schedule}${spokenProgress}`}
      onPress={() => openShow(show.showId)}
    >
      {hasProgress && (
        <ProgressBar
          value={show.watchedCount}
          total={show.airedCount}
          color={SHOW_COLORS[show.colorIndex].hex}
        />
      )}
    </TextRow>
  );
}
