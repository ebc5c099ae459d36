import { readFileSync } from "node:fs";

import { createTvTimeZip } from "@/test/fixtures/imports";

import { expect, test } from "./support/fixtures";

test("a TV Time zip brings its ticks into Show detail, and names what is left out", async ({
  app,
}) => {
  await app.openRoute("/backup");
  await app.chooseImportFile(
    "gdpr-data.zip",
    createTvTimeZip([
      {
        title: "The Night Office",
        tvdbId: 900_001,
        watched: [
          [1, 1],
          [1, 2],
          [2, 1],
        ],
      },
      { title: "Lost Tapes", tvdbId: 5, watched: [[1, 1]] },
    ]),
  );

  await app.pressButton("Import 1 show");

  await expect(
    app.getText("Added 1 show and 3 watched episodes"),
  ).toBeVisible();
  await expect(app.getText("Lost Tapes")).toBeVisible();
  await app.pressButton("Done");
  await app.openShow("The Night Office");
  await expect(app.getTick("season 2, episode 1")).toBeChecked();
  await expect(app.getTick("season 2, episode 2")).not.toBeChecked();
});

test("a doubtful title waits for the user to choose the show", async ({
  app,
}) => {
  await app.openRoute("/backup");
  await app.chooseImportFile(
    "gdpr-data.zip",
    createTvTimeZip([{ title: "Studio", tvdbId: 5, watched: [] }]),
  );
  await expect(app.getButton("Import 0 shows")).toBeDisabled();

  await app.pressButton(/Tap to choose/);
  await app.selectOption("Studio Two");
  await app.pressButton("Import 1 show");

  await app.pressButton("Done");
  await expect(app.getRows("upcoming-row")).toHaveText([/Studio Two/]);
});

test.describe("a free user with seven shows in the file", () => {
  test.beforeEach(async ({ app }) => {
    const shows = Array.from({ length: 7 }, (_, index) => ({
      title: `Studio ${index}`,
      tvdbId: 900_011 + index,
      watched: [],
    }));
    await app.openRoute("/backup");
    await app.chooseImportFile("gdpr-data.zip", createTvTimeZip(shows));
    await expect(app.getText(/room for 5 more shows/)).toBeVisible();
  });

  test("picks which five to bring", async ({ app }) => {
    await app.page.getByLabel("Import Studio One").click();
    await app.page.getByLabel("Import Studio Six").click();

    await app.pressButton("Import 5 shows");

    await expect(app.getHeading("Not selected")).toBeVisible();
    await expect(app.getText(/^Studio \d$/)).toHaveText([
      "Studio 0",
      "Studio 6",
    ]);
  });

  test("upgrades and brings them all", async ({ app }) => {
    await app.pressButton("Upgrade");
    await app.pressButton(/^Buy/);

    await app.pressButton("Import 7 shows");

    await expect(app.getText(/^Added 7 shows/)).toBeVisible();
  });
});

test("an exported backup restores ticks and settings offline", async ({
  app,
  context,
}) => {
  await app.starShows("The Night Office");
  await app.openTab("To Watch");
  await app.getTick("season 2, episode 1").click();
  await app.openTab("Settings");
  await app.getSwitch("12-hour clock").click();
  await app.pressButton("Backup and import");
  const backup = readFileSync(await app.downloadExport(/^Export backup/));
  await app.pressButton("Back");
  await app.page.clock.fastForward(10_000);
  await app.deleteAllData();
  await context.setOffline(true);

  await app.pressButton("Backup and import");
  await app.chooseImportFile("backup.json", backup);
  await app.pressButton("Import 1 show");

  await app.pressButton("Done");
  await app.openTab("Shows");
  await expect(app.getRows("show-row")).toContainText("Today 8:00 PM1 / 4");
});

test("a file of another kind is refused with its name", async ({ app }) => {
  await app.openRoute("/backup");

  await app.chooseImportFile("package.json", '{"name":"cuelight"}');

  await expect(app.page.getByRole("alert")).toContainText("package.json");
});

test("the calendar downloads with the upcoming episode", async ({ app }) => {
  await app.starShows("The Night Office");
  await app.openTab("Settings");
  await app.pressButton("Backup and import");

  const calendar = readFileSync(
    await app.downloadExport(/^Export calendar/),
    "utf8",
  );

  expect(calendar).toContain("DTSTART:20270109T010000Z");
});
