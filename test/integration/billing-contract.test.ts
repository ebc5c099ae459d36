import { createStoreBilling } from "@/adapters/store-billing";
import { createLocalBilling, type BillingMode } from "@/dev/local-billing";
import type { Billing, BillingErrorKind, Clock } from "@/model";
import { createMemoryStorage } from "@/test/stand-ins/storage";
import { createFakeStoreBillingModule } from "@/test/stand-ins/store-billing-module";

const PRODUCT_ID = "unlimited.yearly";
const NOW = Date.UTC(2027, 0, 8);
const ONE_YEAR_LATER = Date.UTC(2028, 0, 8);
const FREE = { isUnlimited: false, expiresAt: null };
const UNLIMITED = { isUnlimited: true, expiresAt: ONE_YEAR_LATER };

const clock: Clock = { getNow: () => NOW, getTimeZone: () => "UTC" };

type BillingFixture = {
  billing: Billing;
  setMode(mode: Exclude<BillingMode, "slow">): void;
  lapseSubscription(): Promise<void> | void;
  approvePendingPurchase(): Promise<void> | void;
};

function createStoreAdapter() {
  const nativeModule = createFakeStoreBillingModule(PRODUCT_ID, clock);
  return {
    nativeModule,
    billing: createStoreBilling(nativeModule, PRODUCT_ID),
  };
}

function createLocalFixture(): BillingFixture {
  const billing = createLocalBilling(createMemoryStorage(), clock);
  return {
    billing,
    setMode: (mode) => billing.modeStore.setState({ mode }),
    lapseSubscription: billing.lapseSubscription,
    approvePendingPurchase: billing.approvePendingPurchase,
  };
}

function createStoreFixture(): BillingFixture {
  const { billing, nativeModule } = createStoreAdapter();
  return {
    billing,
    setMode: nativeModule.setMode,
    lapseSubscription: () => nativeModule.setEntitlements([]),
    approvePendingPurchase: nativeModule.approvePendingPurchase,
  };
}

function expectBillingError(request: Promise<unknown>, kind: BillingErrorKind) {
  return expect(request).rejects.toMatchObject({ name: "BillingError", kind });
}

describe.each([
  ["local billing", createLocalFixture],
  ["store billing", createStoreFixture],
])("Billing contract: %s", (_name, createFixture) => {
  let fixture: BillingFixture;
  let billing: Billing;

  beforeEach(() => {
    fixture = createFixture();
    billing = fixture.billing;
  });

  test("offers the yearly price", async () => {
    expect(await billing.getOffer()).toEqual({ yearlyPriceText: "$4.99" });
  });

  test("starts on the free tier", async () => {
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test("a purchase grants a year of Unlimited", async () => {
    expect(await billing.purchase()).toEqual({
      outcome: "purchased",
      ...UNLIMITED,
    });
    expect(await billing.getEntitlement()).toEqual(UNLIMITED);
  });

  test.each([
    ["cancelled", "cancel"],
    ["pending", "pending"],
  ] as const)("a %s purchase grants nothing", async (outcome, mode) => {
    fixture.setMode(mode);

    expect(await billing.purchase()).toEqual({ outcome, ...FREE });
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test("a cancelled purchase keeps an existing subscription", async () => {
    await billing.purchase();
    fixture.setMode("cancel");

    expect(await billing.purchase()).toEqual({
      outcome: "cancelled",
      ...UNLIMITED,
    });
  });

  test.each(["purchase", "restore"] as const)(
    "a refused %s rejects and grants nothing",
    async (method) => {
      fixture.setMode("fail");

      await expectBillingError(billing[method](), "refused");
      expect(await billing.getEntitlement()).toEqual(FREE);
    },
  );

  test.each(["getOffer", "purchase", "restore"] as const)(
    "%s rejects when the store is unreachable",
    async (method) => {
      fixture.setMode("unreachable");

      await expectBillingError(billing[method](), "unreachable");
    },
  );

  test("restore finds an earlier purchase", async () => {
    await billing.purchase();

    expect(await billing.restore()).toEqual(UNLIMITED);
  });

  test("restore grants nothing without a purchase", async () => {
    expect(await billing.restore()).toEqual(FREE);
  });

  describe("transaction listeners", () => {
    let entitlementReads: Promise<unknown>[];
    let unsubscribe: () => void;

    beforeEach(() => {
      entitlementReads = [];
      unsubscribe = billing.subscribeToTransactions(() => {
        entitlementReads.push(billing.getEntitlement());
      });
    });

    test("read Unlimited once a pending purchase is approved", async () => {
      fixture.setMode("pending");
      await billing.purchase();
      await fixture.approvePendingPurchase();

      expect(await Promise.all(entitlementReads)).toEqual([UNLIMITED]);
    });

    test("read the free tier once the subscription lapses", async () => {
      await billing.purchase();
      await fixture.lapseSubscription();

      expect(await Promise.all(entitlementReads)).toEqual([FREE]);
    });

    test("are not called by an approval with no pending purchase", async () => {
      await fixture.approvePendingPurchase();

      expect(entitlementReads).toEqual([]);
    });

    test("are not called after unsubscribing", async () => {
      await billing.purchase();
      unsubscribe();
      await fixture.lapseSubscription();

      expect(entitlementReads).toEqual([]);
    });
  });
});

describe("store billing", () => {
  const transaction = {
    productId: PRODUCT_ID,
    isVerified: true,
    expiresAt: ONE_YEAR_LATER,
  };

  test.each([
    ["an unverified transaction", { isVerified: false }],
    ["another product", { productId: "other.product" }],
  ])("grants nothing for %s", async (_name, overrides) => {
    const { billing, nativeModule } = createStoreAdapter();
    nativeModule.setEntitlements([{ ...transaction, ...overrides }]);

    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test("stays Unlimited during a grace period", async () => {
    const { billing, nativeModule } = createStoreAdapter();
    nativeModule.setEntitlements([{ ...transaction, expiresAt: NOW - 1 }]);

    expect(await billing.getEntitlement()).toMatchObject({ isUnlimited: true });
  });

  test.each(["unverified", "unknownResult"] as const)(
    "refuses a purchase in mode %s",
    async (mode) => {
      const { billing, nativeModule } = createStoreAdapter();
      nativeModule.setMode(mode);

      await expectBillingError(billing.purchase(), "refused");
    },
  );

  test("has no offer for a product id that the store does not sell", async () => {
    const { nativeModule } = createStoreAdapter();

    await expectBillingError(
      createStoreBilling(nativeModule, "other.product").getOffer(),
      "refused",
    );
  });

  test("a dismissed sign-in cancels the purchase", async () => {
    const { billing, nativeModule } = createStoreAdapter();
    nativeModule.setMode("cancelSignIn");

    expect(await billing.purchase()).toEqual({ outcome: "cancelled", ...FREE });
  });

  test("a dismissed sign-in makes restore return the device's entitlement", async () => {
    const { billing, nativeModule } = createStoreAdapter();
    nativeModule.setEntitlements([transaction]);
    nativeModule.setMode("cancelSignIn");

    expect(await billing.restore()).toEqual(UNLIMITED);
  });

  test("only restore syncs with the store account", async () => {
    const { billing, nativeModule } = createStoreAdapter();
    nativeModule.addUnsyncedSubscription();

    expect(await billing.getEntitlement()).toEqual(FREE);
    expect(await billing.restore()).toEqual(UNLIMITED);
  });
});

describe("store billing without the native module", () => {
  const billing = createStoreBilling(null, PRODUCT_ID);

  test.each(["getOffer", "purchase", "restore"] as const)(
    "%s reports that there is no store",
    async (method) => {
      await expectBillingError(billing[method](), "noStore");
    },
  );

  test("reports the free tier", async () => {
    expect(await billing.getEntitlement()).toEqual(FREE);
  });
});

describe("local billing", () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  test("keeps the subscription across a restart", async () => {
    const storage = createMemoryStorage();
    await createLocalBilling(storage, clock).purchase();

    expect(await createLocalBilling(storage, clock).getEntitlement()).toEqual(
      UNLIMITED,
    );
  });

  test("expires the subscription after a year", async () => {
    const storage = createMemoryStorage();
    await createLocalBilling(storage, clock).purchase();
    const laterClock = { ...clock, getNow: () => ONE_YEAR_LATER };

    expect(
      await createLocalBilling(storage, laterClock).getEntitlement(),
    ).toEqual(FREE);
  });

  test("rejects getEntitlement in mode unreachable", async () => {
    const { billing, setMode } = createLocalFixture();
    setMode("unreachable");

    await expectBillingError(billing.getEntitlement(), "unreachable");
  });

  test("responds after slowDelayMs in mode slow", async () => {
    jest.useFakeTimers();
    const billing = createLocalBilling(createMemoryStorage(), clock, 500);
    billing.modeStore.setState({ mode: "slow" });
    const onResult = jest.fn();
    void billing.purchase().then(onResult);

    await jest.advanceTimersByTimeAsync(499);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({
      outcome: "purchased",
      ...UNLIMITED,
    });
  });
});
