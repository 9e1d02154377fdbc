import { countImport, type ImportPlan } from "@layerworth/core/catalog-import/plan/plan-import";
import { SPACING } from "@layerworth/core/theme/tokens";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { SectionLabel } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useRootNavigation } from "@/navigation/routes";

import { CountStrip } from "../count-strip";
import { useCountValues } from "../use-count-values";
import { RowList } from "./row-list";

export function SummaryStep({
  fileName,
  plan,
}: {
  fileName: string;
  plan: ImportPlan;
}): ReactElement {
  const { t } = useTranslation();
  const getCountValues = useCountValues();
  const navigation = useRootNavigation();
  const counts = countImport(plan);
  const importedCount = counts.create + counts.update;
  const omittedRows = useMemo(
    () => [...plan.invalidRows, ...plan.items.filter((item) => item.isLocked)],
    [plan],
  );

  return (
    <Screen
      title={t("data.import.title")}
      subtitle={fileName}
      exit="close"
      isScrollable={false}
      footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}
    >
      <RowList
        data={omittedRows}
        ListHeaderComponent={
          <Stack gap="lg" style={{ marginBottom: SPACING.md }}>
            <Stack align="center" style={{ marginVertical: SPACING.lg }}>
              <IconTile icon={CircleCheck} tone="success" size={64} />
              <Text role="heading" variant="heading" align="center" aria-live="polite">
                {t("data.import.imported", getCountValues(importedCount))}
              </Text>
            </Stack>
            <CountStrip
              counts={[
                { label: t("data.import.added"), value: counts.create, tone: "success" },
                { label: t("data.import.updated"), value: counts.update, tone: "primary" },
                { label: t("data.import.action.unchanged"), value: counts.unchanged },
              ]}
            />
            {omittedRows.length > 0 && (
              <Stack gap="xs">
                <Row wrap>
                  <SectionLabel>{t("data.import.notImported")}</SectionLabel>
                  {counts.invalid > 0 && (
                    <Badge
                      tone="danger"
                      label={t("data.import.invalidCount", getCountValues(counts.invalid))}
                    />
                  )}
                  {counts.locked > 0 && (
                    <Badge
                      tone="warning"
                      label={t("data.import.lockedCount", getCountValues(counts.locked))}
                    />
                  )}
                </Row>
                <Text tone="neutral">{t("data.import.notImportedHint")}</Text>
              </Stack>
            )}
          </Stack>
        }
      />
    </Screen>
  );
}
