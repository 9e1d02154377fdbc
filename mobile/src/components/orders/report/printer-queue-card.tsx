import { calculateMachineLoad, calculatePrinterQueues } from "@layerworth/core/orders/machine-load";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Divider } from "@/components/ui/divider";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import { useAllRecords } from "@/store/stores-context";

import { useMachineLoadText } from "../use-machine-load-text";

export function PrinterQueueCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const orders = useAllRecords("orders");
  const printers = useAllRecords("printers");
  const queues = useMemo(() => calculatePrinterQueues(orders, printers), [orders, printers]);
  const load = useMemo(() => calculateMachineLoad(orders, printers), [orders, printers]);
  const loadText = useMachineLoadText(load);
  const longestHours = queues.reduce((longest, { hours }) => Math.max(longest, hours), 0);

  return (
    <Card title={t("orders.report.queues")}>
      {queues.length === 0 && <Text tone="neutral">{t("orders.report.noQueues")}</Text>}
      {queues.map(({ printer, hours, jobCount }) => (
        <Stack key={printer?.id ?? "unassigned"} gap="xs">
          <DetailRow
            label={printer?.name ?? t("orders.job.noPrinter")}
            note={jobCount > 0 ? t("orders.job.count", { count: jobCount }) : undefined}
            value={formatter.formatHours(hours)}
          />
          <ProgressBar fraction={hours / longestHours} tone={printer ? "primary" : "neutral"} />
        </Stack>
      ))}
      <Divider />
      <DetailRow label={t("orders.metrics.machineLoad")} value={loadText} isStrong />
    </Card>
  );
}
