import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

import { Label } from "./label";

export function Paragraph({
  children,
  isCentered,
}: {
  children: string;
  isCentered?: boolean;
}): ReactElement {
  return (
    <Label
      variant="paragraph"
      color="secondaryText"
      style={[styles.paragraph, isCentered && styles.centered]}
    >
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  paragraph: { maxWidth: "100%", paddingInline: SPACING.small },
  centered: { textAlign: "center" },
});
