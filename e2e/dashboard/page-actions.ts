import { expect, type Page, type Route } from "@playwright/test";

import type { TestServer } from "../../dev/scripts/test-server";

export async function requestCode(page: Page, email: string) {
  await page.getByLabel("E-mail address").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
}

export async function signInWithCode(page: Page, server: TestServer, email: string) {
  await requestCode(page, email);
  await page.getByLabel("Six-digit code").fill(await server.readLatestCode(email));
}

export function getRegion(page: Page, name: string) {
  return page.getByRole("region", { name, exact: true });
}

export function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

/** Presses the card with `title` and moves it over a column, without releasing it. */
export async function dragCard(page: Page, title: string, columnName: string) {
  await getButton(page, title).first().hover();
  await page.mouse.down();
  const column = (await getRegion(page, columnName).boundingBox())!;
  await page.mouse.move(column.x + column.width / 2, column.y + 200, { steps: 10 });
  await expect(getRegion(page, columnName)).toHaveClass(/border-primary/);
}

/** Handles the next `POST /sync` with `handleRoute`. Other requests reach the server. */
export async function interceptNextPush(page: Page, handleRoute: (route: Route) => Promise<void>) {
  let isHandled = false;
  await page.route("**/sync*", (route) => {
    if (isHandled || route.request().method() !== "POST") return route.fallback();
    isHandled = true;
    return handleRoute(route);
  });
}
