import type { ReactElement } from "react";

import { BackupMenu } from "@/components/backup/backup-menu";
import { ImportPreview } from "@/components/backup/import-preview";
import { ImportProgress } from "@/components/backup/import-progress";
import { ImportResult } from "@/components/backup/import-result";
import { ScreenCard } from "@/components/ui/screen-card";
import { goBack } from "@/hooks/navigation";
import { useImport } from "@/hooks/transfer/use-import";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

export default function BackupScreen(): ReactElement {
  const { state, pickFiles, runImport, reviewPlan, cancelStep, resetImport } =
    useImport();

  switch (state.step) {
    case "idle":
      return (
        <ScreenCard title="Backup and import" onBack={goBack}>
          <BackupMenu errorMessage={state.errorMessage} onImport={pickFiles} />
        </ScreenCard>
      );
    case "matching":
    case "merging":
      return (
        <ScreenCard title="Import">
          <ImportProgress
            title={
              state.step === "matching"
                ? "Finding your shows"
                : "Bringing in your shows"
            }
            progress={state.progress}
            onCancel={cancelStep}
          />
        </ScreenCard>
      );
    case "preview":
      return (
        <ScreenCard title="Import preview" onBack={resetImport}>
          <ImportPreview plan={state.plan} onConfirm={runImport} />
        </ScreenCard>
      );
    case "result":
      return (
        <ScreenCard title="Import result" onBack={resetImport}>
          <ImportResult
            results={state.results}
            onContinue={() => reviewPlan(state.plan)}
            onDone={goBack}
          />
        </ScreenCard>
      );
  }
}
