import type { CoreTranslations } from "../../i18n/core-translations";
import type { ColumnField } from "../fields";

/** The export writes these labels as headers, and the import recognises them in every language. */
export function getFieldLabel(field: ColumnField, text: CoreTranslations): string {
  return { ...text.shared.field, ...text.spreadsheets.field }[field];
}
