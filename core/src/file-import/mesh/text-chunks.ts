import type { ByteSource } from "../byte-source";
import type { WorkScheduler } from "../work-scheduler";

const READ_BLOCK_BYTES = 256 * 1024;
const TEXT_CHUNK_BYTES = 16 * 1024;

/** Passes the file to `onText` as UTF-8 text, in chunks that can end anywhere in a line. */
export async function streamText(
  source: ByteSource,
  scheduler: WorkScheduler,
  onText: (text: string) => void,
): Promise<void> {
  const decoder = new TextDecoder("utf-8");
  for (let blockOffset = 0; blockOffset < source.size; blockOffset += READ_BLOCK_BYTES) {
    const block = await source.read(blockOffset, READ_BLOCK_BYTES);
    for (let offset = 0; offset < block.length; offset += TEXT_CHUNK_BYTES) {
      onText(decoder.decode(block.subarray(offset, offset + TEXT_CHUNK_BYTES), { stream: true }));
      await scheduler.yieldIfDue((blockOffset + offset) / source.size);
    }
  }
}
