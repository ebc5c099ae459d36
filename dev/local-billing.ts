import { createStore, type StoreApi } from "zustand/vanilla";

import { DAY_MS } from "@/constants/durations";
import {
  BillingError,
  type Billing,
  type Clock,
  type KeyValueStorage,
  type PurchaseOutcome,
  type StoreEntitlement,
  type Timestamp,
} from "@/model";

export const BILLING_MODES = [
  "succeed",
  "cancel",
  "pending",
  "fail",
  "slow",
  "unreachable",
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

export type LocalBilling = Billing & {
  modeStore: StoreApi<{ mode: BillingMode }>;
  lapseSubscription(): Promise<void>;
  /** Does nothing unless a purchase is pending. */
  approvePendingPurchase(): Promise<void>;
};

type StoreAccount = { expiresAt: Timestamp | null; isPurchasePending: boolean };

const STORAGE_KEY = "local-billing";
const EMPTY_ACCOUNT: StoreAccount = {
  expiresAt: null,
  isPurchasePending: false,
};
const YEAR_MS = 365 * DAY_MS;

/**
 * A store that charges nothing. "slow" and "unreachable" affect every request,
 * "fail" refuses `purchase` and `restore`, and the rest affect only `purchase`.
 */
export function createLocalBilling(
  storage: KeyValueStorage,
  clock: Clock,
  slowDelayMs = 3000,
): LocalBilling {
  const modeStore = createStore<{ mode: BillingMode }>(() => ({
    mode: "succeed",
  }));
  const listeners = new Set<() => void>();

  async function readAccount(): Promise<StoreAccount> {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? EMPTY_ACCOUNT : JSON.parse(json);
  }

  function writeAccount(account: StoreAccount): Promise<void> {
    return storage.setItem(STORAGE_KEY, JSON.stringify(account));
  }

  async function readEntitlement(): Promise<StoreEntitlement> {
    const { expiresAt } = await readAccount();
    return expiresAt !== null && expiresAt > clock.getNow()
      ? { isUnlimited: true, expiresAt }
      : { isUnlimited: false, expiresAt: null };
  }

  function startSubscription(): Promise<void> {
    return writeAccount({
      expiresAt: clock.getNow() + YEAR_MS,
      isPurchasePending: false,
    });
  }

  async function simulateNetwork(): Promise<void> {
    const { mode } = modeStore.getState();
    if (mode === "unreachable") {
      throw new BillingError(
        "unreachable",
        'The billing mode is "unreachable".',
      );
    }
    if (mode === "slow") {
      await new Promise((resolve) => setTimeout(resolve, slowDelayMs));
    }
  }

  function simulateRefusal(): void {
    if (modeStore.getState().mode === "fail") {
      throw new BillingError("refused", 'The billing mode is "fail".');
    }
  }

  async function simulatePayment(): Promise<PurchaseOutcome> {
    switch (modeStore.getState().mode) {
      case "cancel":
        return "cancelled";
      case "pending":
        await writeAccount({
          ...(await readAccount()),
          isPurchasePending: true,
        });
        return "pending";
      default:
        await startSubscription();
        return "purchased";
    }
  }

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  return {
    modeStore,
    async getOffer() {
      await simulateNetwork();
      return { yearlyPriceText: "$4.99" };
    },
    async purchase() {
      await simulateNetwork();
      simulateRefusal();
      const outcome = await simulatePayment();
      return { outcome, ...(await readEntitlement()) };
    },
    async restore() {
      await simulateNetwork();
      simulateRefusal();
      return readEntitlement();
    },
    async getEntitlement() {
      await simulateNetwork();
      return readEntitlement();
    },
    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async lapseSubscription() {
      await writeAccount(EMPTY_ACCOUNT);
      notifyListeners();
    },
    async approvePendingPurchase() {
      if ((await readAccount()).isPurchasePending) {
        await startSubscription();
        notifyListeners();
      }
    },
  };
}
