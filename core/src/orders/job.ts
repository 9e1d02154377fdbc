import { z } from "zod";

import {
  amountSchema,
  colourSchema,
  createDecimalSchema,
  createIntegerSchema,
  createTextSchema,
  gramsSchema,
  idSchema,
  nameSchema,
  optionalNameSchema,
  percentageSchema,
} from "../records/field-schemas";
import { DEFAULT_MATERIAL_COLOUR } from "../workshop/material";
import { MAX_SLOT_COUNT, printerRatesSchema } from "../workshop/printer";

export const MAX_PRINT_MINUTES = 60_000;
export const MAX_QUANTITY = 1_000_000;
export const MAX_LINE_COUNT = 50;
export const MAX_FILE_NAME_LENGTH = 255;
export const LABOR_KINDS = ["cad", "prep", "supports", "sanding", "assembly", "other"] as const;
export const WEIGHT_BASES = ["job", "plate"] as const;

export const materialLineSchema = z.object({
  /** Null when the price per kg was typed in the calculator. */
  materialId: idSchema.nullable(),
  name: optionalNameSchema,
  colour: colourSchema,
  pricePerKg: amountSchema,
  grams: gramsSchema,
  /** This line's share of the job's purge, from 0 to 1, when a slicer file gave it. */
  purgeFraction: createDecimalSchema(1).nullable(),
});

export const laborLineSchema = z.object({
  kind: z.enum(LABOR_KINDS),
  hours: createDecimalSchema(10_000),
});

export const hardwareLineSchema = z.object({
  itemId: idSchema,
  name: nameSchema,
  unitCost: amountSchema,
  qty: createIntegerSchema(1_000_000),
});

export const jobPrinterSchema = printerRatesSchema.extend({ name: nameSchema });

/** A job carries copies of the names and rates that priced it. */
export const jobSchema = z.object({
  name: optionalNameSchema,
  /** Pieces that the job produces. It only divides the price into a unit price. */
  quantity: createIntegerSchema(MAX_QUANTITY, 1),
  printerId: idSchema.nullable(),
  printer: jobPrinterSchema.nullable(),
  plates: createIntegerSchema(10_000, 1),
  /** Per plate. */
  printMinutes: createIntegerSchema(MAX_PRINT_MINUTES),
  /** Whether grams, purge and colour changes describe the whole job or one plate. */
  weightBasis: z.enum(WEIGHT_BASES),
  materialLines: z.array(materialLineSchema).min(1).max(MAX_SLOT_COUNT),
  colourChanges: createIntegerSchema(1_000_000),
  /** Null derives the purge from `colourChanges`. */
  purgeGrams: gramsSchema.nullable(),
  laborLines: z.array(laborLineSchema).max(MAX_LINE_COUNT),
  hardwareLines: z.array(hardwareLineSchema).max(MAX_LINE_COUNT),
  failurePct: percentageSchema,
  markupPct: percentageSchema,
  sourceFileName: createTextSchema(MAX_FILE_NAME_LENGTH).nullable(),
});

export type MaterialLine = z.infer<typeof materialLineSchema>;
export type LaborLine = z.infer<typeof laborLineSchema>;
export type HardwareLine = z.infer<typeof hardwareLineSchema>;
export type JobPrinter = z.infer<typeof jobPrinterSchema>;
export type Job = z.infer<typeof jobSchema>;

export const EMPTY_MATERIAL_LINE: MaterialLine = {
  materialId: null,
  name: "",
  colour: DEFAULT_MATERIAL_COLOUR,
  pricePerKg: 0,
  grams: 0,
  purgeFraction: null,
};

export const EMPTY_JOB: Job = {
  name: "",
  quantity: 1,
  printerId: null,
  printer: null,
  plates: 1,
  printMinutes: 0,
  weightBasis: "job",
  materialLines: [EMPTY_MATERIAL_LINE],
  colourChanges: 0,
  purgeGrams: null,
  laborLines: [],
  hardwareLines: [],
  failurePct: 0,
  markupPct: 0,
  sourceFileName: null,
};
