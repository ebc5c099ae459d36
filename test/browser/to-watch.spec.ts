import { buildEntry } from "@/test/catalogue/builders";

import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

async function dragRow(
  { page, getText }: AppDriver,
  title: string,
  distance: number,
) {
  const { x, y } = (await getText(title).boundingBox())!;
  await page.mouse.move(x + 20, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 20 + distance, y + 10, { steps: 12 });
  await page.mouse.up();
}

test.describe("with two unwatched episodes", () => {
  test.beforeEach(async ({ app }) => {
    await app.starShows("The Night Office");
    await app.openTab("To Watch");
    await expect(app.getRows("to-watch-row")).toHaveText([
      /New Hires/,
      /Overtime/,
    ]);
  });

  test("a swipe marks the episode, which then has a tick in Show detail", async ({
    app,
  }) => {
    await dragRow(app, "S02E01 · New Hires", 200);
    // Unmounts the row before its animation can end.
    await app.selectOption("Up next");
    await app.selectOption("New episodes");

    await expect(app.getRows("to-watch-row")).toHaveText([/Overtime/]);
    await app.openShow("The Night Office");
    await expect(app.getTick("season 2, episode 1")).toBeChecked();
    await expect(app.getTick("season 2, episode 2")).not.toBeChecked();
  });

  test("Undo brings a swiped row back, closed", async ({ app }) => {
    const originalBox = await app.getText("S02E01 · New Hires").boundingBox();
    await dragRow(app, "S02E01 · New Hires", 200);

    await app.pressButton("Undo");

    await expect
      .poll(() => app.getText("S02E01 · New Hires").boundingBox())
      .toEqual(originalBox);
  });

  test("a tick is still there after a restart", async ({ app }) => {
    await app.getTick("season 2, episode 1").click();
    await expect(app.getText("S02E01 marked watched")).toBeVisible();

    await app.page.reload();

    await expect(app.getRows("to-watch-row")).toHaveText([/Overtime/]);
  });

  test("after Mark all watched, the empty state leads to older episodes", async ({
    app,
  }) => {
    await app.pressButton("Menu for The Night Office");
    await app.pressButton("Mark all watched");
    await expect(app.getText("All caught up")).toBeVisible();

    await app.pressButton("Go to Up next");

    await expect(app.getRows("up-next-row")).toContainText(
      "S01E01 · Pilot2 left · 1 h 24 min",
    );
  });

  test("a tick in Up next moves the row to the next episode", async ({
    app,
  }) => {
    await app.selectOption("Up next");

    await app.getTick("season 1, episode 1").click();

    await expect(app.getRows("up-next-row")).toContainText(
      "S01E02 · Open House3 left",
    );
  });
});

test("a show with 300 unwatched episodes leaves the next show on screen", async ({
  app,
}) => {
  const airTimes = Array.from({ length: 300 }, (_, minute) =>
    Date.UTC(2027, 0, 5, 0, minute),
  );
  app.server.publishEntry(buildEntry(30, "The Daily Brief", airTimes));
  await app.starShows("The Daily Brief", "The Night Office");

  await app.openTab("To Watch, 302 unwatched");

  await expect(app.getText("S02E01 · New Hires")).toBeInViewport();
  await app.pressButton("296 more of The Daily Brief");
  await expect(app.getText(/^S01E05/)).toBeVisible();
});
