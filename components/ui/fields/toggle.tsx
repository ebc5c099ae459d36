import type { ReactElement } from "react";
import { Switch } from "react-native";

import { usePalette } from "@/hooks/use-palette";

export type ToggleProps = {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
};

export function Toggle({
  label,
  isOn,
  disabled,
  onChange,
}: ToggleProps): ReactElement {
  const palette = usePalette();
  return (
    <Switch
      accessibilityLabel={label}
      value={isOn}
      disabled={disabled}
      onValueChange={onChange}
      trackColor={{ true: palette.tint, false: palette.secondaryText }}
      thumbColor="white"
      style={{ alignSelf: "center" }}
    />
  );
}
