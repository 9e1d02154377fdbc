import {
  buildHardwareItem,
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  buildPrinter,
} from "@layerworth/core/test/builders";
import { calculateSpoolGramsLeft, calculateUsedGrams } from "@layerworth/core/workshop/stock";

import { expect, test } from "./fixtures";
import { getButton } from "./page-actions";

const material = buildMaterial({ name: "Jet Black", stockedGrams: 1000 });
const jobs = [buildJob({ materialLines: [buildMaterialLine({ material, grams: 200 })] })];

for (const path of ["/orders", "/printers", "/materials", "/hardware"]) {
  test(`the empty ${path} page points to the phone`, async ({ page, openDashboard }) => {
    await openDashboard(path);

    await expect(page.getByRole("main")).toContainText("in the phone app");
  });
}

test("a typed weight is what the phone then has left", async ({ page, phone, openDashboard }) => {
  await openDashboard("/materials", {
    materials: [material],
    orders: [buildOrder({ status: "done", jobs })],
  });
  await getButton(page, "Edit Jet Black").click();
  await expect(page.getByLabel("Grams left")).toHaveValue("800");

  await page.getByLabel("Grams left").fill("640.5");
  await getButton(page, "Save changes").click();

  await expect(page.getByRole("row", { name: "Jet Black" })).toContainText("640.5 g");
  await phone.sync();
  const { materials, orders } = phone.getRecords();
  expect(calculateSpoolGramsLeft(materials[0]!, calculateUsedGrams(orders))).toBe(640.5);
});

test("a price edit leaves the stock to an order that the phone finishes meanwhile", async ({
  page,
  phone,
  openDashboard,
}) => {
  await openDashboard(`/materials?edit=${material.id}`, { materials: [material] });
  await page.getByLabel("Price per kg").fill("24.9");
  await phone.recordStore.saveRecord("orders", buildOrder({ status: "done", jobs }));
  await phone.sync();

  await getButton(page, "Save changes").click();

  await expect(page.getByRole("row", { name: "Jet Black" })).toContainText(/\$24.90.*800\sg/);
});

test("a printer's cost per hour follows its edited rates", async ({ page, openDashboard }) => {
  await openDashboard("/printers", {
    printers: [buildPrinter({ name: "Corner printer", lifeHours: 5000 })],
  });
  await page.getByRole("cell", { name: "Corner printer Filament" }).click();

  await page.getByLabel("Purchase price").fill("1250");
  await page.keyboard.press("Enter");

  await expect(page.getByRole("row", { name: "Corner printer" })).toContainText("$0.25");
});

test("each invalid field gets its reason, and the first the focus", async ({
  page,
  openDashboard,
}) => {
  const item = buildHardwareItem();
  await openDashboard(`/hardware?edit=${item.id}`, { hardware: [item] });
  await page.getByLabel("Name").clear();
  await page.getByLabel("Unit cost").fill("-1");

  await getButton(page, "Save changes").click();

  await expect(page.getByLabel("Name")).toBeFocused();
  await expect(page.getByLabel("Name")).toHaveAccessibleDescription("Fill in this field.");
  await expect(page.getByLabel("Unit cost")).toHaveAccessibleDescription("Enter 0 or more.");
});

test("saves a hardware item's cost to four decimals", async ({ page, phone, openDashboard }) => {
  const item = buildHardwareItem();
  await openDashboard(`/hardware?edit=${item.id}`, { hardware: [item] });

  await page.getByLabel("Unit cost").fill("0.0425");
  await getButton(page, "Save changes").click();

  await expect(page.getByRole("dialog")).toBeHidden();
  await phone.sync();
  expect(phone.getRecords().hardware[0]!.unitCost).toBe(0.0425);
});
