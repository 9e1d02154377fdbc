import path from "node:path";

import type { Language } from "@layerworth/core/i18n/languages";
import { expect, type Page } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";

import { RESOURCES } from "../../mobile/src/i18n/translations";
import { previewTest } from "./fixtures";
import { Phone, SCREENSHOT_DIRECTORY } from "./phone";
import { scaleText } from "./text-scale";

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
    previewTest(`${title} @${variantName}`, async ({ browser, previewUrl }) => {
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
        if (fontScale !== 1) await page.evaluate(scaleText, fontScale);
        if (isFullLength) {
          const fullHeight = height + (await measureScrollOverflow(page));
          await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_PAGE_HEIGHT) });
          await page.waitForTimeout(SETTLE_DELAY_MS);
          if (fontScale !== 1) await page.evaluate(scaleText, fontScale);
        }
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, "phone", variantName, `${name}.png`),
        });
        await page.setViewportSize(viewport);
      }

      await play({ phone: new Phone(page, previewUrl, fontScale), t, capture });
      await page.close();
      expect(pageErrors).toEqual([]);
    });
  }
}
