import { canSync } from "@layerworth/core/sync/sync-state";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { LinkRow, RowGroup } from "@/components/ui/link-row";
import { Notice } from "@/components/ui/notice";
import { useFormatter } from "@/i18n/locale-provider";
import { useRootNavigation } from "@/navigation/routes";
import {
  useRejectedRecords,
  useReplacedEdits,
  useSyncActivity,
  useSyncState,
} from "@/store/sync-status";

/** What a sync left for the owner to look at. Replaced edits stay listed after a sign-out. */
export function SyncIssues(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const syncState = useSyncState();
  const { logoStatus } = useSyncActivity();
  const rejectedRecords = useRejectedRecords();
  const replacedCount = useReplacedEdits().length;
  const rejectedCount = canSync(syncState) ? rejectedRecords.length : 0;
  const unreadableCount = canSync(syncState) ? syncState.unreadableKeys.length : 0;

  return (
    <>
      {rejectedCount + replacedCount > 0 && (
        <RowGroup>
          {rejectedCount > 0 && (
            <LinkRow
              icon={CircleAlert}
              title={t("sync.rejected.title")}
              description={t("sync.rejected.description")}
              accessory={<Badge tone="danger" label={formatter.formatNumber(rejectedCount)} />}
              onPress={() => navigation.navigate("RejectedRecords")}
            />
          )}
          {replacedCount > 0 && (
            <LinkRow
              icon={GitCompareArrows}
              title={t("sync.replaced.title")}
              description={t("sync.replaced.description")}
              accessory={<Badge tone="warning" label={formatter.formatNumber(replacedCount)} />}
              onPress={() => navigation.navigate("ReplacedEdits")}
            />
          )}
        </RowGroup>
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={t("sync.unreadable.title")}
          message={t("sync.unreadable.message", { count: unreadableCount })}
        />
      )}
      {logoStatus !== "synced" && <Notice tone="neutral" message={t(`sync.logo.${logoStatus}`)} />}
    </>
  );
}
