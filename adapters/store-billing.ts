import {
  BillingError,
  type Billing,
  type PurchaseResult,
  type StoreEntitlement,
} from "@/model";
import type {
  StoreBillingModule,
  StoreErrorCode,
  StorePurchase,
  StoreTransaction,
} from "@/modules/store-billing";

const FREE_ENTITLEMENT: StoreEntitlement = {
  isUnlimited: false,
  expiresAt: null,
};
const CANCELLED_PURCHASE: StorePurchase = {
  status: "cancelled",
  transaction: null,
};

const NO_STORE_BILLING: Billing = {
  getOffer: rejectWithNoStore,
  purchase: rejectWithNoStore,
  restore: rejectWithNoStore,
  getEntitlement: async () => FREE_ENTITLEMENT,
  subscribeToTransactions: () => () => {},
};

export function createStoreBilling(
  nativeModule: StoreBillingModule | null,
  productId: string,
): Billing {
  return nativeModule
    ? createAppStoreBilling(nativeModule, productId)
    : NO_STORE_BILLING;
}

function createAppStoreBilling(
  nativeModule: StoreBillingModule,
  productId: string,
): Billing {
  // `expiresAt` is not compared with the clock: it is in the past during a grace period.
  function deriveEntitlement(
    transactions: StoreTransaction[],
  ): StoreEntitlement {
    const subscription = transactions.find(
      (transaction) =>
        transaction.isVerified && transaction.productId === productId,
    );
    return subscription
      ? { isUnlimited: true, expiresAt: subscription.expiresAt }
      : FREE_ENTITLEMENT;
  }

  async function readEntitlement(): Promise<StoreEntitlement> {
    return deriveEntitlement(await nativeModule.getCurrentEntitlements());
  }

  async function purchaseSubscription(): Promise<PurchaseResult> {
    const { status, transaction } =
      (await nativeModule.purchase(productId).catch(ignoreCancellation)) ??
      CANCELLED_PURCHASE;
    if (status === "cancelled" || status === "pending") {
      return { outcome: status, ...(await readEntitlement()) };
    }
    const entitlement = deriveEntitlement(transaction ? [transaction] : []);
    if (!entitlement.isUnlimited) {
      throw new Error(
        `The purchase of ${productId} returned status "${status}" without a verified transaction.`,
      );
    }
    return { outcome: "purchased", ...entitlement };
  }

  async function restoreSubscription(): Promise<StoreEntitlement> {
    await nativeModule.syncTransactions().catch(ignoreCancellation);
    return readEntitlement();
  }

  return {
    getOffer: async () => ({
      yearlyPriceText: await nativeModule
        .getDisplayPrice(productId)
        .catch(throwBillingError),
    }),
    purchase: () => purchaseSubscription().catch(throwBillingError),
    restore: () => restoreSubscription().catch(throwBillingError),
    getEntitlement: () => readEntitlement().catch(throwBillingError),
    subscribeToTransactions(listener) {
      const subscription = nativeModule.addListener(
        "onTransactionUpdate",
        listener,
      );
      return () => subscription.remove();
    },
  };
}

async function rejectWithNoStore(): Promise<never> {
  throw new BillingError("noStore", "The StoreBilling module is not linked.");
}

function hasErrorCode(error: Error, code: StoreErrorCode): boolean {
  return "code" in error && error.code === code;
}

/** StoreKit throws when the user dismisses its sign-in prompt. */
function ignoreCancellation(error: Error): undefined {
  if (!hasErrorCode(error, "ERR_STORE_CANCELLED")) {
    throw error;
  }
}

function throwBillingError(error: Error): never {
  const kind = hasErrorCode(error, "ERR_STORE_NETWORK")
    ? "unreachable"
    : "refused";
  throw new BillingError(kind, error.message);
}
