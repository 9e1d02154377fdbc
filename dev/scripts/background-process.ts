import { spawn } from "node:child_process";
import { createInterface } from "node:readline";

import type { Environment } from "./server-environment";

export interface BackgroundProcessOptions {
  label: string;
  command: string;
  args: string[];
  directory: string;
  environment: Environment;
  onLine?: (line: string) => void;
}

/** Prints the process's output under its label, and stops it when this process exits. */
export function startBackgroundProcess(options: BackgroundProcessOptions): void {
  const { label, command, args, directory, environment, onLine } = options;
  // A process group of its own lets one signal reach the children of npm and Django's reloader.
  const child = spawn(command, args, {
    cwd: directory,
    env: environment,
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });

  function stopProcessGroup(): void {
    try {
      if (child.pid) process.kill(-child.pid, "SIGTERM");
    } catch {
      // The group has already exited.
    }
  }

  for (const output of [child.stdout, child.stderr]) {
    createInterface({ input: output }).on("line", (line) => {
      if (line.trim() !== "") console.log(`[${label}] ${line}`);
      onLine?.(line);
    });
  }
  child.on("error", (error) => console.error(`[${label}] ${error.message}`));
  child.on("close", (exitCode, signal) => {
    process.off("exit", stopProcessGroup);
    console.error(`[${label}] Stopped (${signal ?? `exit code ${exitCode}`}).`);
  });
  process.on("exit", stopProcessGroup);
}
