import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { RoundButton } from "@/components/ui/buttons/round-button";
import { Glyph } from "@/components/ui/glyph";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

const MAX_TEXT_LENGTH = 200;

type SearchFieldProps = {
  label: string;
  text: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
};

export function SearchField({
  label,
  text,
  autoFocus,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        value={text}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_TEXT_LENGTH}
        selectionColor={palette.tint}
        style={[
          styles.input,
          text !== "" && styles.clearableInput,
          {
            color: palette.text,
            backgroundColor: palette.field,
            outlineColor: palette.tint,
          },
        ]}
      />
      <View style={styles.glyph}>
        <Glyph name="search" color="secondaryText" />
      </View>
      {text !== "" && (
        <View style={styles.clear}>
          <RoundButton
            glyph="close"
            label="Clear text"
            tone="plain"
            onPress={() => onChangeText("")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: MIN_TARGET_SIZE,
    paddingBlock: SPACING.small,
    borderRadius: RADIUS.list,
    fontSize: 16,
  },
  clearableInput: { paddingRight: MIN_TARGET_SIZE },
  glyph: { position: "absolute", left: SPACING.medium, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
