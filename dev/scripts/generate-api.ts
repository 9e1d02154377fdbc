import { writeFile } from "node:fs/promises";
import path from "node:path";

import { generateApiFiles } from "./api-files";
import { runScript } from "./run-script";
import { ROOT_DIRECTORY } from "./server-environment";

runScript(async () => {
  for (const { filePath, content } of await generateApiFiles()) {
    await writeFile(filePath, content);
    console.log(`Wrote ${path.relative(ROOT_DIRECTORY, filePath)}`);
  }
});
