import type { ReactElement } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { useShowCount } from "@/hooks/library/use-library";
import { openPaywall } from "@/hooks/subscription/use-paywall";
import {
  useEntitlement,
  useRestorePurchases,
} from "@/hooks/subscription/use-subscription";
import { useAppConfig } from "@/hooks/use-settings";
import { useTimeContext } from "@/hooks/use-time-context";
import {
  formatCount,
  formatInlineDate,
  getLocalDate,
  joinDetails,
} from "@/utils";

export function SubscriptionSection(): ReactElement {
  const { isRestoring, restorePurchases } = useRestorePurchases();
  return (
    <Section title="Subscription">
      <OutlinedGroup>
        <PlanRow />
        <TextRow
          title="Restore purchases"
          glyph="forward"
          trailing={isRestoring && <Spinner label="Waiting for the store" />}
          disabled={isRestoring}
          onPress={restorePurchases}
        />
      </OutlinedGroup>
    </Section>
  );
}

function PlanRow(): ReactElement {
  const { isUnlimited, expiresAt } = useEntitlement();
  const { freeShowLimit } = useAppConfig();
  const showCount = useShowCount() ?? 0;
  const timeContext = useTimeContext();
  const starredText = `${formatCount(showCount, "show")} starred`;

  if (isUnlimited) {
    const paidUntil =
      expiresAt && expiresAt > timeContext.now
        ? getLocalDate(expiresAt, timeContext.timeZone)
        : null;
    return (
      <TextRow
        title="Unlimited"
        detail={joinDetails(
          starredText,
          paidUntil && `paid until ${formatInlineDate(paidUntil, timeContext)}`,
        )}
      />
    );
  }
  return (
    <TextRow
      title="Free"
      detail={
        showCount > freeShowLimit
          ? joinDetails(starredText, `limit ${freeShowLimit}`)
          : `${showCount} of ${formatCount(freeShowLimit, "show")} starred`
      }
      aside={<PillButton label="Upgrade" tone="filled" onPress={openPaywall} />}
    />
  );
}
