import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { Label } from "./label";

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Label
        role="heading"
        variant="section"
        color="secondaryText"
        style={styles.title}
      >
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  title: { paddingInline: SPACING.small },
});
