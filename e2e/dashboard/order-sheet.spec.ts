import { buildOrder, generateId } from "@layerworth/core/test/builders";

import { expect, test } from "./fixtures";
import { getButton, getRegion, interceptNextPush } from "./page-actions";

const payment = { id: generateId(), amount: 10, paymentDate: "2027-03-10" };
const order = buildOrder({
  number: 7,
  title: "Menu stands",
  priceOverride: 80,
  depositPct: 50,
  payments: [payment],
});

test.beforeEach(async ({ page, openDashboard }) => {
  await openDashboard("/orders", { orders: [order] });
  await getButton(page, "Menu stands").click();
});

test("shows a breakdown that adds up to the price", async ({ page }) => {
  const breakdown = getRegion(page, "Where the money goes");

  await expect(breakdown.getByRole("term")).toHaveText(["Material", "Cost", "Net profit", "Price"]);
  await expect(breakdown.getByRole("definition")).toHaveText([
    /\$2.00/,
    /\$2.00/,
    /\$78.00/,
    /\$80.00/,
  ]);
});

test("saves the notes and deadline beside the phone's edit of another field", async ({
  page,
  phone,
}) => {
  await page.getByLabel("Notes").fill("Pack in two boxes");
  await page.getByLabel("Deadline").fill("2027-04-02");
  await phone.editRecord("orders", order.id, { clientContact: "cafe@example.com" });
  await phone.sync();

  await getButton(page, "Save changes").click();

  await expect(page.getByText("Changes saved")).toBeVisible();
  await phone.sync();
  expect(phone.getRecords().orders[0]).toMatchObject({
    notes: "Pack in two boxes",
    deadline: "2027-04-02",
    clientContact: "cafe@example.com",
  });
});

test("refuses an empty deadline", async ({ page }) => {
  await page.getByLabel("Deadline").clear();
  await getButton(page, "Save changes").click();

  await expect(page.getByLabel("Deadline")).toHaveAccessibleDescription("Fill in this field.");
});

test("shows a failed save and keeps the text for a retry", async ({
  page,
  allowFailedRequests,
}) => {
  allowFailedRequests();
  await interceptNextPush(page, (route) => route.abort());
  await page.getByLabel("Notes").fill("Pack in two boxes");

  await getButton(page, "Save changes").click();

  await expect(page.getByRole("alert")).toContainText("The server cannot be reached");
  await expect(page.getByLabel("Notes")).toHaveValue("Pack in two boxes");
  await getButton(page, "Save changes").click();
  await expect(page.getByText("Changes saved")).toBeVisible();
});

test("shows both versions of a superseded save, and overwrites only on a second", async ({
  page,
  phone,
}) => {
  await page.getByLabel("Notes").fill("Pack in two boxes");
  await phone.editRecord("orders", order.id, { notes: "Collects on Friday" });
  await phone.sync();

  await getButton(page, "Save changes").click();
  await expect(page.getByLabel("Notes")).toHaveAccessibleDescription(/Collects on Friday/);
  await expect(page.getByLabel("Notes")).toHaveValue("Pack in two boxes");
  await phone.sync();
  expect(phone.getRecords().orders[0]!.notes).toBe("Collects on Friday");

  await getButton(page, "Save changes").click();
  await expect(page.getByText("Changes saved")).toBeVisible();
  await phone.sync();
  expect(phone.getRecords().orders[0]!.notes).toBe("Pack in two boxes");
});

test("keeps the text when the phone has deleted the order", async ({ page, phone }) => {
  await page.getByLabel("Notes").fill("Pack in two boxes");
  await phone.recordStore.deleteRecord("orders", order.id);
  await phone.sync();

  await getButton(page, "Save changes").click();

  await expect(getRegion(page, "Planning")).toContainText("deleted on another device");
  await expect(page.getByLabel("Notes")).toHaveValue("Pack in two boxes");
});

test("asks before closing over unsaved text, and then returns the focus", async ({ page }) => {
  await page.getByLabel("Notes").fill("Pack in two boxes");

  await page.keyboard.press("Escape");
  await getButton(page, "Keep editing").click();
  await expect(page.getByLabel("Notes")).toHaveValue("Pack in two boxes");
  await getButton(page, "Close").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Discard" }).click();

  await expect(getButton(page, "Menu stands")).toBeFocused();
  await getButton(page, "Menu stands").click();
  await expect(page.getByLabel("Notes")).toHaveValue("");
});

test("records the suggested payment once, although the first response is lost", async ({
  page,
  phone,
  allowFailedRequests,
}) => {
  allowFailedRequests();
  await interceptNextPush(page, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, "Record a payment").click();

  await getButton(page, "Save payment").click();
  await expect(page.getByText("Not saved")).toBeVisible();
  await getButton(page, "Save payment").click();

  await expect(page.getByText("Payment saved")).toBeVisible();
  await phone.sync();
  expect(phone.getRecords().orders[0]!.payments.map(({ amount }) => amount)).toEqual([10, 30]);
});

test("corrects a payment", async ({ page }) => {
  await page.getByRole("button", { name: "Edit the payment" }).click();
  await page.getByLabel("Amount").fill("12,5");
  await getButton(page, "Save payment").click();

  await expect(getRegion(page, "Payments")).toContainText(/Partly paid\D*67.50/);
});

test("removes a payment after confirmation", async ({ page }) => {
  await page.getByRole("button", { name: "Remove the payment" }).click();
  await getButton(page, "Remove payment").click();

  await expect(getRegion(page, "Payments")).toContainText(/Unpaid\D*80.00/);
});

test("prints the job sheet, without prices", async ({ page }) => {
  await page.evaluate(() =>
    document.addEventListener(
      "load",
      ({ target }) =>
        (target as HTMLIFrameElement).contentWindow?.addEventListener("beforeprint", () =>
          document.body.setAttribute("data-printed", "true"),
        ),
      { capture: true },
    ),
  );

  await getButton(page, "Print job sheet").click();

  await expect(page.locator("body")).toHaveAttribute("data-printed", "true");
  const jobSheet = page.frameLocator("iframe").locator("body");
  await expect(jobSheet).toContainText("Menu stands");
  await expect(jobSheet).not.toContainText("80.00");
});
