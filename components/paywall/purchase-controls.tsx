import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { PillButton } from "@/components/ui/buttons/pill-button";
import { Spinner } from "@/components/ui/spinner";
import type { Paywall } from "@/hooks/subscription/use-paywall";
import {
  BILLING_ERROR_TEXTS,
  useRestorePurchases,
} from "@/hooks/subscription/use-subscription";

import { LegalNotice } from "./legal-notice";

export function PurchaseControls({
  paywall,
}: {
  paywall: Paywall;
}): ReactElement {
  const { offer, offerErrorKind, reloadOffer, purchaseSubscription } = paywall;
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const isBusy = paywall.isWaitingForStore || isRestoring;

  if (offerErrorKind === "noStore") {
    return (
      <Banner
        text={`${BILLING_ERROR_TEXTS.noStore}. To follow another show, unstar one first.`}
      />
    );
  }
  return (
    <>
      {isBusy && <Spinner label="Waiting for the store" />}
      {offerErrorKind ? (
        <Banner text="The price couldn't be loaded from the store.">
          <PillButton
            label="Try again"
            tone="filled"
            disabled={isBusy}
            onPress={reloadOffer}
          />
        </Banner>
      ) : (
        <PillButton
          label={offer ? `Buy · ${offer.yearlyPriceText} a year` : "Buy"}
          tone="filled"
          disabled={isBusy || !offer}
          onPress={purchaseSubscription}
        />
      )}
      <PillButton
        label="Restore"
        disabled={isBusy}
        onPress={restorePurchases}
      />
      <LegalNotice />
    </>
  );
}
