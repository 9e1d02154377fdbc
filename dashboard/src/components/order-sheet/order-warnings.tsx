import type { Order } from "@layerworth/core/orders/order";
import { findDuplicateNumbers } from "@layerworth/core/orders/order-number";
import { isOrderQueued } from "@layerworth/core/orders/order-status";
import { findLowStock, selectOrderShortages } from "@layerworth/core/workshop/stock-shortage";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useRecords } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { Notice } from "../ui/notice";

export function OrderWarnings({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const duplicateNumbers = useMemo(() => findDuplicateNumbers(records.orders), [records.orders]);
  const lowStock = useMemo(() => findLowStock(records), [records]);
  const shortages = isOrderQueued(order) ? selectOrderShortages(order, lowStock) : [];

  return (
    <>
      {order.declinedAt !== null && (
        <Notice tone="primary">
          {t("order.declinedOn", { date: formatter.formatDate(order.declinedAt) })}
        </Notice>
      )}
      {duplicateNumbers.has(order.number) && (
        <Notice tone="warning">{t("order.duplicateNumber")}</Notice>
      )}
      {shortages.map(({ material, requiredGrams, gramsLeft }) => (
        <Notice key={material.id} tone="warning">
          {t("order.queueShortage", {
            name: material.name,
            required: formatter.formatGrams(requiredGrams),
            left: formatter.formatGrams(gramsLeft),
          })}
        </Notice>
      ))}
    </>
  );
}
