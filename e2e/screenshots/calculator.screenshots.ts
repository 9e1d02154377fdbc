import { NOW } from "@layerworth/core/test/builders";

import { createDemoRecords } from "../../dev/demo-data";
import { defineScene } from "../support/phone-screenshots";

const records = createDemoRecords(NOW);
const keychains = records.orders.find((order) => order.title === "Logo keychains")!.jobs[0]!;
const calculatorDraft = { ...keychains, name: "", channel: "card" };

defineScene("calculator on a fresh install", async ({ phone, t, capture }) => {
  await phone.launch({ billingScenario: "free" });
  await capture("calculator-empty");
  await phone.fill(t("calculator.weight"), "250000");
  await phone.fill(t("common.duration.hours"), "2000");
  await phone.fill(t("shared.field.pricePerKg"), "abc");
  await capture("calculator-invalid", { isFullLength: true });
  await phone.fill(t("calculator.weight"), "99999");
  await phone.fill(t("common.duration.hours"), "999");
  await phone.fill(t("shared.field.pricePerKg"), "98765432");
  await capture("calculator-large-amounts", { isFullLength: true });
});

defineScene("calculator with a multicolour job", async ({ phone, t, capture }) => {
  await phone.launch({ records, storedValues: { calculatorDraft } });
  await capture("calculator");
  await capture("calculator-full", { isFullLength: true });
  await phone.press(`${t("shared.breakdown.material")} 2`, "combobox");
  await capture("calculator-material-list");
  await phone.page.getByTestId("Arctic White").click();
  for (const title of ["purge", "labor", "hardware"] as const) {
    await phone.press(new RegExp(`^${t(`shared.breakdown.${title}`)}`));
  }
  await phone.press(new RegExp(`^${t("calculator.pricing")}`));
  await capture("calculator-expanded", { isFullLength: true });
  await phone.press(t("calculator.quickResult"));
  await capture("quick-result");
});
