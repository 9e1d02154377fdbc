import { applyOpacity } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "@/theme/theme";

const CENTRE = { cx: 24, cy: 24 };
const RING_RADIUS = 17;
const RING_WIDTH = 12;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface SpoolRingProps {
  colour: string;
  /** The part of the ring that is filled, from 0 to 1. */
  fraction: number;
  size?: number;
}

export function SpoolRing({ colour, fraction, size = 52 }: SpoolRingProps): ReactElement {
  const { colours } = useTheme();
  const outline = { ...CENTRE, fill: "none", stroke: applyOpacity(colours.text, 0.35) };
  const ring = { ...CENTRE, r: RING_RADIUS, fill: "none", strokeWidth: RING_WIDTH };

  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Circle {...ring} stroke={applyOpacity(colours.inputBorder, 0.3)} />
      <Circle
        {...ring}
        stroke={colour}
        strokeDasharray={`${CIRCUMFERENCE * fraction} ${CIRCUMFERENCE}`}
        transform="rotate(-90 24 24)"
      />
      <Circle {...outline} r={RING_RADIUS + RING_WIDTH / 2} />
      <Circle {...outline} r={RING_RADIUS - RING_WIDTH / 2} />
      <Circle {...outline} r={3.5} />
    </Svg>
  );
}
