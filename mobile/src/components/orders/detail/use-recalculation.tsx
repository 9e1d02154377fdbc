import { checkOrderEdit } from "@layerworth/core/entitlements/limits";
import type { Order } from "@layerworth/core/orders/order";
import { exceedsMaxTotal } from "@layerworth/core/orders/order-pricing";
import {
  canRecalculateOrder,
  hasCurrentRates,
  recalculateOrder,
} from "@layerworth/core/orders/recalculate";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useConfirm } from "@/components/ui/confirm-dialog";
import { DetailRow } from "@/components/ui/detail-row";
import { Divider } from "@/components/ui/divider";
import { Notice } from "@/components/ui/notice";
import { Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { usePlanGuard } from "@/hooks/use-plan";
import { useFormatter } from "@/i18n/locale-provider";
import { useStores } from "@/store/stores-context";

function PriceComparison({ before, after }: { before: Order; after: Order }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatTotal = (order: Order, total: "price" | "net"): string =>
    formatter.formatMoney(order.snapshot[total], order.pricingSettings.currency);
  const currencies = { from: before.pricingSettings.currency, to: after.pricingSettings.currency };

  return (
    <Stack gap="sm">
      <Divider />
      <DetailRow label={t("orders.recalculate.oldPrice")} value={formatTotal(before, "price")} />
      <DetailRow
        label={t("orders.recalculate.newPrice")}
        value={formatTotal(after, "price")}
        isStrong
      />
      <Divider />
      <DetailRow label={t("orders.recalculate.oldNet")} value={formatTotal(before, "net")} />
      <DetailRow
        label={t("orders.recalculate.newNet")}
        value={formatTotal(after, "net")}
        tone={after.snapshot.net < 0 ? "danger" : "success"}
        isStrong
      />
      {after.priceOverride !== null && (
        <Text tone="neutral">{t("orders.recalculate.keepsAgreedPrice")}</Text>
      )}
      {currencies.from !== currencies.to && (
        <Notice tone="warning" message={t("orders.recalculate.changesCurrency", currencies)} />
      )}
    </Stack>
  );
}

/** Returns a function that shows the old and the new price, and then saves today's rates. */
export function useRecalculation(order: Order): () => void {
  const { t } = useTranslation();
  const { recordStore } = useStores();
  const confirm = useConfirm();
  const guardPlan = usePlanGuard();

  return useAction(async () => {
    const records = recordStore.getRecords();
    const recalculatedOrder = recalculateOrder(order, records);
    // Today's printer may add purge, which is a Pro feature.
    const isAllowed = await guardPlan(
      (plan) => checkOrderEdit(plan, order) ?? checkOrderEdit(plan, recalculatedOrder),
    );
    if (!isAllowed) return;

    if (hasCurrentRates(order, records)) {
      toast.info(t("orders.recalculate.upToDate"));
    } else if (!canRecalculateOrder(order, records)) {
      toast.error(
        t("orders.recalculate.hasPayments", { currency: order.pricingSettings.currency }),
      );
    } else if (exceedsMaxTotal(recalculatedOrder)) {
      toast.error(t("shared.validation.priceTooHigh"));
    } else {
      const isConfirmed = await confirm({
        title: t("orders.recalculate.title"),
        message: t("orders.recalculate.message"),
        details: <PriceComparison before={order} after={recalculatedOrder} />,
        confirmLabel: t("orders.recalculate.confirm"),
      });
      if (!isConfirmed) return;
      await recordStore.saveRecord("orders", recalculatedOrder);
      toast.success(t("orders.recalculate.done"));
    }
  }).run;
}
