import type { RecordMetadata } from "../../records/record-metadata";

/** These fields say which version a record is, not what it contains. */
const VERSION_FIELD_NAMES = new Set(["createdAt", "updatedAt", "updatedBy"]);

export interface FieldDifference {
  /** Field names and array indexes, such as `["jobs", 0, "printMinutes"]`. */
  path: (string | number)[];
  /** Undefined when the array of that version has no such element. */
  firstValue: unknown;
  secondValue: unknown;
}

function isContainer(value: unknown): value is Record<string | number, unknown> {
  return typeof value === "object" && value !== null;
}

function compareValues(
  firstValue: unknown,
  secondValue: unknown,
  path: FieldDifference["path"],
): FieldDifference[] {
  if (firstValue === secondValue) return [];
  if (!isContainer(firstValue) || !isContainer(secondValue)) {
    return [{ path, firstValue, secondValue }];
  }
  const keys = new Set([...Object.keys(firstValue), ...Object.keys(secondValue)]);
  return [...keys].flatMap((key) =>
    compareValues(firstValue[key], secondValue[key], [
      ...path,
      Array.isArray(firstValue) ? Number(key) : key,
    ]),
  );
}

/** Lists the innermost fields in which two versions of a record differ. */
export function listDifferences<T extends RecordMetadata>(first: T, second: T): FieldDifference[] {
  return compareValues(first, second, []).filter(
    ({ path }) => !VERSION_FIELD_NAMES.has(String(path[0])),
  );
}

export function hasSameContent<T extends RecordMetadata>(first: T, second: T): boolean {
  return listDifferences(first, second).length === 0;
}
