import type { StoreApi } from "zustand/vanilla";

import {
  type Entitlement,
  entitlementSchema,
  type Offer,
  type PurchaseOutcome,
  type StoreEntitlement,
} from "@/model";

import type { ServiceContext } from "./context";
import { loadPersistedStore } from "./persisted-store";

export type SubscriptionService = {
  entitlementStore: StoreApi<Entitlement>;
  /** Infinity for a subscriber. */
  getShowLimit(): number;
  /** Keeps the stored entitlement when the store cannot be reached. */
  recheckEntitlement(): Promise<void>;
  getOffer(): Promise<Offer>;
  purchaseSubscription(): Promise<PurchaseOutcome>;
  /** Resolves to whether a subscription was found. */
  restorePurchases(): Promise<boolean>;
};

export async function createSubscriptionService({
  billing,
  clock,
  config,
  storage,
}: ServiceContext): Promise<SubscriptionService> {
  const entitlementStore = await loadPersistedStore(
    storage,
    "entitlement",
    entitlementSchema,
  );

  // A write can fail after a later response has arrived, which takes precedence.
  let latestEntitlement = entitlementStore.getState();

  async function saveEntitlement({
    isUnlimited,
    expiresAt,
  }: StoreEntitlement): Promise<void> {
    latestEntitlement = { isUnlimited, expiresAt, checkedAt: clock.getNow() };
    // The store's response applies to this launch even if it cannot be cached.
    await entitlementStore
      .saveChanges(latestEntitlement)
      .catch(() => entitlementStore.setState(latestEntitlement));
  }

  // Counts purchases and restores, so that a slow recheck cannot undo a later one.
  let transactionCount = 0;

  async function recheckEntitlement(): Promise<void> {
    const countAtStart = transactionCount;
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement && transactionCount === countAtStart)
      await saveEntitlement(entitlement);
  }

  billing.subscribeToTransactions(() => {
    transactionCount += 1;
    void recheckEntitlement();
  });

  return {
    entitlementStore,
    recheckEntitlement,
    getShowLimit: () =>
      entitlementStore.getState().isUnlimited ? Infinity : config.freeShowLimit,
    getOffer: () => billing.getOffer(),
    async purchaseSubscription() {
      const result = await billing.purchase();
      if (result.outcome === "purchased") {
        transactionCount += 1;
        await saveEntitlement(result);
      }
      return result.outcome;
    },
    async restorePurchases() {
      const entitlement = await billing.restore();
      transactionCount += 1;
      await saveEntitlement(entitlement);
      return entitlement.isUnlimited;
    },
  };
}
