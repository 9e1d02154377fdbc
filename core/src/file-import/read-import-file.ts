import { openZipArchive } from "./archive/zip-archive";
import type { ByteSource } from "./byte-source";
import { readBgcode } from "./fdm/containers/bgcode";
import { readGcodeArchive } from "./fdm/containers/gcode-archive";
import { readGx } from "./fdm/containers/gx";
import { readSliced3mf } from "./fdm/containers/sliced-3mf";
import { readTextGcode } from "./fdm/containers/text-gcode";
import { assertWithinLimit, ImportError, rethrowAsImportError } from "./import-error";
import type { ImportResult } from "./import-result";
import { read3mfModel } from "./mesh/read-3mf-model";
import { readExactBinaryStl } from "./mesh/read-binary-stl";
import { readMeshFile } from "./mesh/read-mesh-file";
import { readResinArchive } from "./resin/read-resin-archive";
import { readResinBinary } from "./resin/read-resin-binary";
import { readResinGcode } from "./resin/read-resin-gcode";
import { type ImportOptions, WorkScheduler } from "./work-scheduler";

/** Resolves with null when the content is not in the reader's format. */
type FormatReader = (source: ByteSource, scheduler: WorkScheduler) => Promise<ImportResult | null>;

async function readArchive(
  source: ByteSource,
  scheduler: WorkScheduler,
): Promise<ImportResult | null> {
  const archive = await openZipArchive(source, scheduler);
  if (archive === null) return null;
  const result =
    (await readSliced3mf(archive, scheduler)) ??
    (await readResinArchive(archive)) ??
    (await readGcodeArchive(archive, scheduler)) ??
    (await read3mfModel(archive, scheduler));
  if (result !== null) return result;
  throw new ImportError("unsupported", "the archive holds no print job and no model");
}

/** Formats with a signature come first. Text G-code has none, so it is last. */
const FORMAT_READERS: FormatReader[] = [
  readArchive,
  readBgcode,
  readGx,
  readResinBinary,
  readExactBinaryStl,
  readResinGcode,
  readMeshFile,
  readTextGcode,
];

/**
 * Detects the format by content and returns what the file states. `scanPurge` completes the result.
 * Rejects only with `ImportError` or `ImportCancelledError`.
 */
export async function readImportFile(
  source: ByteSource,
  options?: ImportOptions,
): Promise<ImportResult> {
  try {
    assertWithinLimit("fileBytes", source.size);
    if (source.size === 0) throw new ImportError("corrupt", "the file is empty");
    const scheduler = new WorkScheduler(options);
    for (const readFormat of FORMAT_READERS) {
      await scheduler.yieldIfDue(0);
      const result = await readFormat(source, scheduler);
      if (result !== null) return result;
    }
    throw new ImportError("unsupported", "no reader recognises the content");
  } catch (error) {
    return rethrowAsImportError(error);
  }
}
