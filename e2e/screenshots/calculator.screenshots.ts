import { defineScene } from "../support/phone-screenshots";

defineScene("calculator on a fresh install", async ({ phone, capture }) => {
  await phone.launch({ billingScenario: "free" });
  await capture("calculator-empty");
});
