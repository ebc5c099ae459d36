import { type ReactElement, useState } from "react";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { PillButton } from "@/components/ui/pill-button";
import { useSettingsActions } from "@/hooks/use-settings";

export function DeleteDataButton(): ReactElement {
  const { deleteAllData } = useSettingsActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function onAnswer(isConfirmed: boolean): void {
    setIsConfirming(false);
    if (isConfirmed) void deleteAllData();
  }

  return (
    <>
      <PillButton
        label="Delete all data"
        tone="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete all data?"
          message="This removes every show, watched mark, alert and setting from this device, and can't be undone. A subscription is not affected."
          confirmLabel="Delete"
          onAnswer={onAnswer}
        />
      )}
    </>
  );
}
