// The scan reads bytes because decoding them to text costs the phone more than the scan itself.

export const CHARACTER = {
  lineFeed: 0x0a,
  space: 0x20,
  minus: 0x2d,
  point: 0x2e,
  zero: 0x30,
  three: 0x33,
  nine: 0x39,
  semicolon: 0x3b,
  E: 0x45,
  G: 0x47,
  M: 0x4d,
  T: 0x54,
  X: 0x58,
  Y: 0x59,
} as const;

const { minus: MINUS, point: POINT, zero: ZERO, nine: NINE } = CHARACTER;
const MAX_NUMBER_LENGTH = 16;

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function hasPrefixAt(bytes: Uint8Array, index: number, prefix: Uint8Array): boolean {
  for (let offset = 0; offset < prefix.length; offset += 1) {
    if (bytes[index + offset] !== prefix[offset]) return false;
  }
  return true;
}

/** Reads "12", "-.8" or "0.0123" at `start`. Returns NaN when no digit is there. */
export function parseNumberAt(bytes: Uint8Array, start: number): number {
  const isNegative = bytes[start] === MINUS;
  const end = start + MAX_NUMBER_LENGTH;
  let digits = NaN;
  let divisor = 0;
  for (let index = isNegative ? start + 1 : start; index < end; index += 1) {
    const byte = bytes[index]!;
    if (byte >= ZERO && byte <= NINE) {
      digits = (digits || 0) * 10 + byte - ZERO;
      divisor *= 10;
    } else if (byte === POINT && divisor === 0) divisor = 1;
    else break;
  }
  return (isNegative ? -digits : digits) / (divisor || 1);
}

/** Finds successive occurrences of one byte. Each range of `bytes` is searched only once. */
export class ByteCursor {
  private index = -1;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly byte: number,
  ) {}

  /** Returns `bytes.length` when there is none. `start` must not decrease between calls. */
  findFrom(start: number): number {
    if (this.index < start) {
      const index = this.bytes.indexOf(this.byte, start);
      this.index = index === -1 ? this.bytes.length : index;
    }
    return this.index;
  }
}
