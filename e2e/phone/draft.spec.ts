import { buildSingleColourGcode } from "@layerworth/core/test/fixtures/fdm-gcode";

import { expect, test } from "./fixtures";
import { expectPrice, importFile } from "./steps";
import { COLOURS, WORKSHOP } from "./workshop";

const DRAFT_PRICE = "$24.36";

test.beforeEach(async ({ phone }) => {
  await phone.launch({ records: WORKSHOP });
  await phone.fill("Hours", "10");
  await phone.fill("Weight", "500");
  await expectPrice(phone, DRAFT_PRICE);
});

test("keeps the draft when an import is closed half way", async ({ phone }) => {
  await importFile(phone, "hook.gcode", buildSingleColourGcode());

  await phone.press("Close");

  await expectPrice(phone, DRAFT_PRICE);
});

test("keeps the draft when the order form is cancelled", async ({ phone }) => {
  await phone.press("Save as order");
  await phone.fill("Client", "Harbour Cafe");

  await phone.press("Cancel");
  await phone.press("Discard");

  await expect(phone.findField("Weight")).toHaveValue("500");
});

test("keeps an imported draft over a restart", async ({ phone }) => {
  const gcode = buildSingleColourGcode({ printSeconds: 18_000, grams: 250, colour: COLOURS.red });
  await importFile(phone, "hook.gcode", gcode);
  await phone.press("Use these values");
  await expect(phone.findField("Weight")).toHaveValue("250");

  await phone.restart();

  // (250 g at 24 + 1 + 0.15) × 1.1 × 1.5 = 11.81, plus 20% tax
  await expectPrice(phone, "$14.17");
});

test("keeps the draft's price when its material is deleted", async ({ phone }) => {
  await phone.openTab("Workshop");
  await phone.press(/^Materials/);
  await phone.press("Jet Black");
  await phone.press("Delete");
  await phone.tap(phone.page.getByRole("dialog").getByRole("button", { name: "Delete" }));
  await phone.press("Back");

  await phone.openTab("Calculator");

  await expect(phone.findField("Price per kg")).toHaveValue("20");
  await expectPrice(phone, DRAFT_PRICE);
});

test("rounds each line to whole yen after a change of currency", async ({ phone }) => {
  await phone.openTab("Workshop");
  await phone.press(/^Business/);
  await phone.press("Currency", "combobox");
  await phone.page.getByRole("searchbox").fill("JPY");
  await phone.tap(phone.page.getByTestId(/JPY/));
  await phone.press(/^Save$/);

  await phone.openTab("Calculator");

  // 10 + 2 + 0 + 1 = 13, which is 20 with the markup, plus 4 of tax
  await expectPrice(phone, "¥24");
});
