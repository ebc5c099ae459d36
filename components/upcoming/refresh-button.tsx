import type { ReactElement } from "react";

import { RoundButton } from "@/components/ui/buttons/round-button";
import { useRefreshActions, useRefreshProgress } from "@/hooks/use-refresh";

export function RefreshButton(): ReactElement {
  const isRefreshing = useRefreshProgress() !== null;
  const { refreshChanged } = useRefreshActions();
  return (
    <RoundButton
      glyph="refresh"
      label="Refresh"
      disabled={isRefreshing}
      onPress={refreshChanged}
    />
  );
}
