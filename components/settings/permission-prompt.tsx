import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { PillButton } from "@/components/ui/buttons/pill-button";
import { openSystemSettings } from "@/hooks/external-links";
import { useShowCount } from "@/hooks/library/use-library";
import { useAlertActions, useAlertStatus } from "@/hooks/use-alerts";

export function PermissionPrompt(): ReactNode {
  const { permission } = useAlertStatus();
  const { requestPermission } = useAlertActions();
  const showCount = useShowCount() ?? 0;
  // After one refusal, Android can still ask again. Before the first star, nothing has been asked.
  const canAskAgain = permission === "undetermined" && showCount > 0;
  if (permission !== "denied" && !canAskAgain) return null;

  return (
    <Banner glyph="alertOff" text="Notifications are off in system settings">
      {canAskAgain ? (
        <PillButton
          label="Allow notifications"
          tone="filled"
          onPress={requestPermission}
        />
      ) : (
        <PillButton
          label="Open system settings"
          tone="filled"
          onPress={openSystemSettings}
        />
      )}
    </Banner>
  );
}
