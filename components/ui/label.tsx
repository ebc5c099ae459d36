import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import type { PaletteColor } from "@/constants/palette";
import { usePalette } from "@/hooks/use-palette";

type LabelProps = TextProps & {
  variant?: keyof typeof styles;
  color?: PaletteColor;
};

export function Label({
  variant = "body",
  color = "text",
  style,
  ...textProps
}: LabelProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[styles[variant], { color: palette[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 24, fontWeight: "700", letterSpacing: -0.3 },
  heading: { fontSize: 19, fontWeight: "700" },
  strong: { fontSize: 16, fontWeight: "700" },
  body: { fontSize: 16 },
  paragraph: { fontSize: 16, lineHeight: 23 },
  section: { fontSize: 14, fontWeight: "600" },
  button: {
    fontSize: 14,
    fontWeight: "600",
    letterSpacing: 0.3,
    textTransform: "uppercase",
  },
  detail: { fontSize: 13.5 },
  emphasis: { fontSize: 13.5, fontWeight: "700" },
  caption: { fontSize: 12 },
});
