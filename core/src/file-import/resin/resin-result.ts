import { ImportError } from "../import-error";
import type { SlicedResult, Thumbnail } from "../import-result";

/** Values as a resin file holds them. `createResinResult` drops those that mean "not stated". */
export interface ResinValues {
  printSeconds?: number;
  volumeCm3?: number;
  grams?: number;
  printerModel?: string;
  slicer?: string;
  materialName?: string;
  thumbnail?: Thumbnail | null;
}

// Slicers leave 0, a subnormal float or all bits set in a field that they do not calculate.
const MIN_STATED_VALUE = 1e-6;
const MAX_STATED_VALUE = 1e8;
const MAX_NAME_LENGTH = 100;
const PLACEHOLDER_NAME = /^(- )?default( -)?$/i;

function getStatedNumber(value: number = NaN): number | null {
  return value >= MIN_STATED_VALUE && value <= MAX_STATED_VALUE ? value : null;
}

function getStatedName(text: string = ""): string | null {
  const name = text.trim().slice(0, MAX_NAME_LENGTH);
  return name === "" || PLACEHOLDER_NAME.test(name) ? null : name;
}

/** A resin file is one plate with one material. Throws `noEstimates` when it states nothing. */
export function createResinResult(values: ResinValues): SlicedResult {
  const printSeconds = getStatedNumber(values.printSeconds);
  const volumeCm3 = getStatedNumber(values.volumeCm3);
  const grams = getStatedNumber(values.grams);
  if (printSeconds === null && volumeCm3 === null && grams === null) {
    throw new ImportError("noEstimates", "the resin file states no time, volume or weight");
  }

  const resin = {
    slot: 0,
    grams,
    lengthMm: null,
    volumeCm3,
    purgeGrams: 0,
    type: "Resin",
    name: getStatedName(values.materialName),
    colour: null,
    // A slicer profile's density is often a placeholder of 1, so the owner's material decides.
    densityGcm3: null,
    diameterMm: null,
    pricePerKg: null,
  };
  const plate = {
    name: null,
    printSeconds,
    totalGrams: grams,
    purgeGrams: 0,
    firmwarePurgeGrams: null,
    colourChanges: 0,
    filaments: [resin],
    thumbnail: values.thumbnail ?? null,
  };
  return {
    kind: "sliced",
    technology: "resin",
    slicer: getStatedName(values.slicer),
    printerModel: getStatedName(values.printerModel),
    plates: [plate],
  };
}
