import type { OrderStage } from "@layerworth/core/orders/order-status";
import type { Tone } from "@layerworth/core/theme/tokens";
import { Ban, CircleCheck, CircleDashed, Layers, type LucideIcon } from "lucide-react";

export const STAGE_TONES: Record<OrderStage, Tone> = {
  open: "primary",
  queue: "warning",
  done: "success",
  declined: "neutral",
};

export const STAGE_ICONS: Record<OrderStage, LucideIcon> = {
  open: CircleDashed,
  queue: Layers,
  done: CircleCheck,
  declined: Ban,
};
