import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { SHOW_COLORS } from "@/constants/palette";
import type { ShowIdentity } from "@/model";

import { Poster } from "./poster";

export function ColorBar({ colorIndex }: { colorIndex: number }): ReactElement {
  return (
    <View
      testID="color-bar"
      style={[styles.bar, { backgroundColor: SHOW_COLORS[colorIndex].hex }]}
    />
  );
}

/** The colour bar and poster that start a starred show's row. */
export function ShowMarker({
  show,
}: {
  show: Pick<ShowIdentity, "colorIndex" | "posterUrl">;
}): ReactElement {
  return (
    <>
      <ColorBar colorIndex={show.colorIndex} />
      <Poster url={show.posterUrl} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: "stretch", width: 4, borderRadius: RADIUS.pill },
});
