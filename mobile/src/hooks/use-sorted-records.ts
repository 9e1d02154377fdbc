import type { RecordOf } from "@layerworth/core/records/collections";
import { useMemo } from "react";

import { useLanguage } from "@/i18n/locale-provider";
import { useRecords } from "@/store/stores-context";

/** Returns the records that are not deleted, by name. */
export function useSortedRecords<C extends "printers" | "materials" | "hardware">(
  collection: C,
): RecordOf<C>[] {
  const records = useRecords(collection);
  const language = useLanguage();
  return useMemo(() => {
    const collator = new Intl.Collator(language, { numeric: true });
    return [...records].sort((first, second) => collator.compare(first.name, second.name));
  }, [records, language]);
}
