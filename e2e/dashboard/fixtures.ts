/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern. */
import { randomUUID } from "node:crypto";

import { COLLECTION_NAMES, type RecordLists } from "@layerworth/core/records/collections";
import { NOW } from "@layerworth/core/test/builders";
import type { TestDevice } from "@layerworth/core/test/sync/test-device";
import { test as baseTest, expect } from "@playwright/test";

import type { TestServer } from "../../dev/scripts/test-server";
import { createPhone, createSession, startDashboardServer } from "./dashboard-server";

export const POLL_INTERVAL_MS = 10_000;

interface Fixtures {
  email: string;
  /** The phone's real record store and sync engine, signed in to the same account. */
  phone: TestDevice;
  /** Syncs `records` from the phone, signs the browser in and navigates to `path`. */
  openDashboard(path: string, records?: Partial<RecordLists>): Promise<void>;
  /** Chromium logs each failed request as a console error. A test that causes one calls this. */
  allowFailedRequests(): void;
}

export const test = baseTest.extend<Fixtures, { server: TestServer }>({
  locale: "en-GB",
  timezoneId: "UTC",
  viewport: { width: 1440, height: 900 },

  server: [
    async ({}, use) => {
      const server = await startDashboardServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 300_000 },
  ],
  baseURL: ({ server }, use) => use(server.baseUrl),
  email: ({}, use) => use(`studio-${randomUUID().slice(0, 8)}@example.com`),
  phone: async ({ server, email }, use) => use(await createPhone(server, email)),

  context: async ({ context }, use) => {
    await context.clock.install({ time: NOW });
    await context.addInitScript(() =>
      document.addEventListener("securitypolicyviolation", (event) =>
        console.error(`CSP violation: ${event.violatedDirective} blocked ${event.blockedURI}`),
      ),
    );
    await use(context);
  },

  allowFailedRequests: [
    async ({ context }, use) => {
      const errors: string[] = [];
      let areFailedRequestsAllowed = false;
      context.on("weberror", (webError) => errors.push(String(webError.error())));
      context.on("console", (message) => {
        const isAllowed =
          areFailedRequestsAllowed && message.text().startsWith("Failed to load resource");
        if (message.type() === "error" && !isAllowed) errors.push(message.text());
      });
      await use(() => {
        areFailedRequestsAllowed = true;
      });
      expect(errors, "console errors and CSP violations").toEqual([]);
    },
    { auto: true },
  ],

  openDashboard: ({ page, server, email, phone }, use) =>
    use(async (path, records = {}) => {
      for (const collection of COLLECTION_NAMES) {
        await phone.recordStore.saveRecords(collection, records[collection] ?? []);
      }
      await phone.sync();
      await createSession(page.context(), server, email);
      await page.goto(path);
    }),
});

export { expect };
