import path from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "./find-chromium";

type Icon = {
  fileName: string;
  pixelSize: number;
  /** The side of the SVG view box, centred on the lamp. A larger one shrinks the lamp. */
  viewSize: number;
  shapes: string;
};

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/images");
const AMBER = "#FFB340";
const NEAR_BLACK = "#16181B";

const SQUARE = `<rect x="-50" y="-50" width="100" height="100" fill="${NEAR_BLACK}"/>`;
const DISC = `<circle r="50" fill="${NEAR_BLACK}"/>`;

/** The lamp's rim is a C, for Cuelight. */
function renderRim(color: string): string {
  return `<path d="M 24 -20 A 31.24 31.24 0 1 0 24 20" fill="none" stroke="${color}" stroke-width="6" stroke-linecap="round"/>`;
}

// Blurs replace gradients, which Chromium dithers into PNGs several times larger.
const LAMP = `
  <filter id="halo" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
    <feGaussianBlur stdDeviation="6.5"/>
  </filter>
  <filter id="filament" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
    <feGaussianBlur stdDeviation="3"/>
  </filter>
  <circle r="23" fill="#FF9410" opacity="0.85" filter="url(#halo)"/>
  ${renderRim(AMBER)}
  <circle r="17" fill="${AMBER}"/>
  <circle r="10" fill="#FFF3D6" filter="url(#filament)"/>`;

// Android tints these icons and reads only their alpha channel.
const LAMP_SILHOUETTE = `
  ${renderRim("white")}
  <circle r="17" fill="white"/>`;

const ICONS: Icon[] = [
  {
    fileName: "icon.png",
    pixelSize: 1024,
    viewSize: 100,
    shapes: SQUARE + LAMP,
  },
  {
    fileName: "app-mark.png",
    pixelSize: 312,
    viewSize: 100,
    shapes: SQUARE + LAMP,
  },
  {
    fileName: "splash-icon.png",
    pixelSize: 480,
    viewSize: 100,
    shapes: DISC + LAMP,
  },
  {
    fileName: "favicon.png",
    pixelSize: 48,
    viewSize: 100,
    shapes: DISC + LAMP,
  },
  // A launcher shows the central two thirds of an adaptive icon.
  {
    fileName: "adaptive-icon-foreground.png",
    pixelSize: 432,
    viewSize: 150,
    shapes: LAMP,
  },
  {
    fileName: "adaptive-icon-monochrome.png",
    pixelSize: 432,
    viewSize: 150,
    shapes: LAMP_SILHOUETTE,
  },
  {
    fileName: "notification-icon.png",
    pixelSize: 96,
    viewSize: 76,
    shapes: LAMP_SILHOUETTE,
  },
];

function renderSvg({ pixelSize, viewSize, shapes }: Icon): string {
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(" ");
  return `<svg width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${shapes}</svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setContent(renderSvg(icon));
    await page.locator("svg").screenshot({
      path: path.join(OUTPUT_DIRECTORY, icon.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateIcons();
