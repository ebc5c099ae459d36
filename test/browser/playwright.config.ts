import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "../support/preview";

export default defineConfig({
  globalSetup: "./support/global-setup.ts",
  outputDir: "../../test-results",
  fullyParallel: true,
  workers: Math.min(4, availableParallelism() + 1),
  forbidOnly: true,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 888 },
    locale: "en-US",
    timezoneId: "America/New_York",
    // Waiting for sheets to slide would make each test slower.
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
  },
});
