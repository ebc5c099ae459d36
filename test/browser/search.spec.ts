import { expect, test } from "./support/fixtures";

test("typing sends one request, after the pause and from two characters", async ({
  app,
}) => {
  await app.openRoute("/search");
  await app.searchFor("p");
  await app.page.clock.pauseAt("2027-01-08T17:05:00Z");
  for (const text of ["pa", "pap", "paper"]) {
    await app.searchFor(text);
    await app.page.clock.runFor(350);
  }
  await app.page.clock.resume();

  await expect(app.getRows("search-result")).toContainText(
    "Paper Moons2025 · Streamline",
  );
  expect(
    app.server.requests.filter((request) => request.startsWith("/search")),
  ).toEqual(["/search/shows?q=paper"]);
});

test("a query with no match says so", async ({ app }) => {
  await app.openRoute("/search");

  await app.searchFor("a&b=%#?");

  await expect(app.getText("No shows found")).toBeVisible();
});

test("a failed search can be tried again", async ({ app }) => {
  app.server.interceptRequest = () => "loginPage";
  await app.openRoute("/search");
  await app.searchFor("harbour");
  await expect(app.getText("Couldn't search")).toBeVisible();
  app.server.interceptRequest = () => undefined;

  await app.pressButton("Try again");

  await expect(app.getButton("Star Harbour Lights")).toBeVisible();
});

test("before anything is typed, the shows on today can be starred", async ({
  app,
}) => {
  await app.openRoute("/search");
  await expect(app.getHeading("On today")).toBeVisible();

  await app.pressButton("Star The Night Office");

  await expect(app.getButton("Unstar The Night Office")).toBeVisible();
});

test("a result opens its show and episodes without starring it", async ({
  app,
}) => {
  await app.openRoute("/search");
  await app.pressButton(/^The Night Office/);
  await expect(app.getText("Calls & callers.")).toBeVisible();

  await app.pressButton(/^season 2, episode 1/);

  await expect(app.getSwitch("Watched")).toBeDisabled();
  await app.openRoute("/shows");
  await expect(app.getText("No starred shows yet")).toBeVisible();
});

test("a star outlives a failed fetch, and the show can be loaded later", async ({
  app,
}) => {
  await app.openRoute("/search");
  app.server.interceptRequest = (request) =>
    request.includes("episodes") ? "serverError" : undefined;
  await app.pressButton("Star The Night Office");
  await app.pressButton(/^The Night Office/);
  await expect(
    app.getText("This show's episodes are not loaded yet."),
  ).toBeVisible();
  app.server.interceptRequest = () => undefined;

  await app.pressButton("Load episodes");

  await expect(app.getRows("episode-row")).toHaveCount(3);
});

test("a loopback catalogue can be searched on a machine with no network", async ({
  app,
}) => {
  await app.page.addInitScript(() =>
    Object.defineProperty(navigator, "onLine", { value: false }),
  );
  await app.openRoute("/search");

  await app.searchFor("harbour");

  await expect(app.getButton("Star Harbour Lights")).toBeVisible();
});
