import { calculateMonthlyHistory } from "@layerworth/core/orders/metrics";
import { getLocalMonth } from "@layerworth/core/orders/months";
import { getProfile } from "@layerworth/core/workshop/business-profile";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components/ui/notice";
import { useRecords } from "../../data/workspace";
import { useToday } from "../../hooks/use-today";
import { DueOrdersPanel } from "./due-orders-panel";
import { HistoryPanel } from "./history-panel";
import { LowSpoolsPanel } from "./low-spools-panel";
import { MetricCards } from "./metric-cards";
import { PrinterQueuesPanel } from "./printer-queues-panel";

export function OverviewPage(): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const { currency } = getProfile(records);
  const month = getLocalMonth(useToday());
  const history = useMemo(
    () => calculateMonthlyHistory(records.orders, month, currency),
    [records.orders, month, currency],
  );
  const isAccountEmpty = Object.values(records).every((list) => list.length === 0);

  return (
    <>
      {isAccountEmpty && <Notice tone="primary">{t("overview.emptyAccount")}</Notice>}
      <MetricCards history={history} currency={currency} />
      <div className="grid gap-4 @4xl/page:grid-cols-3 @4xl/page:*:odd:col-span-2">
        <HistoryPanel history={history} currency={currency} />
        <PrinterQueuesPanel />
        <DueOrdersPanel />
        <LowSpoolsPanel />
      </div>
    </>
  );
}
