import type { ReactElement } from "react";

import { OutlinedGroup } from "@/components/ui/outlined-group";
import { PillButton } from "@/components/ui/pill-button";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { TextRow } from "@/components/ui/text-row";
import { useShowCount } from "@/hooks/use-library";
import { openPaywall } from "@/hooks/use-paywall";
import { useAppConfig } from "@/hooks/use-settings";
import { useEntitlement, useRestorePurchases } from "@/hooks/use-subscription";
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
