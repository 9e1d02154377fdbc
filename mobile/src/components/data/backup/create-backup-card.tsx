import { createBackup } from "@layerworth/core/backup/create-backup";
import Archive from "lucide-react-native/icons/archive";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/divider";
import { Text } from "@/components/ui/text";
import { useServices } from "@/services/services-context";
import { useStores } from "@/store/stores-context";

import { CollectionCounts } from "../collection-counts";
import { TopicCard } from "../topic-card";
import { useFileShare } from "../use-file-share";

export function CreateBackupCard(): ReactElement {
  const { t } = useTranslation();
  const { logoStore, getCurrentTime } = useServices();
  const { recordStore } = useStores();
  const share = useFileShare(() =>
    createBackup(recordStore.getRecords(), logoStore, getCurrentTime()),
  );

  return (
    <TopicCard
      icon={Archive}
      title={t("data.backup.createTitle")}
      description={t("data.backup.createDescription")}
    >
      <Divider />
      <CollectionCounts collections={["orders", "printers", "materials", "hardware"]} />
      <Button
        icon={Share}
        label={t("data.backup.create")}
        isLoading={share.isRunning}
        onPress={share.run}
      />
      <Text variant="caption" tone="neutral">
        {t("data.backup.privacy")}
      </Text>
    </TopicCard>
  );
}
