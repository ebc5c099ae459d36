import { execFileSync } from "node:child_process";
import path from "node:path";

import sirv from "sirv";

import { findChromium } from "@/scripts/find-chromium";
import { startCatalogueServer } from "@/test/catalogue/server";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
/** Relative, so that one build works with a separate server for each test. */
const CATALOGUE_PATH = "/catalogue";

export function buildPreview() {
  if (process.env.REUSE_PREVIEW) return;
  execFileSync("npm", ["run", "--silent", "build:preview"], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, CATALOGUE_URL: CATALOGUE_PATH },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Serves the preview build and a catalogue from one loopback origin. */
export function startPreviewServer(
  options: Parameters<typeof startCatalogueServer>[0],
) {
  const handleRequest = sirv(path.join(PROJECT_DIRECTORY, "dev/dist"), {
    single: true,
    maxAge: 3600,
  });
  return startCatalogueServer({
    ...options,
    site: { basePath: CATALOGUE_PATH, handleRequest },
  });
}

export function getChromiumOptions() {
  return {
    executablePath: findChromium(),
    args: [
      // No name resolves, so nothing can reach a host other than loopback.
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      // Each new context would otherwise start processes for the browser's own toolbar.
      "--disable-features=PreloadTopChromeWebUI,WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI,SpareRendererForSitePerProcess",
      "--disable-gpu",
    ],
    // Gives time fields a 24-hour clock.
    env: { ...process.env, LANGUAGE: "en_GB" },
  };
}
