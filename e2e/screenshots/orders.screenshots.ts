import { NOW } from "@layerworth/core/test/builders";
import { expect } from "@playwright/test";

import { createDemoRecords } from "../../dev/demo-data";
import { defineScene } from "../support/phone-screenshots";

const records = createDemoRecords(NOW);
const FULL_LENGTH = { isFullLength: true };

defineScene("orders list", async ({ phone, t, capture }) => {
  await phone.launch({ records });
  await phone.openTab("Orders");
  await capture("orders-open");
  await phone.press(t("shared.status.queue"), "tab");
  await capture("orders-queue");
  await phone.press(t("shared.status.done"), "tab");
  await capture("orders-done");

  await phone.press(t("shared.status.queue"), "tab");
  await phone.find(t("orders.list.search"), "searchbox").fill("meeple");
  await capture("orders-search");
  await phone.press(t("orders.list.declined"));
  await capture("orders-declined");
  await phone.press("Miniatures");
  await capture("order-declined");
});

defineScene("orders empty", async ({ phone, capture }) => {
  await phone.launch();
  await phone.openTab("Orders");
  await capture("orders-empty");
});

defineScene("orders report", async ({ phone, t, capture }) => {
  await phone.launch({ records });
  await phone.openTab("Orders");
  await phone.page.getByTestId("metric-strip").click();
  await capture("order-report", FULL_LENGTH);
  await phone.press(t("orders.report.previousYear"));
  await capture("order-report-empty");
});

defineScene("order detail", async ({ phone, t, capture }) => {
  await phone.launch({ records });
  await phone.openTab("Orders");
  await phone.press("Site model");
  await capture("order-open");
  await phone.press(t("common.back"));

  await phone.press(t("shared.status.queue"), "tab");
  await phone.press("Logo keychains");
  await capture("order-queue", FULL_LENGTH);
  await phone.press(t("common.moreActions"));
  await capture("order-menu");
  await phone.press(t("common.delete"));
  await capture("order-delete");
  await phone.press(t("common.cancel"));

  await phone.press(t("orders.status.markDone"));
  await capture("order-stock-warning");
  await phone.press(t("orders.stock.confirm"));
  await capture("order-done");
});

defineScene("order payment", async ({ phone, t, capture }) => {
  await phone.launch({ records });
  await phone.openTab("Orders");
  await phone.press("Site model");
  await phone.press(t("orders.payments.record"));
  await capture("order-payment");
  await phone.fill(t("orders.payments.amount"), "4000");
  await capture("order-payment-overpaid");
});

defineScene("order form", async ({ phone, t, capture }) => {
  await phone.launch({ records });
  await phone.openTab("Orders");
  await phone.press("Table numbers");
  await phone.press(t("common.moreActions"));
  await phone.press(t("orders.duplicate.action"));
  await phone.fill(t("orders.form.client"), "");
  await phone.fill(t("orders.form.contact"), "");
  await capture("order-form");
  await phone.press("Studio Parallel");
  await phone.press(t("orders.form.adjustments"));
  await phone.fill(t("orders.form.agreedPrice"), "20");
  await capture("order-form-loss", FULL_LENGTH);
  await phone.press(t("orders.deadline.label"));
  await capture("order-form-deadline");
  await phone.page.getByText("25", { exact: true }).filter({ visible: true }).first().click();
  await phone.press(t("common.done"));
  await expect(phone.find(t("orders.deadline.label"))).toContainText("25");
});
