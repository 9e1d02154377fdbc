import { CloudOff, RotateCw } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Outlet } from "react-router";
import { useStore } from "zustand";

import { describeError } from "../../data/describe-error";
import { usePullStatus } from "../../data/use-polling";
import { RecordsContext, useWorkspace } from "../../data/workspace";
import { SelectedOrderSheet } from "../order-sheet/order-sheet";
import { Button } from "../ui/button";
import { EmptyPage } from "../ui/empty-state";
import { Notice } from "../ui/notice";
import { LoadingProgress } from "./loading-progress";

function RetryButton(): ReactNode {
  const { t } = useTranslation();
  const { isFetching, refetch } = usePullStatus();
  return (
    <Button icon={RotateCw} isPending={isFetching} onClick={() => void refetch()}>
      {t("common.retry")}
    </Button>
  );
}

/** Renders its child routes only once every record has arrived. */
export function RecordsGate(): ReactNode {
  const { t } = useTranslation();
  const { replica } = useWorkspace();
  const records = useStore(replica.state, (state) => state.records);
  const unreadableCount = useStore(replica.state, (state) => state.unreadableCount);
  const { error } = usePullStatus();

  if (records === null && error === null) return <LoadingProgress />;
  if (records === null) {
    return (
      <EmptyPage
        icon={CloudOff}
        title={t("sync.loadFailedTitle")}
        description={describeError(error, t)}
      >
        <RetryButton />
      </EmptyPage>
    );
  }
  return (
    <RecordsContext value={records}>
      {error && (
        <Notice tone="warning" action={<RetryButton />}>
          {t("sync.outOfDate")} {describeError(error, t)}
        </Notice>
      )}
      {unreadableCount > 0 && (
        <Notice tone="warning">{t("sync.unreadable", { count: unreadableCount })}</Notice>
      )}
      <Outlet />
      <SelectedOrderSheet />
    </RecordsContext>
  );
}
