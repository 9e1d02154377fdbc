import { findCategory } from "../cells/keywords";
import type { ImportTarget } from "../fields";
import { findColumnIndex, type Mapping } from "./column-mapping";
import type { TableColumn } from "./table";

/** A table that is named after the target counts like one with this many more mapped columns. */
const TITLE_SCORE = 3;

/** A sheet, or one of several tables on a sheet, with the mapping that is suggested for it. */
export interface TableCandidate {
  title: string;
  columns: readonly TableColumn[];
  mapping: Mapping;
}

function scoreCandidate({ title, columns, mapping }: TableCandidate, target: ImportTarget): number {
  const nameIndex = findColumnIndex(mapping, "name");
  const nameHeader = columns.find(({ index }) => index === nameIndex)?.header ?? "";
  const isNamedAfterTarget = [title, nameHeader].some((text) => findCategory(text) === target);
  return mapping.length + (isNamedAfterTarget ? TITLE_SCORE : 0);
}

/** Returns the first of the `candidates` that suit `target` best. */
export function selectCandidate<T extends TableCandidate>(
  candidates: readonly T[],
  target: ImportTarget,
): T {
  const scores = candidates.map((candidate) => scoreCandidate(candidate, target));
  return candidates[scores.indexOf(Math.max(...scores))]!;
}
