import type { RecordMetadata } from "@layerworth/core/records/record-metadata";
import { useSearchParams } from "react-router";

/** The query parameter that holds the id of the record whose sheet is open. */
type SelectionParameter = "order" | "edit";

/** Returns a function that opens the sheet of the record with `id`, or closes it for null. */
export function useSelectRecord(parameter: SelectionParameter): (id: string | null) => void {
  const [searchParams, setSearchParams] = useSearchParams();
  return (id) => {
    const nextParams = new URLSearchParams(searchParams);
    if (id === null) nextParams.delete(parameter);
    else nextParams.set(parameter, id);
    setSearchParams(nextParams, { preventScrollReset: true });
  };
}

/** May return a tombstone, so that a form stays open when another device deletes its record. */
export function useSelectedRecord<T extends RecordMetadata>(
  parameter: SelectionParameter,
  records: readonly T[],
): T | undefined {
  const [searchParams] = useSearchParams();
  const id = searchParams.get(parameter);
  return id === null ? undefined : records.find((record) => record.id === id);
}
