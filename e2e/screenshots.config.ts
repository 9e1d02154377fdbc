import { defineConfig } from "@playwright/test";

import baseConfig, { PREVIEW_PROJECT } from "./playwright.config";

export default defineConfig({
  ...baseConfig,
  outputDir: `../output/playwright-screenshots/${process.pid}`,
  fullyParallel: true,
  projects: [
    PREVIEW_PROJECT,
    {
      name: "screenshots",
      testMatch: "screenshots/*.screenshots.ts",
      dependencies: [PREVIEW_PROJECT.name],
    },
  ],
});
