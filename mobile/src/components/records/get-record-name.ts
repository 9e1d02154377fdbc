import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import type { CollectionName, RecordOf } from "@layerworth/core/records/collections";
import type { TFunction } from "i18next";

export function getRecordName(record: RecordOf<CollectionName>, t: TFunction): string {
  if ("jobs" in record) return `#${formatOrderNumber(record.number)} ${record.title}`;
  return "taxId" in record ? t("documentsUi.profile.title") : record.name;
}
