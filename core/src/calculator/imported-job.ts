import type { SlicedFilament } from "../file-import/import-result";
import { roundQuantity } from "../money/decimal";
import {
  EMPTY_MATERIAL_LINE,
  type Job,
  MAX_FILE_NAME_LENGTH,
  type MaterialLine,
} from "../orders/job";
import { copyMaterialRates, copyPrinterRates } from "../orders/job-rates";
import { amountSchema, MAX_NAME_LENGTH } from "../records/field-schemas";
import {
  DEFAULT_MATERIAL_COLOUR,
  DEFAULT_MATERIAL_FIELDS,
  findTypicalDensity,
  type Material,
  type MaterialFields,
} from "../workshop/material";
import type { Printer } from "../workshop/printer";
import { sumNumbers } from "./plate-usage";
import type { PrintUsage } from "./print-usage";

/** A slicer's price has no currency. Its presets are in dollars or euros, so it suits only these. */
const SLICER_PRICE_CURRENCIES = ["USD", "EUR", "GBP", "CHF"];

const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Makes text from a file satisfy the record schemas. */
function cleanText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(UNSTORABLE_CHARACTERS, "").trim();
}

export function suggestPricePerKg(filament: SlicedFilament, currency: string): number | undefined {
  if (filament.pricePerKg === null || !SLICER_PRICE_CURRENCIES.includes(currency)) return undefined;
  return amountSchema.safeParse(roundQuantity(filament.pricePerKg)).data;
}

/** Returns the starting values of a material that is added from a file's filament. */
export function suggestMaterialFields(
  filament: SlicedFilament,
  currency: string,
): Partial<MaterialFields> {
  const type = cleanText(filament.type ?? "", MAX_NAME_LENGTH) || DEFAULT_MATERIAL_FIELDS.type;
  const density = filament.densityGcm3 ?? findTypicalDensity(type);
  return {
    name: cleanText(filament.name ?? type, MAX_NAME_LENGTH),
    type,
    colour: filament.colour ?? DEFAULT_MATERIAL_COLOUR,
    pricePerKg: suggestPricePerKg(filament, currency),
    densityGcm3: roundQuantity(density ?? DEFAULT_MATERIAL_FIELDS.densityGcm3),
    diameterMm: roundQuantity(filament.diameterMm ?? DEFAULT_MATERIAL_FIELDS.diameterMm),
  };
}

/** Returns a line of `material`, or without one a line at `typedPricePerKg`. */
export function createImportedLine(
  grams: number,
  material: Material | undefined,
  typedPricePerKg: number,
  filament?: Pick<SlicedFilament, "type" | "colour">,
): MaterialLine {
  const typedRates = {
    name: cleanText(filament?.type ?? "", MAX_NAME_LENGTH),
    colour: filament?.colour ?? DEFAULT_MATERIAL_COLOUR,
    pricePerKg: typedPricePerKg,
  };
  return {
    ...EMPTY_MATERIAL_LINE,
    ...(material ? copyMaterialRates(material) : typedRates),
    grams,
  };
}

export type ImportedFields = Pick<
  Job,
  | "quantity"
  | "plates"
  | "printMinutes"
  | "weightBasis"
  | "materialLines"
  | "colourChanges"
  | "purgeGrams"
>;

/** `lines` has one line for each of `usage.slots`. */
export function createSlicedFields(
  usage: PrintUsage,
  lines: readonly MaterialLine[],
  { printMinutes, quantity }: Pick<Job, "printMinutes" | "quantity">,
): ImportedFields {
  const slotPurgeSum = sumNumbers(usage.slots.map((slot) => slot.purgeGrams));
  const hasColourChanges = usage.colourChanges > 0 || usage.purgeGrams > 0;
  return {
    quantity,
    plates: usage.plates,
    weightBasis: usage.weightBasis,
    printMinutes,
    colourChanges: usage.colourChanges,
    // 0 and not null: the lines already hold an unknown purge, so colour changes must add nothing.
    purgeGrams: hasColourChanges ? usage.purgeGrams : null,
    materialLines: lines.map((line, index) => ({
      ...line,
      purgeFraction:
        slotPurgeSum > 0
          ? roundQuantity((usage.slots[index]?.purgeGrams ?? 0) / slotPurgeSum)
          : null,
    })),
  };
}

export function findHeaviestIndex(lines: readonly MaterialLine[]): number {
  const grams = lines.map((line) => line.grams || 0);
  return grams.indexOf(Math.max(...grams));
}

/** The free plan has one line and no purge, so the heaviest line takes every gram. */
export function mergeIntoOneLine(fields: ImportedFields): ImportedFields {
  const heaviestLine = fields.materialLines[findHeaviestIndex(fields.materialLines)];
  if (heaviestLine === undefined) return fields;
  const grams = sumNumbers([...fields.materialLines.map((line) => line.grams), fields.purgeGrams]);
  return {
    ...fields,
    materialLines: [{ ...heaviestLine, grams: roundQuantity(grams), purgeFraction: null }],
    colourChanges: 0,
    purgeGrams: null,
  };
}

/** Keeps the job's name, labour, hardware, buffer and markup, which no file states. */
export function applyImport(
  job: Job,
  fields: ImportedFields,
  printer: Printer | undefined,
  fileName: string,
): Job {
  return {
    ...job,
    ...fields,
    printerId: printer?.id ?? null,
    printer: printer ? copyPrinterRates(printer) : null,
    sourceFileName: cleanText(fileName, MAX_FILE_NAME_LENGTH),
  };
}
