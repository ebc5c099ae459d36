import { buildEntry } from "@/test/catalogue/builders";

import { expect, test } from "./support/fixtures";

test("a fresh install shows the empty state, whose button opens Search", async ({
  app,
}) => {
  await app.openRoute("/");
  await expect(
    app.getText("Star a show to see upcoming episodes"),
  ).toBeVisible();

  await app.pressButton("Search");

  await expect(app.page.getByLabel("Search shows")).toBeFocused();
});

test("a starred show appears in Shows, and in Upcoming with its colour", async ({
  app,
}) => {
  await app.openRoute("/search");
  await app.searchFor("office");
  await app.pressButton("Star The Night Office");
  await app.pressButton("Close");

  const row = app.getRows("upcoming-row");
  await expect(row).toHaveText(
    "The Night OfficeS02E03 · Last OrdersFri 8 Jan 20:00in 8 h",
  );
  await expect(row.getByTestId("color-bar")).toHaveCSS(
    "background-color",
    "rgb(229, 72, 77)",
  );
  await app.openTab("Shows");
  await expect(app.getRows("show-row")).toContainText(
    "The Night OfficeRunning · Today 20:00",
  );
});

test("a show with no future date is only in Shows", async ({ app }) => {
  await app.starShows("Quiet Street", "Harbour Lights");

  await expect(app.getRows("upcoming-row")).toHaveText([/Harbour Lights/]);
  await app.openTab("Shows");
  await expect(app.getText("No date · No upcoming date")).toBeVisible();
});

test("a row shows the air time in the device's zone", async ({ app }) => {
  app.server.publishEntry(buildEntry(30, "Field Notes", ["2025-03-04T01:00Z"]));
  await app.page.clock.setSystemTime("2025-03-01T12:00:00Z");

  await app.starShows("Field Notes");

  await expect(app.getText("Mon 3 Mar 20:00")).toBeVisible();
});

test.describe("travel", () => {
  // Only the DevTools connection that set a zone can change it.
  test.use({ timezoneId: "" });

  test("changes the time in the row and in the alert, offline too", async ({
    app,
    context,
  }) => {
    const devTools = await context.newCDPSession(app.page);
    const setTimeZone = (timezoneId: string) =>
      devTools.send("Emulation.setTimezoneOverride", { timezoneId });
    await setTimeZone("America/New_York");
    await app.starShows("Harbour Lights");
    await expect(app.getText("Tue 12 Jan 20:00")).toBeVisible();
    await context.setOffline(true);

    await setTimeZone("America/Los_Angeles");
    await app.page.clock.fastForward("01:00");

    await expect(app.getText("Tue 12 Jan 17:00")).toBeVisible();
    await app.expectPendingAlerts([
      "2027-01-13T00:45:00.000Z Harbour Lights S1E1 airs at 17:00",
    ]);
  });
});

test("an episode moves to To Watch at its air time while the app is open", async ({
  app,
}) => {
  await app.starShows("The Night Office");
  await app.page.clock.fastForward("07:55:00");
  await expect(app.getRows("upcoming-row")).toContainText(/in \d min/);

  await app.page.clock.fastForward("05:00");

  await expect(app.getRows("upcoming-row")).toHaveCount(0);
  await app.openTab("To Watch, 3 unwatched");
  await expect(app.getText("S02E03 · Last Orders")).toBeVisible();
});

test("launched offline, the app shows saved data and Search asks for a connection", async ({
  app,
}) => {
  await app.starShows("The Night Office");
  // The page itself must still load, as an installed app does.
  await app.page.addInitScript(() =>
    Object.defineProperty(navigator, "onLine", { value: false }),
  );
  app.server.interceptRequest = () => "connectionReset";

  await app.openRoute("/");

  await expect(app.getRows("upcoming-row")).toContainText("Last Orders");
  await expect(app.page.getByRole("alert")).toHaveText(
    /Offline – last updated today 12:0\d/,
  );
  await app.pressButton("Find a show");
  await expect(app.getText("Search needs a connection")).toBeVisible();
});

test("a failed refresh keeps the list and shows the error banner", async ({
  app,
}) => {
  await app.starShows("The Night Office");
  app.server.interceptRequest = () => "serverError";

  await app.pressButton("Refresh");

  await expect(
    app.getText("Couldn't update – showing saved data"),
  ).toBeVisible();
  await expect(app.getRows("upcoming-row")).toContainText("Last Orders");
});

test("scrolling loads the episodes beyond the first page", async ({ app }) => {
  const airTimes = Array.from({ length: 70 }, (_, day) =>
    Date.UTC(2027, 1, day + 1),
  );
  app.server.publishEntry(buildEntry(30, "The Daily Brief", airTimes));
  await app.starShows("The Daily Brief");
  await app.getRows("upcoming-row").first().hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.getText(/^S01E70/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
