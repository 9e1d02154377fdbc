import { calculatePrinterQueues } from "@layerworth/core/orders/machine-load";
import { Printer } from "lucide-react";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/ui/empty-state";
import { Meter } from "../../components/ui/meter";
import { Panel } from "../../components/ui/panel";
import { useRecords } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { PanelLink } from "./panel-link";

export function PrinterQueuesPanel(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { orders, printers } = useRecords();
  const queues = useMemo(() => calculatePrinterQueues(orders, printers), [orders, printers]);
  const maxHours = Math.max(...queues.map((queue) => queue.hours));

  return (
    <Panel
      title={t("overview.queues")}
      subtitle={t("overview.queuesSubtitle")}
      action={<PanelLink path="/printers">{t("shared.collection.printers")}</PanelLink>}
    >
      {queues.length === 0 ? (
        <EmptyState
          icon={Printer}
          title={t("printers.emptyTitle")}
          description={t("printers.emptyDescription")}
        />
      ) : (
        <ul
          tabIndex={0}
          aria-label={t("overview.queues")}
          className="max-h-80 space-y-4 overflow-y-auto p-4 -outline-offset-2!"
        >
          {queues.map(({ printer, hours, jobCount }) => (
            <li key={printer?.id ?? "unassigned"}>
              <div className="mb-2 flex items-baseline gap-2">
                <span className="truncate font-medium">{printer?.name ?? t("jobs.noPrinter")}</span>
                <span className="flex-1 text-xs whitespace-nowrap text-muted">
                  {jobCount === 0 ? t("printers.idle") : t("jobs.count", { count: jobCount })}
                </span>
                <span className="font-mono">{formatter.formatHours(hours)}</span>
              </div>
              <Meter
                fraction={hours / maxHours}
                tone={printer ? "primary" : "neutral"}
                className="h-2 rounded-xs"
              />
            </li>
          ))}
        </ul>
      )}
    </Panel>
  );
}
