import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { showToast } from "@/hooks/feedback";
import { useServices } from "@/hooks/root/use-services";
import { BillingError, type BillingErrorKind, type Entitlement } from "@/model";

export const BILLING_ERROR_TEXTS: Record<BillingErrorKind, string> = {
  noStore: "Subscriptions are not available on this device",
  unreachable: "Couldn't reach the store. Try again later.",
  refused: "The store couldn't complete that. Try again later.",
};

export function getBillingErrorKind(error: unknown): BillingErrorKind {
  return error instanceof BillingError ? error.kind : "refused";
}

export function showBillingError(error: unknown): void {
  showToast(BILLING_ERROR_TEXTS[getBillingErrorKind(error)]);
}

export function useEntitlement(): Entitlement {
  return useStore(useServices().subscription.entitlementStore);
}

export function useRestorePurchases(): {
  isRestoring: boolean;
  restorePurchases(): void;
} {
  const { isPending, mutate } = useMutation({
    mutationFn: useServices().subscription.restorePurchases,
    onSuccess: (isUnlimited) =>
      showToast(
        isUnlimited
          ? "Your subscription is restored"
          : "No subscription was found",
      ),
    onError: showBillingError,
  });
  return { isRestoring: isPending, restorePurchases: () => mutate() };
}
