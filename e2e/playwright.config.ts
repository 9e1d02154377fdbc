import { defineConfig, type Project } from "@playwright/test";

import { getLaunchOptions } from "./support/chromium";

/** Playwright runs this only when a selected test belongs to a project that depends on it. */
export const PREVIEW_PROJECT = {
  name: "preview",
  testMatch: "support/preview.setup.ts",
  timeout: 600_000,
} satisfies Project;

/** Each suite starts the servers that it needs in a fixture, on free ports. */
export default defineConfig({
  outputDir: "../output/playwright",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: "list",
  use: { launchOptions: getLaunchOptions() },
  projects: [
    PREVIEW_PROJECT,
    { name: "web", testMatch: "**/*.spec.ts", testIgnore: "e2e/phone/**" },
    { name: "phone", testMatch: "e2e/phone/*.spec.ts", dependencies: [PREVIEW_PROJECT.name] },
  ],
});
