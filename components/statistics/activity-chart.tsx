import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/ui/label";
import { SPACING } from "@/constants/layout";
import { SHOW_COLORS } from "@/constants/palette";
import { usePalette } from "@/hooks/use-palette";
import type { MonthlyActivity } from "@/model";
import { formatCount, formatNumber, parseWallClock, sumItems } from "@/utils";

function countEpisodes({ colorCounts }: MonthlyActivity): number {
  return sumItems(colorCounts, ({ episodeCount }) => episodeCount);
}

/** Bars run across, so that each month keeps its name and count at any text size. */
export function ActivityChart({
  months,
}: {
  months: MonthlyActivity[];
}): ReactElement {
  const maxCount = Math.max(1, ...months.map(countEpisodes));
  return (
    <View style={styles.chart}>
      {months.map((month) => (
        <MonthBar key={month.firstDate} month={month} maxCount={maxCount} />
      ))}
    </View>
  );
}

function MonthBar({
  month,
  maxCount,
}: {
  month: MonthlyActivity;
  maxCount: number;
}): ReactElement {
  const palette = usePalette();
  const firstDay = parseWallClock(month.firstDate);
  const count = countEpisodes(month);
  return (
    <View
      accessible
      role="img"
      aria-label={`${firstDay.format("MMMM YYYY")}: ${formatCount(count, "episode")}`}
      style={styles.row}
    >
      <Label variant="caption" color="secondaryText" style={styles.monthName}>
        {firstDay.format("MMM")}
      </Label>
      <View style={[styles.track, { backgroundColor: palette.field }]}>
        <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]}>
          {month.colorCounts.map(({ colorIndex, episodeCount }) => (
            <View
              key={colorIndex}
              style={{
                flex: episodeCount,
                backgroundColor: SHOW_COLORS[colorIndex].hex,
              }}
            />
          ))}
        </View>
      </View>
      <Label variant="caption" style={styles.count}>
        {formatNumber(count)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, padding: SPACING.medium },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  monthName: { minWidth: 28 },
  track: { flex: 1, borderRadius: 4 },
  bar: {
    flexDirection: "row",
    height: 14,
    borderRadius: 4,
    overflow: "hidden",
  },
  count: { minWidth: 32, textAlign: "right" },
});
