import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/buttons/touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

import type { ToggleProps } from "./toggle";

/** A browser has no native switch, and react-native-web's is 20 px high. */
export function Toggle({
  label,
  isOn,
  disabled,
  onChange,
}: ToggleProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? palette.tint : palette.line },
        ]}
      >
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    marginRight: SPACING.tiny,
    borderRadius: RADIUS.pill,
  },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: "white",
    boxShadow: "0 1px 3px #0005",
  },
  thumbOn: { alignSelf: "flex-end" },
});
