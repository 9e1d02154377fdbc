import { z } from "zod";

import {
  amountSchema,
  createDecimalSchema,
  createIntegerSchema,
  nameSchema,
} from "../records/field-schemas";
import { recordMetadataSchema } from "../records/record-metadata";

export const MAX_SLOT_COUNT = 64;
export const PRINTER_TECHNOLOGIES = ["fdm", "resin"] as const;

const lifeHoursSchema = createIntegerSchema(1_000_000);

export const printerRatesSchema = z.object({
  purchasePrice: amountSchema,
  lifeHours: lifeHoursSchema,
  powerW: createDecimalSchema(100_000),
  /** On a resin printer, the cost of the screen and film. */
  nozzleCost: amountSchema,
  nozzleLifeHours: lifeHoursSchema,
  maintPerHour: amountSchema,
  purgeGramsPerChange: createDecimalSchema(1000),
});

export const printerFieldsSchema = printerRatesSchema.extend({
  name: nameSchema,
  technology: z.enum(PRINTER_TECHNOLOGIES),
  slots: createIntegerSchema(MAX_SLOT_COUNT, 1),
});

export const printerSchema = printerFieldsSchema.extend(recordMetadataSchema.shape);

export type PrinterRates = z.infer<typeof printerRatesSchema>;
export type PrinterFields = z.infer<typeof printerFieldsSchema>;
export type Printer = z.infer<typeof printerSchema>;

export const DEFAULT_PRINTER_FIELDS: PrinterFields = {
  name: "",
  technology: "fdm",
  purchasePrice: 0,
  lifeHours: 5000,
  powerW: 0,
  nozzleCost: 0,
  nozzleLifeHours: 0,
  maintPerHour: 0,
  slots: 1,
  purgeGramsPerChange: 0,
};
