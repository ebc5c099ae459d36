import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { usePalette } from "@/hooks/use-palette";

export function Spinner({
  label,
  isLarge,
}: {
  label: string;
  isLarge?: boolean;
}): ReactElement {
  const palette = usePalette();
  return (
    <ActivityIndicator
      accessibilityLabel={label}
      color={palette.tint}
      size={isLarge ? "large" : "small"}
      style={isLarge && { flex: 1 }}
    />
  );
}
