import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/ui/label";
import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

import { Touchable } from "./touchable";

type ChipButtonProps = {
  name: string;
  value: string;
  swatchColor?: string;
  onPress(): void;
};

/** Shows the current `value` of the setting called `name`, and opens its picker. */
export function ChipButton({
  name,
  value,
  swatchColor,
  onPress,
}: ChipButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`${name}: ${value}`}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: palette.field }]}
    >
      {swatchColor && (
        <View style={[styles.swatch, { backgroundColor: swatchColor }]} />
      )}
      <Label variant="section">{value}</Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    gap: SPACING.small,
    paddingInline: 14,
    borderRadius: RADIUS.pill,
  },
  swatch: { width: 16, height: 16, borderRadius: RADIUS.pill },
});
