import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useHasRefreshFailed, useIsOnline } from "@/hooks/use-refresh";
import { useSetting } from "@/hooks/use-settings";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatDateTime, formatInlineDate } from "@/utils";

export function SyncBanner(): ReactNode {
  const isOnline = useIsOnline();
  const hasRefreshFailed = useHasRefreshFailed();
  const lastRefreshAt = useSetting("lastRefreshAt");
  const timeContext = useTimeContext();

  if (!isOnline) {
    const age = lastRefreshAt
      ? `last updated ${formatDateTime(lastRefreshAt, timeContext, formatInlineDate)}`
      : "not updated yet";
    return <Banner glyph="offline" text={`Offline – ${age}`} />;
  }
  return (
    hasRefreshFailed && (
      <Banner isError text="Couldn't update – showing saved data" />
    )
  );
}
