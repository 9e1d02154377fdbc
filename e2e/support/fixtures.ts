/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern. */
import { test } from "@playwright/test";

import { servePreview } from "./preview-server";

/** The base of every test that opens the phone app's preview. */
export const previewTest = test.extend<object, { previewUrl: string }>({
  previewUrl: [
    async ({}, use) => {
      const server = await servePreview();
      await use(server.url);
      await server.stop();
    },
    { scope: "worker" },
  ],
});
