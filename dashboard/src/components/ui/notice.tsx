import { clsx } from "clsx";
import { CircleAlert, Info, TriangleAlert } from "lucide-react";
import type { ReactNode } from "react";

import { getTintClasses } from "./tones";

const ICONS = { primary: Info, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  tone: keyof typeof ICONS;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone, action, children }: NoticeProps): ReactNode {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === "primary" ? "status" : "alert"}
      className={clsx(
        "flex flex-wrap items-center gap-x-4 gap-y-2 rounded-card px-3 py-2.5",
        getTintClasses(tone),
      )}
    >
      <div className="flex min-w-0 flex-1 basis-56 gap-2.5">
        <Icon className="mt-0.5 size-4 shrink-0" />
        <div className="min-w-0 wrap-anywhere text-foreground">{children}</div>
      </div>
      {action && <div className="ml-6.5 text-foreground">{action}</div>}
    </div>
  );
}
