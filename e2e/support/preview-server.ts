import { execFileSync } from "node:child_process";
import path from "node:path";

import type { FullConfig } from "@playwright/test";

const PREVIEW_DIRECTORY = path.join(__dirname, "../../dev/preview");

/**
 * Playwright's global set-up. It exports the preview and serves it on a free port, unless
 * PREVIEW_URL already names a running `npm run preview`.
 */
export default async function startPreviewServer(_config: FullConfig) {
  if (process.env.PREVIEW_URL) return;
  execFileSync("npx", ["expo", "export", "--platform", "web"], { cwd: PREVIEW_DIRECTORY });
  const { preview } = await import("vite");
  const server = await preview({
    configFile: false,
    root: PREVIEW_DIRECTORY,
    preview: { host: "127.0.0.1", port: 0 },
  });
  process.env.PREVIEW_URL = server.resolvedUrls!.local[0];
  return () => server.close();
}
