import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/ui/glyph";
import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";

const HEIGHT_RATIO = 1.4;

export function Poster({
  url,
  width = 40,
}: {
  url: string | null;
  width?: number;
}): ReactElement {
  const palette = usePalette();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const frame = [
    styles.frame,
    { width, height: width * HEIGHT_RATIO, backgroundColor: palette.field },
  ];

  if (url === null || url === failedUrl) {
    return (
      <View style={frame}>
        <Glyph name="tv" color="secondaryText" size={width / 2} />
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel=""
      source={url}
      recyclingKey={url}
      onError={() => setFailedUrl(url)}
      style={frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.poster,
    overflow: "hidden",
  },
});
