import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { SearchField } from "@/components/ui/fields/search-field";
import { Toggle } from "@/components/ui/fields/toggle";
import { Label } from "@/components/ui/label";
import { GroupedList } from "@/components/ui/lists/grouped-list";
import { MessageState } from "@/components/ui/message-state";
import { Spinner } from "@/components/ui/spinner";
import { MIN_TARGET_SIZE, SPACING } from "@/constants/layout";
import { useShowCount, useShows } from "@/hooks/library/use-library";
import { openSearch } from "@/hooks/navigation";
import { useRefreshActions } from "@/hooks/use-refresh";
import type { ShowFilter } from "@/model";

import { ShowRow } from "./show-row";

const NO_FILTER: ShowFilter = { text: "", onlyUnwatched: false };
const TOGGLE_LABEL = "Only with unwatched";

export function ShowList(): ReactElement {
  const [filter, setFilter] = useState(NO_FILTER);
  const showCount = useShowCount();
  const { items: shows, loadMore } = useShows(filter);
  const { refreshChanged } = useRefreshActions();

  if (!shows || showCount === undefined)
    return <Spinner isLarge label="Loading shows" />;
  if (showCount === 0) {
    return (
      <MessageState
        glyph="starOutline"
        title="No starred shows yet"
        detail="Star the shows you follow to keep track of where you are."
      >
        <PillButton
          label="Search"
          glyph="search"
          tone="filled"
          onPress={openSearch}
        />
      </MessageState>
    );
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField
          label="Filter your shows"
          text={filter.text}
          onChangeText={(text) => setFilter({ ...filter, text })}
        />
        <View style={styles.toggleRow}>
          <Label style={styles.toggleLabel}>{TOGGLE_LABEL}</Label>
          <Toggle
            label={TOGGLE_LABEL}
            isOn={filter.onlyUnwatched}
            onChange={(onlyUnwatched) =>
              setFilter({ ...filter, onlyUnwatched })
            }
          />
        </View>
      </View>
      {shows.length === 0 ? (
        <MessageState
          glyph="search"
          title="No shows match"
          detail="None of your starred shows fits this filter."
        >
          <PillButton
            label="Clear filter"
            onPress={() => setFilter(NO_FILTER)}
          />
        </MessageState>
      ) : (
        <GroupedList
          groups={[{ items: shows.map((show) => ({ id: show.showId, show })) }]}
          renderItem={({ show }) => <ShowRow show={show} />}
          scrollResetKey={filter}
          onEndReached={loadMore}
          onRefresh={refreshChanged}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.small, marginBottom: -SPACING.small },
  toggleRow: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TARGET_SIZE,
  },
  toggleLabel: { flex: 1, paddingLeft: SPACING.small },
});
