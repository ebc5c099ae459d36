import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { SECOND_MS } from "@/constants/durations";

export type ToastAction = { label: string; onPress(): void };

export function showToast(text: string, action?: ToastAction): void {
  Toast.show({
    text1: text,
    props: { action },
    visibilityTime: (action ? 8 : 4) * SECOND_MS,
  });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Waits for `task`, and shows `message` instead of rejecting. */
export async function reportFailure(
  task: Promise<unknown>,
  message = "Couldn't save that. Nothing was changed.",
): Promise<void> {
  await task.catch(() => showToast(message));
}

export function playLightHaptic(): void {
  // Rejects on a device with no vibration motor.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
