import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RoundButton } from "@/components/ui/buttons/round-button";
import { Label } from "@/components/ui/label";
import { MAX_CARD_WIDTH, SPACING } from "@/constants/layout";

import { type CatalogueSource, SAMPLE_SEARCH_HINT } from "../catalogue-source";
import { DevPanel, type DevTools } from "./dev-panel";

type DevStripProps = { source: CatalogueSource; tools: DevTools };

function describeSource({ kind, url }: CatalogueSource): string {
  if (kind === "sample") return `Sample catalogue. ${SAMPLE_SEARCH_HINT}`;
  return kind === "live" ? "Live TVmaze" : `Catalogue: ${url}`;
}

/** Takes its own row above the app, so that it covers none of the app's controls. */
export function DevStrip({ source, tools }: DevStripProps): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const insets = useSafeAreaInsets();

  return (
    <View testID="dev-strip" style={[styles.strip, { paddingTop: insets.top }]}>
      <Label variant="caption" color="secondaryText" style={styles.text}>
        {describeSource(source)}
      </Label>
      <RoundButton
        glyph="tune"
        label="Developer panel"
        tone="plain"
        onPress={() => setIsPanelOpen(true)}
      />
      {isPanelOpen && (
        <DevPanel {...tools} onClose={() => setIsPanelOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CARD_WIDTH,
    paddingInline: SPACING.large,
  },
  text: { flex: 1 },
});
