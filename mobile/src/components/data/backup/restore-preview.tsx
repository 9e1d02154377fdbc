import { type Backup, BackupError } from "@layerworth/core/backup/backup-format";
import { restoreBackup } from "@layerworth/core/backup/restore-backup";
import { SPACING } from "@layerworth/core/theme/tokens";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { toast } from "sonner-native";

import { CardList } from "@/components/layout/card-list";
import { Screen } from "@/components/layout/screen";
import { useDescriptionContext } from "@/components/records/differences/use-description-context";
import { Button } from "@/components/ui/button";
import { SectionLabel } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { useAction } from "@/hooks/use-action";
import { playHaptic } from "@/services/haptics";
import { useServices } from "@/services/services-context";
import { useStores } from "@/store/stores-context";

import { useCountValues } from "../use-count-values";
import { RestoreItemCard } from "./restore-item-card";
import { RestoreSummary } from "./restore-summary";
import { useRestorePlan } from "./use-restore-plan";

const CHANGES_HEADING = { key: "changesHeading" } as const;

interface RestorePreviewProps {
  fileName: string;
  backup: Backup;
  onClose: () => void;
}

export function RestorePreview({ fileName, backup, onClose }: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  const getCountValues = useCountValues();
  const { logoStore, getCurrentTime } = useServices();
  const { recordStore } = useStores();
  const context = useDescriptionContext();
  const [chosenKeys, setChosenKeys] = useState<ReadonlySet<string>>(new Set());
  const plan = useRestorePlan(backup, chosenKeys);

  const changes = [...plan.updates, ...plan.additions];
  const chosenCount = plan.conflicts.filter(({ key }) => chosenKeys.has(key)).length;
  const count = changes.length + chosenCount + Number(plan.isLogoMissing);
  const countValues = getCountValues(count);

  const restore = useAction(async () => {
    try {
      await restoreBackup(backup, { recordStore, logoStore, chosenKeys, now: getCurrentTime() });
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      toast.error(t(`data.backup.error.${error.code}`));
      return;
    }
    playHaptic("success");
    toast.success(t("data.restore.done", countValues));
    onClose();
  }, t("data.restore.failed"));

  function chooseVersion(key: string, isBackupChosen: boolean): void {
    const otherKeys = [...chosenKeys].filter((chosenKey) => chosenKey !== key);
    setChosenKeys(new Set(isBackupChosen ? [...otherKeys, key] : otherKeys));
  }

  return (
    <Screen
      title={t("data.restore.title")}
      subtitle={fileName}
      isScrollable={false}
      footer={
        count === 0 ? (
          <Button variant="secondary" label={t("data.restore.leave")} onPress={onClose} />
        ) : (
          <Button
            label={t("data.restore.restore", countValues)}
            isLoading={restore.isRunning}
            onPress={restore.run}
          />
        )
      }
    >
      <CardList
        data={[...plan.conflicts, ...(changes.length > 0 ? [CHANGES_HEADING, ...changes] : [])]}
        extraData={chosenKeys}
        keyExtractor={(item) => item.key}
        getItemType={(item) => ("action" in item ? item.action : item.key)}
        ListHeaderComponent={
          <RestoreSummary
            createdAt={backup.createdAt}
            plan={plan}
            areAllChosen={chosenCount === plan.conflicts.length}
            onChooseAll={(isBackupChosen) =>
              setChosenKeys(new Set(isBackupChosen ? plan.conflicts.map(({ key }) => key) : []))
            }
          />
        }
        ListEmptyComponent={
          count === 0 ? (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t("data.restore.upToDate.title")}
              message={t("data.restore.upToDate.message")}
            />
          ) : null
        }
        renderItem={({ item }) =>
          "action" in item ? (
            <RestoreItemCard
              item={item}
              context={context}
              isBackupChosen={chosenKeys.has(item.key)}
              onChoose={(isBackupChosen) => chooseVersion(item.key, isBackupChosen)}
            />
          ) : (
            <View style={{ marginTop: SPACING.xs }}>
              <SectionLabel>{t("data.restore.changes")}</SectionLabel>
            </View>
          )
        }
      />
    </Screen>
  );
}
