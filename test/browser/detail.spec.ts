import { buildEntry, buildEpisode, buildShow } from "@/test/catalogue/builders";

import { expect, NIGHT_OFFICE_ALERT, test } from "./support/fixtures";

test.describe("a starred show", () => {
  test.beforeEach(async ({ app }) => {
    await app.starShows("The Night Office");
    await app.openShow("The Night Office");
  });

  test("unstarring cancels its alerts and empties both lists", async ({
    app,
  }) => {
    await app.expectPendingAlerts([NIGHT_OFFICE_ALERT]);

    await app.pressButton("Unstar The Night Office");
    await app.pressButton("Unstar");

    await app.expectPendingAlerts([]);
    await app.pressButton("Back");
    await app.openTab("Upcoming");
    await expect(
      app.getText("Star a show to see upcoming episodes"),
    ).toBeVisible();
    await app.openTab("To Watch");
    await expect(app.getText("All caught up")).toBeVisible();
  });

  test("the unstar confirmation counts the marks, and Cancel keeps them", async ({
    app,
  }) => {
    await app.pressButton("Mark season 2 watched");
    await app.pressButton("Unstar The Night Office");
    await expect(
      app.getText("This removes its alerts and 2 watched marks."),
    ).toBeVisible();

    await app.pressButton("Cancel");

    await expect(app.getText("2 of 4 watched")).toBeVisible();
  });

  test("Undo after Watched up to here takes back only its own marks", async ({
    app,
  }) => {
    await app.getTick("season 2, episode 1").click();
    await app.pressButton("Menu for season 2, episode 2");
    await app.pressButton(/^Watched up to here/);
    await expect(app.getText("4 of 4 watched")).toBeVisible();

    await app.pressButton("Undo");

    await expect(app.getText("1 of 4 watched")).toBeVisible();
    await expect(app.getTick("season 2, episode 1")).toBeChecked();
  });

  test("seasons fold and unfold", async ({ app }) => {
    await app.pressButton(/^Season 2/);
    await app.pressButton(/^Season 1/);

    await expect(app.getRows("episode-row")).toHaveText([/S01E0/, /S01E0/]);
  });

  test("a chosen colour is used in Upcoming", async ({ app }) => {
    await app.pressButton("Colour: Red");
    await expect(app.page.getByRole("radio")).toHaveCount(12);

    await app.selectOption("Teal");

    await app.pressButton("Back");
    await app.openTab("Upcoming");
    await expect(
      app.getRows("upcoming-row").getByTestId("color-bar"),
    ).toHaveCSS("background-color", "rgb(18, 154, 140)");
  });

  test("Buy opens the store's search for the newest aired episode", async ({
    app,
    context,
  }) => {
    await context.route(/amazon\.com/, (route) =>
      route.fulfill({ body: "Store" }),
    );
    const storeRequest = context.waitForEvent("request", (request) =>
      request.isNavigationRequest(),
    );

    await app.pressButton("Buy latest episode");

    expect(new URL((await storeRequest).url()).searchParams.get("k")).toBe(
      "The Night Office season 2 episode 2",
    );
  });

  test("a future episode shows its alert time and cannot be marked", async ({
    app,
  }) => {
    await app.pressButton(/^season 2, episode 3/);

    await expect(app.getText("Alert at 19:45")).toBeVisible();
    await expect(app.getSwitch("Watched")).toBeDisabled();
  });

  test("the switch in Episode detail marks an aired episode", async ({
    app,
  }) => {
    await app.pressButton(/^season 2, episode 2/);

    await app.getSwitch("Watched").click();

    await app.pressButton("Back");
    await expect(app.getTick("season 2, episode 2")).toBeChecked();
  });

  test("muting removes its alerts and keeps it in Upcoming", async ({
    app,
  }) => {
    await app.pressButton(/^Alerts/);
    await app.selectOption("Muted");

    await app.expectPendingAlerts([]);
    await app.pressButton("Back");
    await app.openTab("Upcoming");
    await expect(app.getRows("upcoming-row")).toHaveCount(1);
  });

  test("a shift moves its row and its alert, and says whose time it is", async ({
    app,
  }) => {
    await app.pressButton(/^Air time/);
    await app.pressButton("One day later");
    await app.pressButton("One hour later");
    await app.pressButton("Save");

    await expect(app.getText("Sat 9 Jan 21:00 · your time")).toBeVisible();
    await app.expectPendingAlerts([
      "2027-01-10T01:45:00.000Z The Night Office S2E3 airs at 21:00",
    ]);
  });
});

test("a streamer with no announced time can be given one", async ({ app }) => {
  await app.starShows("Paper Moons");
  await expect(app.getText("Fri 15 Jan · time not announced")).toBeVisible();
  await app.openShow("Paper Moons");

  await app.pressButton(/^Air time/);
  await app.selectOption("Set a time");
  await app.page.getByLabel("Arrival time").fill("18:30");
  await app.pressButton("Save");

  await expect(app.getText("Fri 15 Jan 18:30 · your time")).toBeVisible();
});

test("a 3,000-episode list mounts few rows, also while it is covered", async ({
  app,
}) => {
  const airTimes = Array.from({ length: 3000 }, (_, day) =>
    Date.UTC(2015, 0, day + 1),
  );
  app.server.publishEntry(buildEntry(30, "Penny Lane Market", airTimes));
  await app.starShows("Penny Lane Market");
  await app.openShow("Penny Lane Market");
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await app.getButton("Show all 3,000 episodes").click({ timeout: 1000 });
  }).toPass({ intervals: [0] });
  await expect(app.getText(/^S01E61/)).toBeVisible();

  await app.pressButton(/^season 1, episode 58/);
  await expect(app.getSwitch("Watched")).toBeVisible();
  await app.page.clock.runFor(1000);

  expect(await app.page.getByTestId("episode-row").count()).toBeLessThan(50);
  await app.pressButton("Back");
  await expect(app.getText(/^S01E58/)).toBeInViewport();
});

test("a show with many seasons opens at the one in progress", async ({
  app,
}) => {
  const episodes = Array.from({ length: 30 }, (_, index) =>
    buildEpisode(3000 + index, Date.UTC(1997 + index, 5), {
      season: 1997 + index,
      number: 1,
    }),
  );
  app.server.publishEntry({ show: buildShow(30, "Winter Parish"), episodes });
  await app.openRoute("/show/30");
  await expect(app.getText(/^S2026E01/)).toBeInViewport();

  await app.pressButton("Show 29 earlier seasons");

  await expect(app.getText("Season 1997")).toBeInViewport();
});

for (const [route, message] of [
  ["/show/999", "Show not found"],
  ["/show/abc", "Show not found"],
  ["/episode/999", "Episode not found"],
  ["/nowhere", "Page not found"],
]) {
  test(`the link ${route} explains itself, and Back leads to Upcoming`, async ({
    app,
  }) => {
    await app.openRoute(route);
    await expect(app.getText(message)).toBeVisible();

    await app.pressButton("Back");

    await expect(app.getHeading("Upcoming")).toBeVisible();
  });
}
