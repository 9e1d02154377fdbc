import { defineScene } from "../support/phone-screenshots";

defineScene("onboarding", async ({ phone, t, capture }) => {
  await phone.launch({ isFirstLaunch: true, billingScenario: "free" });
  await capture("onboarding-welcome");
  await phone.press(t("onboarding.welcome.start"));
  await capture("onboarding-setup");
  await phone.press(t("workshop.business.currency"), "combobox");
  await capture("onboarding-currency");
});

defineScene("account", async ({ phone, capture }) => {
  await phone.launch({ billingScenario: "free" });
  await phone.openTab("Account");
  await capture("account", { isFullLength: true });
});

defineScene("data from a newer release", async ({ phone, capture }) => {
  await phone.launch({ storedValues: { formatVersion: 99 } });
  await capture("newer-data");
});
