import { useQueryErrorResetBoundary } from "@tanstack/react-query";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { MessageState } from "@/components/ui/message-state";
import { ScreenCard } from "@/components/ui/screen-card";
import { goBack } from "@/hooks/navigation";

/** Each route exports this as its `ErrorBoundary`, so that navigation outlives the error. */
export function ScreenFailure({ retry }: ErrorBoundaryProps): ReactElement {
  const queryErrors = useQueryErrorResetBoundary();

  function onRetry(): void {
    queryErrors.reset();
    void retry();
  }

  return (
    <ScreenCard onBack={goBack}>
      <MessageState
        glyph="warning"
        title="Something went wrong"
        detail="This screen couldn't be shown. Your shows and ticks are not affected."
      >
        <PillButton label="Try again" tone="filled" onPress={onRetry} />
      </MessageState>
    </ScreenCard>
  );
}
