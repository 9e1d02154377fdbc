import { CHARACTER } from "./gcode-bytes";

/** Longer lines are settings or images, and the scan needs only the start of a line. */
const MAX_PENDING_BYTES = 512;

/** Regroups a stream of chunks into blocks of whole lines, each ending with a line feed. */
export class LineAssembler {
  private readonly pendingLine = new Uint8Array(MAX_PENDING_BYTES + 1);
  private pendingLength = 0;

  constructor(private readonly onLines: (lines: Uint8Array) => void) {}

  push(chunk: Uint8Array): void {
    const firstEnd = chunk.indexOf(CHARACTER.lineFeed);
    if (firstEnd === -1) return this.appendPending(chunk);
    const lastEnd = chunk.lastIndexOf(CHARACTER.lineFeed);
    this.appendPending(chunk.subarray(0, firstEnd));
    this.flush();
    this.onLines(chunk.subarray(firstEnd + 1, lastEnd + 1));
    this.appendPending(chunk.subarray(lastEnd + 1));
  }

  /** Ends the pending line. Call it after the last chunk. */
  flush(): void {
    this.pendingLine[this.pendingLength] = CHARACTER.lineFeed;
    this.onLines(this.pendingLine.subarray(0, this.pendingLength + 1));
    this.pendingLength = 0;
  }

  private appendPending(bytes: Uint8Array): void {
    const keptBytes = bytes.subarray(0, MAX_PENDING_BYTES - this.pendingLength);
    this.pendingLine.set(keptBytes, this.pendingLength);
    this.pendingLength += keptBytes.length;
  }
}
