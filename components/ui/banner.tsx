import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getToneColors } from "@/components/ui/buttons/button-tone";
import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

import { Glyph } from "./glyph";
import type { GlyphName } from "./glyph-names";
import { Label } from "./label";

type BannerProps = PropsWithChildren<{
  text: string;
  glyph?: GlyphName;
  isError?: boolean;
}>;

export function Banner({
  text,
  glyph = "warning",
  isError,
  children,
}: BannerProps): ReactElement {
  const { backgroundColor, foreground } = getToneColors(
    isError ? "destructive" : "neutral",
    usePalette(),
  );
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <View style={styles.message}>
        <Glyph name={glyph} color={foreground} size={20} />
        <Label variant="detail" color={foreground} style={styles.text}>
          {text}
        </Label>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.medium,
    padding: SPACING.medium,
    borderRadius: RADIUS.list,
  },
  message: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  text: { flex: 1 },
});
