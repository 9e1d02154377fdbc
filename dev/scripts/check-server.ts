/** Runs every static check of the server, and names those that fail. It needs no database. */
import { readFile } from "node:fs/promises";
import path from "node:path";

import { generateApiFiles } from "./api-files";
import { runScript } from "./run-script";
import {
  getDevelopmentEnvironment,
  ROOT_DIRECTORY,
  runPythonInTerminal,
} from "./server-environment";

const PYTHON_PATHS = [".", "../dev/server", "../bench/server"];

const ARGUMENTS_BY_CHECK = {
  "ruff check": ["-m", "ruff", "check", "--config=pyproject.toml", ...PYTHON_PATHS],
  "ruff format": ["-m", "ruff", "format", "--check", "--config=pyproject.toml", ...PYTHON_PATHS],
  mypy: ["-m", "mypy"],
  "missing migrations": [
    // Django warns when it cannot read the migration history, which this check does not need.
    "-Wignore:Got an error checking a consistent migration history",
    ...["manage.py", "makemigrations", "--check", "--dry-run"],
  ],
};

runScript(async () => {
  const environment = getDevelopmentEnvironment();
  const failures: string[] = [];
  for (const [checkName, args] of Object.entries(ARGUMENTS_BY_CHECK)) {
    if (!runPythonInTerminal(args, environment)) failures.push(`${checkName} failed.`);
  }
  for (const { filePath, content } of await generateApiFiles()) {
    if ((await readFile(filePath, "utf8")) !== content) {
      const relativePath = path.relative(ROOT_DIRECTORY, filePath);
      failures.push(`${relativePath} is stale. Run: npm run generate:api`);
    }
  }
  if (failures.length > 0) throw new Error(failures.join("\n"));
  console.log("The OpenAPI file and the API types are up to date.");
});
