import { useKeepAwake } from "expo-keep-awake";
import { type ReactElement, useState } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { MessageState } from "@/components/ui/message-state";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Spinner } from "@/components/ui/spinner";
import type { TaskProgress } from "@/model";
import { formatCount, formatNumber } from "@/utils";

type ImportProgressProps = {
  title: string;
  progress: TaskProgress | null;
  onCancel(): void;
};

export function ImportProgress({
  title,
  progress,
  onCancel,
}: ImportProgressProps): ReactElement {
  // An import can take minutes, and a locked phone would suspend it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [isCancelling, setIsCancelling] = useState(false);
  const count = progress
    ? `${formatNumber(progress.completedCount)} of ${formatCount(progress.totalCount, "show")}. `
    : "";

  function onPressCancel(): void {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <MessageState
      glyph="import"
      title={title}
      detail={`${count}If you stop, import the same file again to carry on.`}
    >
      {progress ? (
        <ProgressBar
          value={progress.completedCount}
          total={progress.totalCount}
        />
      ) : (
        <Spinner label={title} />
      )}
      <PillButton
        label={isCancelling ? "Stopping" : "Cancel import"}
        disabled={isCancelling}
        onPress={onPressCancel}
      />
    </MessageState>
  );
}
