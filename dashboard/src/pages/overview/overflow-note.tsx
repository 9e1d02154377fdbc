import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../i18n/locale-provider";

export const MAX_ROW_COUNT = 6;

/** Counts the rows of a panel beyond `MAX_ROW_COUNT`. */
export function OverflowNote({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (rowCount <= MAX_ROW_COUNT) return null;
  return (
    <p className="border-t px-4 py-2.5 text-xs text-muted">
      {t("overview.more", { total: formatter.formatNumber(rowCount - MAX_ROW_COUNT) })}
    </p>
  );
}
