import { execFile, execFileSync, spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import developmentValues from "../server/development.json";

export type Environment = NodeJS.ProcessEnv;

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");

const DEVELOPMENT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/server");
const DATABASE_SCRIPT_PATH = path.join(DEVELOPMENT_DIRECTORY, "manage_database.py");
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** The development settings, which the process's own environment overrides. */
export function getDevelopmentEnvironment(): Environment {
  return {
    ...developmentValues,
    MEDIA_ROOT: path.join(DEVELOPMENT_DIRECTORY, "media"),
    PYTHONUNBUFFERED: "1",
    ...process.env,
    DJANGO_SETTINGS_MODULE: "development_settings",
    PYTHONPATH: [SERVER_DIRECTORY, DEVELOPMENT_DIRECTORY].join(path.delimiter),
  };
}

/** Poetry installs into server/.venv, unless another virtualenv was active at the time. */
export function findPython(): string {
  const projectPython = path.join(SERVER_DIRECTORY, ".venv/bin/python");
  if (existsSync(projectPython)) return projectPython;
  try {
    const poetryArguments = ["-C", SERVER_DIRECTORY, "env", "info", "--executable"];
    return execFileSync("poetry", poetryArguments, { encoding: "utf8", stdio: "pipe" }).trim();
  } catch {
    throw new Error("The server's packages are not installed. Run: poetry -C server install");
  }
}

/** Resolves with the standard output. Rejects with the error output as its message. */
export async function runPython(args: string[], environment: Environment): Promise<string> {
  const options = { cwd: SERVER_DIRECTORY, env: environment, maxBuffer: MAX_OUTPUT_BYTES };
  const python = findPython();
  try {
    return (await promisify(execFile)(python, args, options)).stdout;
  } catch (error) {
    throw new Error((error as { stderr?: string }).stderr?.trim() || String(error));
  }
}

/** Shows the output as it appears, and returns whether the command succeeded. */
export function runPythonInTerminal(args: string[], environment: Environment): boolean {
  const options = { cwd: SERVER_DIRECTORY, env: environment, stdio: "inherit" } as const;
  return spawnSync(findPython(), args, options).status === 0;
}

export async function runDatabaseCommand(
  command: "create" | "drop" | "check",
  environment: Environment,
): Promise<void> {
  await runPython([DATABASE_SCRIPT_PATH, command], environment);
}

export async function prepareDatabase(environment: Environment): Promise<void> {
  await runDatabaseCommand("create", environment);
  await runPython(["manage.py", "migrate", "--no-input"], environment);
}

/** Keeps the host, credentials and options of DATABASE_URL. */
export function replaceDatabaseName(environment: Environment, databaseName: string): Environment {
  // `URL` rejects libpq's form with a user and no host, as in postgres://user@/name.
  const databaseUrl = environment.DATABASE_URL?.replace(/\/[^/?]*(?=\?|$)/, `/${databaseName}`);
  return { ...environment, DATABASE_URL: databaseUrl };
}
