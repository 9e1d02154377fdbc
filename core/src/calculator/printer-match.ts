import type { Printer } from "../workshop/printer";

const VENDOR_WORDS = new Set(
  "anycubic bambu bambulab creality elegoo flashforge lab original prusa qidi snapmaker sovol ultimaker".split(
    " ",
  ),
);
/** One of these after the model's name makes another model: an "A1 mini" is not an "A1". */
const VARIANT_WORDS = new Set("carbon max mini plus pro ultra".split(" "));

function splitModelWords(name: string): string[] {
  const words = name
    .toLowerCase()
    .replace(/\bx1c\b/, "x1 carbon")
    .split(/[^a-z0-9]+/);
  return words.filter((word) => word !== "" && !VENDOR_WORDS.has(word));
}

/** Compares without spaces, so that "COREONE" is found in "Prusa CORE One, left bench". */
function containsModel(printerName: string, model: string): boolean {
  const words = splitModelWords(printerName);
  const modelText = splitModelWords(model).join("");
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= words.length; end += 1) {
      const isMatch = words.slice(start, end).join("") === modelText;
      if (isMatch && !VARIANT_WORDS.has(words[end] ?? "")) return true;
    }
  }
  return false;
}

export interface PrinterRequirements {
  model: string | null;
  technology: Printer["technology"];
  slotCount: number;
}

export interface PrinterMatch {
  printer: Printer | undefined;
  isMatchedByModel: boolean;
}

/**
 * Returns a printer of the file's technology: one named like `model`, else one with enough slots.
 * Among several, `preferredId` wins.
 */
export function findClosestPrinter(
  { model, technology, slotCount }: PrinterRequirements,
  printers: readonly Printer[],
  preferredId: string | null,
): PrinterMatch {
  const sameTechnology = printers.filter((printer) => printer.technology === technology);
  const sameModel = sameTechnology.filter(
    ({ name }) => model !== null && containsModel(name, model),
  );
  const withEnoughSlots = sameTechnology.filter((printer) => printer.slots >= slotCount);
  const candidates = [sameModel, withEnoughSlots].find((list) => list.length > 0) ?? sameTechnology;
  return {
    printer: candidates.find(({ id }) => id === preferredId) ?? candidates[0],
    isMatchedByModel: sameModel.length > 0,
  };
}
