import type { Order } from "@layerworth/core/orders/order";
import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { CardList } from "@/components/layout/card-list";
import { Stack } from "@/components/ui/stack";

import { useOrderFlags } from "../use-order-flags";
import { OrderCard } from "./order-card";

interface OrderListProps {
  orders: readonly Order[];
  today: string;
  header: ReactNode;
  emptyState: ReactElement;
  footer?: ReactNode;
}

export function OrderList(props: OrderListProps): ReactElement {
  const { orders, today, header, emptyState, footer } = props;
  const getFlags = useOrderFlags();

  function renderCard(order: Order): ReactElement {
    const { lockReason, shortages, hasDuplicateNumber } = getFlags(order);
    return (
      <OrderCard
        order={order}
        today={today}
        isLocked={lockReason !== null}
        hasLowStock={shortages.length > 0}
        hasDuplicateNumber={hasDuplicateNumber}
      />
    );
  }

  return (
    <CardList
      data={orders}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => renderCard(item)}
      ListHeaderComponent={<Stack style={{ marginBottom: SPACING.md }}>{header}</Stack>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer ? <View style={{ marginTop: SPACING.md }}>{footer}</View> : null}
    />
  );
}
