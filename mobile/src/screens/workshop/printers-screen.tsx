import { calculatePrinterQueues } from "@layerworth/core/orders/machine-load";
import { calculateCostPerHour } from "@layerworth/core/pricing/machine-cost";
import Droplet from "lucide-react-native/icons/droplet";
import Layers from "lucide-react-native/icons/layers";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { LockedBadge } from "@/components/billing/locked-notice";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { Text } from "@/components/ui/text";
import { RecordList } from "@/components/workshop/record-list";
import { useFormatter } from "@/i18n/locale-provider";
import { useAllRecords, useProfile } from "@/store/stores-context";

export function PrintersScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency, kwhPrice } = useProfile();
  const orders = useAllRecords("orders");
  const printers = useAllRecords("printers");
  const queues = useMemo(() => calculatePrinterQueues(orders, printers), [orders, printers]);

  return (
    <RecordList
      collection="printers"
      icon={Layers}
      renderCard={({ record: printer, isLocked, onPress }) => {
        const queuedHours = queues.find((queue) => queue.printer?.id === printer.id)?.hours ?? 0;
        const facts = [
          t(`shared.technology.${printer.technology}`),
          `${formatter.formatNumber(printer.powerW)} W`,
          printer.slots > 1 && t("workshop.printers.slotCount", { slots: printer.slots }),
        ];
        return (
          <ListCard
            title={printer.name}
            subtitle={facts.filter(Boolean).join(" · ")}
            leading={
              <IconTile icon={printer.technology === "resin" ? Droplet : Layers} size={48} />
            }
            accessory={isLocked && <LockedBadge />}
            footerStart={
              <Text variant="caption" tone={queuedHours > 0 ? "primary" : "neutral"}>
                {queuedHours > 0
                  ? t("workshop.printers.queued", { hours: formatter.formatHours(queuedHours) })
                  : t("workshop.printers.idle")}
              </Text>
            }
            footerEnd={
              <Text variant="bodyStrong" isMono>
                {formatter.formatMoney(calculateCostPerHour(printer, kwhPrice), currency)}/h
              </Text>
            }
            onPress={onPress}
          />
        );
      }}
    />
  );
}
