import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PlanComparison } from "@/components/paywall/plan-comparison";
import { PurchaseControls } from "@/components/paywall/purchase-controls";
import { RoundButton } from "@/components/ui/buttons/round-button";
import { ScreenCard } from "@/components/ui/screen-card";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SPACING } from "@/constants/layout";
import { goBack } from "@/hooks/navigation";
import { usePaywall } from "@/hooks/subscription/use-paywall";
import { useEntitlement } from "@/hooks/subscription/use-subscription";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

export default function PaywallScreen(): ReactElement {
  const paywall = usePaywall();
  const { isUnlimited } = useEntitlement();
  const callToAction = isUnlimited
    ? "You have Cuelight Unlimited."
    : `Upgrade to ${paywall.purpose ?? "star as many as you like"}.`;

  return (
    <ScreenCard
      actions={<RoundButton glyph="close" label="Close" onPress={goBack} />}
    >
      <ScrollContent>
        <PlanComparison callToAction={callToAction} />
        <View style={styles.footer}>
          {!isUnlimited && <PurchaseControls paywall={paywall} />}
        </View>
      </ScrollContent>
    </ScreenCard>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.medium, marginTop: "auto" },
});
