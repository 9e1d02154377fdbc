import { ImportCancelledError } from "./work-scheduler";

export type ImportErrorCode = "noEstimates" | "encrypted" | "unsupported" | "corrupt" | "tooLarge";

export const IMPORT_LIMITS = {
  fileBytes: 2 * 1024 ** 3,
  triangleCount: 10_000_000,
  /** The total that one archive may inflate to. */
  inflatedBytes: 2 * 1024 ** 3,
  /** The size of one archive entry or block that is held in memory. */
  entryBytes: 64 * 1024 ** 2,
  componentDepth: 32,
} as const;

export type ImportLimitName = keyof typeof IMPORT_LIMITS;

/** `message` is for developers. The import screen words `code` and `limitName` for the owner. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    readonly limitName: ImportLimitName | null = null,
  ) {
    super(message);
    this.name = "ImportError";
  }
}

export function assertWithinLimit(limitName: ImportLimitName, value: number): void {
  const limit = IMPORT_LIMITS[limitName];
  if (value <= limit) return;
  throw new ImportError("tooLarge", `${limitName} ${value} exceeds the limit ${limit}`, limitName);
}

/** A failed read and a library's complaint about its input both mean an unreadable file. */
export function rethrowAsImportError(error: unknown): never {
  if (error instanceof ImportError || error instanceof ImportCancelledError) throw error;
  throw Object.assign(new ImportError("corrupt", String(error)), { cause: error });
}
