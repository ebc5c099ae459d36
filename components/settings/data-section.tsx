import { router } from "expo-router";
import type { ReactElement } from "react";

import { SyncBanner } from "@/components/shared/sync-banner";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { useRefreshActions, useRefreshProgress } from "@/hooks/use-refresh";
import { useSetting } from "@/hooks/use-settings";
import { useTimeContext } from "@/hooks/use-time-context";
import type { TaskProgress, TimeContext, Timestamp } from "@/model";
import { formatDateTime, formatInlineDate } from "@/utils";

function describeRefresh(
  progress: TaskProgress | null,
  lastRefreshAt: Timestamp | null,
  context: TimeContext,
): string {
  if (progress)
    return progress.totalCount > 0
      ? `Refreshing ${progress.completedCount} of ${progress.totalCount}`
      : "Refreshing";
  return lastRefreshAt
    ? `Last refreshed ${formatDateTime(lastRefreshAt, context, formatInlineDate)}`
    : "Not refreshed yet";
}

export function DataSection(): ReactElement {
  const progress = useRefreshProgress();
  const detail = describeRefresh(
    progress,
    useSetting("lastRefreshAt"),
    useTimeContext(),
  );
  const { refreshAll } = useRefreshActions();

  return (
    <Section title="Data">
      <OutlinedGroup>
        <TextRow
          title="Refresh data now"
          detail={detail}
          glyph="refresh"
          trailing={progress && <Spinner label="Refreshing" />}
          onPress={refreshAll}
        >
          {progress && (
            <ProgressBar
              value={progress.completedCount}
              total={progress.totalCount}
            />
          )}
        </TextRow>
        <TextRow
          title="Backup and import"
          glyph="forward"
          onPress={() => router.navigate("/backup")}
        />
      </OutlinedGroup>
      <SyncBanner />
    </Section>
  );
}
