import type { Cell, Row } from "../workbook/sheet";

/** A column repeats a few texts thousands of times, so each distinct cell is read only once. */
export interface DistinctCells {
  cells: Cell[];
  /** For each row, the index of its cell in `cells`, or -1 when it has none. */
  cellIndexes: number[];
}

export function listDistinctCells(rows: readonly Row[], columnIndex: number): DistinctCells {
  const cells: Cell[] = [];
  const indexByText = new Map<unknown, number>();
  const cellIndexes = rows.map((row) => {
    const cell = row[columnIndex];
    if (cell === undefined) return -1;
    // Equal numbers can differ in their format, which may name a unit.
    if (cell.t !== "s") return cells.push(cell) - 1;
    let index = indexByText.get(cell.v);
    if (index === undefined) {
      index = cells.push(cell) - 1;
      indexByText.set(cell.v, index);
    }
    return index;
  });
  return { cells, cellIndexes };
}

/** Returns one result for each row, given one for each distinct cell. */
export function expandResults<T>(
  { cellIndexes }: DistinctCells,
  results: readonly T[],
): (T | undefined)[] {
  return cellIndexes.map((index) => (index === -1 ? undefined : results[index]));
}
