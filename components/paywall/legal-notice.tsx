import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/buttons/touchable";
import { Label } from "@/components/ui/label";
import { SPACING } from "@/constants/layout";
import { openWebPage } from "@/hooks/external-links";
import { useAppConfig } from "@/hooks/use-settings";

/** The renewal wording and links that store review requires. */
export function LegalNotice(): ReactElement {
  const { termsUrl, privacyUrl } = useAppConfig();
  const links = [
    { label: "Terms", onPress: () => openWebPage(termsUrl) },
    {
      label: "Privacy",
      onPress: () =>
        privacyUrl ? openWebPage(privacyUrl) : router.navigate("/privacy"),
    },
  ];

  return (
    <View>
      <Label variant="caption" color="secondaryText" style={styles.wording}>
        Renews yearly until cancelled in your store account, at least 24 hours
        before it renews.
      </Label>
      <View style={styles.links}>
        {links.map(({ label, onPress }) => (
          <Touchable key={label} role="link" onPress={onPress}>
            <Label variant="detail" color="secondaryText" style={styles.link}>
              {label}
            </Label>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wording: { textAlign: "center" },
  links: { flexDirection: "row", justifyContent: "center", gap: SPACING.large },
  link: { textDecorationLine: "underline" },
});
