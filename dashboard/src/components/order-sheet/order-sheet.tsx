import type { Order } from "@layerworth/core/orders/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRecords } from "../../data/workspace";
import { useSelectedRecord, useSelectRecord } from "../../hooks/use-selected-record";
import { OrderCaption } from "../orders/order-labels";
import { useOrderMoves } from "../orders/use-order-moves";
import { Notice } from "../ui/notice";
import { Sheet, SheetSection } from "../ui/sheet";
import { BreakdownSection } from "./breakdown-section";
import { DetailsSection } from "./details-section";
import { JobsSection } from "./jobs-section";
import { OrderActions } from "./order-actions";
import { OrderFigures } from "./order-figures";
import { OrderWarnings } from "./order-warnings";
import { PaymentsSection } from "./payments-section";
import { PlanningForm } from "./planning-form";
import { StatusTracker } from "./status-tracker";

function OrderSheet({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const selectOrder = useSelectRecord("order");
  const { moveOrder, dialog } = useOrderMoves();
  return (
    <Sheet
      title={order.title}
      description={<OrderCaption order={order} />}
      onClose={() => selectOrder(null)}
      footer={
        !order.deleted && <OrderActions order={order} onMove={(stage) => moveOrder(order, stage)} />
      }
    >
      <SheetSection>
        {order.deleted ? (
          <Notice tone="warning">{t("errors.deleted")}</Notice>
        ) : (
          <>
            <StatusTracker order={order} onMove={(status) => moveOrder(order, status)} />
            <OrderWarnings order={order} />
          </>
        )}
        <OrderFigures order={order} />
      </SheetSection>
      <PlanningForm order={order} />
      <PaymentsSection order={order} />
      <JobsSection order={order} />
      <BreakdownSection order={order} />
      <DetailsSection order={order} onDecline={() => moveOrder(order, "declined")} />
      {dialog}
    </Sheet>
  );
}

/** Shows the order that the URL names, over any page. */
export function SelectedOrderSheet(): ReactNode {
  const order = useSelectedRecord("order", useRecords().orders);
  return order && <OrderSheet key={order.id} order={order} />;
}
