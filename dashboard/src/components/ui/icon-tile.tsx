import type { LucideIcon } from "lucide-react";
import type { ReactNode } from "react";

export function IconTile({ icon: Icon }: { icon: LucideIcon }): ReactNode {
  return (
    <span className="grid size-9 shrink-0 place-items-center rounded-control border bg-raised text-muted @max-sm:hidden">
      <Icon className="size-4.5" />
    </span>
  );
}
