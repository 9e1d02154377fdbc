import { buildOrder } from "@layerworth/core/test/builders";
import type { Page } from "@playwright/test";

import { expect, POLL_INTERVAL_MS, test } from "./fixtures";
import { getButton } from "./page-actions";

const buildDoneOrders = () => Array.from({ length: 600 }, () => buildOrder({ status: "done" }));

function setVisibility(page: Page, value: DocumentVisibilityState) {
  return page.evaluate((visibilityState) => {
    Object.defineProperty(document, "visibilityState", {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
  }, value);
}

test("shows progress, and no totals or controls, until the last page", async ({
  page,
  openDashboard,
}) => {
  let releasePage = () => {};
  const release = new Promise<void>((resolve) => (releasePage = resolve));
  await page.route(/since=/, (route) => release.then(() => route.continue()));

  await openDashboard("/", { orders: buildDoneOrders() });

  await expect(page.getByRole("main")).toHaveText("Loading your workshop500 of 600 records");
  releasePage();
  await expect(page.getByRole("link", { name: "Revenue" })).toContainText("$1,200.00");
});

test("continues a failed load on request", async ({ page, openDashboard, allowFailedRequests }) => {
  allowFailedRequests();
  await page.route(/since=/, (route) => route.abort(), { times: 1 });
  await openDashboard("/", { orders: buildDoneOrders() });
  await expect(page.getByText("Your workshop could not be loaded")).toBeVisible();

  await getButton(page, "Try again").click();

  await expect(page.getByRole("link", { name: "Revenue" })).toContainText("$1,200.00");
});

test("polls with the cursor for the phone's changes", async ({ page, phone, openDashboard }) => {
  await openDashboard("/orders");
  await expect(page.getByText("No orders yet")).toBeVisible();
  await phone.recordStore.saveRecord("orders", buildOrder({ title: "Menu stands" }));
  const poll = page.waitForRequest(/\/sync\?since=/);
  await phone.sync();

  await page.clock.fastForward(POLL_INTERVAL_MS);

  await poll;
  await expect(page.getByText("Menu stands")).toBeVisible();
});

test("pauses polling while hidden, and catches up when visible", async ({
  page,
  phone,
  openDashboard,
}) => {
  await openDashboard("/orders");
  await expect(page.getByText("No orders yet")).toBeVisible();
  await setVisibility(page, "hidden");
  let requestCount = 0;
  page.on("request", (request) => (requestCount += Number(request.url().includes("/sync"))));

  await page.clock.runFor(60_000);
  await phone.recordStore.saveRecord("orders", buildOrder({ title: "Menu stands" }));
  await phone.sync();
  expect(requestCount).toBe(0);

  await setVisibility(page, "visible");
  await expect(page.getByText("Menu stands")).toBeVisible();
});

test("keeps the records and warns while the server is unreachable", async ({
  page,
  openDashboard,
  allowFailedRequests,
}) => {
  allowFailedRequests();
  await openDashboard("/orders", { orders: [buildOrder({ title: "Menu stands" })] });
  await expect(page.getByText("Synced", { exact: true })).toBeVisible();

  await page.context().setOffline(true);
  await page.getByTitle("Sync now").click();
  await expect(page.getByText("may be out of date")).toBeVisible();
  await expect(page.getByText("Menu stands")).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText("may be out of date")).toBeHidden();
});

test("keeps the overview when the chart's code cannot be loaded", async ({
  page,
  openDashboard,
  allowFailedRequests,
}) => {
  allowFailedRequests();
  await page.route("**/history-chart-*.js", (route) => route.abort());

  await openDashboard("/", { orders: [buildOrder({ status: "done" })] });

  await expect(page.getByText("The chart could not be loaded")).toBeVisible();
  await expect(page.getByRole("link", { name: "Revenue" })).toContainText("$2.00");
});
