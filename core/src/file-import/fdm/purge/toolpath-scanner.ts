import type { ExtrusionTally } from "./extrusion-tally";
import { ByteCursor, CHARACTER, parseNumberAt } from "./gcode-bytes";
import { findCommentText, findMarkerAt } from "./toolpath-markers";

const { lineFeed: LINE_FEED, space: SPACE, semicolon: SEMICOLON, E, G, M, T, X, Y } = CHARACTER;
const { zero: ZERO, three: THREE } = CHARACTER;
const ABSOLUTE_EXTRUSION_CODE = 82;
const RELATIVE_EXTRUSION_CODE = 83;
const SET_POSITION_CODE = 92;
const LAST_MOVE_CODE = 3;

export type SkippedRole = "object" | "tower" | null;

/** Interprets G-code, one block of whole lines at a time, and reports to an `ExtrusionTally`. */
export class ToolpathScanner {
  private isRelative = false;
  private position = 0;
  private isInTower = false;
  private isInFlush = false;

  private bytes: Uint8Array = new Uint8Array();
  private extrusionCursor = new ByteCursor(this.bytes, E);
  private commentCursor = new ByteCursor(this.bytes, SEMICOLON);

  /** The scan jumps over the moves of `skippedRole`, whose sum then stays incomplete. */
  constructor(
    private readonly tally: ExtrusionTally,
    private readonly skippedRole: SkippedRole,
  ) {}

  /** `bytes` must end with a line feed. */
  scanLines(bytes: Uint8Array): void {
    this.bytes = bytes;
    this.extrusionCursor = new ByteCursor(bytes, E);
    this.commentCursor = new ByteCursor(bytes, SEMICOLON);
    let canSkip = this.canSkipMoves();
    for (let start = 0; start < bytes.length;) {
      if (canSkip) {
        // Tool commands and the markers that end a section all contain a "T".
        const index = bytes.indexOf(T, start);
        if (index === -1) return;
        start = bytes.lastIndexOf(LINE_FEED, index) + 1;
      }
      const end = bytes.indexOf(LINE_FEED, start);
      const digit = bytes[start + 1]!;
      if (bytes[start] === G && digit >= ZERO && digit <= THREE && bytes[start + 2] === SPACE) {
        this.readMove(start + 3, end);
      } else {
        this.readLine(start, end);
        canSkip = this.canSkipMoves();
      }
      start = end + 1;
    }
  }

  private canSkipMoves(): boolean {
    if (this.isInFlush || this.skippedRole !== (this.isInTower ? "tower" : "object")) return false;
    return this.isRelative && this.tally.hasReachedFirstLayer;
  }

  private readLine(lineStart: number, end: number): void {
    const { bytes } = this;
    let start = lineStart;
    while (start < end && bytes[start]! <= SPACE) start += 1;
    const letter = bytes[start];
    if (letter === SEMICOLON) return this.readComment(findCommentText(bytes, start), end);
    const code = parseNumberAt(bytes, start + 1);
    if (letter === T) this.tally.selectSlot(code);
    else if (letter === M && code === RELATIVE_EXTRUSION_CODE) this.isRelative = true;
    else if (letter === M && code === ABSOLUTE_EXTRUSION_CODE) this.isRelative = false;
    else if (letter === G && code <= LAST_MOVE_CODE) this.readMove(start + 1, end);
    else if (letter === G && code === SET_POSITION_CODE) {
      const position = this.readExtrusionValue(start, end);
      if (!Number.isNaN(position)) this.position = position;
    }
  }

  private readComment(start: number, end: number): void {
    const marker = findMarkerAt(this.bytes, start);
    if (marker === null) return;
    const valueStart = start + marker.prefix.length;
    switch (marker.kind) {
      case "layer":
        this.tally.hasReachedFirstLayer = true;
        // An edited change script may lack its end marker.
        this.isInFlush = false;
        return;
      case "towerRole":
      case "otherRole":
        this.isInTower = marker.kind === "towerRole";
        return;
      case "flushStart":
      case "flushEnd":
        this.isInFlush = marker.kind === "flushStart";
        return;
      case "virtualMove":
        if (this.isInFlush) this.tally.addFlush(this.readExtrusionValue(valueStart, end));
        return;
      case "externalPurge":
        return this.tally.addFlush(parseNumberAt(this.bytes, valueStart));
      case "manualChange":
        return this.tally.selectSlot(parseNumberAt(this.bytes, valueStart));
    }
  }

  /** Returns NaN when the command between `start` and `end` has no E parameter. */
  private readExtrusionValue(start: number, end: number): number {
    const index = this.extrusionCursor.findFrom(start);
    if (index > end || this.commentCursor.findFrom(start) < index) return NaN;
    return parseNumberAt(this.bytes, index + 1);
  }

  private hasPlanarMotion(start: number, end: number): boolean {
    for (let index = start; index < end; index += 1) {
      const byte = this.bytes[index];
      if (byte === X || byte === Y) return true;
      if (byte === SEMICOLON) break;
    }
    return false;
  }

  /** Stationary extrusion outside a flush only undoes a retraction, so it does not count. */
  private readMove(start: number, end: number): void {
    let amount = this.readExtrusionValue(start, end);
    if (!this.isRelative && !Number.isNaN(amount)) {
      const position = amount;
      amount -= this.position;
      this.position = position;
    }
    if (!(amount > 0)) return;
    if (this.isInFlush) return this.tally.addFlush(amount);
    if (!this.hasPlanarMotion(start, end)) return;
    const { activeExtrusion, hasReachedFirstLayer } = this.tally;
    if (this.isInTower) activeExtrusion.tower += amount;
    else if (hasReachedFirstLayer) activeExtrusion.object += amount;
    else activeExtrusion.start += amount;
  }
}
