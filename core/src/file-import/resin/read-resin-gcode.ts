import type { ByteSource } from "../byte-source";
import type { SlicedResult } from "../import-result";
import { parseDecimal, parseKeyValues } from "./key-value-text";
import { createResinResult, type ResinValues } from "./resin-result";

export const RESIN_GCODE_HEADER_BYTES = 8 * 1024;

const COMMENT_LINE = /^;(\w+):(.*)/;

/** Returns null unless the text has the leading comments that Chitubox writes. */
export function parseResinGcodeHeader(text: string): ResinValues | null {
  const values = parseKeyValues(text, COMMENT_LINE);
  if (!values.has("estimatedPrintTime")) return null;
  return {
    printSeconds: parseDecimal(values.get("estimatedPrintTime")),
    volumeCm3: parseDecimal(values.get("volume")),
    grams: parseDecimal(values.get("weight")),
    printerModel: values.get("machineType"),
  };
}

/** Reads the G-code of a Chitubox ZIP that was unpacked. Resolves with null for other files. */
export async function readResinGcode(source: ByteSource): Promise<SlicedResult | null> {
  const text = new TextDecoder("utf-8").decode(await source.read(0, RESIN_GCODE_HEADER_BYTES));
  // The last line may be cut in the middle of a number.
  const values = parseResinGcodeHeader(text.slice(0, text.lastIndexOf("\n") + 1));
  return values && createResinResult(values);
}
