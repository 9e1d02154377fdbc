import { calculateUsedGrams } from "@layerworth/core/workshop/stock";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/locale-provider";
import { useAllRecords, useProfile } from "@/store/stores-context";

import type { DescriptionContext } from "./field-description";

export function useDescriptionContext(): DescriptionContext {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = useProfile();
  const orders = useAllRecords("orders");
  const usedGrams = useMemo(() => calculateUsedGrams(orders), [orders]);
  return { t, formatter, currency, usedGrams };
}
