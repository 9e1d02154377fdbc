import { roundQuantity } from "../../money/decimal";
import { DEFAULT_MATERIAL_FIELDS } from "../../workshop/material";
import { parseColour } from "../cells/colours";
import { findMaterialType, isTrueKeyword, normalizeMaterialType } from "../cells/keywords";
import { findWeightInName } from "../cells/name-weight";
import type { RowProblem } from "../cells/row-problem";
import { hasField, type Mapping } from "../mapping/column-mapping";
import { memoizeByText } from "../memoize";
import type { PackPrice, RowCells, ValidRow } from "./catalog-row";
import { composeName } from "./compose-name";

const GRAMS_PER_KG = 1000;

/** A price is paired only with the weight that it was paid for, as Spoolman pairs them. */
function findPackPrice(cells: RowCells): PackPrice | null {
  const ownPrice = cells.spoolPrice ?? cells.price;
  const price = ownPrice ?? cells.listPrice;
  const size =
    ownPrice === undefined
      ? (cells.listWeight ?? cells.spoolWeight)
      : (cells.spoolWeight ?? cells.listWeight);
  return price === undefined || size === undefined ? null : { price, size };
}

function calculateGramsLeft(cells: RowCells): number | undefined {
  if (cells.archived !== undefined && isTrueKeyword(cells.archived)) return 0;
  if (cells.gramsLeft !== undefined) return cells.gramsLeft;
  const spoolWeight = cells.spoolWeight ?? cells.listWeight;
  if ((spoolWeight ?? cells.spoolCount ?? cells.usedGrams) === undefined) return undefined;
  const stockedGrams =
    (spoolWeight ?? DEFAULT_MATERIAL_FIELDS.stockedGrams) * (cells.spoolCount ?? 1);
  return Math.max(0, roundQuantity(stockedGrams - (cells.usedGrams ?? 0)));
}

/** A name without a weight is that of a standard spool. */
function addWeightFromName(cells: RowCells): RowCells {
  const listWeight = findWeightInName(cells.name ?? "") ?? DEFAULT_MATERIAL_FIELDS.stockedGrams;
  return { ...cells, listWeight: cells.listWeight ?? listWeight };
}

/** Returns a reader of material rows. It caches the few types and colours that a sheet repeats. */
export function createMaterialReader(
  mapping: Mapping,
): (cells: RowCells, rowNumber: number) => ValidRow | RowProblem {
  const isNameComposed = hasField(mapping, "brand") || !hasField(mapping, "name");
  const getColour = memoizeByText(parseColour);
  const getType = memoizeByText(normalizeMaterialType);
  const getCategoryType = memoizeByText((text) => findMaterialType(text) && getType(text));

  const isWeightInName =
    mapping.some(({ statesWeight }) => statesWeight) && !hasField(mapping, "pricePerKg");

  return (rowCells, rowNumber) => {
    const cells = isWeightInName ? addWeightFromName(rowCells) : rowCells;
    const colour = cells.colour === undefined ? undefined : getColour(cells.colour);
    if (colour === null) return { code: "invalidColour", field: "colour", text: cells.colour! };
    const categoryType = cells.category === undefined ? null : getCategoryType(cells.category);
    const type = cells.type === undefined ? (categoryType ?? undefined) : getType(cells.type);

    // "Galaxy Black" and "Jet Black" are both black, so only the name can keep them apart.
    const needsColourName =
      cells.name === undefined ? colour?.isApproximate : colour?.isDescriptive;
    let name = cells.name ?? "";
    if (isNameComposed || (needsColourName && name !== "")) {
      const prefixes = isNameComposed ? [cells.brand, type] : [];
      name = composeName(prefixes, name, needsColourName ? cells.colour : undefined);
    }

    const packPrice = cells.pricePerKg === undefined ? findPackPrice(cells) : null;
    const pricePerKg = packPrice
      ? (packPrice.price * GRAMS_PER_KG) / packPrice.size
      : (cells.pricePerKg ?? cells.price);
    if (pricePerKg === undefined && (cells.spoolPrice ?? cells.listPrice) !== undefined) {
      return { code: "missing", field: "spoolWeight", text: "" };
    }

    const { densityGcm3, diameterMm } = cells;
    const gramsLeft = calculateGramsLeft(cells);
    return {
      rowNumber,
      collection: "materials",
      values: { name, type, colour: colour?.hex, pricePerKg, densityGcm3, diameterMm, gramsLeft },
      packPrice,
      isColourApproximate: colour?.isApproximate ?? false,
    };
  };
}
