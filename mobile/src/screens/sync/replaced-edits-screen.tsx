import { SPACING } from "@layerworth/core/theme/tokens";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardList } from "@/components/layout/card-list";
import { Screen } from "@/components/layout/screen";
import { useDescriptionContext } from "@/components/records/differences/use-description-context";
import { ReplacedEditCard } from "@/components/sync/replaced-edits/replaced-edit-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import type { ScreenProps } from "@/navigation/routes";
import { useReplacedEdits } from "@/store/sync-status";

export function ReplacedEditsScreen({ navigation }: ScreenProps<"ReplacedEdits">): ReactElement {
  const { t } = useTranslation();
  const edits = useReplacedEdits();
  const context = useDescriptionContext();

  return (
    <Screen title={t("sync.replaced.title")} isScrollable={edits.length === 0}>
      {edits.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t("sync.replaced.emptyTitle")}
          message={t("sync.replaced.emptyMessage")}
        >
          <Button variant="secondary" label={t("common.done")} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <CardList
          data={edits}
          keyExtractor={(edit) => edit.key}
          renderItem={({ item }) => <ReplacedEditCard edit={item} context={context} />}
          ListHeaderComponent={
            <Text tone="neutral" style={{ marginBottom: SPACING.lg }}>
              {t("sync.replaced.explanation")}
            </Text>
          }
        />
      )}
    </Screen>
  );
}
