/** Runs a script's entry function, and reports a failure as its message without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
