import {
  type Announcements,
  DndContext,
  DragOverlay,
  MouseSensor,
  pointerWithin,
  TouchSensor,
  useSensor,
  useSensors,
} from "@dnd-kit/core";
import { type Order, ORDER_STATUSES, type OrderStatus } from "@layerworth/core/orders/order";
import { clsx } from "clsx";
import { type ReactNode, useState } from "react";

import { useOrderMoves } from "../../components/orders/use-order-moves";
import { BoardCard } from "./board-card";
import { BoardColumn } from "./board-column";
import type { OrdersByStatus } from "./group-board-orders";
import { OrderCard } from "./order-card";

const MOUSE_OPTIONS = { activationConstraint: { distance: 6 } };
const TOUCH_OPTIONS = { activationConstraint: { delay: 300, tolerance: 8 } };

/** The library's announcements are English only, and the toast already announces the move. */
const NO_ANNOUNCEMENTS: Announcements = {
  onDragStart: () => undefined,
  onDragOver: () => undefined,
  onDragEnd: () => undefined,
  onDragCancel: () => undefined,
};

export function Board({ ordersByStatus }: { ordersByStatus: OrdersByStatus }): ReactNode {
  const { moveOrder, dialog } = useOrderMoves();
  const sensors = useSensors(
    useSensor(MouseSensor, MOUSE_OPTIONS),
    useSensor(TouchSensor, TOUCH_OPTIONS),
  );
  const [draggedOrder, setDraggedOrder] = useState<Order | null>(null);
  const [menuMovedId, setMenuMovedId] = useState<string | null>(null);

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={pointerWithin}
      accessibility={{ announcements: NO_ANNOUNCEMENTS }}
      onDragStart={({ active }) => setDraggedOrder(active.data.current?.order)}
      onDragCancel={() => setDraggedOrder(null)}
      onDragEnd={({ over }) => {
        if (draggedOrder && over) moveOrder(draggedOrder, over.id as OrderStatus);
        setDraggedOrder(null);
      }}
    >
      <div
        className={clsx(
          "relative flex scroll-px-4 gap-3 max-md:-mx-4 max-md:overflow-x-auto max-md:px-4 md:gap-4",
          !draggedOrder && "snap-x snap-mandatory",
        )}
      >
        {ORDER_STATUSES.map((status) => (
          <BoardColumn
            key={status}
            status={status}
            orders={ordersByStatus[status]}
            renderCard={(order) => (
              <BoardCard
                key={order.id}
                order={order}
                shouldRestoreFocus={order.id === menuMovedId}
                onMove={(stage) => {
                  setMenuMovedId(order.id);
                  moveOrder(order, stage);
                }}
              />
            )}
          />
        ))}
      </div>
      <DragOverlay dropAnimation={null}>
        {draggedOrder && (
          <div className="rotate-1 cursor-grabbing rounded-card outline-2 outline-primary">
            <OrderCard order={draggedOrder} title={draggedOrder.title} />
          </div>
        )}
      </DragOverlay>
      {dialog}
    </DndContext>
  );
}
