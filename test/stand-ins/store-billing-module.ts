import { DAY_MS } from "@/constants/durations";
import type { Clock } from "@/model";
import type {
  StoreBillingModule,
  StoreErrorCode,
  StoreTransaction,
} from "@/modules/store-billing";

type FakeStoreMode =
  | "succeed"
  | "cancel"
  | "pending"
  | "fail"
  | "unreachable"
  | "cancelSignIn"
  | "unverified"
  | "unknownResult";

type FakeStoreBillingModule = StoreBillingModule & {
  setMode(mode: FakeStoreMode): void;
  /** Replaces the device's entitlements and emits a transaction update. */
  setEntitlements(transactions: StoreTransaction[]): void;
  /** Adds a subscription that the device receives only from `syncTransactions`. */
  addUnsyncedSubscription(): void;
  approvePendingPurchase(): void;
};

const YEAR_MS = 365 * DAY_MS;

function createNativeError(
  code: StoreErrorCode | "ERR_PRODUCT_NOT_FOUND" | "ERR_UNEXPECTED",
): Error {
  return Object.assign(new Error(`Native call failed: ${code}`), { code });
}

/** A fake of the Swift module, over an App Store that sells only `productId`. */
export function createFakeStoreBillingModule(
  productId: string,
  clock: Clock,
): FakeStoreBillingModule {
  const listeners = new Set<() => void>();
  let mode: FakeStoreMode = "succeed";
  let entitlements: StoreTransaction[] = [];
  let unsyncedTransactions: StoreTransaction[] = [];
  let isPurchasePending = false;

  function createTransaction(): StoreTransaction {
    return {
      productId,
      isVerified: mode !== "unverified",
      expiresAt: clock.getNow() + YEAR_MS,
    };
  }

  function setEntitlements(transactions: StoreTransaction[]): void {
    entitlements = transactions;
    listeners.forEach((listener) => listener());
  }

  function assertReachable(): void {
    if (mode === "unreachable") throw createNativeError("ERR_STORE_NETWORK");
  }

  function assertProductExists(requestedId: string): void {
    if (requestedId !== productId)
      throw createNativeError("ERR_PRODUCT_NOT_FOUND");
  }

  function assertAuthorized(): void {
    if (mode === "cancelSignIn") throw createNativeError("ERR_STORE_CANCELLED");
    if (mode === "fail") throw createNativeError("ERR_UNEXPECTED");
  }

  return {
    async getDisplayPrice(requestedId) {
      assertReachable();
      assertProductExists(requestedId);
      return "$4.99";
    },
    async purchase(requestedId) {
      assertReachable();
      assertProductExists(requestedId);
      assertAuthorized();
      switch (mode) {
        case "cancel":
          return { status: "cancelled", transaction: null };
        case "unknownResult":
          return { status: "unknown", transaction: null };
        case "pending":
          isPurchasePending = true;
          return { status: "pending", transaction: null };
        default:
          // StoreKit emits no update for a purchase that it returns directly.
          entitlements = [createTransaction()];
          return { status: "success", transaction: entitlements[0] };
      }
    },
    async syncTransactions() {
      assertReachable();
      assertAuthorized();
      entitlements = [...entitlements, ...unsyncedTransactions];
      unsyncedTransactions = [];
    },
    // StoreKit reads these from the device, so the call never rejects.
    getCurrentEntitlements: async () => entitlements,
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setMode(nextMode) {
      mode = nextMode;
    },
    setEntitlements,
    addUnsyncedSubscription() {
      unsyncedTransactions.push(createTransaction());
    },
    approvePendingPurchase() {
      if (isPurchasePending) {
        isPurchasePending = false;
        setEntitlements([createTransaction()]);
      }
    },
  };
}
