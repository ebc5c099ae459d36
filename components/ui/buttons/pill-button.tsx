import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Glyph } from "@/components/ui/glyph";
import type { GlyphName } from "@/components/ui/glyph-names";
import { Label } from "@/components/ui/label";
import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

import { type ButtonTone, getToneColors } from "./button-tone";
import { Touchable } from "./touchable";

type PillButtonProps = {
  label: string;
  spokenLabel?: string;
  tone?: ButtonTone;
  glyph?: GlyphName;
  disabled?: boolean;
  onPress(): void;
};

export function PillButton({
  label,
  spokenLabel,
  tone = "tinted",
  glyph,
  disabled,
  onPress,
}: PillButtonProps): ReactElement {
  const { backgroundColor, foreground } = getToneColors(tone, usePalette());
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.pill, { backgroundColor }]}
    >
      {glyph && <Glyph name={glyph} color={foreground} size={18} />}
      <Label variant="button" color={foreground} style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    gap: SPACING.small,
    maxWidth: "100%",
    paddingInline: 20,
    paddingBlock: SPACING.small,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
