import type { ReactNode } from "react";

interface TitleBlockProps {
  title: string;
  caption?: ReactNode;
  leading?: ReactNode;
}

/** The name of a record in a row, with a muted second line. Both lines are truncated. */
export function TitleBlock({ title, caption, leading }: TitleBlockProps): ReactNode {
  return (
    <span className="flex min-w-0 flex-1 items-center gap-3 text-left">
      {leading}
      <span className="min-w-0">
        <span title={title} className="block truncate font-medium">
          {title}
        </span>
        {caption && <span className="block truncate text-xs text-muted">{caption}</span>}
      </span>
    </span>
  );
}
