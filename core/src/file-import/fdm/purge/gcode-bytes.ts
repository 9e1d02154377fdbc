// The scan reads bytes because decoding them to text costs the phone more than the scan itself.

export const CHARACTER = {
  lineFeed: 0x0a,
  space: 0x20,
  minus: 0x2d,
  point: 0x2e,
  zero: 0x30,
  three: 0x33,
  semicolon: 0x3b,
  E: 0x45,
  G: 0x47,
  M: 0x4d,
  T: 0x54,
  X: 0x58,
  Y: 0x59,
} as const;

const { minus: MINUS, point: POINT, zero: ZERO } = CHARACTER;
const POINT_XOR_ZERO = POINT ^ ZERO;
/** Keeps every number and every sum of them finite. */
const MAX_NUMBER_LENGTH = 64;

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function hasPrefixAt(bytes: Uint8Array, index: number, prefix: Uint8Array): boolean {
  for (let offset = 0; offset < prefix.length; offset += 1) {
    if (bytes[index + offset] !== prefix[offset]) return false;
  }
  return true;
}

/** Reads "12", "-.8" or "0.0123" at `start`. Returns NaN when no digit is there, or too many. */
export function parseNumberAt(bytes: Uint8Array, start: number): number {
  const isNegative = bytes[start] === MINUS;
  const digitsStart = isNegative ? start + 1 : start;
  let index = digitsStart;
  let digits = 0;
  let digit: number;
  // XOR with "0" maps the digits to 0 to 9 and all other bytes to more, which saves a comparison.
  for (; (digit = bytes[index]! ^ ZERO) <= 9; index += 1) digits = digits * 10 + digit;
  const hasIntegerPart = index > digitsStart;
  let divisor = 1;
  if (digit === POINT_XOR_ZERO) {
    for (index += 1; (digit = bytes[index]! ^ ZERO) <= 9; index += 1) {
      digits = digits * 10 + digit;
      divisor *= 10;
    }
  }
  if ((!hasIntegerPart && divisor === 1) || index - start > MAX_NUMBER_LENGTH) return NaN;
  return (isNegative ? -digits : digits) / divisor;
}

/** Returns `bytes.length` when `byte` does not occur at or after `start`. */
export function findByte(bytes: Uint8Array, byte: number, start: number): number {
  const index = bytes.indexOf(byte, start);
  return index === -1 ? bytes.length : index;
}
