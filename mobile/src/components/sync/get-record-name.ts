import type { CollectionName, RecordOf } from "@layerworth/core/records/collections";
import type { TFunction } from "i18next";

export function getRecordName(record: RecordOf<CollectionName>, t: TFunction): string {
  if ("jobs" in record) return t("sync.orderName", { number: record.number, title: record.title });
  return "taxId" in record ? t("documentsUi.profile.title") : record.name;
}
