import { expect, test } from "./support/fixtures";

test.describe("at the free limit", () => {
  test.beforeEach(async ({ app }) => {
    await app.openRoute("/search");
    await app.searchFor("studio");
    for (const name of ["One", "Two", "Three", "Four", "Five", "Six"])
      await app.pressButton(`Star Studio ${name}`);
    await expect(app.getButton(/^Buy/)).toBeEnabled();
  });

  test("a sixth star opens the Paywall and is not kept", async ({ app }) => {
    await expect(
      app.getText(/follows 5 shows.\sUpgrade to add Studio Six/),
    ).toBeVisible();

    await app.pressButton("Close");

    await expect(app.getButton("Star Studio Six")).toBeVisible();
  });

  test("a purchase completes the sixth star, and Settings shows Unlimited", async ({
    app,
  }) => {
    await app.pressButton("Buy · $4.99 a year");

    await expect(app.getButton("Unstar Studio Six")).toBeVisible();
    await app.pressButton("Close");
    await app.openTab("Settings");
    await expect(app.getText("Unlimited")).toBeVisible();
  });

  test("a pending purchase completes the star once it is approved", async ({
    app,
  }) => {
    await app.pressPanelButton("pending");
    await app.pressButton(/^Buy/);
    await expect(
      app.getText("Your purchase is waiting for approval"),
    ).toBeVisible();

    // The panel closes with the Paywall, so pressing Close would close Search.
    await app.pressButton("Developer panel");
    await app.pressButton("Approve the purchase");

    await expect(app.getButton("Unstar Studio Six")).toBeVisible();
  });

  test("after a lapse every show stays, and a new star is refused", async ({
    app,
  }) => {
    await app.pressButton(/^Buy/);
    await expect(app.getButton("Unstar Studio Six")).toBeVisible();

    await app.pressPanelButton("Let the subscription lapse");

    await expect(app.page.getByRole("button", { name: "Unstar" })).toHaveCount(
      6,
    );
    await app.pressButton("Star Studio Seven");
    await expect(app.getText(/Upgrade to add Studio Seven/)).toBeVisible();
  });
});

test("seven taps at once star five shows and open one Paywall", async ({
  app,
}) => {
  await app.openRoute("/search");
  await app.searchFor("studio");
  const starButtons = app.page.getByRole("button", { name: /^Star Studio/ });
  await expect(starButtons).toHaveCount(7);

  await starButtons.evaluateAll((buttons: HTMLElement[]) =>
    buttons.forEach((button) => button.click()),
  );

  await expect(app.getButton(/^Buy/)).toBeEnabled();
  await app.pressButton("Close");
  await expect(app.page.getByRole("button", { name: "Unstar" })).toHaveCount(5);
});

test.describe("the Paywall", () => {
  test.beforeEach(async ({ app }) => {
    await app.openRoute("/settings");
    await app.pressButton("Upgrade");
    await expect(app.getButton(/^Buy/)).toBeEnabled();
  });

  for (const [mode, message] of [
    ["fail", /^The store couldn't complete that/],
    ["unreachable", /^Couldn't reach the store/],
  ] as const) {
    test(`shows an error and grants nothing in billing mode "${mode}"`, async ({
      app,
    }) => {
      await app.pressPanelButton(mode);

      await app.pressButton(/^Buy/);

      await expect(app.getText(message)).toBeInViewport();
      await app.pressButton("Close");
      await expect(app.getText("0 of 5 shows starred")).toBeVisible();
    });
  }

  test("says nothing when the purchase is cancelled", async ({ app }) => {
    await app.pressPanelButton("cancel");

    await app.pressButton(/^Buy/);

    await expect(app.getButton(/^Buy/)).toBeEnabled();
    await expect(app.page.getByRole("status")).toHaveCount(0);
  });

  test("shows a spinner while the store is slow", async ({ app }) => {
    await app.pressPanelButton("slow");

    await app.pressButton(/^Buy/);

    await expect(app.page.getByLabel("Waiting for the store")).toBeVisible();
    await app.page.clock.fastForward(3000);
    await expect(app.getText("Unlimited")).toBeVisible();
  });

  test("says when there is nothing to restore", async ({ app }) => {
    await app.pressButton("Restore");

    await expect(app.getText("No subscription was found")).toBeVisible();
  });

  test("sells a subscription that outlives Delete all data", async ({
    app,
  }) => {
    await app.pressButton(/^Buy/);

    await app.deleteAllData();

    await app.page.reload();
    await expect(app.getText("Unlimited")).toBeVisible();
  });
});
