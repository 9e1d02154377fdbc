/** Draws the app icons in mobile/assets from the brand mark: `npx tsx dev/scripts/render-icons.ts`. */
import {
  BRAND_MARK_LAYER_HEIGHT,
  BRAND_MARK_LAYERS,
  BRAND_MARK_SIZE,
} from "@layerworth/core/theme/brand-mark";
import { COLOURS } from "@layerworth/core/theme/tokens";
import { chromium } from "@playwright/test";

import { getLaunchOptions } from "../../e2e/support/chromium";

const IMAGE_SIZE = 1024;
const { background, raised, primary, success } = COLOURS.dark;

/** Android crops an adaptive icon and a splash icon to a circle, so their marks are smaller. */
const ICONS = [
  { name: "icon", markShare: 0.66, fill: `linear-gradient(160deg, ${raised}, ${background} 70%)` },
  { name: "adaptive-icon", markShare: 0.46, fill: null },
  { name: "splash-icon", markShare: 0.7, fill: null },
];

function buildIconPage(markShare: number, fill: string | null): string {
  const layers = BRAND_MARK_LAYERS.map(
    ({ x, y, width }, index) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${BRAND_MARK_LAYER_HEIGHT}"
        rx="${BRAND_MARK_LAYER_HEIGHT / 2}" fill="${index === 0 ? success : primary}"/>`,
  );
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${fill ?? "none"}">
    <svg width="${IMAGE_SIZE * markShare}" viewBox="0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}">${layers.join("")}</svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, markShare, fill } of ICONS) {
    await page.setContent(buildIconPage(markShare, fill));
    await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: fill === null });
  }
  await browser.close();
}

void renderIcons();
