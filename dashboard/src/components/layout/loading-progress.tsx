import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useWorkspace } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { BrandMark } from "../ui/brand-mark";
import { Meter } from "../ui/meter";

export function LoadingProgress(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { receivedCount, remainingCount } = useStore(useWorkspace().replica.state);
  const totalCount = receivedCount + remainingCount;
  const fraction = totalCount === 0 ? 0 : receivedCount / totalCount;
  return (
    <div className="flex min-h-96 flex-col items-center justify-center rounded-card border bg-card px-6 text-center">
      <BrandMark className="mb-4 size-11" />
      <p className="font-semibold">{t("sync.loadingTitle")}</p>
      <div
        role="progressbar"
        aria-label={t("sync.loadingTitle")}
        aria-valuenow={Math.round(fraction * 100)}
        className="my-4 w-56"
      >
        <Meter fraction={fraction} tone="primary" className="h-1 rounded-full" />
      </div>
      <p className="text-muted tabular-nums">
        {totalCount === 0
          ? t("sync.connecting")
          : t("sync.received", {
              received: formatter.formatNumber(receivedCount),
              total: formatter.formatNumber(totalCount),
            })}
      </p>
    </div>
  );
}
