import type { ReactElement } from "react";

import { Glyph } from "@/components/ui/glyph";
import type { GlyphName } from "@/components/ui/glyph-names";
import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

import { type ButtonTone, getToneColors } from "./button-tone";
import { Touchable } from "./touchable";

type RoundButtonProps = {
  glyph: GlyphName;
  label: string;
  tone?: ButtonTone;
  disabled?: boolean;
  onPress(): void;
};

export function RoundButton({
  glyph,
  label,
  tone = "neutral",
  disabled,
  onPress,
}: RoundButtonProps): ReactElement {
  const { backgroundColor, foreground } = getToneColors(tone, usePalette());
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={{ backgroundColor, borderRadius: RADIUS.pill }}
    >
      <Glyph name={glyph} color={foreground} />
    </Touchable>
  );
}
