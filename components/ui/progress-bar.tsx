import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

type ProgressBarProps = { value: number; total: number; color?: string };

/** Decorative: the same numbers always appear as text nearby. */
export function ProgressBar({
  value,
  total,
  color,
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percentage = total > 0 ? (100 * value) / total : 0;
  return (
    <View style={[styles.track, { backgroundColor: palette.line }]}>
      <View
        style={[
          styles.fill,
          { width: `${percentage}%`, backgroundColor: color ?? palette.tint },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: "stretch",
    marginTop: SPACING.tiny,
    borderRadius: RADIUS.pill,
  },
  fill: { height: 4, borderRadius: RADIUS.pill },
});
