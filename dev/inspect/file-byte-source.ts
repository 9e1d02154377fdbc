import { open } from "node:fs/promises";

import type { ByteSource } from "@layerworth/core/file-import/byte-source";

/** Opens the file at `path` for the duration of `task`. */
export async function withFileByteSource<Result>(
  path: string,
  task: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const handle = await open(path);
  try {
    const { size } = await handle.stat();
    return await task({
      size,
      read: async (offset, length) => {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
        const { bytesRead } = await handle.read(bytes, 0, bytes.length, offset);
        return bytes.subarray(0, bytesRead);
      },
    });
  } finally {
    await handle.close();
  }
}
