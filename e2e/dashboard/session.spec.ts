import { buildOrder } from "@layerworth/core/test/builders";

import { expect, POLL_INTERVAL_MS, test } from "./fixtures";
import { getButton, requestCode, signInWithCode } from "./page-actions";

test("refuses an incomplete address", async ({ page }) => {
  await page.goto("/");
  await page.getByLabel("E-mail address").fill("studio@example");
  await getButton(page, "Send code").click();

  await expect(page.getByLabel("E-mail address")).toHaveAccessibleDescription(/Enter an address/);
});

test("explains a wrong code, and then accepts the right one pasted with spaces", async ({
  page,
  server,
  email,
  allowFailedRequests,
}) => {
  allowFailedRequests();
  await page.goto("/materials");
  await requestCode(page, email);
  const code = await server.readLatestCode(email);
  const codeField = page.getByLabel("Six-digit code");

  await codeField.fill(code === "000000" ? "111111" : "000000");
  await expect(codeField).toHaveAccessibleDescription(/wrong or has expired/);
  await codeField.fill(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(page.getByRole("heading", { name: "Materials" })).toBeVisible();
});

test("keeps the session in a cookie that scripts cannot read", async ({ page, openDashboard }) => {
  await openDashboard("/");

  const cookies = await page.context().cookies();

  expect(cookies.find((cookie) => cookie.name === "sessionid")?.httpOnly).toBe(true);
});

test("the server refuses a write without the CSRF token", async ({ page, openDashboard }) => {
  await openDashboard("/");

  const data = { printers: [], materials: [], hardware: [], orders: [] };

  expect((await page.request.post("/sync", { data })).status()).toBe(403);
});

test("an expired session returns to the same page with the typed text", async ({
  page,
  server,
  email,
  phone,
  openDashboard,
  allowFailedRequests,
}) => {
  allowFailedRequests();
  const order = buildOrder();
  const path = `/orders/table?filter=open&order=${order.id}`;
  await openDashboard(path, { orders: [order] });
  await page.getByLabel("Notes").fill("Pack in two boxes");

  await page.context().clearCookies();
  await page.clock.fastForward(POLL_INTERVAL_MS);
  await expect(page.getByText("Your session has ended")).toBeVisible();
  await expect(page.getByText(order.title)).toBeHidden();
  await signInWithCode(page, server, email);

  await expect(page).toHaveURL(path);
  await getButton(page, "Save changes").click();
  await expect(page.getByText("Changes saved")).toBeVisible();
  await phone.sync();
  expect(phone.getRecords().orders[0]!.notes).toBe("Pack in two boxes");
});

test("another account sees nothing of an expired one", async ({
  page,
  server,
  email,
  openDashboard,
  allowFailedRequests,
}) => {
  allowFailedRequests();
  await openDashboard("/orders", { orders: [buildOrder({ title: "Menu stands" })] });
  await expect(page.getByText("Menu stands")).toBeVisible();
  await page.context().clearCookies();
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await signInWithCode(page, server, `other-${email}`);

  await expect(page.getByText("No orders yet")).toBeVisible();
});

// In the tests below, a poll may be under way when the session ends, and then gets a 401.

test("signing out ends the session and leaves the phone signed in", async ({
  page,
  phone,
  openDashboard,
  allowFailedRequests,
}) => {
  allowFailedRequests();
  await openDashboard("/account");
  await expect(page.getByText("Synced", { exact: true })).toBeVisible();

  await getButton(page, "Sign out").click();

  await expect(page.getByLabel("E-mail address")).toBeEmpty();
  expect((await page.request.get("/sync")).status()).toBe(401);
  await phone.sync();
});

test("signing out everywhere ends the phone's session too", async ({
  page,
  phone,
  openDashboard,
  allowFailedRequests,
}) => {
  allowFailedRequests();
  await openDashboard("/account");
  await getButton(page, "Sign out everywhere").click();

  await getButton(page, "Sign out everywhere").click();

  await expect(page.getByLabel("E-mail address")).toBeVisible();
  await expect(phone.sync()).rejects.toMatchObject({ kind: "unauthorized" });
});

test("deleting the account needs its address, and removes its records", async ({
  page,
  server,
  email,
  openDashboard,
  allowFailedRequests,
}) => {
  allowFailedRequests();
  await openDashboard("/account", { orders: [buildOrder()] });
  await getButton(page, "Delete account").click();
  await expect(getButton(page, "Delete account")).toBeDisabled();

  await page.getByLabel("Type your e-mail address").fill(email);
  await getButton(page, "Delete account").click();

  await expect(page.getByText("Your account has been deleted")).toBeVisible();
  await signInWithCode(page, server, email);
  await page.getByRole("link", { name: "Orders" }).click();
  await expect(page.getByText("No orders yet")).toBeVisible();
});
