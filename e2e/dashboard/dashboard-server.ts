import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";

import { TestDevice } from "@layerworth/core/test/sync/test-device";
import type { BrowserContext } from "@playwright/test";

import { startTestServer, type TestServer } from "../../dev/scripts/test-server";

const BUILD_RETRY_INTERVAL_MS = 1000;

/** Vite runs one build of a project at a time, so a worker waits for another worker's to end. */
async function buildDashboard(outputDirectory: string): Promise<void> {
  const buildArguments = [
    "run",
    "build",
    "--workspace=dashboard",
    "--",
    "--outDir",
    outputDirectory,
  ];
  for (;;) {
    try {
      await promisify(execFile)("npm", buildArguments, { cwd: path.resolve(__dirname, "../..") });
      return;
    } catch (error) {
      if (!String(error).includes("Found another Vite build process")) throw error;
      await setTimeout(BUILD_RETRY_INTERVAL_MS);
    }
  }
}

/** Builds the dashboard and has Django serve it, as in production. */
export async function startDashboardServer(): Promise<TestServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "layerworth-dashboard-"));
  await buildDashboard(outputDirectory);
  const server = await startTestServer({ environment: { DASHBOARD_DIRECTORY: outputDirectory } });
  return {
    ...server,
    stop: async () => {
      await server.stop();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

/** Returns the phone's record store and sync engine, signed in to the server as `email`. */
export function createPhone(server: TestServer, email: string): Promise<TestDevice> {
  const { baseUrl, readLatestCode } = server;
  const rejectBackup = (): Promise<void> =>
    Promise.reject(new Error("this backend has no backups"));
  return TestDevice.createSignedIn(
    {
      baseUrl,
      readLatestCode,
      fetch: (request) => fetch(request),
      createBackup: rejectBackup,
      restoreBackup: rejectBackup,
    },
    email,
  );
}

/** Gives `context` a session cookie, through the same requests as the sign-in page. */
export async function createSession(
  context: BrowserContext,
  server: TestServer,
  email: string,
): Promise<void> {
  const options = { failOnStatusCode: true };
  await context.request.get(`${server.baseUrl}/auth/session`, options);
  const csrfCookie = (await context.cookies()).find((cookie) => cookie.name === "csrftoken");
  await context.request.post(`${server.baseUrl}/auth/code`, { ...options, data: { email } });
  await context.request.post(`${server.baseUrl}/auth/session`, {
    ...options,
    headers: { "X-CSRFToken": csrfCookie!.value },
    data: { email, code: await server.readLatestCode(email) },
  });
}
