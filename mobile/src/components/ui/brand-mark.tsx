import {
  BRAND_MARK_LAYER_HEIGHT,
  BRAND_MARK_LAYERS,
  BRAND_MARK_SIZE,
} from "@layerworth/core/theme/brand-mark";
import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";

import { useTheme } from "@/theme/theme";

export function BrandMark({ size }: { size: number }): ReactElement {
  const { colours } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}>
      {BRAND_MARK_LAYERS.map((layer, index) => (
        <Rect
          key={layer.y}
          {...layer}
          height={BRAND_MARK_LAYER_HEIGHT}
          rx={BRAND_MARK_LAYER_HEIGHT / 2}
          fill={index === 0 ? colours.success : colours.primary}
        />
      ))}
    </Svg>
  );
}
