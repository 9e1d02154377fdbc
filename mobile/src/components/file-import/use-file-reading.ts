import { needsPurgeScan, scanPurge } from "@layerworth/core/file-import/fdm/purge-scan";
import type { ImportResult } from "@layerworth/core/file-import/import-result";
import { readImportFile } from "@layerworth/core/file-import/read-import-file";
import { ImportCancelledError } from "@layerworth/core/file-import/work-scheduler";
import { useEffect, useState } from "react";

import type { FileReference, FileService } from "@/services/services";
import { useServices } from "@/services/services-context";

export type PurgeScan =
  | { status: "running"; fraction: number; skip: () => void }
  | { status: "complete" | "skipped" | "failed" };

export type FileReading =
  | { status: "reading"; fraction: number }
  | { status: "failed"; error: unknown }
  | { status: "ready"; result: ImportResult; scan: PurgeScan };

/** Reports the stated values as soon as they are read, and again after any scan for the purge. */
async function readFile(
  fileService: FileService,
  file: FileReference,
  controller: AbortController,
  report: (reading: FileReading) => void,
): Promise<void> {
  const { signal } = controller;
  const { source, close } = await fileService.openFile(file);
  try {
    const result = await readImportFile(source, {
      signal,
      onProgress: (fraction) => report({ status: "reading", fraction }),
    });
    if (result.kind === "mesh" || !needsPurgeScan(result)) {
      return report({ status: "ready", result, scan: { status: "complete" } });
    }

    const skip = (): void => controller.abort();
    const onProgress = (fraction: number): void =>
      report({ status: "ready", result, scan: { status: "running", fraction, skip } });
    onProgress(0);
    await scanPurge(source, result, { signal, onProgress }).then(
      (scanned) => report({ status: "ready", result: scanned, scan: { status: "complete" } }),
      (error: unknown) => {
        const status = error instanceof ImportCancelledError ? "skipped" : "failed";
        report({ status: "ready", result, scan: { status } });
      },
    );
  } finally {
    close();
  }
}

/** Reads `file` while the screen is open. Leaving the screen cancels the work. */
export function useFileReading(file: FileReference): FileReading {
  const { fileService } = useServices();
  const [reading, setReading] = useState<FileReading>({ status: "reading", fraction: 0 });

  useEffect(() => {
    const controller = new AbortController();
    readFile(fileService, file, controller, setReading).catch((error: unknown) =>
      // A copy that cannot be deleted afterwards does not undo a successful read.
      setReading((current) => (current.status === "ready" ? current : { status: "failed", error })),
    );
    return () => controller.abort();
  }, [fileService, file]);

  return reading;
}
