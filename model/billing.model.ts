import { z } from "zod";

import type { Unsubscribe } from "./device.model";
import type { Timestamp } from "./time.model";

export type StoreEntitlement = {
  isUnlimited: boolean;
  expiresAt: Timestamp | null;
};

export const entitlementSchema = z.object({
  isUnlimited: z.boolean().default(false),
  expiresAt: z.number().nullable().default(null),
  /** Null until the store has responded once. */
  checkedAt: z.number().nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export type Offer = { yearlyPriceText: string };

export type PurchaseOutcome = "purchased" | "cancelled" | "pending";

export type PurchaseResult = StoreEntitlement & { outcome: PurchaseOutcome };

/** Every asynchronous method rejects with a `BillingError`. */
export type Billing = {
  getOffer(): Promise<Offer>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports renewals, refunds and approvals that happen outside `purchase`. */
  subscribeToTransactions(listener: () => void): Unsubscribe;
};

export type BillingErrorKind = "noStore" | "unreachable" | "refused";

export class BillingError extends Error {
  readonly kind: BillingErrorKind;

  constructor(kind: BillingErrorKind, message: string) {
    super(message);
    this.name = "BillingError";
    this.kind = kind;
  }
}
