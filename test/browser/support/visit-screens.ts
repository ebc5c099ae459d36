import { createTvTimeZip } from "@/test/fixtures/imports";

import type { AppDriver } from "./app-driver";

const LONG_NAME =
  "The Extraordinarily Long Inquiry into the Disappearance of the Municipal Bandstand";

/** Goes through every screen, sheet and dialog, and calls `inspectScreen` on each. */
export async function visitScreens(
  app: AppDriver,
  inspectScreen: (name: string) => Promise<void>,
) {
  async function inspectWhenVisible(name: string, text: string | RegExp) {
    // A trial click waits until the element has stopped moving.
    await app.getText(text).first().click({ trial: true });
    await inspectScreen(name);
  }

  async function visitOverlay(
    name: string,
    opener: string | RegExp,
    text: string | RegExp,
    closer: string,
  ) {
    await app.pressButton(opener);
    await inspectWhenVisible(name, text);
    await app.pressButton(closer);
  }

  await app.openRoute("/");
  await inspectWhenVisible("empty", "Star a show to see upcoming episodes");
  await app.starShows("The Night Office", LONG_NAME, "Paper Moons");
  await inspectWhenVisible("upcoming", "Today");
  await visitOverlay("episode", /^The Night Office/, "Last Orders", "Back");
  await visitOverlay("search", "Find a show", "2025 · Channel Nine", "Close");

  await app.openTab("To Watch");
  await app.getTick("season 2, episode 1").click();
  await inspectWhenVisible("to-watch", "S02E01 marked watched");
  await app.page.clock.fastForward(10_000);
  await app.selectOption("Up next");
  await inspectWhenVisible("up-next", LONG_NAME);

  await app.openTab("Shows");
  await inspectWhenVisible("shows", "Only with unwatched");
  await visitOverlay("statistics", "Statistics", "Hours waiting", "Back");
  await app.page.getByLabel("Filter your shows").fill("night");
  await app.openShow("The Night Office");
  await inspectWhenVisible("show", "1 of 4 watched");
  await visitOverlay("unstar", /^Unstar/, /^This removes/, "Cancel");
  await visitOverlay("colour", /^Colour/, "Teal", "Close");
  await visitOverlay("alert-mode", /^Alerts/, "Alerts for this show", "Close");
  await visitOverlay("air-time", /^Air time/, "When it reaches you", "Close");
  await inspectWhenVisible("seasons", "Season 2");
  await app.pressButton("Back");

  await app.openTab("Settings");
  await app.pressPanelButton("Deny permission");
  await inspectWhenVisible("settings", "Lead time");
  await visitOverlay("paywall", "Upgrade", /^Buy · /, "Close");
  await visitOverlay("privacy", "Privacy", "TVmaze", "Back");
  await app.pressButton("Backup and import");
  await app.chooseImportFile("notes.txt", "notes");
  await inspectWhenVisible("backup", /notes\.txt/);
  await app.chooseImportFile(
    "gdpr-data.zip",
    createTvTimeZip([
      { title: "Quiet Street", tvdbId: 900_003, watched: [[1, 1]] },
      { title: "Studio", tvdbId: 5, watched: [] },
    ]),
  );
  await inspectWhenVisible("import-preview", "To confirm");
  await app.pressButton("Import 1 show");
  await inspectWhenVisible("import-result", /^Added 1 show/);
}
