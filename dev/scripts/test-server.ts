import { type ChildProcess, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, readdir, readFile, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import {
  type Environment,
  findPython,
  getDevelopmentEnvironment,
  prepareDatabase,
  replaceDatabaseName,
  runDatabaseCommand,
  runPython,
  SERVER_DIRECTORY,
} from "./server-environment";

export interface TestServer {
  baseUrl: string;
  /** The server's settings, including the DATABASE_URL of its own database. */
  environment: Environment;
  /** Reads the code from the last e-mail that the server sent to `email`. */
  readLatestCode(email: string): Promise<string>;
  /** Runs `manage.py` on the server's database, and resolves with its output. */
  runManagementCommand(...args: string[]): Promise<string>;
  /** Stops the server, drops its database and deletes its files. */
  stop(): Promise<void>;
}

export interface TestServerOptions {
  /** Overrides settings, such as DASHBOARD_DIRECTORY or a rate limit. */
  environment?: Record<string, string>;
}

/** High enough for a suite that signs in many accounts from one address. */
const SEND_LIMIT = "1000000";

async function readLatestCode(mailDirectory: string, email: string): Promise<string> {
  let latest: { code: string; time: number } | undefined;
  for (const fileName of await readdir(mailDirectory).catch(() => [])) {
    const filePath = path.join(mailDirectory, fileName);
    const text = await readFile(filePath, "utf8");
    // Django can append several messages to one file, each followed by a line of dashes.
    const message = text
      .split(/^-{79}$/m)
      .filter((part) => /^To:\s+(\S+)/m.exec(part)?.[1] === email.trim().toLowerCase())
      .at(-1);
    const code = message && /^\d{6}$/m.exec(message)?.[0];
    const { mtimeMs: time } = await stat(filePath);
    if (code && time >= (latest?.time ?? 0)) latest = { code, time };
  }
  if (!latest) throw new Error(`The test server has sent no code to ${email}.`);
  return latest.code;
}

/** Resolves with the address that gunicorn reports, and then passes on only its errors. */
function waitUntilListening(serverProcess: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = "";
    let baseUrl: string | undefined;
    serverProcess.stderr?.setEncoding("utf8").on("data", (chunk: string) => {
      if (baseUrl) {
        if (chunk.includes("Traceback")) process.stderr.write(chunk);
        return;
      }
      output += chunk;
      baseUrl = /Listening at: (\S+) /.exec(output)?.[1];
      if (baseUrl) resolve(baseUrl);
    });
    serverProcess.once("error", reject);
    serverProcess.once("exit", () => reject(new Error(`The test server exited:\n${output}`)));
  });
}

/** Starts the server under gunicorn on a free loopback port, with a database of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const directory = await mkdtemp(path.join(tmpdir(), "layerworth-server-"));
  const mailDirectory = path.join(directory, "mail");
  const databaseName = `layerworth_test_${randomBytes(6).toString("hex")}`;
  const environment: Environment = {
    ...replaceDatabaseName(getDevelopmentEnvironment(), databaseName),
    ALLOWED_HOSTS: "127.0.0.1,localhost",
    REQUIRE_HTTPS: "false",
    EMAIL_URL: `filemail:///${mailDirectory}`,
    MEDIA_ROOT: path.join(directory, "media"),
    DATABASE_CONNECTION_SECONDS: "600",
    CODE_SENDS_PER_EMAIL_PER_HOUR: SEND_LIMIT,
    CODE_SENDS_PER_IP_PER_HOUR: SEND_LIMIT,
    ...options.environment,
  };

  let serverProcess: ChildProcess | undefined;

  async function stop(): Promise<void> {
    // SIGINT is gunicorn's quick shutdown, which does not wait for idle connections.
    if (serverProcess?.kill("SIGINT")) await once(serverProcess, "exit");
    await rm(directory, { recursive: true, force: true });
    await runDatabaseCommand("drop", environment);
  }

  try {
    await prepareDatabase(environment);
    const gunicornArguments = ["--bind=127.0.0.1:0", "--preload", "--graceful-timeout=1"];
    serverProcess = spawn(findPython(), ["-m", "gunicorn", ...gunicornArguments], {
      cwd: SERVER_DIRECTORY,
      env: environment,
      stdio: ["ignore", "ignore", "pipe"],
    });
    return {
      baseUrl: await waitUntilListening(serverProcess),
      environment,
      readLatestCode: (email) => readLatestCode(mailDirectory, email),
      runManagementCommand: (...args) => runPython(["manage.py", ...args], environment),
      stop,
    };
  } catch (error) {
    // Clean-up fails too when PostgreSQL is down, and the first error is the one to report.
    await stop().catch(() => undefined);
    throw error;
  }
}
