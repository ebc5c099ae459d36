import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from "react-native-toast-message";

import { Touchable } from "@/components/ui/buttons/touchable";
import { Label } from "@/components/ui/label";
import { MAX_CARD_WIDTH, SPACING, TAB_BAR_HEIGHT } from "@/constants/layout";
import type { ToastAction } from "@/hooks/feedback";
import { usePalette } from "@/hooks/use-palette";

export const TOAST_HEIGHT = 48;

function ToastPill({
  isVisible,
  text1,
  props: { action },
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const palette = usePalette();
  // The library only moves a hidden toast off screen, where it could still take focus.
  if (!isVisible) return null;

  function onPressAction(): void {
    hide();
    action?.onPress();
  }

  return (
    <View style={styles.frame}>
      <View
        role="status"
        style={[styles.pill, { backgroundColor: palette.text }]}
      >
        <Label color="card" style={styles.text}>
          {text1}
        </Label>
        {action && (
          <Touchable aria-label={action.label} onPress={onPressAction}>
            <Label variant="button" color="card">
              {action.label}
            </Label>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  pill: (parameters) => <ToastPill {...parameters} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="pill"
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + SPACING.large}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    maxWidth: MAX_CARD_WIDTH,
    paddingInline: SPACING.large,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    minHeight: TOAST_HEIGHT,
    paddingInline: 20,
    borderRadius: TOAST_HEIGHT / 2,
  },
  text: { flex: 1, paddingBlock: SPACING.medium, fontSize: 15 },
});
