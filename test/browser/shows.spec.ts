import { buildEntry } from "@/test/catalogue/builders";

import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app }) => {
  app.server.publishEntry(buildEntry(30, "Café Étoile", ["2027-02-01T01:00Z"]));
  await app.starShows("The Night Office", "Café Étoile");
  await app.openTab("Shows");
});

test("the filter ignores case and accents", async ({ app }) => {
  await app.page.getByLabel("Filter your shows").fill("CAFE et");

  await expect(app.getRows("show-row")).toHaveText([/Café Étoile/]);
});

test("the switch keeps only shows with unwatched episodes", async ({ app }) => {
  await app.getSwitch("Only with unwatched").click();

  await expect(app.getRows("show-row")).toHaveText([
    /The Night Office.*0 \/ 4/,
  ]);
});

test("statistics count what has been watched and what waits", async ({
  app,
}) => {
  await app.openShow("The Night Office");
  await app.getTick("season 2, episode 1").click();
  await app.pressButton("Back");

  await app.pressButton("Statistics");

  await expect(app.getRows("total-tile")).toHaveText([
    "1Episodes watched",
    "1Hours watched",
    "2Hours waiting",
  ]);
  await expect(
    app.page.getByRole("img", { name: "January 2027: 1 episode" }),
  ).toBeVisible();
});
