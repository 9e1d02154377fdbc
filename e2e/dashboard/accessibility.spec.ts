import AxeBuilder from "@axe-core/playwright";
import { NOW } from "@layerworth/core/test/builders";
import type { Page } from "@playwright/test";

import { createDemoRecords } from "../../dev/demo-data";
import { expect, test } from "./fixtures";
import { getButton, requestCode } from "./page-actions";
import { createStressRecords } from "./stress-records";

const PAGE_PATHS = [
  "/",
  "/orders",
  "/orders/table",
  "/printers",
  "/materials",
  "/hardware",
  "/account",
];
const records = createDemoRecords(NOW);

async function expectNoSeriousViolation(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(descriptions, page.url()).toEqual([]);
}

async function openPage(page: Page, path: string) {
  await page.goto(path);
  await expect(page.getByText("Synced", { exact: true })).toBeVisible();
  if (path === "/") await expect(page.getByRole("application")).toBeVisible();
}

for (const [colorScheme, width] of [
  ["dark", 1440],
  ["light", 1440],
  ["dark", 390],
] as const) {
  test.describe(`axe in ${colorScheme} at ${width} px`, () => {
    test.use({
      colorScheme,
      viewport: { width, height: 900 },
      contextOptions: { reducedMotion: "reduce" },
    });

    test("finds no serious violation in sign-in", async ({ page, email }) => {
      await page.goto("/");
      await expect(page.getByLabel("E-mail address")).toBeVisible();
      await expectNoSeriousViolation(page);
      await requestCode(page, email);
      await expectNoSeriousViolation(page);
    });

    test("finds no serious violation on the pages", async ({ page, openDashboard }) => {
      await openDashboard("/", records);
      for (const path of PAGE_PATHS) {
        await openPage(page, path);
        await expectNoSeriousViolation(page);
      }
    });

    test("finds no serious violation in sheets and dialogs", async ({ page, openDashboard }) => {
      await openDashboard("/orders", records);
      await page.getByRole("region", { name: "In Queue" }).getByText("Logo keychains").click();
      await getButton(page, "Record a payment").click();
      await expectNoSeriousViolation(page);
      await getButton(page, "Mark as done").click();
      await expectNoSeriousViolation(page);

      await openPage(page, `/materials?edit=${records.materials[0]!.id}`);
      await page.getByLabel("Grams left").fill("many");
      await getButton(page, "Save changes").click();
      await expectNoSeriousViolation(page);
    });
  });
}

test("no page scrolls sideways at 320 px, even with long text", async ({ page, openDashboard }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openDashboard("/", createStressRecords());

  for (const path of PAGE_PATHS) {
    await openPage(page, path);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), path).toBe(320);
  }
});
