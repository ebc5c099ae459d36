import { buildEntry } from "@/test/catalogue/builders";

import { expect, NIGHT_OFFICE_ALERT, test } from "./support/fixtures";

test("a refresh schedules the alert 15 minutes before an episode's new air time", async ({
  app,
}) => {
  await app.starShows("Harbour Lights");
  app.server.publishEntry(
    buildEntry(2, "Harbour Lights", ["2027-01-14T01:00Z"]),
  );

  await app.openTab("Settings");
  await app.pressButton(/^Refresh data now/);

  await expect(app.getText("Scheduled through Wed 13 Jan")).toBeVisible();
  await app.expectPendingAlerts([
    "2027-01-14T00:45:00.000Z Harbour Lights S1E1 airs at 20:00",
  ]);
});

test("an alert inside quiet hours is scheduled for their end", async ({
  app,
}) => {
  await app.starShows("After Midnight Radio");
  await app.openTab("Settings");

  await app.selectOption("At air");
  await app.pressButton(/^Refresh data now/);

  await app.expectPendingAlerts([
    "2027-01-10T12:00:00.000Z After Midnight Radio S1E1 aired at 02:00",
  ]);
});

test("the lead time and quiet hours still apply after a restart", async ({
  app,
}) => {
  await app.starShows("After Midnight Radio", "Harbour Lights");
  await app.openTab("Settings");
  await app.page.getByLabel("Quiet hours end").fill("08:30");
  await app.selectOption("60 min");

  await app.page.reload();

  await app.expectPendingAlerts([/^2027-01-10T13:30/, /^2027-01-13T00:00/]);
});

test("a denied permission schedules nothing and is explained in Settings", async ({
  app,
}) => {
  await app.starShows("The Night Office");

  await app.pressPanelButton("Deny permission");

  await app.expectPendingAlerts([]);
  await app.openTab("Settings");
  await expect(
    app.getText("Notifications are off in system settings"),
  ).toBeVisible();
  await expect(app.getButton("Open system settings")).toBeVisible();
});

test("an alert that falls due opens its episode", async ({ app }) => {
  await app.starShows("The Night Office");
  await app.expectPendingAlerts([NIGHT_OFFICE_ALERT]);
  await app.page.clock.fastForward("07:45:00");
  await expect(
    app.getText("The Night Office S2E3 airs at 20:00"),
  ).toBeVisible();

  await app.pressButton("Open");

  await expect(app.getHeading(/Last Orders/)).toBeVisible();
  await expect(app.getText("Alert sent")).toBeVisible();
});

test("a trial alert arrives", async ({ app }) => {
  await app.openRoute("/settings");
  await app.pressButton("Send a trial alert");

  await expect(app.getText(/^This is how Cuelight/)).toBeVisible();
});

test("a background refresh announces a new date", async ({ app }) => {
  await app.starShows("Quiet Street");
  app.server.publishEntry(
    buildEntry(3, "Quiet Street", ["2026-05-01T00:00Z", "2027-03-02T01:00Z"]),
  );

  await app.pressPanelButton("Run background refresh");

  await app.expectPendingAlerts([
    /New date: Quiet Street S1E2 airs Mon 1 Mar$/,
    /Quiet Street S1E2 airs at 20:00$/,
  ]);
});

test("the icon lists the next three shows, and one opens its episode", async ({
  app,
}) => {
  await app.starShows(
    "Paper Moons",
    "Harbour Lights",
    "The Night Office",
    "After Midnight Radio",
  );
  await app.pressButton("Developer panel");
  await expect(app.page.getByRole("button", { name: " – " })).toHaveText([
    "The Night Office – S2E3 Fri 20:00",
    "After Midnight Radio – S1E1 Sun 02:00",
    "Harbour Lights – S1E1 Tue 20:00",
  ]);

  await app.pressButton(/^The Night Office – /);

  await expect(app.getHeading(/Last Orders/)).toBeVisible();
});
