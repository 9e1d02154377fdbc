import { clsx } from "clsx";
import { Search } from "lucide-react";
import type { ReactNode } from "react";

import { CONTROL_CLASSES } from "./field";

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  return (
    <div className="relative w-full sm:w-72">
      <Search className="pointer-events-none absolute inset-y-0 left-3 my-auto size-4 text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={clsx(CONTROL_CLASSES, "block pl-9")}
      />
    </div>
  );
}
