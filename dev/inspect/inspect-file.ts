import type { ByteSource } from "@layerworth/core/file-import/byte-source";
import { scanPurge } from "@layerworth/core/file-import/fdm/purge-scan";
import { ImportError } from "@layerworth/core/file-import/import-error";
import type { Thumbnail } from "@layerworth/core/file-import/import-result";
import { readImportFile } from "@layerworth/core/file-import/read-import-file";

import { withFileByteSource } from "./file-byte-source";

function describeThumbnail(thumbnail: Thumbnail | null): object | null {
  return thumbnail && { mimeType: thumbnail.mimeType, byteCount: thumbnail.bytes.length };
}

async function inspectSource(source: ByteSource): Promise<object> {
  const result = await readImportFile(source);
  if (result.kind === "mesh") return { ...result, thumbnail: describeThumbnail(result.thumbnail) };
  const scannedResult = await scanPurge(source, result);
  const plates = scannedResult.plates.map((plate) => ({
    ...plate,
    thumbnail: describeThumbnail(plate.thumbnail),
  }));
  return { ...scannedResult, plates };
}

/** Reports what the import screen would show for the file at `path`, after any purge scan. */
export async function inspectFile(path: string): Promise<object> {
  try {
    return await withFileByteSource(path, inspectSource);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { kind: "error", code: error.code, limitName: error.limitName, message: error.message };
  }
}
