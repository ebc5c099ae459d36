import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";

import { TOAST_HEIGHT } from "@/components/ui/overlays/toast-host";
import { Section } from "@/components/ui/section";
import { SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

import { ListViewport } from "./list-viewport";
import { OutlinedCell } from "./outlined-group";

/** How far beyond the screen rows are mounted, in points. */
const DRAW_DISTANCE = 150;

/** `kind` lets the list recycle a row only as another row of the same layout. */
type ListItem = { id: number; kind?: string };

export type ListGroup<Item> = { title?: string; items: Item[] };

type GroupedListProps<Item> = {
  groups: ListGroup<Item>[];
  header?: ReactElement;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: unknown;
  renderItem(item: Item): ReactElement;
  onEndReached?(): void;
  onRefresh?(): Promise<void>;
};

type Cell<Item> = {
  item: Item;
  title?: string;
  isFirst: boolean;
  isLast: boolean;
};

function flattenGroups<Item>(groups: ListGroup<Item>[]): Cell<Item>[] {
  return groups.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      item,
      title,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );
}

/** Outlined groups of rows, of which only the visible ones are mounted. */
export function GroupedList<Item extends ListItem>({
  groups,
  header,
  scrollResetKey,
  renderItem,
  onEndReached,
  onRefresh,
}: GroupedListProps<Item>): ReactElement {
  const palette = usePalette();
  const [isPulled, setIsPulled] = useState(false);
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  async function onPull(): Promise<void> {
    setIsPulled(true);
    await onRefresh?.();
    setIsPulled(false);
  }

  function renderCell({
    item,
    title,
    isFirst,
    isLast,
  }: Cell<Item>): ReactElement {
    const cell = (
      <OutlinedCell
        isFirst={isFirst}
        isLast={isLast}
        style={isLast && styles.groupEnd}
      >
        {renderItem(item)}
      </OutlinedCell>
    );
    return isFirst && title ? <Section title={title}>{cell}</Section> : cell;
  }

  return (
    <ListViewport>
      <FlashList
        ref={listRef}
        data={flattenGroups(groups)}
        renderItem={({ item: cell }) => renderCell(cell)}
        keyExtractor={({ item }) => `${item.kind}-${item.id}`}
        getItemType={({ item, title, isFirst }) =>
          `${item.kind}-${Boolean(isFirst && title)}`
        }
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        drawDistance={DRAW_DISTANCE}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        // By default the list would scroll to hide a row that is inserted at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isPulled}
              onRefresh={onPull}
              tintColor={palette.tint}
              colors={[palette.tint]}
              progressBackgroundColor={palette.card}
            />
          )
        }
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </ListViewport>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.large },
  groupEnd: { marginBottom: SPACING.large },
  // Lets the last row scroll clear of a toast, whose Undo would otherwise cover its tick.
  content: { paddingBottom: TOAST_HEIGHT + SPACING.small },
});
