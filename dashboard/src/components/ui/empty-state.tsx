import type { LucideIcon } from "lucide-react";
import type { ReactNode } from "react";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  description,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <div className="flex flex-1 flex-col items-center justify-center px-6 py-10 text-center">
      <span className="mb-3 grid size-11 place-items-center rounded-card border bg-raised text-muted">
        <Icon className="size-5" />
      </span>
      <p className="max-w-sm font-semibold wrap-anywhere">{title}</p>
      <p className="mt-1 max-w-sm text-pretty text-muted">{description}</p>
      {children && <div className="mt-4">{children}</div>}
    </div>
  );
}

/** An empty state that is a page's whole content. */
export function EmptyPage(props: EmptyStateProps): ReactNode {
  return (
    <div className="flex min-h-96 rounded-card border bg-card">
      <EmptyState {...props} />
    </div>
  );
}
