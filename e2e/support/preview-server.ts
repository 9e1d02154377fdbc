import { execFileSync } from "node:child_process";
import path from "node:path";

const PREVIEW_DIRECTORY = path.join(__dirname, "../../dev/preview");

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Does nothing when PREVIEW_URL names a running `npm run preview`. */
export function exportPreview(): void {
  if (process.env.PREVIEW_URL) return;
  execFileSync("npx", ["expo", "export", "--platform", "web"], { cwd: PREVIEW_DIRECTORY });
}

/** Serves the output of `exportPreview` on a free port, unless PREVIEW_URL is set. */
export async function servePreview(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => undefined };
  const { preview } = await import("vite");
  const server = await preview({
    configFile: false,
    root: PREVIEW_DIRECTORY,
    preview: { host: "127.0.0.1", port: 0 },
  });
  return { url: server.resolvedUrls!.local[0]!, stop: () => server.close() };
}
