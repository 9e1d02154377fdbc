import {
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
} from "@layerworth/core/test/builders";
import type { Page } from "@playwright/test";

import { expect, test } from "./fixtures";
import { getButton, getRegion, interceptNextPush } from "./page-actions";

const FIELDS = { number: 7, title: "Menu stands" };

async function chooseMove(page: Page, name: string) {
  await getButton(page, "Move order #0007").click();
  await page.getByRole("menuitem", { name }).click();
}

test("moves an order by keyboard, and the focus follows it", async ({
  page,
  phone,
  openDashboard,
}) => {
  await openDashboard("/orders", { orders: [buildOrder(FIELDS)] });

  await getButton(page, "Move order #0007").press("Enter");
  await expect(page.getByRole("menuitem", { name: "Move to queue" })).toBeFocused();
  await page.keyboard.press("Enter");

  await expect(page.getByText("#0007 is now In Queue")).toBeVisible();
  await expect(
    getRegion(page, "In Queue").getByRole("button", { name: "Move order" }),
  ).toBeFocused();
  await phone.sync();
  expect(phone.getRecords().orders[0]!.status).toBe("queue");
});

test("undoing a move restores the original completion time", async ({
  page,
  phone,
  openDashboard,
}) => {
  const completedAt = "2027-01-20T10:00:00.000Z";
  await openDashboard("/orders", {
    orders: [buildOrder({ ...FIELDS, status: "done", completedAt })],
  });
  await chooseMove(page, "Move to Open");

  await getButton(page, "Undo").click();

  await expect(page.getByText("#0007 is now Done")).toBeVisible();
  await phone.sync();
  expect(phone.getRecords().orders[0]).toMatchObject({ status: "done", completedAt });
});

test("asks before Done takes more than the spool holds", async ({ page, openDashboard }) => {
  const material = buildMaterial({ stockedGrams: 50 });
  const jobs = [buildJob({ materialLines: [buildMaterialLine({ material, grams: 200 })] })];
  await openDashboard("/orders", {
    materials: [material],
    orders: [buildOrder({ ...FIELDS, jobs })],
  });

  await chooseMove(page, "Mark as done");
  await expect(page.getByRole("alertdialog")).toContainText("Needs 200 g, 50 g left");
  await getButton(page, "Cancel").click();
  await expect(getRegion(page, "Open")).toContainText("Menu stands");

  await chooseMove(page, "Mark as done");
  await getButton(page, "Mark as done anyway").click();
  await expect(getRegion(page, "Done")).toContainText("Menu stands");
});

test("returns the card and says so when a move fails", async ({
  page,
  openDashboard,
  allowFailedRequests,
}) => {
  allowFailedRequests();
  await openDashboard("/orders", { orders: [buildOrder(FIELDS)] });
  await interceptNextPush(page, (route) => route.fulfill({ status: 503 }));

  await chooseMove(page, "Move to queue");

  await expect(page.getByText("#0007 was not moved")).toBeVisible();
  await expect(getRegion(page, "Open")).toContainText("Menu stands");
});

test("a declined order leaves the board and is reopened from the table", async ({
  page,
  openDashboard,
}) => {
  await openDashboard("/orders", { orders: [buildOrder({ ...FIELDS, status: "queue" })] });

  await chooseMove(page, "Mark as declined");
  await expect(page.getByText("Menu stands")).toBeHidden();
  await page.getByRole("link", { name: "Table" }).click();
  await getButton(page, "Open order #0007").click();
  await getButton(page, "Reopen").click();

  await expect(page.getByRole("button", { name: "In Queue", pressed: true })).toBeVisible();
});
