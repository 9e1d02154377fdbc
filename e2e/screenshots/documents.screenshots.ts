import { buildProfile, NOW } from "@layerworth/core/test/builders";
import { buildPngLogo } from "@layerworth/core/test/logo-images";
import { expect } from "@playwright/test";

import { createDemoRecords } from "../../dev/demo-data";
import { defineScene } from "../support/phone-screenshots";

const records = createDemoRecords(NOW);
const ORDER_TITLE = "Site model";
const FULL_LENGTH = { isFullLength: true };

defineScene("business profile on a fresh install", async ({ phone, t, capture }) => {
  await phone.launch();
  await phone.openTab("Account");
  await phone.press(t("account.profile"));
  await capture("business-profile-empty", FULL_LENGTH);

  await phone.pickFile(t("documentsUi.logo.choose"), "logo.png", "<svg></svg>");
  await phone.fill(t("documentsUi.profile.validity"), "0");
  await phone.fill(t("documentsUi.link.label"), "http://pay.example.com");
  await phone.press(t("common.save"));
  await capture("business-profile-errors", FULL_LENGTH);
});

defineScene("documents on Pro", async ({ phone, t, capture }) => {
  await phone.launch({ records });
  await phone.openTab("Orders");
  await phone.press(ORDER_TITLE);
  await phone.find(t("documentsUi.payment.show")).scrollIntoViewIfNeeded();
  await capture("payment-qr");
  await phone.press(t("documentsUi.payment.show"));
  await capture("payment-qr-enlarged");
  await phone.press(t("common.close"));

  await phone.press(t("orders.detail.jobSheet"));
  await capture("job-sheet");
  await phone.press(t("common.back"));

  await phone.press(t("orders.detail.quote"));
  await phone.press(t("documentsUi.profile.title"));
  await phone.pickFile(t("documentsUi.logo.choose"), "logo.png", buildPngLogo(400, 400));
  await capture("business-profile", FULL_LENGTH);
  await phone.press(t("common.save"));
  await expect(phone.page.getByText(t("documentsUi.profile.saved"))).toBeVisible();
  await expect(phone.page.getByText(t("documentsUi.profile.saved"))).toBeHidden();
  await capture("quote");
  await phone.press(t("documentsUi.quote.language"));
  await capture("quote-language");
});

defineScene("quote on the free tier without a profile", async ({ phone, t, capture }) => {
  await phone.launch({ records: { ...records, profile: [] }, billingScenario: "free" });
  await phone.openTab("Orders");
  await phone.press(ORDER_TITLE);
  await phone.press(t("orders.detail.quote"));
  await capture("quote-free");
});

defineScene("quote whose logo is not downloaded", async ({ phone, t, capture }) => {
  const profile = buildProfile({ ...records.profile[0], logoHash: "0".repeat(64) });
  await phone.launch({ records: { ...records, profile: [profile] } });
  await phone.openTab("Orders");
  await phone.press(ORDER_TITLE);
  await phone.press(t("orders.detail.quote"));
  await capture("quote-logo-missing");
  await phone.press(t("documentsUi.quote.logoMissing"));
  await capture("business-profile-logo-missing");
});

// The preview's print service resolves with the result of `URL.createObjectURL`.
defineScene("quote that is slow or fails to render", async ({ phone, t, capture }) => {
  await phone.launch({ records });
  await phone.openTab("Orders");
  await phone.press(ORDER_TITLE);
  await phone.page.evaluate("void (URL.createObjectURL = () => new Promise(() => {}))");
  await phone.press(t("orders.detail.quote"));
  await capture("quote-loading");
  await phone.press(t("common.back"));

  await phone.page.evaluate("void (URL.createObjectURL = () => Promise.reject(new Error()))");
  await phone.press(t("orders.detail.quote"));
  await capture("quote-failed");
});
