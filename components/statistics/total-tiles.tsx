import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/ui/label";
import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";
import type { WatchTotals } from "@/model";
import { formatNumber } from "@/utils";

export function TotalTiles({ totals }: { totals: WatchTotals }): ReactElement {
  const palette = usePalette();
  const tiles = [
    { label: "Episodes watched", value: totals.watchedCount },
    { label: "Hours watched", value: Math.round(totals.watchedMinutes / 60) },
    { label: "Hours waiting", value: Math.round(totals.remainingMinutes / 60) },
  ];

  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value }) => (
        <View
          key={label}
          testID="total-tile"
          accessible
          style={[styles.tile, { backgroundColor: palette.field }]}
        >
          <Label variant="title">{formatNumber(value)}</Label>
          <Label variant="caption" color="secondaryText">
            {label}
          </Label>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: SPACING.medium,
    borderRadius: RADIUS.list,
  },
});
