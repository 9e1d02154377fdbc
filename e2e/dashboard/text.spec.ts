import { buildJob, buildOrder } from "@layerworth/core/test/builders";

import { expect, test } from "./fixtures";
import { getButton } from "./page-actions";

const MARKUP = `<img src="data:," onerror="console.error(1)"> & $t(common.close) {{count}}`;

test("serves the page under a policy that allows only its own scripts", async ({ page }) => {
  const response = await page.goto("/orders");

  expect(response!.headers()["content-security-policy"]).toMatch(/script-src 'self'(;|$)/);
});

test("shows markup as text, on the page and on the job sheet", async ({ page, openDashboard }) => {
  const order = buildOrder({
    title: MARKUP,
    clientName: MARKUP,
    notes: MARKUP,
    jobs: [buildJob({ name: MARKUP })],
  });
  await openDashboard(`/orders?order=${order.id}`, { orders: [order] });

  await getButton(page, "Print job sheet").click();

  await expect(page.getByRole("dialog")).toHaveAccessibleName(MARKUP);
  await expect(page.frameLocator("iframe").locator("body")).toContainText(MARKUP);
  await expect(page.locator("img")).toHaveCount(0);
  await expect(page.frameLocator("iframe").locator("img")).toHaveCount(0);
});

test("quotes another device's text unchanged inside a message", async ({
  page,
  phone,
  openDashboard,
}) => {
  const order = buildOrder();
  await openDashboard(`/orders?order=${order.id}`, { orders: [order] });
  await page.getByLabel("Notes").fill("Pack in two boxes");
  await phone.editRecord("orders", order.id, { notes: MARKUP });
  await phone.sync();

  await getButton(page, "Save changes").click();

  await expect(page.getByLabel("Notes")).toHaveAccessibleDescription(
    `The other device saved: ${MARKUP}`,
  );
});

test.describe("in a German browser", () => {
  test.use({ locale: "de-DE" });

  test("follows the browser's language and number format", async ({ page, openDashboard }) => {
    await openDashboard("/", { orders: [buildOrder({ status: "done", priceOverride: 1234.5 })] });

    await expect(page.getByRole("link", { name: "Umsatz" })).toContainText("1.234,50");
    await expect(page.locator("html")).toHaveAttribute("lang", "de");
  });

  test("remembers another language", async ({ page, openDashboard }) => {
    await openDashboard("/account");

    await page.getByLabel("Sprache").selectOption("Español");
    await page.reload();

    await expect(page.getByRole("heading", { name: "Cuenta" })).toBeVisible();
  });
});

test("a chosen appearance overrides the browser's", async ({ page, openDashboard }) => {
  await page.emulateMedia({ colorScheme: "light" });
  await openDashboard("/account");

  await page.getByLabel("Appearance").selectOption("Dark");

  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(11, 19, 38)");
});
