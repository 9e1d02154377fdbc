import { buildMaterial, NOW } from "@layerworth/core/test/builders";

import { createDemoRecords } from "../../dev/demo-data";
import { defineScene } from "../support/phone-screenshots";

const records = createDemoRecords(NOW);

defineScene("workshop", async ({ phone, t, capture }) => {
  await phone.launch({ records });
  await phone.openTab("Workshop");
  await capture("workshop");
  for (const [collection, recordName] of [
    ["printers", "Bambu Lab X1 Carbon"],
    ["materials", "Signal Red"],
    ["hardware", "M3 heat-set insert"],
  ] as const) {
    await phone.press(new RegExp(`^${t(`shared.collection.${collection}`)}`));
    await capture(`workshop-${collection}`);
    await phone.press(recordName);
    await capture(`workshop-${collection}-form`, { isFullLength: true });
    await phone.press(t("common.cancel"));
    await phone.press(t("common.back"));
  }
  await phone.press(new RegExp(`^${t("shared.collection.profile")}`));
  await capture("workshop-business", { isFullLength: true });
});

defineScene("workshop on a fresh install", async ({ phone, t, capture }) => {
  await phone.launch({ billingScenario: "free" });
  await phone.openTab("Workshop");
  await capture("workshop-empty");
  await phone.press(new RegExp(`^${t("shared.collection.printers")}`));
  await capture("workshop-printers-empty");
  await phone.press(t("workshop.printers.add"));
  await phone.press(t("workshop.printers.preset"), "combobox");
  await capture("workshop-presets");
  await phone.page.getByTestId("Bambu Lab P1S").click();
  await phone.press(t("common.cancel"));
  await capture("discard-dialog");
});

defineScene("workshop after a lapsed plan", async ({ phone, t, capture }) => {
  const longMaterial = buildMaterial({
    name: "Aerospace-grade carbon fibre reinforced polyamide, anthracite, 2.5 kg refill",
    type: "PA12-CF",
    pricePerKg: 1234567.89,
    stockedGrams: 0,
  });
  const materials = [...records.materials, longMaterial];
  await phone.launch({ records: { ...records, materials }, billingScenario: "expired" });
  await phone.openTab("Workshop");
  await phone.press(new RegExp(`^${t("shared.collection.materials")}`));
  await capture("workshop-materials-locked");
  await phone.press("Aerospace");
  await capture("workshop-material-locked");
});
