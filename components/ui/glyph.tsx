import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import { View } from "react-native";

import { usePalette } from "@/hooks/use-palette";

import { GLYPH_NAMES, type GlyphProps } from "./glyph-names";

export function Glyph({ name, color, size = 24 }: GlyphProps): ReactElement {
  const palette = usePalette();
  // The fixed box keeps the layout still while the icon font loads.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons
        name={GLYPH_NAMES[name].material}
        color={palette[color]}
        size={size}
      />
    </View>
  );
}
