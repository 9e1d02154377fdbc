import type { ByteSource } from "./byte-source";
import { readTextGcode } from "./fdm/containers/text-gcode";
import { assertWithinLimit, ImportError, rethrowAsImportError } from "./import-error";
import type { ImportResult } from "./import-result";
import { type ImportOptions, WorkScheduler } from "./work-scheduler";

export async function readImportFile(
  source: ByteSource,
  options?: ImportOptions,
): Promise<ImportResult> {
  try {
    assertWithinLimit("fileBytes", source.size);
    const result = await readTextGcode(source, new WorkScheduler(options));
    if (result === null) throw new ImportError("unsupported", "no reader recognises the content");
    return result;
  } catch (error) {
    return rethrowAsImportError(error);
  }
}
