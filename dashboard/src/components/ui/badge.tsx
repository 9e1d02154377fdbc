import type { Tone } from "@layerworth/core/theme/tokens";
import { clsx } from "clsx";
import type { ReactNode } from "react";

import { getTintClasses } from "./tones";

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <span
      className={clsx(
        "inline-flex shrink-0 items-center gap-1.5 rounded-control px-2 py-0.5 align-middle",
        "font-sans text-xs font-medium whitespace-nowrap",
        getTintClasses(tone),
      )}
    >
      <span className="size-1.5 rounded-full bg-current" />
      {children}
    </span>
  );
}
