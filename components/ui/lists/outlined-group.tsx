import { Children, type PropsWithChildren, type ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

type OutlinedCellProps = PropsWithChildren<{
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
}>;

/** One row's share of a group's outline, for lists that mount rows separately. */
export function OutlinedCell({
  isFirst,
  isLast,
  style,
  children,
}: OutlinedCellProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { borderColor: palette.line },
        style,
      ]}
    >
      {children}
    </View>
  );
}

export function OutlinedGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <OutlinedCell
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </OutlinedCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderWidth: 1, borderTopWidth: 0, overflow: "hidden" },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.list,
    borderTopRightRadius: RADIUS.list,
  },
  last: {
    borderBottomLeftRadius: RADIUS.list,
    borderBottomRightRadius: RADIUS.list,
  },
});
