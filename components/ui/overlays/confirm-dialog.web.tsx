import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { Label } from "@/components/ui/label";
import { RADIUS, SPACING } from "@/constants/layout";
import { SCRIM_COLOR } from "@/constants/palette";
import { usePalette } from "@/hooks/use-palette";

import type { ConfirmDialogProps } from "./confirm-dialog";

/** `Alert.alert` does nothing in a browser. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const palette = usePalette();
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView contentContainerStyle={styles.scrim}>
        <View
          style={[
            styles.dialog,
            { backgroundColor: palette.card, borderColor: palette.line },
          ]}
        >
          <Label role="heading" variant="heading">
            {title}
          </Label>
          <Label variant="paragraph" color="secondaryText">
            {message}
          </Label>
          <View style={styles.buttons}>
            <PillButton
              label="Cancel"
              tone="neutral"
              onPress={() => onAnswer(false)}
            />
            <PillButton
              label={confirmLabel}
              tone="destructive"
              onPress={() => onAnswer(true)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.large,
    backgroundColor: SCRIM_COLOR,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    gap: SPACING.medium,
    padding: SPACING.huge,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACING.small,
    marginTop: SPACING.small,
  },
});
