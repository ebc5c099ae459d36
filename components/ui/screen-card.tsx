import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Edge, SafeAreaView } from "react-native-safe-area-context";

import { RoundButton } from "@/components/ui/buttons/round-button";
import {
  MAX_CARD_WIDTH,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

import { Label } from "./label";

type ScreenCardProps = PropsWithChildren<{
  title?: string;
  actions?: ReactNode;
  /** The tab bar already clears the bottom inset. */
  isTab?: boolean;
  onBack?(): void;
}>;

const TAB_EDGES: Edge[] = ["top", "left", "right"];

export function ScreenCard({
  title,
  actions,
  isTab,
  onBack,
  children,
}: ScreenCardProps): ReactElement {
  const palette = usePalette();
  return (
    <SafeAreaView
      edges={isTab ? TAB_EDGES : undefined}
      style={[styles.backdrop, { backgroundColor: palette.backdrop }]}
    >
      <View
        style={[
          styles.card,
          { backgroundColor: palette.card, borderColor: palette.line },
        ]}
      >
        <View style={styles.header}>
          {onBack && <RoundButton glyph="back" label="Back" onPress={onBack} />}
          {title && (
            <Label role="heading" variant="title" style={styles.title}>
              {title}
            </Label>
          )}
          <View style={styles.actions}>{actions}</View>
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center" },
  card: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_CARD_WIDTH,
    gap: SPACING.large,
    paddingInline: SPACING.large,
    // The bottom padding is inside the scrolling content, which runs to the card's edge.
    paddingTop: SPACING.huge,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderCurve: "continuous",
    overflow: "hidden",
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    gap: SPACING.small,
    minHeight: MIN_TARGET_SIZE,
  },
  title: { flexShrink: 1, paddingLeft: SPACING.small },
  actions: { flexDirection: "row", gap: SPACING.small, marginLeft: "auto" },
});
