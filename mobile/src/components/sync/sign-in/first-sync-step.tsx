import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useTheme } from "@/theme/theme";

export function FirstSyncStep({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();

  return (
    <Screen
      title={t("sync.signIn.title")}
      exit="close"
      footer={<Button variant="secondary" label={t("common.continue")} onPress={onContinue} />}
    >
      <EmptyState
        icon={CloudDownload}
        tone="primary"
        title={t("sync.signIn.syncingHeading")}
        message={t("sync.signIn.syncingMessage")}
      >
        <ActivityIndicator aria-label={t("common.loading")} color={colours.primary} />
      </EmptyState>
    </Screen>
  );
}
