import { ArrowRight } from "lucide-react";
import type { ReactNode } from "react";
import { Link } from "react-router";

export function PanelLink({ path, children }: { path: string; children: ReactNode }): ReactNode {
  return (
    <Link
      to={path}
      className="-my-1 flex min-h-11 items-center gap-1 text-xs font-semibold text-primary hover:underline"
    >
      {children}
      <ArrowRight className="size-3.5" />
    </Link>
  );
}
