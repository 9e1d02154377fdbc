import { isAccountChangePending } from "@layerworth/core/sync/sync-state";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionLabel } from "@/components/ui/card";
import { Stack } from "@/components/ui/stack";
import { useStores } from "@/store/stores-context";
import { useSyncState } from "@/store/sync-status";

import { AccountChangeCard } from "./account-change-card";
import { SignedOutCard } from "./signed-out-card";
import { SyncIssues } from "./sync-issues";
import { SyncStatusCard } from "./sync-status-card";

function SessionCard(): ReactElement {
  const { syncEngine } = useStores();
  const syncState = useSyncState();
  if (syncState.session !== "active") return <SignedOutCard />;
  if (!isAccountChangePending(syncState)) return <SyncStatusCard />;
  return <AccountChangeCard onConfirmed={() => void syncEngine.sync()} />;
}

export function SyncSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <SectionLabel>{t("sync.title")}</SectionLabel>
      <SessionCard />
      <SyncIssues />
    </Stack>
  );
}
