import { type ReactElement, useState } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { ConfirmDialog } from "@/components/ui/overlays/confirm-dialog";
import { useSettingsActions } from "@/hooks/use-settings";

export function DeleteDataButton(): ReactElement {
  const { deleteAllData } = useSettingsActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  async function onAnswer(isConfirmed: boolean): Promise<void> {
    setIsConfirming(false);
    if (!isConfirmed) return;
    setIsDeleting(true);
    await deleteAllData();
    setIsDeleting(false);
  }

  return (
    <>
      <PillButton
        label={isDeleting ? "Deleting" : "Delete all data"}
        disabled={isDeleting}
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
