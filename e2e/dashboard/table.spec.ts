import { readFile } from "node:fs/promises";

import { buildOrder } from "@layerworth/core/test/builders";
import type { Page } from "@playwright/test";

import { expect, test } from "./fixtures";
import { getButton } from "./page-actions";

const orders = [
  buildOrder({ number: 1, title: "Part 10", clientName: "Café Grün", priceOverride: 9 }),
  buildOrder({ number: 2, title: "part 2", priceOverride: 100, status: "done" }),
  buildOrder({ number: 3, title: "Äxte", priceOverride: 20 }),
];

function getTitles(page: Page) {
  return page.locator("tbody p[title].font-medium");
}

async function downloadExport(page: Page, format: string) {
  const download = page.waitForEvent("download");
  await getButton(page, "Export").click();
  await page.getByRole("menuitem", { name: format }).click();
  return {
    fileName: (await download).suggestedFilename(),
    bytes: await readFile(await (await download).path()),
  };
}

test("sorts amounts as numbers, in both directions", async ({ page, openDashboard }) => {
  await openDashboard("/orders/table", { orders });

  await getButton(page, "Price").click();
  await expect(getTitles(page)).toHaveText(["part 2", "Äxte", "Part 10"]);
  await getButton(page, "Price").click();
  await expect(getTitles(page)).toHaveText(["Part 10", "Äxte", "part 2"]);
});

test("sorts text as a reader would", async ({ page, openDashboard }) => {
  await openDashboard("/orders/table", { orders });

  await getButton(page, "Order").click();

  await expect(getTitles(page)).toHaveText(["Äxte", "part 2", "Part 10"]);
});

test("searches without regard to case and accents", async ({ page, openDashboard }) => {
  await openDashboard("/orders/table", { orders });

  await page.getByRole("searchbox").fill("GRUN cafe");

  await expect(getTitles(page)).toHaveText(["Part 10"]);
});

test("pages through the rows, and starts a search on the first page", async ({
  page,
  openDashboard,
}) => {
  await openDashboard("/orders/table", { orders: Array.from({ length: 60 }, () => buildOrder()) });

  await getButton(page, "Last page").click();
  await expect(page.getByText("51–60 of 60")).toBeVisible();
  await page.getByRole("searchbox").fill("harbour");
  await expect(page.getByText("1–25 of 60")).toBeVisible();
});

test("exports the filtered rows as CSV", async ({ page, openDashboard }) => {
  await openDashboard("/orders/table", { orders });
  await page.getByLabel("Filter").selectOption("Open");
  await expect(getTitles(page)).toHaveCount(2);

  const text = (await downloadExport(page, "CSV")).bytes.toString();

  expect(text).toContain("Café Grün");
  expect(text).toContain("Äxte");
  expect(text).not.toContain("part 2");
});

test("exports a workbook", async ({ page, openDashboard }) => {
  await openDashboard("/orders/table", { orders });

  const { fileName, bytes } = await downloadExport(page, "Excel");

  expect(fileName).toBe("layerworth-orders.xlsx");
  expect(bytes.includes("xl/workbook.xml")).toBe(true);
});
