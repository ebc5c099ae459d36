import type { ReactElement, ReactNode } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { GroupedList } from "@/components/ui/lists/grouped-list";
import { MessageState } from "@/components/ui/message-state";
import { Spinner } from "@/components/ui/spinner";
import { useShowCount, useUpcomingEpisodes } from "@/hooks/library/use-library";
import { openSearch } from "@/hooks/navigation";
import { useRefreshActions, useRefreshProgress } from "@/hooks/use-refresh";
import { useTimeContext } from "@/hooks/use-time-context";
import { groupByListedDay } from "@/utils";

import { UpcomingRow } from "./upcoming-row";

export function UpcomingList(): ReactElement {
  const { items: episodes, loadMore } = useUpcomingEpisodes();
  const { refreshChanged } = useRefreshActions();
  const timeContext = useTimeContext();

  if (!episodes) return <Spinner isLarge label="Loading episodes" />;
  if (episodes.length === 0) return <EmptyUpcoming />;
  return (
    <GroupedList
      groups={groupByListedDay(episodes, timeContext)}
      renderItem={(episode) => <UpcomingRow episode={episode} />}
      onEndReached={loadMore}
      onRefresh={refreshChanged}
    />
  );
}

function EmptyUpcoming(): ReactNode {
  const showCount = useShowCount();
  const isRefreshing = useRefreshProgress() !== null;
  const { refreshChanged } = useRefreshActions();
  if (showCount === undefined) return null;

  const detail =
    showCount > 0
      ? "None of your shows has a date yet. They appear here as soon as one does."
      : "Cuelight lists them in your local time and alerts you before they air.";
  return (
    <MessageState
      glyph="calendar"
      title="Star a show to see upcoming episodes"
      detail={detail}
    >
      <PillButton
        label="Search"
        glyph="search"
        tone="filled"
        onPress={openSearch}
      />
      {showCount > 0 && (
        <PillButton
          label="Check for dates"
          disabled={isRefreshing}
          onPress={refreshChanged}
        />
      )}
    </MessageState>
  );
}
