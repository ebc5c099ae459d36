import path from "node:path";

import { type Browser, chromium } from "@playwright/test";

import { createAppDriver } from "@/test/browser/support/app-driver";
import { createSampleEntries } from "@/test/catalogue/sample-shows";
import {
  buildPreview,
  getChromiumOptions,
  startPreviewServer,
} from "@/test/support/preview";

const OUTPUT_DIRECTORY = path.join(__dirname, "../docs/screenshots");
const TIME_ZONE = "America/New_York";
const NOW = Date.parse("2027-02-18T19:12:00-05:00");
const SCREEN = { width: 390, height: 844 };
const DEV_STRIP_HEIGHT = 44;

async function captureTheme(
  browser: Browser,
  colorScheme: "light" | "dark",
): Promise<void> {
  const server = await startPreviewServer({
    entries: createSampleEntries(NOW),
  });
  const page = await browser.newPage({
    colorScheme,
    timezoneId: TIME_ZONE,
    deviceScaleFactor: 1.5,
    viewport: { ...SCREEN, height: SCREEN.height + DEV_STRIP_HEIGHT },
  });
  const app = createAppDriver(page, server);

  async function captureScreen(name: string): Promise<void> {
    // Lets the posters load.
    await page.waitForTimeout(1000);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`),
      clip: { x: 0, y: DEV_STRIP_HEIGHT, ...SCREEN },
    });
  }

  await page.clock.install({ time: NOW });
  await app.starShows(
    "The Night Office",
    "Harbour Lights",
    "Field Notes",
    "Salt Road",
    "Paper Moons",
  );
  await captureScreen("upcoming");
  await app.openTab("To Watch");
  await captureScreen("to-watch");
  for (const name of ["Harbour Lights", "Field Notes", "The Night Office"]) {
    await app.openShow(name);
    await app.pressButton(/^Menu for season \d+, episode 1$/);
    await app.pressButton(/^Watched up to here/);
    await app.getButton("Undo").waitFor();
    await app.getButton("Undo").waitFor({ state: "hidden" });
    await app.pressButton("Back");
  }
  await captureScreen("shows");
  await app.openShow("The Night Office");
  await captureScreen("show");
  await page.close();
  await server.close();
}

async function captureScreenshots(): Promise<void> {
  // The sample catalogue dates its episodes in the process's zone.
  process.env.TZ = TIME_ZONE;
  buildPreview();
  const browser = await chromium.launch(getChromiumOptions());
  await captureTheme(browser, "light");
  await captureTheme(browser, "dark");
  await browser.close();
}

void captureScreenshots();
