import { buildMaterial, buildOrder, buildPrinter, NOW } from "@layerworth/core/test/builders";

import { createDemoRecords } from "../../dev/demo-data";
import { defineScene } from "../support/phone-screenshots";

const FREE_RECORDS = {
  printers: [buildPrinter()],
  materials: [buildMaterial(), buildMaterial()],
  orders: [buildOrder()],
};

defineScene("paywall at a limit", async ({ phone, t, capture }) => {
  await phone.launch({ records: FREE_RECORDS, billingScenario: "free" });
  await phone.openTab("Account");
  await capture("billing-plan-free");
  await phone.press(t("billing.restore"));
  await capture("billing-plan-nothing-to-restore");

  await phone.openTab("Calculator");
  await phone.press(t("calculator.addMaterialLine"));
  await capture("billing-paywall");
  await capture("billing-paywall-full", { isFullLength: true });
  await phone.press(t("billing.continueWith", { plan: t("billing.products.yearly.name") }));
  await capture("billing-paywall-success");
});

for (const billingScenario of ["storeUnresponsive", "storeUnavailable"] as const) {
  defineScene(`paywall with ${billingScenario}`, async ({ phone, t, capture }) => {
    await phone.launch({ billingScenario });
    await phone.press(t("shared.breakdown.purge"));
    await capture(`billing-paywall-${billingScenario}`);
  });
}

for (const billingScenario of [
  "unansweredPurchase",
  "pendingPurchase",
  "cancelledPurchase",
  "refusedPurchase",
] as const) {
  defineScene(`paywall with ${billingScenario}`, async ({ phone, t, capture }) => {
    await phone.launch({ billingScenario });
    await phone.openTab("Account");
    await phone.press(t("billing.upgrade"));
    await phone.press(t("billing.continueWith", { plan: t("billing.products.yearly.name") }));
    await capture(`billing-paywall-${billingScenario}`);
  });
}

defineScene("plan change", async ({ phone, t, capture }) => {
  await phone.launch({ billingScenario: "monthly" });
  await phone.openTab("Account");
  await capture("billing-plan-monthly");
  await phone.press(t("billing.changePlan"));
  await phone.press(t("billing.products.lifetime.name"), "radio");
  await capture("billing-paywall-change");
  await phone.press(t("billing.continueWith", { plan: t("billing.products.lifetime.name") }));
  await capture("billing-plan-lifetime-with-subscription");
});

defineScene("grace period", async ({ phone, capture }) => {
  await phone.launch({ billingScenario: "gracePeriod" });
  await phone.openTab("Account");
  await capture("billing-plan-grace-period");
});

defineScene("lapsed plan", async ({ phone, t, capture }) => {
  const records = createDemoRecords(NOW);
  await phone.launch({ records, billingScenario: "expired" });
  await phone.openTab("Account");
  await capture("billing-plan-lapsed");
  await phone.press(t("billing.renew"));
  await capture("billing-paywall-renew");
  await phone.press(t("common.close"));

  await phone.openTab("Workshop");
  await phone.press(t("shared.collection.printers"));
  await capture("billing-locked-list");
  await phone.press(t("common.locked"));
  await capture("billing-locked-form");
});
