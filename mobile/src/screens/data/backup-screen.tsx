import { type Backup, BackupError } from "@layerworth/core/backup/backup-format";
import { readBackup } from "@layerworth/core/backup/read-backup";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CreateBackupCard } from "@/components/data/backup/create-backup-card";
import { RestorePreview } from "@/components/data/backup/restore-preview";
import { UnreadableDataNotice } from "@/components/data/backup/unreadable-data-notice";
import { TopicCard } from "@/components/data/topic-card";
import { usePickedFile } from "@/components/data/use-picked-file";
import { useStepBack } from "@/hooks/use-step-back";
import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useStores } from "@/store/stores-context";

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { deviceId } = useStores().recordStore;
  const [opened, setOpened] = useState<{ fileName: string; backup: Backup } | null>(null);
  const closePreview = (): void => setOpened(null);
  useStepBack(opened && closePreview);

  const pick = usePickedFile({
    readFile: async (source, fileName) =>
      setOpened({ fileName, backup: await readBackup(source, deviceId) }),
    describeError: (error) =>
      error instanceof BackupError ? t(`data.backup.error.${error.code}`) : null,
  });

  if (opened !== null) return <RestorePreview {...opened} onClose={closePreview} />;

  return (
    <Screen title={t("data.backup.title")}>
      <UnreadableDataNotice />
      <CreateBackupCard />
      <TopicCard
        icon={ArchiveRestore}
        title={t("data.restore.title")}
        description={t("data.backup.restoreDescription")}
      >
        {pick.error && (
          <Notice tone="danger" title={pick.error.fileName} message={pick.error.message} />
        )}
        <Button
          variant="secondary"
          icon={FolderOpen}
          label={t(pick.error ? "data.chooseAnotherFile" : "data.backup.chooseFile")}
          isLoading={pick.isRunning}
          onPress={pick.run}
        />
      </TopicCard>
    </Screen>
  );
}
