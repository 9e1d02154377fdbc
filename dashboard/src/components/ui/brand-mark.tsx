import {
  BRAND_MARK_LAYER_HEIGHT,
  BRAND_MARK_LAYERS,
  BRAND_MARK_SIZE,
} from "@layerworth/core/theme/brand-mark";
import type { ReactNode } from "react";

export const APP_NAME = "Layerworth";

export function BrandMark({ className }: { className: string }): ReactNode {
  return (
    <svg viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`} aria-hidden className={className}>
      {BRAND_MARK_LAYERS.map((layer, index) => (
        <rect
          key={layer.y}
          {...layer}
          height={BRAND_MARK_LAYER_HEIGHT}
          rx={BRAND_MARK_LAYER_HEIGHT / 2}
          className={index === 0 ? "fill-success" : "fill-primary"}
        />
      ))}
    </svg>
  );
}
