import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/buttons/touchable";
import { Label } from "@/components/ui/label";
import { MIN_TARGET_SIZE, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.field }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth: `${99 / options.length}%` },
              isSelected && { backgroundColor: palette.tint },
            ]}
          >
            <Label variant="section" color={isSelected ? "onTint" : "text"}>
              {option.label}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  segment: {
    flexGrow: 1,
    paddingInline: SPACING.small,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
});
