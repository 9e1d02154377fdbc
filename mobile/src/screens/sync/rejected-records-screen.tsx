import { SPACING } from "@layerworth/core/theme/tokens";
import CircleCheck from "lucide-react-native/icons/circle-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { CardList } from "@/components/layout/card-list";
import { Screen } from "@/components/layout/screen";
import { RejectedRecordCard } from "@/components/sync/rejected-record-card";
import { useFailureMessage } from "@/components/sync/use-failure-message";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import type { ScreenProps } from "@/navigation/routes";
import { useStores } from "@/store/stores-context";
import { useRejectedRecords } from "@/store/sync-status";

export function RejectedRecordsScreen(props: ScreenProps<"RejectedRecords">): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useStores();
  const getFailureMessage = useFailureMessage();
  const rejections = useRejectedRecords();

  const retry = useAction(async () => {
    await syncEngine.sync();
    const { error } = syncEngine.activity.getState();
    if (error !== null) toast.error(getFailureMessage(error));
  });

  if (rejections.length === 0) {
    return (
      <Screen title={t("sync.rejected.title")}>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t("sync.rejected.emptyTitle")}
          message={t("sync.rejected.emptyMessage")}
        >
          <Button variant="secondary" label={t("common.done")} onPress={props.navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t("sync.rejected.title")}
      isScrollable={false}
      footer={
        <Button
          icon={RefreshCw}
          label={t("common.retry")}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      }
    >
      <CardList
        data={rejections}
        keyExtractor={(rejection) => rejection.key}
        renderItem={({ item }) => <RejectedRecordCard rejection={item} />}
        ListHeaderComponent={
          <Text tone="neutral" style={{ marginBottom: SPACING.lg }}>
            {t("sync.rejected.explanation")}
          </Text>
        }
      />
    </Screen>
  );
}
