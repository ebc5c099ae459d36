import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ChipButton } from "@/components/ui/buttons/chip-button";
import { Touchable } from "@/components/ui/buttons/touchable";
import { Glyph } from "@/components/ui/glyph";
import { Label } from "@/components/ui/label";
import { Sheet } from "@/components/ui/overlays/sheet";
import { RADIUS, SPACING } from "@/constants/layout";
import { SHOW_COLORS } from "@/constants/palette";
import { useShowActions } from "@/hooks/library/use-show-actions";
import type { Show } from "@/model";

export function ColorPicker({ show }: { show: Show }): ReactElement {
  const { changePreferences } = useShowActions(show);
  const [isOpen, setIsOpen] = useState(false);
  const currentColor = SHOW_COLORS[show.colorIndex];

  function onSelect(colorIndex: number): void {
    setIsOpen(false);
    void changePreferences({ colorIndex });
  }

  return (
    <>
      <ChipButton
        name="Colour"
        value={currentColor.name}
        swatchColor={currentColor.hex}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Colour" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label="Colour" style={styles.grid}>
            {SHOW_COLORS.map(({ name, hex }, index) => (
              <Touchable
                key={name}
                role="radio"
                aria-checked={index === show.colorIndex}
                onPress={() => onSelect(index)}
                style={styles.option}
              >
                <View style={[styles.swatch, { backgroundColor: hex }]}>
                  {index === show.colorIndex && (
                    <Glyph name="check" color="card" />
                  )}
                </View>
                <Label variant="detail">{name}</Label>
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.large },
  option: {
    flexGrow: 1,
    minWidth: "25%",
    gap: SPACING.tiny,
    paddingInline: SPACING.tiny,
  },
  swatch: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
