import { calculateMonthMetrics } from "@layerworth/core/orders/metrics";
import { exportOrders } from "@layerworth/core/spreadsheet-export/export-orders";
import type { ExportOptions } from "@layerworth/core/spreadsheet-export/export-table";
import {
  listExportMonths,
  selectOrders,
} from "@layerworth/core/spreadsheet-export/order-selection";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Select } from "@/components/form/select";
import { ICON_BY_COLLECTION } from "@/components/records/collection-icons";
import { Button } from "@/components/ui/button";
import { DetailRow } from "@/components/ui/detail-row";
import { Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import { useAllRecords, useProfile } from "@/store/stores-context";

import { TopicCard } from "../topic-card";
import { useFileShare } from "../use-file-share";

const ALL_TIME = "all";

function PeriodSummary({ month }: { month: string | null }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const allOrders = useAllRecords("orders");
  const { currency } = useProfile();
  const { orders, payments } = useMemo(() => selectOrders(allOrders, month), [allOrders, month]);
  const revenue = month === null ? null : calculateMonthMetrics(orders, month, currency).revenue;
  return (
    <Stack gap="sm">
      <DetailRow
        label={t("shared.collection.orders")}
        value={formatter.formatNumber(orders.length)}
      />
      <DetailRow
        label={t("spreadsheets.export.payments")}
        value={formatter.formatNumber(payments.length)}
      />
      {revenue !== null && (
        <DetailRow
          label={t("data.export.revenue")}
          value={formatter.formatMoney(revenue, currency)}
        />
      )}
    </Stack>
  );
}

interface OrdersExportCardProps {
  options: ExportOptions;
  /** Ignored when that month has no orders. */
  initialMonth?: string;
}

export function OrdersExportCard({ options, initialMonth }: OrdersExportCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const orders = useAllRecords("orders");
  const months = useMemo(() => listExportMonths(orders), [orders]);
  const [chosenPeriod, setChosenPeriod] = useState(months.find((month) => month === initialMonth));
  const period = chosenPeriod ?? months[0] ?? ALL_TIME;
  const month = period === ALL_TIME ? null : period;
  const share = useFileShare(() => exportOrders(orders, { ...options, month }));

  return (
    <TopicCard
      icon={ICON_BY_COLLECTION.orders}
      title={t("shared.collection.orders")}
      description={t("data.export.ordersDescription")}
    >
      {months.length === 0 ? (
        <Text tone="neutral">{t("data.export.noOrders")}</Text>
      ) : (
        <>
          <Select
            label={t("data.export.period")}
            hint={month === null ? undefined : t("data.export.periodHint")}
            options={[
              { value: ALL_TIME, label: t("data.export.allTime") },
              ...months.map((value) => ({ value, label: formatter.formatMonth(value) })),
            ]}
            value={period}
            onChange={setChosenPeriod}
          />
          <PeriodSummary month={month} />
          <Button
            icon={Share}
            label={t("data.export.exportOrders")}
            isLoading={share.isRunning}
            onPress={share.run}
          />
        </>
      )}
    </TopicCard>
  );
}
