import { expect, test } from "./support/fixtures";

test("Hide spoilers keeps a title and summary from the page until they are revealed", async ({
  app,
}) => {
  await app.starShows("The Night Office");
  await app.openTab("Settings");
  await app.getSwitch("Hide spoilers").click();
  await app.openTab("Upcoming");
  await app.pressButton(/Title hidden/);
  await expect(app.getHeading(/Title hidden/)).toBeVisible();
  expect(await app.page.content()).not.toMatch(/Last Orders|her sister/);

  await app.pressButton("Reveal title and summary");

  await expect(app.getText("The caller is her sister.")).toBeVisible();
});

test("Hide specials removes them from Upcoming", async ({ app }) => {
  await app.starShows("Paper Moons");
  await expect(app.getText(/^S01 Special/)).toBeVisible();
  await app.openTab("Settings");

  await app.getSwitch("Hide specials").click();

  await app.openTab("Upcoming");
  await expect(app.getRows("upcoming-row")).toHaveText([/S01E01/]);
});

test("the 12-hour clock applies to rows and alerts", async ({ app }) => {
  await app.starShows("The Night Office");
  await app.openTab("Settings");

  await app.getSwitch("12-hour clock").click();

  await app.openTab("Upcoming");
  await expect(app.getText("Fri 8 Jan 8:00 PM")).toBeVisible();
  await app.expectPendingAlerts([/airs at 8:00 PM$/]);
});

test("Delete all data empties the library and cancels the alerts", async ({
  app,
}) => {
  await app.starShows("The Night Office");

  await app.deleteAllData();

  await app.expectPendingAlerts([]);
  await app.openRoute("/shows");
  await expect(app.getText("No starred shows yet")).toBeVisible();
});

test("a second tab says why it cannot open, and the first keeps working", async ({
  app,
  context,
}) => {
  await app.starShows("The Night Office");
  const secondPage = await context.newPage();

  await secondPage.goto(app.server.origin);

  await expect(
    secondPage.getByText("Cuelight is open in another tab"),
  ).toBeVisible();
  await app.openShow("The Night Office");
  await expect(app.getText("0 of 4 watched")).toBeVisible();
});

test("a page that found the database locked opens by itself once it is free", async ({
  app,
  context,
}) => {
  await app.openRoute("/");
  await expect(app.getButton("Search")).toBeVisible();
  await context.clock.pauseAt("2027-01-08T17:05:00Z");
  const secondPage = await context.newPage();
  await secondPage.goto(app.server.origin);
  await expect(
    secondPage.getByText("Cuelight is open in another tab"),
  ).toBeVisible();

  await app.page.close();
  await context.clock.resume();

  await expect(
    secondPage.getByRole("heading", { name: "Upcoming" }),
  ).toBeVisible();
});
