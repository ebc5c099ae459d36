import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/ui/label";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { Paragraph } from "@/components/ui/paragraph";
import { SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";
import { useAppConfig } from "@/hooks/use-settings";
import { formatCount } from "@/utils";

export function PlanComparison({
  callToAction,
}: {
  callToAction: string;
}): ReactElement {
  const palette = usePalette();
  const freeLimit = formatCount(useAppConfig().freeShowLimit, "show");
  return (
    <>
      <View style={styles.introduction}>
        <View aria-hidden style={[styles.mark, { borderColor: palette.line }]}>
          <Image
            source={require("@/assets/images/app-mark.png")}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Label role="heading" variant="title" style={styles.title}>
          Follow every show
        </Label>
        <Paragraph
          isCentered
        >{`The free plan follows ${freeLimit}.\n${callToAction}`}</Paragraph>
      </View>
      <OutlinedGroup>
        <TextRow
          title="Free"
          aside={
            <Label variant="detail" color="secondaryText">
              {freeLimit}
            </Label>
          }
        />
        <TextRow
          isStrong
          title="Cuelight Unlimited"
          aside={
            <Label variant="emphasis" color="tint">
              No limit
            </Label>
          }
        />
      </OutlinedGroup>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: SPACING.small },
  mark: {
    width: 104,
    height: 104,
    marginBlock: SPACING.large,
    borderWidth: 1,
    borderRadius: 26,
    borderCurve: "continuous",
    overflow: "hidden",
  },
  title: { textAlign: "center" },
});
