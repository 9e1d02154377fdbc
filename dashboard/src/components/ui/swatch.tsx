import type { ReactNode } from "react";

export function Swatch({ colour }: { colour: string }): ReactNode {
  return (
    <span
      className="inline-block size-3.5 shrink-0 rounded-full border border-input-border"
      style={{ backgroundColor: colour }}
    />
  );
}
