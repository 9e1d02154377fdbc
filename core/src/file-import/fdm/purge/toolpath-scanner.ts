import type { ExtrusionTally } from "./extrusion-tally";
import { CHARACTER, findByte, parseNumberAt } from "./gcode-bytes";
import { findCommentText, findMarkerAt, type MarkerKind } from "./toolpath-markers";

const { lineFeed: LINE_FEED, space: SPACE, semicolon: SEMICOLON, E, G, M, T, X, Y } = CHARACTER;
const { zero: ZERO, three: THREE } = CHARACTER;
const ABSOLUTE_EXTRUSION_CODE = 82;
const RELATIVE_EXTRUSION_CODE = 83;
const SET_POSITION_CODE = 92;
const LAST_MOVE_CODE = 3;

export type SkippedRole = "object" | "tower" | null;

/** The commands whose E parameter the scan reads. */
type ExtrusionCommand = "move" | "virtualMove" | "setPosition";

function hasPlanarMotion(bytes: Uint8Array, start: number, end: number): boolean {
  for (let index = start; index < end; index += 1) {
    const byte = bytes[index];
    if (byte === X || byte === Y) return true;
    if (byte === SEMICOLON) break;
  }
  return false;
}

/** Interprets G-code, one block of whole lines at a time, and reports to an `ExtrusionTally`. */
export class ToolpathScanner {
  private isRelative = false;
  private position = 0;
  private isInTower = false;
  private isInFlush = false;

  /** The scan jumps over the moves of `skippedRole`, whose sum then stays incomplete. */
  constructor(
    private readonly tally: ExtrusionTally,
    private readonly skippedRole: SkippedRole,
  ) {}

  /**
   * `bytes` must end with a line feed. Moves are read inline and summed in a local variable,
   * because without a JIT a call and its field accesses cost about as much as parsing the move.
   */
  scanLines(bytes: Uint8Array): void {
    const { length } = bytes;
    // The next "E" and ";" are kept, so that each range of `bytes` is searched only once.
    let extrusionIndex = -1;
    let commentIndex = -1;
    let printedAmount = 0;
    let canSkip = this.canSkipMoves();
    for (let start = 0, end: number; start < length; start = end + 1) {
      if (canSkip) {
        // Tool commands and the markers that end a section all contain a "T".
        const index = bytes.indexOf(T, start);
        if (index === -1) break;
        start = bytes.lastIndexOf(LINE_FEED, index) + 1;
      }
      end = bytes.indexOf(LINE_FEED, start);

      let command: ExtrusionCommand | null = "move";
      const digit = bytes[start + 1]!;
      if (bytes[start] !== G || digit < ZERO || digit > THREE || bytes[start + 2] !== SPACE) {
        // The line may change the slot or the role that the preceding moves belong to.
        if (printedAmount > 0) this.tally.addPrinted(printedAmount, this.isInTower);
        printedAmount = 0;
        command = this.readLine(bytes, start, end);
        canSkip = this.canSkipMoves();
        if (command === null) continue;
        if (command === "virtualMove") start = findByte(bytes, SEMICOLON, start) + 1;
      }

      if (extrusionIndex < start) extrusionIndex = findByte(bytes, E, start);
      if (commentIndex < start) commentIndex = findByte(bytes, SEMICOLON, start);
      if (extrusionIndex > end || extrusionIndex > commentIndex) continue;
      let amount = parseNumberAt(bytes, extrusionIndex + 1);
      if (command !== "move" || !this.isRelative) amount = this.resolveAmount(command, amount);
      if (!(amount > 0)) continue;

      // Stationary extrusion outside a flush only undoes a retraction, so it does not count.
      if (this.isInFlush) this.tally.addFlush(amount);
      else if (bytes[start + 3] === X || hasPlanarMotion(bytes, start, end))
        printedAmount += amount;
    }
    this.tally.addPrinted(printedAmount, this.isInTower);
  }

  private canSkipMoves(): boolean {
    if (this.isInFlush || this.skippedRole !== (this.isInTower ? "tower" : "object")) return false;
    return this.isRelative && this.tally.hasReachedFirstLayer;
  }

  /** Applies a line that changes the state, or returns its command if its E parameter matters. */
  private readLine(bytes: Uint8Array, lineStart: number, end: number): ExtrusionCommand | null {
    let start = lineStart;
    let letter = bytes[start]!;
    while (letter <= SPACE && start < end) letter = bytes[++start]!;
    if (letter === SEMICOLON) {
      const textStart = findCommentText(bytes, start);
      const marker = findMarkerAt(bytes, textStart);
      if (marker === null) return null;
      if (marker.kind === "virtualMove") return this.isInFlush ? "virtualMove" : null;
      this.applyMarker(marker.kind, parseNumberAt(bytes, textStart + marker.prefix.length));
      return null;
    }
    const code = parseNumberAt(bytes, start + 1);
    if (letter === G && code <= LAST_MOVE_CODE) return "move";
    if (letter === G && code === SET_POSITION_CODE) return "setPosition";
    if (letter === T) this.tally.selectSlot(code);
    else if (letter === M && code === RELATIVE_EXTRUSION_CODE) this.isRelative = true;
    else if (letter === M && code === ABSOLUTE_EXTRUSION_CODE) this.isRelative = false;
    return null;
  }

  /** `value` is the number that follows the marker, or NaN. */
  private applyMarker(kind: Exclude<MarkerKind, "virtualMove">, value: number): void {
    switch (kind) {
      case "layer":
        this.tally.hasReachedFirstLayer = true;
        // An edited change script may lack its end marker.
        this.isInFlush = false;
        return;
      case "towerRole":
      case "otherRole":
        this.isInTower = kind === "towerRole";
        return;
      case "flushStart":
      case "flushEnd":
        this.isInFlush = kind === "flushStart";
        return;
      case "externalPurge":
        return this.tally.addFlush(value);
      case "manualChange":
        return this.tally.selectSlot(value);
    }
  }

  /** Returns the amount extruded by a command other than a relative move, whose E is `value`. */
  private resolveAmount(command: ExtrusionCommand, value: number): number {
    if (command === "virtualMove" || Number.isNaN(value)) return value;
    const amount = command === "move" ? value - this.position : 0;
    this.position = value;
    return amount;
  }
}
