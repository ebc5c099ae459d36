import type { ReactElement, ReactNode } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import {
  GroupedList,
  type ListGroup,
} from "@/components/ui/lists/grouped-list";
import { TextRow } from "@/components/ui/lists/text-row";
import { MessageState } from "@/components/ui/message-state";
import { Spinner } from "@/components/ui/spinner";
import { useUpNext } from "@/hooks/library/use-library";
import { useToWatch } from "@/hooks/library/use-to-watch";
import { useRefreshActions } from "@/hooks/use-refresh";
import type { DatedEpisode, ToWatchGroup } from "@/model";
import { formatNumber } from "@/utils";

import { GroupHeader } from "./group-header";
import { ToWatchRow } from "./to-watch-row";

type Item = { id: number } & (
  | { kind: "header" | "more"; group: ToWatchGroup }
  | { kind: "episode"; episode: DatedEpisode }
);

function buildListGroup(group: ToWatchGroup): ListGroup<Item> {
  const items: Item[] = [
    { kind: "header", id: group.showId, group },
    ...group.episodes.map((episode): Item => ({
      kind: "episode",
      id: episode.id,
      episode,
    })),
  ];
  if (group.unwatchedCount > group.episodes.length)
    items.push({ kind: "more", id: group.showId, group });
  return { items };
}

export function ToWatchList({
  onOpenUpNext,
}: {
  onOpenUpNext(): void;
}): ReactElement {
  const { items: groups, loadMore, expandGroup } = useToWatch();
  const { refreshChanged } = useRefreshActions();

  function renderItem(item: Item): ReactElement {
    if (item.kind === "episode") return <ToWatchRow episode={item.episode} />;
    if (item.kind === "header") return <GroupHeader group={item.group} />;
    const { showId, showName, unwatchedCount, episodes } = item.group;
    const title = `${formatNumber(unwatchedCount - episodes.length)} more`;
    return (
      <TextRow
        title={title}
        titleColor="tint"
        glyph="expand"
        aria-label={`${title} of ${showName}`}
        onPress={() => expandGroup(showId)}
      />
    );
  }

  if (!groups) return <Spinner isLarge label="Loading episodes" />;
  if (groups.length === 0) return <EmptyToWatch onOpenUpNext={onOpenUpNext} />;
  return (
    <GroupedList
      groups={groups.map(buildListGroup)}
      renderItem={renderItem}
      onEndReached={loadMore}
      onRefresh={refreshChanged}
    />
  );
}

function EmptyToWatch({ onOpenUpNext }: { onOpenUpNext(): void }): ReactNode {
  const { items } = useUpNext();
  if (!items) return null;

  const hasOlderEpisodes = items.length > 0;
  const detail = hasOlderEpisodes
    ? "Nothing new is waiting. Older episodes you haven't seen are in Up next."
    : "New episodes of your shows appear here once they have aired.";
  return (
    <MessageState glyph="check" title="All caught up" detail={detail}>
      {hasOlderEpisodes && (
        <PillButton
          label="Go to Up next"
          tone="filled"
          onPress={onOpenUpNext}
        />
      )}
    </MessageState>
  );
}
