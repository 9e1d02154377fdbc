import { roundQuantity } from "../../money/decimal";
import { DEFAULT_MATERIAL_FIELDS, materialFieldsSchema } from "../../workshop/material";
import type { ValidRow } from "../rows/catalog-row";
import { groupByKey } from "./group-by-key";
import type { MergedRow } from "./import-item";

const MAX_STOCKED_GRAMS = materialFieldsSchema.shape.stockedGrams.maxValue!;

function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Weighted by the grams left, which gives the cost of the filament that is still on the shelf. */
function calculateAveragePrice(prices: readonly number[], grams: readonly number[]): number {
  const weights = sumNumbers(grams) > 0 ? grams : grams.map(() => 1);
  const totalCost = sumNumbers(prices.map((price, index) => price * weights[index]!));
  return roundQuantity(totalCost / sumNumbers(weights));
}

function listRowNumbers(rows: readonly ValidRow[]): number[] {
  return rows.map((row) => row.rowNumber);
}

function mergeSpools(rows: readonly ValidRow[]): MergedRow {
  const firstRow = rows[0]!;
  const spools = rows.map((row) => row.values);
  const grams = spools.map((spool) => spool.gramsLeft ?? DEFAULT_MATERIAL_FIELDS.stockedGrams);
  const prices = spools.flatMap((spool) => spool.pricePerKg ?? []);
  const isPriceAveraged = new Set(prices).size > 1;
  return {
    ...firstRow,
    values: {
      ...firstRow.values,
      pricePerKg: isPriceAveraged ? calculateAveragePrice(prices, grams) : prices[0],
      densityGcm3: spools.find((spool) => spool.densityGcm3)?.densityGcm3,
      diameterMm: spools.find((spool) => spool.diameterMm)?.diameterMm,
      gramsLeft: Math.min(MAX_STOCKED_GRAMS, roundQuantity(sumNumbers(grams))),
    },
    packPrice: isPriceAveraged ? null : firstRow.packPrice,
    mergedRowNumbers: listRowNumbers(rows.slice(1)),
    isPriceAveraged,
  };
}

/** A parts list repeats a part for each assembly. The same name at another cost is another item. */
function mergeEqualHardware(rows: readonly ValidRow[]): MergedRow[] {
  return [...groupByKey(rows, (row) => String(row.values.unitCost)).values()].map((group) => ({
    ...group[0]!,
    mergedRowNumbers: group.length > 1 ? listRowNumbers(group.slice(1)) : undefined,
  }));
}

/** `rows` share one identity. Printers are never merged, because a farm has several of a model. */
export function mergeRows(rows: readonly ValidRow[]): readonly MergedRow[] {
  const { collection } = rows[0]!;
  if (rows.length === 1 || collection === "printers") return rows;
  return collection === "materials" ? [mergeSpools(rows)] : mergeEqualHardware(rows);
}
