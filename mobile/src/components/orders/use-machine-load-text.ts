import { EMPTY_VALUE } from "@layerworth/core/formatting/formatter";
import { roundQuantity } from "@layerworth/core/money/decimal";
import type { MachineLoad } from "@layerworth/core/orders/machine-load";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/locale-provider";

/** Returns "1.5 days", or a dash without a printer. Less than a day keeps two decimals. */
export function useMachineLoadText({ days }: MachineLoad): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (days === null) return EMPTY_VALUE;
  const count = roundQuantity(days, days < 1 ? 2 : 1);
  return t("orders.metrics.days", { count, days: formatter.formatNumber(count) });
}
