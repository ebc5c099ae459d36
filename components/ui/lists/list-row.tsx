import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  Touchable,
  type TouchableProps,
} from "@/components/ui/buttons/touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";

export type ListRowProps = Pick<
  TouchableProps,
  | "role"
  | "aria-label"
  | "aria-checked"
  | "aria-expanded"
  | "disabled"
  | "testID"
> & {
  leading?: ReactNode;
  /** Text or a wide control beside the content. It moves below when space is short. */
  aside?: ReactNode;
  /** A glyph at the end of the pressable area. */
  trailing?: ReactNode;
  /** A separate control at the end of the row. */
  control?: ReactNode;
  onPress?(): void;
};

export function ListRow({
  leading,
  aside,
  trailing,
  control,
  onPress,
  children,
  testID,
  ...touchableProps
}: PropsWithChildren<ListRowProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        {children}
        {isCompact && aside}
      </View>
      {!isCompact && aside}
      {trailing}
    </>
  );

  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable
          {...touchableProps}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tiny,
    paddingRight: SPACING.small,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 52,
    paddingBlock: 10,
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.tiny,
    // The cell clips its overflow, so the keyboard focus ring is drawn inside.
    outlineOffset: -3,
    borderRadius: RADIUS.list,
  },
  content: { flex: 1, gap: 3 },
});
