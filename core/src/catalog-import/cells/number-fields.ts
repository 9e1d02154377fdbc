import type { z } from "zod";

import {
  amountSchema,
  createDecimalSchema,
  createIntegerSchema,
  MAX_GRAMS,
} from "../../records/field-schemas";
import { materialFieldsSchema } from "../../workshop/material";
import { printerFieldsSchema } from "../../workshop/printer";
import type { ColumnField } from "../fields";
import { listKeywords, splitWords } from "./words";

/** From a unit's keyword to the factor that converts it into the field's own unit. */
export type UnitTable = ReadonlyMap<string, number>;

function createUnitTable(...entries: [factor: number, phrases: string][]): UnitTable {
  return new Map(
    entries.flatMap(([factor, phrases]) => listKeywords(phrases).map((unit) => [unit, factor])),
  );
}

const GRAMS_PER_POUND = 453.59237;
const GRAM_PHRASES = "g, gr, gram, grams, gramm, gramos, gramas";
const PER_KG_PHRASES = "kg, per kg, per kilo, per kilogram, per kilogramm, per quilo, per 1000 g";
const PER_PIECE_PHRASES = `each, ea, pp, per pc, per pcs, per piece, per unit, per item, per stück,
  per stk, per st, per ud, per unidad, per pieza, c/u, per un, per unidade, per peça, cada`;
const PER_PACK_PHRASES =
  "per spool, per roll, per pack, per rolle, per spule, per bobina, per rolo";

const MASS = createUnitTable(
  [1, GRAM_PHRASES],
  [1000, "kg, kgs, kilo, kilos, kilogram, kilograms, kilogramm, quilo, quilos"],
  [GRAMS_PER_POUND, "lb, lbs"],
  [GRAMS_PER_POUND / 16, "oz"],
);
const HOURS = createUnitTable([1, "h, hr, hrs, hour, hours, std, stunden, horas"]);
const COUNT = createUnitTable([1, "x, pc, pcs, pieces, stk, stück, uds, un, slots, spools, rolls"]);
const POWER = createUnitTable([1, "w, watt, watts, vatios"], [1000, "kw"]);
const DENSITY = createUnitTable([1, "g/cm3, g cm3, g/cc, g/ml, kg/l, kg/dm3"], [0.001, "kg/m3"]);
const LENGTH = createUnitTable([1, "mm"]);
const PURGE = createUnitTable([1, `${GRAM_PHRASES}, g/change, g/swap`]);
const PRICE = createUnitTable([1, PER_PIECE_PHRASES]);
const PACK_PRICE = createUnitTable([1, `${PER_PIECE_PHRASES}, ${PER_PACK_PHRASES}`]);
const SPOOL_PRICE = createUnitTable([1, `${PER_PIECE_PHRASES}, ${PER_PACK_PHRASES}, per kg`]);
const PRICE_PER_HOUR = createUnitTable([1, "h, per h, per hr, per hour, per std, per hora"]);
const PRICE_PER_KG = createUnitTable(
  [1, PER_KG_PHRASES],
  [10, "per 100 g"],
  [1000, "per g, per gram, per gramm, per gramo, per grama"],
  [1000 / GRAMS_PER_POUND, "per lb"],
);

export interface NumberField {
  minimum: number;
  maximum: number;
  isInteger: boolean;
  isMoney: boolean;
  units: UnitTable;
}

/** The bounds come from the record schemas. Running a schema for each cell would be too slow. */
function defineQuantity(schema: z.ZodNumber, units: UnitTable): NumberField {
  const isInteger = schema.format === "safeint";
  return { minimum: schema.minValue!, maximum: schema.maxValue!, isInteger, isMoney: false, units };
}

function defineMoney(units: UnitTable): NumberField {
  return { ...defineQuantity(amountSchema, units), isMoney: true };
}

const printer = printerFieldsSchema.shape;
const material = materialFieldsSchema.shape;
const spoolWeightSchema = createDecimalSchema(MAX_GRAMS, 1);

export const NUMBER_FIELDS = {
  price: defineMoney(SPOOL_PRICE),
  purchasePrice: defineMoney(PRICE),
  lifeHours: defineQuantity(printer.lifeHours, HOURS),
  powerW: defineQuantity(printer.powerW, POWER),
  nozzleCost: defineMoney(PRICE),
  nozzleLifeHours: defineQuantity(printer.nozzleLifeHours, HOURS),
  maintPerHour: defineMoney(PRICE_PER_HOUR),
  slots: defineQuantity(printer.slots, COUNT),
  purgeGramsPerChange: defineQuantity(printer.purgeGramsPerChange, PURGE),
  pricePerKg: defineMoney(PRICE_PER_KG),
  densityGcm3: defineQuantity(material.densityGcm3, DENSITY),
  diameterMm: defineQuantity(material.diameterMm, LENGTH),
  gramsLeft: defineQuantity(material.stockedGrams, MASS),
  spoolPrice: defineMoney(SPOOL_PRICE),
  spoolWeight: defineQuantity(spoolWeightSchema, MASS),
  spoolCount: defineQuantity(createDecimalSchema(10_000), COUNT),
  usedGrams: defineQuantity(material.stockedGrams, MASS),
  listPrice: defineMoney(PACK_PRICE),
  listWeight: defineQuantity(spoolWeightSchema, MASS),
  unitCost: defineMoney(PRICE),
  packPrice: defineMoney(PACK_PRICE),
  packSize: defineQuantity(createIntegerSchema(1_000_000, 1), COUNT),
} satisfies Partial<Record<ColumnField, NumberField>>;

export type NumberFieldName = keyof typeof NUMBER_FIELDS;

export function isNumberField(field: ColumnField): field is NumberFieldName {
  return field in NUMBER_FIELDS;
}

export function isMoneyField(field: ColumnField): boolean {
  return isNumberField(field) && NUMBER_FIELDS[field].isMoney;
}

/** Returns the factor of the longest unit that `header` names, or null when it names none. */
export function findHeaderFactor(header: string, units: UnitTable): number | null {
  const words = splitWords(header);
  for (let length = words.length; length > 0; length -= 1) {
    for (let start = words.length - length; start >= 0; start -= 1) {
      const factor = units.get(words.slice(start, start + length).join(""));
      if (factor !== undefined) return factor;
    }
  }
  return null;
}
