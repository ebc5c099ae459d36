import type { BillingMode } from "@/dev/local-billing";
import type { StoreEntitlement } from "@/model";
import {
  buildEntries,
  listShowIds,
  listUpcomingIds,
  starShow,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";

const FREE = { isUnlimited: false, expiresAt: null };

function createDeferred<Value = void>() {
  let resolve!: (value: Value) => void;
  let reject!: (error: Error) => void;
  const promise = new Promise<Value>((onResolve, onReject) => {
    resolve = onResolve;
    reject = onReject;
  });
  return { promise, resolve, reject };
}

/** Shows 1 and 2 of 4 are starred. */
async function startAtLimit() {
  const harness = await startHarness({
    entries: buildEntries(4, [1]),
    freeShowLimit: 2,
  });
  await harness.starShows(1, 2);
  return harness;
}

async function startAsSubscriber() {
  const harness = await startAtLimit();
  await harness.services.subscription.purchaseSubscription();
  return harness;
}

function setBillingMode({ billing }: Harness, mode: BillingMode) {
  billing.modeStore.setState({ mode });
}

function isUnlimited({ services }: Harness) {
  return services.subscription.entitlementStore.getState().isUnlimited;
}

function waitForEntitlementChange({ services }: Harness) {
  return new Promise((resolve) =>
    services.subscription.entitlementStore.subscribe(resolve),
  );
}

describe("a purchase", () => {
  test.each<[BillingMode, string, string]>([
    ["succeed", "purchased", "starred"],
    ["slow", "purchased", "starred"],
    ["cancel", "cancelled", "limitReached"],
    ["pending", "pending", "limitReached"],
  ])(
    "in mode %s is %s, and the next star is %s",
    async (mode, purchaseOutcome, starOutcome) => {
      const harness = await startAtLimit();
      setBillingMode(harness, mode);

      expect(await harness.services.subscription.purchaseSubscription()).toBe(
        purchaseOutcome,
      );
      expect(await starShow(harness, 3)).toBe(starOutcome);
    },
  );

  test.each<[BillingMode, string]>([
    ["fail", "refused"],
    ["unreachable", "unreachable"],
  ])("in mode %s rejects as %s and grants nothing", async (mode, kind) => {
    const harness = await startHarness();
    setBillingMode(harness, mode);

    await expect(
      harness.services.subscription.purchaseSubscription(),
    ).rejects.toMatchObject({ kind });
    expect(isUnlimited(harness)).toBe(false);
  });

  test("that was pending takes effect when it is approved", async () => {
    const harness = await startHarness();
    setBillingMode(harness, "pending");
    await harness.services.subscription.purchaseSubscription();

    await Promise.all([
      waitForEntitlementChange(harness),
      harness.billing.approvePendingPurchase(),
    ]);

    expect(isUnlimited(harness)).toBe(true);
  });

  test("takes effect when the entitlement cannot be stored", async () => {
    const harness = await startHarness();
    jest
      .spyOn(harness.storage, "setItem")
      .mockRejectedValue(new Error("disk is full"));
    jest.spyOn(harness.billing, "purchase").mockResolvedValue({
      outcome: "purchased",
      isUnlimited: true,
      expiresAt: null,
    });

    await harness.services.subscription.purchaseSubscription();

    expect(isUnlimited(harness)).toBe(true);
  });

  test("is not undone by the late response to an earlier recheck", async () => {
    const harness = await startHarness();
    const { subscription } = harness.services;
    const response = createDeferred<StoreEntitlement>();
    jest
      .spyOn(harness.billing, "getEntitlement")
      .mockReturnValueOnce(response.promise);
    const recheck = subscription.recheckEntitlement();
    await subscription.purchaseSubscription();

    response.resolve(FREE);
    await recheck;

    expect(isUnlimited(harness)).toBe(true);
  });

  test("is not undone by the failed write of an earlier recheck", async () => {
    const harness = await startHarness();
    const { subscription } = harness.services;
    const write = createDeferred();
    jest.spyOn(harness.storage, "setItem").mockReturnValueOnce(write.promise);
    const recheck = subscription.recheckEntitlement();
    await new Promise(setImmediate);
    const purchase = subscription.purchaseSubscription();
    await new Promise(setImmediate);

    write.reject(new Error("disk is full"));
    await Promise.all([recheck, purchase]);

    expect(isUnlimited(harness)).toBe(true);
  });
});

describe("restoring purchases", () => {
  test("finds a subscription bought on another device", async () => {
    const harness = await startAtLimit();
    await harness.billing.purchase();

    expect(await harness.services.subscription.restorePurchases()).toBe(true);
    expect(await starShow(harness, 3)).toBe("starred");
  });

  test("reports that there is no subscription", async () => {
    const harness = await startHarness();

    expect(await harness.services.subscription.restorePurchases()).toBe(false);
  });

  test.each<BillingMode>(["fail", "unreachable"])(
    "in mode %s keeps the stored entitlement",
    async (mode) => {
      const harness = await startAsSubscriber();
      setBillingMode(harness, mode);

      await expect(
        harness.services.subscription.restorePurchases(),
      ).rejects.toMatchObject({ name: "BillingError" });
      expect(isUnlimited(harness)).toBe(true);
    },
  );
});

describe("the entitlement", () => {
  test.each(["handleLaunch", "handleForeground"] as const)(
    "is read again by %s",
    async (method) => {
      const harness = await startAsSubscriber();
      harness.setNow("2028-02-01T00:00Z");

      await harness.services.lifecycle[method]();

      expect(isUnlimited(harness)).toBe(false);
    },
  );

  test("is kept at a launch when the store is unreachable", async () => {
    const harness = await startAsSubscriber();
    setBillingMode(harness, "unreachable");
    await harness.restartServices();

    await harness.services.lifecycle.handleLaunch();

    expect(isUnlimited(harness)).toBe(true);
  });

  test("is read again after all data is deleted", async () => {
    const harness = await startHarness();
    await harness.billing.purchase();

    await harness.services.settings.deleteAllData();

    expect(isUnlimited(harness)).toBe(true);
  });

  test.each<BillingMode>(["succeed", "unreachable"])(
    "of a subscriber survives deleting all data in mode %s",
    async (mode) => {
      const harness = await startAsSubscriber();
      setBillingMode(harness, mode);

      await harness.services.settings.deleteAllData();

      expect(isUnlimited(harness)).toBe(true);
    },
  );
});

describe("after a lapse with three shows and a limit of two", () => {
  let harness: Harness;

  beforeEach(async () => {
    harness = await startAsSubscriber();
    await harness.starShows(3);
    await Promise.all([
      waitForEntitlementChange(harness),
      harness.billing.lapseSubscription(),
    ]);
  });

  test("every show stays, refreshes and alerts", async () => {
    buildEntries(3, [1, 2]).forEach(harness.server.publishEntry);

    await harness.services.refresh.refreshLibrary();

    expect(await listShowIds(harness)).toEqual([1, 2, 3]);
    expect(await listUpcomingIds(harness)).toEqual([
      101, 201, 301, 102, 202, 302,
    ]);
    expect(harness.listPendingAlerts()).toHaveLength(6);
  });

  test("a star is refused until the count is below the limit", async () => {
    expect(await starShow(harness, 4)).toBe("limitReached");
    await harness.services.stars.unstarShow(1);
    expect(await starShow(harness, 4)).toBe("limitReached");
    await harness.services.stars.unstarShow(2);
    expect(await starShow(harness, 4)).toBe("starred");
  });

  test("unstarring warns that the show could not be starred again", async () => {
    expect(await harness.services.stars.getUnstarImpact(1)).toMatchObject({
      blocksStarringAgain: true,
    });
  });
});
