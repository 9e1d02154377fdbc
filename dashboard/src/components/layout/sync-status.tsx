import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePullStatus } from "../../data/use-polling";
import { useFormatter } from "../../i18n/locale-provider";

const DOT_CLASSES = { pending: "bg-primary", success: "bg-success", error: "bg-warning" };

export function SyncStatus(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { status, dataUpdatedAt, refetch } = usePullStatus();
  return (
    <button
      type="button"
      title={t("sync.now")}
      onClick={() => void refetch()}
      className="flex h-9 shrink-0 items-center gap-2 rounded-control px-2.5 text-xs text-muted hover:bg-raised active:opacity-75 pointer-coarse:h-11"
    >
      <span className={clsx("size-2 rounded-full", DOT_CLASSES[status])} />
      <span className="font-medium text-foreground">{t(`sync.${status}`)}</span>
      {status === "success" && (
        <span className="max-sm:hidden">
          {formatter.formatDateTime(new Date(dataUpdatedAt).toISOString())}
        </span>
      )}
    </button>
  );
}
