import { checkNewOrder, checkOrderEdit } from "@layerworth/core/entitlements/limits";
import { createOrderFields, duplicateOrder } from "@layerworth/core/orders/new-order";
import type { Order, OrderFields } from "@layerworth/core/orders/order";
import { formatOrderNumber, getNextOrderNumber } from "@layerworth/core/orders/order-number";
import type { RecordLists } from "@layerworth/core/records/collections";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { OrderForm } from "@/components/orders/form/order-form";
import { MissingOrderScreen } from "@/components/orders/missing-order-screen";
import { usePlanGuard } from "@/hooks/use-plan";
import type { NewOrderSource } from "@/navigation/params/orders";
import type { ScreenProps } from "@/navigation/routes";
import { useResultSender } from "@/navigation/screen-results";
import { useServices } from "@/services/services-context";
import { useRecord, useStores } from "@/store/stores-context";

function createInitialOrder(source: NewOrderSource, records: RecordLists, now: Date): OrderFields {
  return "sourceOrder" in source
    ? duplicateOrder(source.sourceOrder, records, now)
    : createOrderFields(source, records, now);
}

function NewOrderForm({ source }: { source: NewOrderSource }): ReactElement {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const { recordStore } = useStores();
  const guardPlan = usePlanGuard();
  const sendResult = useResultSender<"OrderForm">();
  const [initialOrder] = useState(() => {
    const fields = createInitialOrder(source, recordStore.getRecords(), getCurrentTime());
    return { ...fields, title: fields.title || t("orders.form.defaultTitle") };
  });

  async function createOrder(fields: OrderFields): Promise<Order | null> {
    // A sync may have added orders while the form was open, so the limit and number are read again.
    if (!(await guardPlan((plan) => checkNewOrder(plan, fields.jobs)))) return null;
    const number = getNextOrderNumber(recordStore.getRecords().orders);
    const order = await recordStore.createRecord("orders", { ...fields, number });
    sendResult(order);
    return order;
  }

  return (
    <OrderForm title={t("orders.form.newTitle")} initialOrder={initialOrder} onSave={createOrder} />
  );
}

function EditOrderForm({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useStores();
  const guardPlan = usePlanGuard();
  // The form edits the version that it opened. The store keeps a newer one as a replaced edit.
  const [initialOrder] = useState(useRecord("orders", orderId));
  if (initialOrder === undefined) return <MissingOrderScreen />;

  async function saveOrder(order: Order): Promise<Order | null> {
    if (!(await guardPlan((plan) => checkOrderEdit(plan, order)))) return null;
    return recordStore.saveRecord("orders", order);
  }

  const title = t("orders.form.editTitle", { number: formatOrderNumber(initialOrder.number) });
  return <OrderForm title={title} initialOrder={initialOrder} onSave={saveOrder} />;
}

export function OrderFormScreen({ route: { params } }: ScreenProps<"OrderForm">): ReactElement {
  return "orderId" in params ? (
    <EditOrderForm orderId={params.orderId} />
  ) : (
    <NewOrderForm source={params} />
  );
}
