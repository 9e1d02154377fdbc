type Inspector = (path: string) => Promise<object>;

const USAGE = `Usage: npm run inspect -- file PATH...
       npm run inspect -- quote PATH...
       npm run inspect -- catalog printers|materials|hardware|mixed PATH...`;

/** Each command is imported on demand, so that it loads only its own libraries. */
async function parseArguments([command, ...rest]: string[]): Promise<[Inspector, string[]] | null> {
  if (command === "file") return [(await import("./inspect-file")).inspectFile, rest];
  if (command === "quote") return [(await import("./inspect-quote")).inspectQuote, rest];
  if (command !== "catalog") return null;
  const [target = "", ...paths] = rest;
  const { inspectCatalog } = await import("./inspect-catalog");
  return [(path) => inspectCatalog(target, path), paths];
}

/** Prints one JSON line per path, in order, also when a file fails. */
async function runInspection(): Promise<void> {
  const [inspect, paths = []] = (await parseArguments(process.argv.slice(2))) ?? [];
  if (inspect === undefined || paths.length === 0) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }
  for (const path of paths) {
    const result = await inspect(path).catch((error: unknown) => ({
      kind: "error",
      message: String(error),
    }));
    console.log(JSON.stringify(result));
  }
}

void runInspection();
