import type { ReactElement } from "react";

import { Glyph } from "@/components/ui/glyph";

import { Touchable } from "./touchable";

type TickButtonProps = {
  label: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress(): void;
};

export function TickButton({
  label,
  isChecked,
  disabled,
  onPress,
}: TickButtonProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
    >
      <Glyph
        name={isChecked ? "checked" : "unchecked"}
        color={isChecked ? "watched" : "secondaryText"}
        size={28}
      />
    </Touchable>
  );
}
