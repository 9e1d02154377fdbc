import { SPACING } from "@layerworth/core/theme/tokens";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { SectionLabel } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";

import { CountStrip } from "../count-strip";
import { TopicCard } from "../topic-card";
import { useCountValues } from "../use-count-values";
import type { RestorePlan } from "./use-restore-plan";

interface RestoreSummaryProps {
  createdAt: string;
  plan: RestorePlan;
  areAllChosen: boolean;
  onChooseAll: (isBackupChosen: boolean) => void;
}

export function RestoreSummary({
  createdAt,
  plan,
  areAllChosen,
  onChooseAll,
}: RestoreSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getCountValues = useCountValues();
  const { additions, updates, conflicts, unchangedCount, excessCount } = plan;

  return (
    <Stack style={{ marginBottom: SPACING.md }}>
      <TopicCard
        icon={ArchiveRestore}
        title={t("data.restore.backupOf", { date: formatter.formatDate(createdAt) })}
        description={t("data.restore.description")}
      />
      <CountStrip
        counts={[
          { label: t("data.restore.action.add"), value: additions.length, tone: "success" },
          { label: t("data.restore.action.update"), value: updates.length, tone: "primary" },
          { label: t("data.restore.action.unchanged"), value: unchangedCount },
        ]}
      />
      {plan.isLogoMissing && <Notice tone="primary" message={t("data.restore.logoMissing")} />}
      {excessCount > 0 && (
        <Notice
          tone="warning"
          icon={Lock}
          message={t("data.restore.excess", getCountValues(excessCount))}
        />
      )}
      {conflicts.length > 0 && (
        <Stack gap="none" style={{ marginTop: SPACING.xs }}>
          <Row wrap justify="space-between" style={{ rowGap: 0 }}>
            <SectionLabel>
              {t("data.restore.conflicts", { number: formatter.formatNumber(conflicts.length) })}
            </SectionLabel>
            {conflicts.length > 1 && (
              <Button
                variant="ghost"
                label={t(areAllChosen ? "data.restore.keepAll" : "data.restore.useAll")}
                style={{ marginHorizontal: -SPACING.sm }}
                onPress={() => onChooseAll(!areAllChosen)}
              />
            )}
          </Row>
          <Text tone="neutral">{t("data.restore.conflictsHint")}</Text>
        </Stack>
      )}
    </Stack>
  );
}
