/** Runs pytest, which creates a database of its own. Further arguments are passed on to it. */
import { runScript } from "./run-script";
import {
  getDevelopmentEnvironment,
  runDatabaseCommand,
  runPythonInTerminal,
} from "./server-environment";

runScript(async () => {
  // One clear line when PostgreSQL is missing, instead of a stack trace for each test.
  await runDatabaseCommand("check", getDevelopmentEnvironment());
  const hasPassed = runPythonInTerminal(["-m", "pytest", ...process.argv.slice(2)], process.env);
  if (!hasPassed) process.exitCode = 1;
});
