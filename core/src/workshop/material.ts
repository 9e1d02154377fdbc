import { z } from "zod";

import {
  amountSchema,
  colourSchema,
  createDecimalSchema,
  nameSchema,
} from "../records/field-schemas";
import { recordMetadataSchema } from "../records/record-metadata";

/** Typical densities in g/cm³. A material may also have a type that is not listed here. */
export const DENSITY_BY_MATERIAL_TYPE = {
  PLA: 1.24,
  PETG: 1.27,
  ABS: 1.05,
  ASA: 1.07,
  TPU: 1.21,
  PA: 1.12,
  PC: 1.2,
  PVA: 1.23,
  HIPS: 1.05,
  PP: 0.9,
  Resin: 1.1,
} as const;

export const DEFAULT_MATERIAL_COLOUR = "#8a8f9c";

export const materialFieldsSchema = z.object({
  name: nameSchema,
  type: nameSchema,
  colour: colourSchema,
  pricePerKg: amountSchema,
  densityGcm3: createDecimalSchema(10, 0.3),
  diameterMm: createDecimalSchema(10, 0.5),
  /** Grams ever stocked. The grams left are derived from it: see `stock.ts`. */
  stockedGrams: createDecimalSchema(1_000_000_000),
});

/** A typed remaining weight. Its limit leaves room in `stockedGrams` for the grams used. */
export const gramsLeftSchema = createDecimalSchema(10_000_000);

export const materialSchema = materialFieldsSchema.extend(recordMetadataSchema.shape);

export type MaterialFields = z.infer<typeof materialFieldsSchema>;
export type Material = z.infer<typeof materialSchema>;

export const DEFAULT_MATERIAL_FIELDS: MaterialFields = {
  name: "",
  type: "PLA",
  colour: DEFAULT_MATERIAL_COLOUR,
  pricePerKg: 0,
  densityGcm3: DENSITY_BY_MATERIAL_TYPE.PLA,
  diameterMm: 1.75,
  stockedGrams: 1000,
};

type BasePolymer = keyof typeof DENSITY_BY_MATERIAL_TYPE;

const BASE_POLYMERS = Object.keys(DENSITY_BY_MATERIAL_TYPE) as BasePolymer[];
const POLYMER_BY_SYNONYM: Record<string, BasePolymer> = {
  FLEX: "TPU",
  NYLON: "PA",
  SILK: "PLA",
};

/** Returns "PLA" for "PLA+", "pla-cf" and "Silk PLA", and null for a type that is not known. */
export function findBasePolymer(materialType: string): BasePolymer | null {
  // "ABS-like resin" is a resin, whatever else its name holds.
  if (/resin|harz/i.test(materialType)) return "Resin";
  const words = materialType.toUpperCase().split(/[^A-Z]+/);
  return (
    BASE_POLYMERS.find((polymer) => words.includes(polymer.toUpperCase())) ??
    words.map((word) => POLYMER_BY_SYNONYM[word]).find(Boolean) ??
    null
  );
}

export function findTypicalDensity(materialType: string): number | null {
  const polymer = findBasePolymer(materialType);
  return polymer === null ? null : DENSITY_BY_MATERIAL_TYPE[polymer];
}

export function isResinMaterial(material: Pick<Material, "type">): boolean {
  return findBasePolymer(material.type) === "Resin";
}
