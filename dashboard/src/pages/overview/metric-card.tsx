import type { Tone } from "@layerworth/core/theme/tokens";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { Meter } from "../../components/ui/meter";
import { getTintClasses } from "../../components/ui/tones";

/** The width of a JetBrains Mono character, in em. */
const CHARACTER_WIDTH = 0.6;

interface MetricCardProps {
  label: string;
  value: string;
  hint: string;
  icon: LucideIcon;
  tone: Tone;
  fraction: number;
  path: string;
}

export function MetricCard({
  label,
  value,
  hint,
  icon: Icon,
  tone,
  fraction,
  path,
}: MetricCardProps): ReactNode {
  return (
    <Link
      to={path}
      className="flex min-w-0 flex-col overflow-hidden rounded-card border bg-card transition-colors hover:border-input-border active:opacity-75"
    >
      <div className="@container flex-1 p-3 sm:p-4">
        <div className="flex items-center justify-between gap-2">
          <h2 className="min-w-0 section-label hyphens-auto">{label}</h2>
          <span
            className={clsx(
              "grid size-8 shrink-0 place-items-center rounded-control",
              getTintClasses(tone),
            )}
          >
            <Icon className="size-4" />
          </span>
        </div>
        <p
          className="mt-1 font-mono leading-10 font-semibold tracking-tight whitespace-nowrap"
          // A long amount shrinks to the card's width, and is never cut.
          style={{ fontSize: `min(1.875rem, 15cqw, ${100 / (value.length * CHARACTER_WIDTH)}cqw)` }}
        >
          {value}
        </p>
        <p className="text-xs text-muted">{hint}</p>
      </div>
      <Meter fraction={fraction} tone={tone} className="h-1" />
    </Link>
  );
}
