/** Starts Django and the dashboard in the background, and gives the terminal to Metro. */
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import path from "node:path";

import { startBackgroundProcess } from "./background-process";
import { runScript } from "./run-script";
import {
  findPython,
  getDevelopmentEnvironment,
  prepareDatabase,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from "./server-environment";

const SERVER_PORT = 8000;
const DASHBOARD_PORT = 5173;
/** Django's console e-mail backend ends each message with this line. */
const END_OF_EMAIL = "-".repeat(79);

function findNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === "IPv4" && !address.internal)?.address;
}

/** The e-mail's HTML part scrolls the code out of view, so the code is repeated after it. */
function createCodeRepeater(): (line: string) => void {
  let code = "";
  return (line) => {
    if (/^\d{6}$/.test(line)) code = line;
    if (line === END_OF_EMAIL) console.log(`[server] Sign-in code: ${code}`);
  };
}

async function startServer(): Promise<void> {
  const environment = { ...getDevelopmentEnvironment(), DJANGO_RUNSERVER_HIDE_WARNING: "true" };
  await prepareDatabase(environment);
  startBackgroundProcess({
    label: "server",
    command: findPython(),
    // Every interface, so that a phone on the same network reaches it.
    args: ["manage.py", "runserver", `0.0.0.0:${SERVER_PORT}`],
    directory: SERVER_DIRECTORY,
    environment,
    onLine: createCodeRepeater(),
  });
  const networkAddress = findNetworkAddress();
  const phoneHint = networkAddress
    ? ` (from a phone: http://${networkAddress}:${SERVER_PORT})`
    : "";
  console.log(`Server     http://localhost:${SERVER_PORT}${phoneHint}`);
}

function startDashboard(): void {
  startBackgroundProcess({
    label: "dashboard",
    command: "npm",
    args: ["run", "dev", "--workspace=dashboard", "--silent", "--", "--logLevel=warn"],
    directory: ROOT_DIRECTORY,
    environment: process.env,
  });
  console.log(`Dashboard  http://localhost:${DASHBOARD_PORT} (sign-in codes are printed here)`);
}

function startMetro(): void {
  console.log("App        Metro prints its address and QR code below.\n");
  const expoArguments = ["start", "--dev-client", ...process.argv.slice(2)];
  const metro = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: path.join(ROOT_DIRECTORY, "dev"),
    stdio: "inherit",
  });
  // Metro reads Ctrl-C as a key press and exits without any signal to this process.
  metro.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  process.on("exit", () => metro.kill());
}

runScript(async () => {
  // Node skips "exit" listeners when a signal ends it, and those stop the other processes.
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit());

  try {
    await startServer();
    startDashboard();
  } catch (error) {
    console.error((error as Error).message);
    console.log("Starting only the app, which works offline.");
  }
  startMetro();
});
