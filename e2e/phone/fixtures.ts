/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern. */
import { expect } from "@playwright/test";

import { startTestServer, type TestServer } from "../../dev/scripts/test-server";
import { previewTest } from "../support/fixtures";
import { Phone } from "../support/phone";

export const test = previewTest.extend<{ phone: Phone; server: TestServer }>({
  locale: "en-US",
  timezoneId: "UTC",
  viewport: { width: 390, height: 844 },
  actionTimeout: 30_000,

  phone: async ({ page, previewUrl }, use) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await use(new Phone(page, previewUrl));
    expect(pageErrors).toEqual([]);
  },

  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },
});

export { expect };
