import { type ReactElement, useState } from "react";

import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

import type { TimeFieldProps } from "./time-field";

/** react-native-date-picker has no web version. */
export function TimeField({
  label,
  time,
  onChange,
}: TimeFieldProps): ReactElement {
  const palette = usePalette();
  // Holds the field's text while it is being edited, when it can be incomplete.
  const [draftText, setDraftText] = useState<string | null>(null);

  function onChangeText(text: string): void {
    setDraftText(text);
    if (text !== "") onChange(text);
  }

  return (
    <input
      type="time"
      aria-label={label}
      value={draftText ?? time}
      onChange={({ target }) => onChangeText(target.value)}
      onBlur={() => setDraftText(null)}
      style={{
        boxSizing: "border-box",
        minHeight: MIN_TARGET_SIZE,
        paddingInline: SPACING.medium,
        border: 0,
        borderRadius: RADIUS.pill,
        font: "600 14px -apple-system, 'Segoe UI', Roboto, sans-serif",
        color: palette.text,
        backgroundColor: palette.field,
        colorScheme: "light dark",
      }}
    />
  );
}
