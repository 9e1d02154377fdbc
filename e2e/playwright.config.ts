import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./support/chromium";

/** Each suite starts the servers that it needs in a fixture, on free ports. */
export default defineConfig({
  testMatch: "**/*.spec.ts",
  outputDir: "../output/playwright",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: "list",
  use: { launchOptions: getLaunchOptions() },
});
