import type { Tone } from "@layerworth/core/theme/tokens";
import { clsx } from "clsx";
import type { ReactNode } from "react";

import { TONE_TEXT } from "./tones";

interface MeterProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  tone: Tone;
  className: string;
}

/** Decorative: the figure that it shows must also be present as text. */
export function Meter({ fraction, tone, className }: MeterProps): ReactNode {
  const percentage = Math.min(1, Math.max(0, fraction || 0)) * 100;
  return (
    <div className={clsx("overflow-hidden bg-current/15", TONE_TEXT[tone], className)}>
      <div className="h-full bg-current" style={{ width: `${percentage}%` }} />
    </div>
  );
}
