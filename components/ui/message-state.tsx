import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { TINTED_ALPHA } from "@/constants/palette";
import { usePalette } from "@/hooks/use-palette";

import { Glyph } from "./glyph";
import type { GlyphName } from "./glyph-names";
import { Label } from "./label";
import { Paragraph } from "./paragraph";
import { ScrollContent } from "./scroll-content";

type MessageStateProps = PropsWithChildren<{
  glyph: GlyphName;
  title: string;
  detail: string;
}>;

/** An empty, offline or error state. `children` are its buttons. */
export function MessageState({
  glyph,
  title,
  detail,
  children,
}: MessageStateProps): ReactElement {
  const palette = usePalette();
  return (
    <ScrollContent>
      <View style={styles.message}>
        <View
          style={[
            styles.badge,
            { backgroundColor: palette.tint + TINTED_ALPHA },
          ]}
        >
          <Glyph name={glyph} color="tint" size={36} />
        </View>
        <Label variant="heading" style={styles.title}>
          {title}
        </Label>
        <Paragraph isCentered>{detail}</Paragraph>
        <View style={styles.buttons}>{children}</View>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
    paddingBottom: 48,
  },
  badge: {
    padding: 20,
    marginBottom: SPACING.small,
    borderRadius: RADIUS.pill,
  },
  title: { maxWidth: "100%", textAlign: "center" },
  buttons: { maxWidth: "100%", gap: SPACING.medium, marginTop: SPACING.medium },
});
