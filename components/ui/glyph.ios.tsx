import { SymbolView } from "expo-symbols";
import type { ReactElement } from "react";

import { usePalette } from "@/hooks/use-palette";

import { GLYPH_NAMES, type GlyphProps } from "./glyph-names";

/** A symbol fills its frame, whereas a Material icon has this much margin on each side. */
const MARGIN_RATIO = 0.1;

export function Glyph({ name, color, size = 24 }: GlyphProps): ReactElement {
  const palette = usePalette();
  const margin = size * MARGIN_RATIO;
  return (
    <SymbolView
      accessibilityElementsHidden
      name={GLYPH_NAMES[name].symbol}
      tintColor={palette[color]}
      size={size - 2 * margin}
      style={{ margin }}
    />
  );
}
