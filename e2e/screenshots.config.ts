import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";

export default defineConfig({
  ...baseConfig,
  testMatch: "screenshots/*.screenshots.ts",
  outputDir: `../output/playwright-screenshots/${process.pid}`,
  fullyParallel: true,
  globalSetup: "./support/preview-server.ts",
});
