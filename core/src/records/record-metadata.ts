import { z } from "zod";

import { idSchema, timestampSchema } from "./field-schemas";

export const recordMetadataSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The id of the device that made this version. */
  updatedBy: idSchema,
  deleted: z.boolean(),
});

export type RecordMetadata = z.infer<typeof recordMetadataSchema>;

/** Returns a timestamp after `previousUpdatedAt`, even when the device's clock is behind it. */
export function getNextUpdatedAt(previousUpdatedAt: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previousUpdatedAt) + 1)).toISOString();
}

export function excludeDeleted<T extends RecordMetadata>(records: readonly T[]): T[] {
  return records.filter((record) => !record.deleted);
}

/** Oldest first. The id breaks a tie, so that every device gets the same order. */
export function compareByAge(first: RecordMetadata, second: RecordMetadata): number {
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1;
}
