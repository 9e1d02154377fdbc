import type { ReactNode } from "react";

const RING = { cx: 18, cy: 18, r: 12, fill: "none", pathLength: 1 };

/** A spool seen from the side, wound to `fraction` (0 to 1) in the filament's colour. */
export function SpoolRing({ colour, fraction }: { colour: string; fraction: number }): ReactNode {
  return (
    <svg viewBox="0 0 36 36" aria-hidden className="size-9 shrink-0 -rotate-90">
      <circle {...RING} strokeWidth={8} className="stroke-input-border/30" />
      <circle {...RING} strokeWidth={8} stroke={colour} strokeDasharray={`${fraction} 1`} />
      <circle {...RING} r={16.5} className="stroke-input-border" />
      <circle {...RING} r={7.5} className="stroke-input-border" />
      <circle {...RING} r={4} fill={colour} />
    </svg>
  );
}
