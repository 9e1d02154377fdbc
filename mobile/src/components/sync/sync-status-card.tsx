import type { Tone } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Divider } from "@/components/ui/divider";
import { IconTile } from "@/components/ui/icon-tile";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import { useStores } from "@/store/stores-context";
import { usePendingCount, useSyncActivity, useSyncState } from "@/store/sync-status";

import { useFailureMessage } from "./use-failure-message";

const APPEARANCE_BY_STATUS = {
  synced: { icon: CloudCheck, tone: "success" },
  syncing: { icon: CloudUpload, tone: "primary" },
  notSynced: { icon: CloudOff, tone: "warning" },
} as const satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getFailureMessage = useFailureMessage();
  const { syncEngine } = useStores();
  const { email, lastSyncedAt } = useSyncState();
  const { isSyncing, error } = useSyncActivity();
  const pendingCount = usePendingCount();

  const isSynced = error === null && pendingCount === 0 && lastSyncedAt !== null;
  const idleStatus = isSynced ? "synced" : "notSynced";
  const status = isSyncing ? "syncing" : idleStatus;

  return (
    <Card>
      <Row gap="md">
        <IconTile {...APPEARANCE_BY_STATUS[status]} />
        <Stack gap="none" fill>
          <Text variant="title" aria-live="polite">
            {t(`sync.status.${status}`)}
          </Text>
          <Text variant="caption" tone="neutral">
            {email}
          </Text>
        </Stack>
      </Row>
      {error !== null && (
        <Text tone="warning">
          {getFailureMessage(error)}
          {pendingCount > 0 && ` ${t("sync.changesAreSafe")}`}
        </Text>
      )}
      <Divider />
      <Stack gap="sm">
        <DetailRow
          label={t("sync.lastSynced")}
          value={lastSyncedAt === null ? t("sync.never") : formatter.formatDateTime(lastSyncedAt)}
        />
        <DetailRow
          label={t("sync.pendingChanges")}
          value={formatter.formatNumber(pendingCount)}
          tone={pendingCount > 0 ? "warning" : undefined}
        />
      </Stack>
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t("sync.syncNow")}
        isLoading={isSyncing}
        onPress={() => void syncEngine.sync()}
      />
    </Card>
  );
}
