import { findTechnology } from "../cells/keywords";
import type { RowProblem } from "../cells/row-problem";
import type { RowCells, ValidRow } from "./catalog-row";
import { composeName } from "./compose-name";

export function readPrinterRow(cells: RowCells, rowNumber: number): ValidRow | RowProblem {
  const technology = cells.technology === undefined ? undefined : findTechnology(cells.technology);
  if (technology === null) {
    return { code: "unknownTechnology", field: "technology", text: cells.technology! };
  }
  const values = {
    name: cells.name === undefined ? "" : composeName([cells.brand], cells.name),
    technology,
    purchasePrice: cells.purchasePrice ?? cells.price,
    lifeHours: cells.lifeHours,
    powerW: cells.powerW,
    nozzleCost: cells.nozzleCost,
    nozzleLifeHours: cells.nozzleLifeHours,
    maintPerHour: cells.maintPerHour,
    slots: cells.slots,
    purgeGramsPerChange: cells.purgeGramsPerChange,
  };
  return { rowNumber, collection: "printers", values, packPrice: null, isColourApproximate: false };
}
