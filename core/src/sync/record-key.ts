import type { CollectionName } from "../records/collections";

/** Identifies a record among all collections. */
export function getRecordKey(collection: CollectionName, id: string): string {
  return `${collection}:${id}`;
}
