import { act, screen } from "@testing-library/react-native";

import { appConfig } from "@/adapters/app-config";
import { createStoreBilling } from "@/adapters/store-billing";
import type { BillingMode } from "@/dev/local-billing";
import type { Adapters } from "@/model";
import { buildEntry } from "@/test/catalogue/builders";

import {
  launchApp,
  openRoute,
  renderApp,
  seedLibrary,
} from "./support/launch-app";
import { suspendNextCall } from "./support/suspend-next-call";
import {
  answerConfirmation,
  openTab,
  pressButton,
} from "./support/user-actions";

const PAYWALL_TITLE = "Follow every show";
const BUY_LABEL = "Buy · $4.99 a year";

/** Stars a sixth show on the free plan. */
async function exceedFreeLimit(
  mode: BillingMode = "succeed",
  adapters?: Partial<Adapters>,
) {
  const harness = await launchApp({
    starred: [1, 2, 3, 4, 5].map((id) => buildEntry(id, `Show ${id}`, [])),
    entries: [buildEntry(6, "Far Shore", [])],
    adapters,
    route: "/show/6",
  });
  harness.billing.modeStore.setState({ mode });
  await pressButton("Star Far Shore");
  await screen.findByText(PAYWALL_TITLE);
  return {
    billing: harness.billing,
    countShows: () => harness.sqlite.selectRows("SELECT id FROM show").length,
  };
}

async function expectBlockedStarCompleted() {
  expect(await screen.findByLabelText("Unstar Far Shore")).toBeVisible();
  expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
}

test("a sixth star opens the Paywall and does not star the show", async () => {
  const { countShows } = await exceedFreeLimit();

  expect(
    screen.getByText(/follows 5 shows.*Upgrade to add Far Shore/),
  ).toBeVisible();
  expect(countShows()).toBe(5);
});

test("a purchase completes the sixth star, and Settings shows Unlimited", async () => {
  await exceedFreeLimit();

  await pressButton(BUY_LABEL);

  await expectBlockedStarCompleted();
  await pressButton("Back");
  await openTab("Settings");
  expect(await screen.findByText("Unlimited")).toBeVisible();
  expect(await screen.findByText(/^6 shows starred/)).toBeVisible();
});

test("a cancelled purchase leaves the Paywall open without a message", async () => {
  const { countShows } = await exceedFreeLimit("cancel");

  await pressButton(BUY_LABEL);

  expect(
    await screen.findByRole("button", { name: BUY_LABEL, disabled: false }),
  ).toBeVisible();
  expect(screen.UNSAFE_queryByProps({ role: "status" })).toBeNull();
  expect(countShows()).toBe(5);
});

test.each([
  ["pending", "Your purchase is waiting for approval"],
  ["fail", "The store couldn't complete that. Try again later."],
] as const)(
  "a purchase in the mode %s shows a toast and stars nothing",
  async (mode, expectedText) => {
    const { countShows } = await exceedFreeLimit(mode);

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(countShows()).toBe(5);
  },
);

test("approving a pending purchase completes the star", async () => {
  const { billing } = await exceedFreeLimit("pending");
  await pressButton(BUY_LABEL);

  await act(billing.approvePendingPurchase);

  await expectBlockedStarCompleted();
});

test("an approval while another screen covers the Paywall completes the star on return", async () => {
  const { billing } = await exceedFreeLimit("pending");
  await pressButton(BUY_LABEL);
  await openRoute("/privacy");

  await act(billing.approvePendingPurchase);

  expect(screen.getByRole("heading", { name: "Privacy" })).toBeVisible();
  await pressButton("Back");
  await expectBlockedStarCompleted();
});

test("a slow store shows a spinner and disables Buy until it answers", async () => {
  const { billing } = await exceedFreeLimit();
  const resumePurchase = suspendNextCall(billing, "purchase");

  await pressButton(BUY_LABEL);

  expect(await screen.findByLabelText("Waiting for the store")).toBeVisible();
  expect(screen.getByLabelText(BUY_LABEL)).toBeDisabled();
  resumePurchase();
  await expectBlockedStarCompleted();
});

describe("an unreachable store", () => {
  test("shows a toast and no Buy button", async () => {
    await exceedFreeLimit("unreachable");

    expect(
      await screen.findByText("Couldn't reach the store. Try again later."),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Buy/)).toBeNull();
  });

  test("gives its price on Try again once it is reachable", async () => {
    const { billing } = await exceedFreeLimit("unreachable");
    await screen.findByLabelText("Try again");
    billing.modeStore.setState({ mode: "succeed" });

    await pressButton("Try again");

    expect(await screen.findByLabelText(BUY_LABEL)).toBeEnabled();
  });
});

test("a device with no store says so and offers no purchase", async () => {
  await exceedFreeLimit("succeed", {
    billing: createStoreBilling(null, appConfig.subscriptionProductId),
  });

  expect(
    await screen.findByText(/^Subscriptions are not available on this device/),
  ).toBeVisible();
  expect(screen.queryByLabelText(/^(Buy|Restore)/)).toBeNull();
});

describe("Restore", () => {
  async function restoreSubscription() {
    const { billing } = await exceedFreeLimit();
    // Bought on another device, so the app has not heard of it.
    await act(billing.purchase);
    await pressButton("Restore");
  }

  test("completes the star when the account has a subscription", async () => {
    await restoreSubscription();

    await expectBlockedStarCompleted();
  });

  test("keeps its toast on screen after the Paywall closes", async () => {
    await restoreSubscription();
    await screen.findByLabelText("Unstar Far Shore");

    expect(screen.getByText("Your subscription is restored")).toBeOnTheScreen();
  });

  test("says so when the account has none", async () => {
    const { countShows } = await exceedFreeLimit();

    await pressButton("Restore");

    expect(
      await screen.findByText("No subscription was found"),
    ).toBeOnTheScreen();
    expect(countShows()).toBe(5);
  });
});

test("Delete all data reads the entitlement again, and a subscriber stays Unlimited", async () => {
  const harness = await seedLibrary({
    starred: [buildEntry(1, "Far Shore", [])],
  });
  await harness.billing.purchase();
  await renderApp(harness, "/settings");
  const getEntitlement = jest.spyOn(harness.billing, "getEntitlement");

  await pressButton("Delete all data");
  await answerConfirmation("Delete");

  await screen.findByText("All data deleted");
  expect(getEntitlement).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Unlimited")).toBeVisible();
  expect(screen.getByText(/^0 shows starred/)).toBeVisible();
});
