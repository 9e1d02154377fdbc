import path from "node:path";

import type { Language } from "@layerworth/core/i18n/languages";
import { expect, type Page, test } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";

import { RESOURCES } from "../../mobile/src/i18n/translations";
import { Phone, SCREENSHOT_DIRECTORY } from "./phone";

interface Variant {
  colorScheme: "dark" | "light";
  width: number;
  height: number;
  locale: `${Language}-${string}`;
  fontScale: number;
}

const VARIANTS: Record<string, Variant> = {
  dark: { colorScheme: "dark", width: 390, height: 844, locale: "en-US", fontScale: 1 },
  light: { colorScheme: "light", width: 430, height: 932, locale: "en-US", fontScale: 1 },
  narrow: { colorScheme: "dark", width: 320, height: 640, locale: "de-DE", fontScale: 1 },
  large: { colorScheme: "light", width: 390, height: 844, locale: "en-US", fontScale: 2 },
};

const SETTLE_DELAY_MS = 450;
const MAX_PAGE_HEIGHT = 3600;

/** A browser has no text size setting, so this enlarges the text that a phone would enlarge. */
function scaleText(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    const fixedBars = "[data-testid=header], [data-testid^=tab-], [data-testid=price-summary]";
    const elements = [
      ...document.querySelectorAll<HTMLElement>("[dir]:not(html), span, input, textarea"),
    ].filter((element) => !element.dataset.isScaled && !element.closest(fixedBars));
    // Nested text inherits its size, so every size is read before any is changed.
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.dataset.isScaled = "true";
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}

function measureScrollOverflow(page: Page) {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll("div")]
      .filter((element) => getComputedStyle(element).overflowY === "auto")
      .filter((element) => !element.closest("[aria-hidden=true]"))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

interface Scene {
  phone: Phone;
  /** Translates into the variant's language, so that controls are found in each of them. */
  t: TFunction;
  /** With `isFullLength`, the window grows until nothing scrolls. */
  capture(name: string, options?: { isFullLength?: boolean }): Promise<void>;
}

/** Runs `play` once per variant, and writes output/screenshots/phone/VARIANT/NAME.png. */
export function defineScene(title: string, play: (scene: Scene) => Promise<void>) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    test(`${title} @${variantName}`, async ({ browser }) => {
      const { colorScheme, width, height, locale, fontScale } = variant;
      const viewport = { width, height };
      const page = await browser.newPage({ colorScheme, locale, viewport, deviceScaleFactor: 2 });
      page.setDefaultTimeout(20_000);
      const pageErrors: Error[] = [];
      page.on("pageerror", (error) => pageErrors.push(error));
      const t = await createInstance().init({
        lng: locale,
        resources: RESOURCES,
        interpolation: { escapeValue: false },
      });

      async function capture(name: string, { isFullLength = false } = {}) {
        await page.mouse.move(0, 0);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        if (fontScale !== 1) await scaleText(page, fontScale);
        if (isFullLength) {
          const fullHeight = height + (await measureScrollOverflow(page));
          await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_PAGE_HEIGHT) });
          await page.waitForTimeout(SETTLE_DELAY_MS);
        }
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, "phone", variantName, `${name}.png`),
        });
        await page.setViewportSize(viewport);
      }

      await play({ phone: new Phone(page), t, capture });
      await page.close();
      expect(pageErrors).toEqual([]);
    });
  }
}
