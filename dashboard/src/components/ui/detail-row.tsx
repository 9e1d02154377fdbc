import { clsx } from "clsx";
import type { ReactNode } from "react";

interface DetailRowProps {
  label: ReactNode;
  /** A total, which stands out from the rows that it sums. */
  isTotal?: boolean;
  children: ReactNode;
}

/** A row of a `<dl>`. */
export function DetailRow({ label, isTotal = false, children }: DetailRowProps): ReactNode {
  return (
    <div
      className={clsx(
        "flex items-baseline justify-between gap-4 py-1",
        isTotal && "my-1 border-t pt-2 font-semibold",
      )}
    >
      <dt className={clsx("min-w-0 wrap-anywhere", !isTotal && "text-muted")}>{label}</dt>
      <dd className="max-w-2/3 shrink-0 text-right wrap-anywhere">{children}</dd>
    </div>
  );
}
