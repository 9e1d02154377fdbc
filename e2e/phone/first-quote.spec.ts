import { buildSingleColourGcode } from "@layerworth/core/test/fixtures/fdm-gcode";

import type { Phone } from "../support/phone";
import { expect, test } from "./fixtures";
import { expectPrice, importFile, saveAsOrder, shareQuote } from "./steps";
import { WORKSHOP } from "./workshop";

const MAX_TAP_COUNT = 8;
const FRESH_INSTALL = { isFirstLaunch: true, billingScenario: "free" } as const;

/** The file states 10 h and 500 g of black PLA at 25 per kg. */
async function shareQuoteFromFile(phone: Phone) {
  const gcode = buildSingleColourGcode({ printSeconds: 36_000, grams: 500, colour: "#000000" });
  await importFile(phone, "Shop_sign_0.4n_0.2mm_PLA_MK4S_10h0m.gcode", gcode);
  await phone.press("Use these values");
  await saveAsOrder(phone, "Harbour Cafe");
  return shareQuote(phone);
}

test("gives a first price from three fields on a fresh install", async ({ phone }) => {
  await phone.launch(FRESH_INSTALL);
  await phone.press("Skip");

  await phone.fill("Hours", "2");
  await phone.fill("Weight", "85");
  await phone.fill("Price per kg", "22.90");

  // 85 × 22.90 / 1000 = 1.9465
  await expectPrice(phone, "$1.95");
});

test("shares a quote within 8 taps of a fresh install, set-up included", async ({ phone }) => {
  await phone.launch(FRESH_INSTALL);
  await phone.press("Set up my workshop");
  await phone.fill("Tax", "20");
  await phone.press("Start pricing");

  const quote = await shareQuoteFromFile(phone);

  // 12.50 of material, plus 20% tax
  expect(quote.text).toContain("$15.00");
  expect(phone.tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test("shares a quote at the workshop's own rates within 8 taps", async ({ phone }) => {
  await phone.launch({ records: WORKSHOP });

  const quote = await shareQuoteFromFile(phone);

  // (10 + 2 + 0.30) × 1.1 × 1.5 = 20.30, plus 20% tax
  expect(quote.text).toContain("$24.36");
  expect(phone.tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test("finds a saved order after a restart", async ({ phone }) => {
  await phone.launch({ records: WORKSHOP });
  await phone.fill("Hours", "10");
  await phone.fill("Weight", "500");
  await saveAsOrder(phone, "Harbour Cafe");
  await expect(phone.find("PDF quote")).toBeVisible();

  await phone.restart();
  await phone.openTab("Orders");

  await expect(phone.find("Harbour Cafe")).toContainText("$24.36");
});
