import type { Order } from "@layerworth/core/orders/order";
import { formatOrderNumber, getNextOrderNumber } from "@layerworth/core/orders/order-number";
import Archive from "lucide-react-native/icons/archive";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { Notice } from "@/components/ui/notice";
import { useAction } from "@/hooks/use-action";
import { useFormatter } from "@/i18n/locale-provider";
import { useRootNavigation } from "@/navigation/routes";
import { useAllRecords, useStores } from "@/store/stores-context";

import { useOrderFlags } from "../use-order-flags";

function DuplicateNumberNotice({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useStores();
  const nextNumber = getNextOrderNumber(useAllRecords("orders"));
  const textValues = { number: formatOrderNumber(nextNumber) };

  const renumber = useAction(async () => {
    await recordStore.changeRecord("orders", order.id, (current) => ({
      ...current,
      number: nextNumber,
    }));
    toast.success(t("orders.renumber.done", textValues));
  });

  return (
    <Notice
      tone="danger"
      title={t("orders.badge.duplicateNumber")}
      message={t("orders.renumber.message", { number: formatOrderNumber(order.number) })}
      action={{ label: t("orders.renumber.action", textValues), onPress: renumber.run }}
    />
  );
}

export function OrderNotices({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useFormatter();
  const { lockReason, shortages, hasDuplicateNumber } = useOrderFlags()(order);
  const shortageLines = shortages.map(({ material, requiredGrams, gramsLeft }) =>
    t("orders.stock.queueNeeds", {
      name: material.name,
      required: formatter.formatGrams(requiredGrams),
      left: formatter.formatGrams(gramsLeft),
    }),
  );

  return (
    <>
      {order.declinedAt !== null && (
        <Notice
          tone="neutral"
          icon={Archive}
          message={t("orders.detail.declinedOn", { date: formatter.formatDate(order.declinedAt) })}
        />
      )}
      {hasDuplicateNumber && <DuplicateNumberNotice order={order} />}
      {lockReason !== null && (
        <Notice
          tone="warning"
          icon={Lock}
          message={t("orders.detail.locked")}
          action={{
            label: t("common.unlock"),
            onPress: () => navigation.navigate("Paywall", { reason: lockReason }),
          }}
        />
      )}
      {shortages.length > 0 && (
        <Notice
          tone="warning"
          title={t("orders.badge.lowStock")}
          message={shortageLines.join("\n")}
        />
      )}
    </>
  );
}
