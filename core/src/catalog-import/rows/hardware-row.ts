import type { RowProblem } from "../cells/row-problem";
import type { RowCells, ValidRow } from "./catalog-row";

export function readHardwareRow(cells: RowCells, rowNumber: number): ValidRow | RowProblem {
  const price = cells.packPrice ?? cells.price;
  const isPack =
    cells.unitCost === undefined && price !== undefined && cells.packSize !== undefined;
  const packPrice = isPack ? { price, size: cells.packSize! } : null;
  const unitCost = packPrice ? packPrice.price / packPrice.size : (cells.unitCost ?? cells.price);
  if (unitCost === undefined && cells.packPrice !== undefined) {
    return { code: "missing", field: "packSize", text: "" };
  }
  const values = { name: cells.name ?? "", unitCost };
  return { rowNumber, collection: "hardware", values, packPrice, isColourApproximate: false };
}
