import { isMoneyField } from "@layerworth/core/catalog-import/cells/number-fields";
import { type ColumnField, FIELD_UNITS } from "@layerworth/core/catalog-import/fields";
import { getFieldLabel } from "@layerworth/core/catalog-import/mapping/field-labels";
import { CORE_TRANSLATIONS } from "@layerworth/core/i18n/core-translations";
import { MAX_DECIMALS } from "@layerworth/core/money/decimal";
import { useTranslation } from "react-i18next";

import { useFormatter, useLanguage } from "@/i18n/locale-provider";
import { useProfile } from "@/store/stores-context";

export interface FieldText {
  getLabel(field: ColumnField): string;
  formatValue(field: ColumnField, value: string | number): string;
}

export function useFieldText(): FieldText {
  const { t } = useTranslation();
  const translations = CORE_TRANSLATIONS[useLanguage()];
  const formatter = useFormatter();
  const { currency } = useProfile();

  function formatValue(field: ColumnField, value: string | number): string {
    if (field === "technology") return t(`shared.technology.${value as "fdm" | "resin"}`);
    if (typeof value === "string") return value;
    if (isMoneyField(field)) {
      return formatter.formatRate(value, currency) + (field === "pricePerKg" ? "/kg" : "");
    }
    const number = formatter.formatNumber(value, MAX_DECIMALS);
    return FIELD_UNITS[field] === undefined ? number : `${number}\u00a0${FIELD_UNITS[field]}`;
  }

  return { getLabel: (field) => getFieldLabel(field, translations), formatValue };
}
