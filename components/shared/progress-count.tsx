import type { ReactElement } from "react";

import { Label } from "@/components/ui/label";
import type { WatchProgress } from "@/model";
import { formatNumber, isComplete } from "@/utils";

export function ProgressCount({
  progress,
}: {
  progress: WatchProgress;
}): ReactElement {
  return (
    <Label
      variant="detail"
      color={isComplete(progress) ? "watched" : "secondaryText"}
    >
      {`${formatNumber(progress.watchedCount)} / ${formatNumber(progress.airedCount)}`}
    </Label>
  );
}
