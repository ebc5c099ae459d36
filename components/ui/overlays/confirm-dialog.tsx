import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Alert } from "react-native";

export type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  onAnswer(isConfirmed: boolean): void;
};

/** Asks once, when it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const showAlert = useEffectEvent(() =>
    Alert.alert(
      title,
      message,
      [
        { text: "Cancel", style: "cancel", onPress: () => onAnswer(false) },
        {
          text: confirmLabel,
          style: "destructive",
          onPress: () => onAnswer(true),
        },
      ],
      { cancelable: true, onDismiss: () => onAnswer(false) },
    ),
  );
  useEffect(() => {
    showAlert();
  }, []);
  return null;
}
