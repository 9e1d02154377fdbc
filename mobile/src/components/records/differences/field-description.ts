import type { Formatter } from "@layerworth/core/formatting/formatter";
import type { GramsByMaterialId } from "@layerworth/core/workshop/stock";
import type { TFunction } from "i18next";

/** Text for prose, and an object for a value with a look of its own. Empty text is a dash. */
export type FieldValue = string | { amount: string } | { colour: string } | { logoHash: string };

/** Labels are unique within a record, so they pair the fields of two versions. */
export type FieldDescription = [label: string, value: FieldValue];

export interface DescriptionContext {
  t: TFunction;
  formatter: Formatter;
  /** The currency of the workshop. An order has its own. */
  currency: string;
  usedGrams: GramsByMaterialId;
}

export function describeBoolean(value: boolean, t: TFunction): string {
  return value ? t("sync.field.yes") : t("sync.field.no");
}
