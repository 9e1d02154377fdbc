import { ChevronLeft, ChevronRight, ChevronsLeft, ChevronsRight } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../i18n/locale-provider";
import { IconButton } from "../ui/button";

export const PAGE_SIZE = 25;

export function getLastPageIndex(rowCount: number): number {
  return Math.max(0, Math.ceil(rowCount / PAGE_SIZE) - 1);
}

interface PaginationProps {
  pageIndex: number;
  rowCount: number;
  onChange(pageIndex: number): void;
}

export function Pagination({ pageIndex, rowCount, onChange }: PaginationProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lastIndex = getLastPageIndex(rowCount);
  const buttons = [
    { icon: ChevronsLeft, label: t("table.firstPage"), targetIndex: 0 },
    { icon: ChevronLeft, label: t("table.previousPage"), targetIndex: Math.max(0, pageIndex - 1) },
    {
      icon: ChevronRight,
      label: t("table.nextPage"),
      targetIndex: Math.min(lastIndex, pageIndex + 1),
    },
    { icon: ChevronsRight, label: t("table.lastPage"), targetIndex: lastIndex },
  ];
  return (
    <div className="flex min-h-11 flex-wrap items-center justify-between gap-x-4 border-t pr-2 pl-4">
      <p role="status" className="text-xs text-muted">
        {t("table.range", {
          first: formatter.formatNumber(pageIndex * PAGE_SIZE + 1),
          last: formatter.formatNumber(Math.min(rowCount, (pageIndex + 1) * PAGE_SIZE)),
          total: formatter.formatNumber(rowCount),
        })}
      </p>
      {lastIndex > 0 && (
        <div className="flex">
          {buttons.map(({ icon, label, targetIndex }) => (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              disabled={targetIndex === pageIndex}
              onClick={() => onChange(targetIndex)}
            />
          ))}
        </div>
      )}
    </div>
  );
}
