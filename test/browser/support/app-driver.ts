import { expect, type Page } from "@playwright/test";

import type { CatalogueServer } from "@/test/catalogue/server";

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the app through its accessible names, as a user would. */
export function createAppDriver(page: Page, server: CatalogueServer) {
  const app = {
    page,
    server,
    getText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    getRows: (testId: string) =>
      page.getByTestId(testId).filter({ visible: true }),
    // A dialog's buttons come after those of the screen that it covers.
    getButton: (name: string | RegExp) =>
      page.getByRole("button", { name, exact: true }).last(),
    getHeading: (name: string | RegExp) =>
      page.getByRole("heading", { name, exact: true }),
    getSwitch: (name: string) =>
      page.getByRole("switch", { name, exact: true }),
    getTick: (spokenCode: string) =>
      page.getByRole("checkbox", { name: `${spokenCode} watched` }),
    pressButton: (name: string | RegExp) => app.getButton(name).click(),
    selectOption: (name: string) => page.getByRole("radio", { name }).click(),
    openTab: (name: string) => page.getByRole("tab", { name }).click(),
    openRoute: (route: string) => page.goto(server.origin + route),
    searchFor: (text: string) => page.getByLabel("Search shows").fill(text),

    /** Launches the app, stars each show, and ends on Upcoming. */
    async starShows(...names: string[]) {
      await app.openRoute("/search");
      for (const name of names) {
        await app.searchFor(name);
        const episodesResponse = page.waitForResponse(/episodes/);
        await app.pressButton(`Star ${name}`);
        await (await episodesResponse).finished();
      }
      await app.pressButton("Close");
      await app.openTab("Shows");
      await expect(app.getRows("show-row").first()).toBeVisible();
      await expect(app.getText(/Not loaded yet/)).toHaveCount(0);
      await app.openTab("Upcoming");
    },

    async openShow(name: string) {
      await app.openTab("Shows");
      await app.getRows("show-row").filter({ hasText: name }).click();
    },

    async pressPanelButton(name: string) {
      await app.pressButton("Developer panel");
      await app.pressButton(name);
      await app.pressButton("Close");
    },

    async expectPendingAlerts(expectedAlerts: (string | RegExp)[]) {
      await app.pressButton("Developer panel");
      await expect(
        app.getText(`Pending alerts (${expectedAlerts.length})`),
      ).toBeVisible();
      await expect(page.getByTestId("pending-alert")).toHaveText(
        expectedAlerts,
      );
      await app.pressButton("Close");
    },

    async chooseImportFile(name: string, content: string | Uint8Array) {
      const fileChooser = page.waitForEvent("filechooser");
      await app.pressButton(/^Import a file/);
      await (
        await fileChooser
      ).setFiles({
        name,
        mimeType: "application/octet-stream",
        buffer: Buffer.from(content),
      });
    },

    /** Returns the path of the downloaded file. */
    async downloadExport(name: RegExp) {
      const download = page.waitForEvent("download");
      await app.pressButton(name);
      return (await download).path();
    },

    async deleteAllData() {
      await app.openTab("Settings");
      await app.pressButton("Delete all data");
      await app.pressButton("Delete");
      await expect(app.getText("All data deleted")).toBeVisible();
    },
  };
  return app;
}
