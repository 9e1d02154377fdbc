/** Bundles the app for Android and iOS, and fails when a bundle holds development or test code. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { runScript } from "./run-script";
import { ROOT_DIRECTORY } from "./server-environment";

const PLATFORMS = ["android", "ios"];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "output/bundles");
const APP_ENTRY_PATTERN = /(^|\/)mobile\/index\.ts$/;
const UNSHIPPED_SOURCE_PATTERN = /(^|\/)(dev|e2e|bench|test)\//;

function exportBundles(): void {
  const args = ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
  // The Hermes compiler for Linux is built for x64 only.
  if (process.platform === "linux" && process.arch !== "x64") args.push("--no-bytecode");
  execFileSync("npx", [...args, ...PLATFORMS.flatMap((name) => ["--platform", name])], {
    cwd: path.join(ROOT_DIRECTORY, "mobile"),
    env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env },
    stdio: "inherit",
  });
}

function listProjectSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap(
      (name) => JSON.parse(readFileSync(path.join(directory, name), "utf8")).sources as string[],
    )
    .map((source) => source.replace(ROOT_DIRECTORY, ""))
    .filter((source) => !source.includes("node_modules"));
}

runScript(async () => {
  exportBundles();
  for (const platform of PLATFORMS) {
    const sources = listProjectSources(platform);
    if (!sources.some((source) => APP_ENTRY_PATTERN.test(source))) {
      throw new Error(`The ${platform} source map does not list mobile/index.ts.`);
    }
    const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
    if (unshippedSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${unshippedSources.join(", ")}.`);
    }
    console.log(`The ${platform} bundle has ${sources.length} project modules, none from dev/.`);
  }
});
