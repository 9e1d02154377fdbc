import { ImportError } from "../import-error";
import type { SlicedPlate, SlicedResult } from "../import-result";

export function hasEstimates(plate: SlicedPlate): boolean {
  return plate.printSeconds !== null || plate.filaments.length > 0;
}

/** Leaves out plates that state neither time nor material, and throws when none remains. */
export function createFdmResult(
  fields: Pick<SlicedResult, "slicer" | "printerModel" | "plates">,
): SlicedResult {
  const plates = fields.plates.filter(hasEstimates);
  if (plates.length === 0) {
    throw new ImportError("noEstimates", "the file states neither print time nor material");
  }
  return { kind: "sliced", technology: "fdm", ...fields, plates };
}
