import { buildOrder, NOW } from "@layerworth/core/test/builders";
import type { Page } from "@playwright/test";

import { createDemoRecords } from "../../dev/demo-data";
import { expect, test } from "../dashboard/fixtures";
import { dragCard, getButton, interceptNextPush, requestCode } from "../dashboard/page-actions";
import { createStressRecords } from "../dashboard/stress-records";

const OUTPUT_DIRECTORY = "output/screenshots/dashboard";
const VIEWPORTS = { desktop: { width: 1440, height: 900 }, phone: { width: 390, height: 844 } };
const PAGE_PATHS = {
  overview: "/",
  board: "/orders",
  table: "/orders/table",
  printers: "/printers",
  materials: "/materials",
  hardware: "/hardware",
};

const demoRecords = createDemoRecords(NOW);
const queuedOrder = demoRecords.orders.find(
  (order) => order.status === "queue" && order.channel === "link",
)!;

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  async function capturePage(page: Page, name: string, fullPage = false) {
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      const path = `${OUTPUT_DIRECTORY}/${name}-${device}-${colorScheme}.png`;
      await page.screenshot({ path, fullPage, animations: "disabled" });
    }
  }

  async function captureAllPages(page: Page, suffix: string) {
    for (const [name, path] of Object.entries(PAGE_PATHS)) {
      await page.goto(path, { waitUntil: "networkidle" });
      await expect(page.getByRole("banner").getByRole("heading")).toBeVisible();
      await expect(page.getByRole("progressbar")).toBeHidden();
      await capturePage(page, `${name}${suffix}`, name === "overview");
    }
  }

  test.describe(device, () => {
    test.use({ viewport, hasTouch: device === "phone" });

    test("sign-in", async ({ page, email, allowFailedRequests }) => {
      allowFailedRequests();
      await page.goto("/");
      await expect(page.getByLabel("E-mail address")).toBeVisible();
      await capturePage(page, "sign-in");
      await requestCode(page, email);
      await page.getByLabel("Six-digit code").fill("000000");
      await expect(page.getByText("That code is wrong")).toBeVisible();
      await capturePage(page, "sign-in-wrong-code");
    });

    test("pages", async ({ page, openDashboard }) => {
      await openDashboard("/account", demoRecords);
      await expect(page.getByText("Synced", { exact: true })).toBeVisible();
      await capturePage(page, "account");
      await getButton(page, "Delete account").click();
      await capturePage(page, "account-delete");
      await captureAllPages(page, "");
      await page.getByRole("searchbox").fill("no such part");
      await capturePage(page, "no-match");
      await page.goto("/missing");
      await expect(page.getByText("Synced", { exact: true })).toBeVisible();
      await capturePage(page, "not-found");
    });

    test("empty account", async ({ page, openDashboard }) => {
      await openDashboard("/");
      await captureAllPages(page, "-empty");
    });

    test("long text and large numbers", async ({ page, openDashboard }) => {
      const records = createStressRecords();
      await openDashboard(`/?order=${records.orders[0]!.id}`, records);
      await expect(page.getByRole("dialog")).toBeVisible();
      await capturePage(page, "order-long");
      await captureAllPages(page, "-long");
    });

    test("order sheet", async ({ page, openDashboard, phone }) => {
      await openDashboard(`/orders?order=${queuedOrder.id}`, demoRecords);
      await expect(page.getByRole("dialog")).toBeVisible();
      await capturePage(page, "order");
      await page.getByText("Sales channel").scrollIntoViewIfNeeded();
      await capturePage(page, "order-breakdown");
      await getButton(page, "Mark as done").click();
      await capturePage(page, "order-shortage");
      await getButton(page, "Cancel").click();
      await getButton(page, "Record a payment").click();
      await capturePage(page, "order-payment");
      await getButton(page, "Cancel").click();
      await page.getByLabel("Notes").fill("Pack in two boxes.");
      await phone.editRecord("orders", queuedOrder.id, { notes: "The client collects on Friday." });
      await phone.sync();
      await getButton(page, "Save changes").click();
      await expect(page.getByText("Not saved")).toBeVisible();
      await capturePage(page, "order-superseded");
      await getButton(page, "Close").click();
      await expect(page.getByRole("alertdialog")).toBeVisible();
      await capturePage(page, "order-discard");
    });

    test("workshop sheets", async ({ page, openDashboard, allowFailedRequests }) => {
      allowFailedRequests();
      await openDashboard(`/printers?edit=${demoRecords.printers[0]!.id}`, demoRecords);
      await expect(page.getByRole("dialog")).toBeVisible();
      await capturePage(page, "printer-edit");
      await page.goto(`/materials?edit=${demoRecords.materials[2]!.id}`);
      await page.getByLabel("Grams left").fill("1,250");
      await getButton(page, "Save changes").click();
      await capturePage(page, "material-invalid");
      await page.getByLabel("Grams left").fill("1250");
      await interceptNextPush(page, (route) => route.abort());
      await getButton(page, "Save changes").click();
      await expect(page.getByText("Not saved")).toBeVisible();
      await capturePage(page, "material-not-saved");
    });

    test("moves", async ({ page, openDashboard }) => {
      await openDashboard("/orders", demoRecords);
      await page.getByRole("button", { name: "Move order" }).first().click();
      await capturePage(page, "board-menu");
      await page.getByRole("menuitem", { name: "Move to queue" }).click();
      await getButton(page, "Undo").hover();
      await capturePage(page, "board-moved");
      if (device === "phone") return;
      await getButton(page, "Collapse sidebar").click();
      await dragCard(page, "Miniatures", "In Queue");
      await capturePage(page, "board-drag");
      await page.keyboard.press("Escape");
      await page.goto("/");
      await page.locator(".recharts-bar-rectangle").nth(9).hover();
      await capturePage(page, "overview-tooltip");
    });

    test("loading and failures", async ({ page, openDashboard, allowFailedRequests }) => {
      allowFailedRequests();
      const secondPage = page.waitForRequest(/since=/);
      await page.route(/since=/, () => undefined);
      await openDashboard("/", { orders: Array.from({ length: 800 }, () => buildOrder()) });
      await secondPage;
      await capturePage(page, "loading");
      await page.clock.fastForward(15_000);
      await expect(getButton(page, "Try again")).toBeVisible();
      await capturePage(page, "loading-failed");
      await page.unrouteAll({ behavior: "ignoreErrors" });
      await page.reload();
      await expect(page.getByText("Synced", { exact: true })).toBeVisible();
      await page.context().setOffline(true);
      await page.getByTitle("Sync now").click();
      await expect(page.getByText("Not synced")).toBeVisible();
      await capturePage(page, "offline");
      await page.context().clearCookies();
      await page.context().setOffline(false);
      await expect(page.getByText("Your session has ended")).toBeVisible();
      await capturePage(page, "sign-in-expired");
    });

    for (const locale of ["de-DE", "es-ES", "pt-BR"]) {
      test.describe(locale, () => {
        test.use({ locale });

        test("pages", async ({ page, openDashboard }) => {
          await openDashboard(`/orders?order=${queuedOrder.id}`, demoRecords);
          await expect(page.getByRole("dialog")).toBeVisible();
          await capturePage(page, `order-${locale}`);
          await captureAllPages(page, `-${locale}`);
        });
      });
    }
  });
}
