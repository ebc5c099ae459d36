import { useMutation, useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { showToast } from "@/hooks/feedback";
import { goBack } from "@/hooks/navigation";
import { useServices } from "@/hooks/root/use-services";
import type { BillingErrorKind, Offer } from "@/model";

import {
  getBillingErrorKind,
  showBillingError,
  useEntitlement,
} from "./use-subscription";

type BlockedAction = {
  /** Completes the sentence "Upgrade to …". */
  purpose: string;
  resumeAction(): void;
};

// A function cannot travel in a route parameter.
let blockedAction: BlockedAction | undefined;

function takeBlockedAction(): BlockedAction | undefined {
  const action = blockedAction;
  blockedAction = undefined;
  return action;
}

export function openPaywall(action?: BlockedAction): void {
  // After quick taps on several stars, the first refused one is the one to resume.
  blockedAction ??= action;
  router.navigate("/paywall");
}

export type Paywall = {
  purpose: string | undefined;
  offer: Offer | undefined;
  offerErrorKind: BillingErrorKind | null;
  isWaitingForStore: boolean;
  reloadOffer(): void;
  purchaseSubscription(): void;
};

export function usePaywall(): Paywall {
  const { subscription } = useServices();
  const { isUnlimited } = useEntitlement();
  const isFocused = useIsFocused();
  const [opening] = useState(() => ({
    purpose: blockedAction?.purpose,
    wasUnlimited: isUnlimited,
  }));
  const offer = useQuery({
    queryKey: ["offer"],
    queryFn: subscription.getOffer,
    gcTime: 0,
    enabled: !isUnlimited,
  });
  const purchase = useMutation({
    mutationFn: subscription.purchaseSubscription,
    onSuccess(outcome) {
      if (outcome === "pending")
        showToast("Your purchase is waiting for approval");
    },
    onError: showBillingError,
  });

  // Covers a purchase, a restore and an approval that arrives while the screen is open.
  const hasUpgraded =
    isUnlimited && (!opening.wasUnlimited || opening.purpose !== undefined);
  useEffect(() => {
    // While another screen covers the Paywall, `goBack` would close that screen instead.
    if (!hasUpgraded || !isFocused) return;
    goBack();
    takeBlockedAction()?.resumeAction();
  }, [hasUpgraded, isFocused]);

  useEffect(() => () => void takeBlockedAction(), []);

  useEffect(() => {
    if (offer.error && getBillingErrorKind(offer.error) !== "noStore")
      showBillingError(offer.error);
  }, [offer.error]);

  return {
    purpose: opening.purpose,
    offer: offer.data,
    offerErrorKind: offer.error && getBillingErrorKind(offer.error),
    isWaitingForStore: offer.isFetching || purchase.isPending,
    reloadOffer: () => void offer.refetch(),
    purchaseSubscription: () => purchase.mutate(),
  };
}
