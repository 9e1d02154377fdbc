import { listForeignMarks } from "@layerworth/core/catalog-import/cells/currency-marks";
import type { ImportSetup } from "@layerworth/core/catalog-import/import-setup";
import { updateColumn, type Mapping } from "@layerworth/core/catalog-import/mapping/column-mapping";
import {
  countImport,
  type ImportPlan,
  planImport,
} from "@layerworth/core/catalog-import/plan/plan-import";
import { readRows } from "@layerworth/core/catalog-import/rows/read-rows";
import { SPACING } from "@layerworth/core/theme/tokens";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Segments } from "@/components/ui/segments";
import { Stack } from "@/components/ui/stack";
import { useIsPro } from "@/hooks/use-plan";
import { useProfile, useRecordLists } from "@/store/stores-context";

import { CountStrip } from "../count-strip";
import { useCountValues } from "../use-count-values";
import { PreviewFooter } from "./preview-footer";
import { QuestionCard } from "./question-card";
import { RowList } from "./row-list";
import { StepBar } from "./step-bar";
import { useImportAction } from "./use-import-action";

const SEGMENTS = ["valid", "invalid", "skipped"] as const;

interface PreviewStepProps {
  fileName: string;
  setup: ImportSetup;
  onMappingChange: (mapping: Mapping) => void;
  onImported: (plan: ImportPlan) => void;
}

function PlanNotices({
  plan,
  lockedCount,
}: {
  plan: ImportPlan;
  lockedCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const getCountValues = useCountValues();
  const { currency } = useProfile();
  const marks = listForeignMarks(plan.currencyMarks, currency).join(", ");
  const lockedValues = getCountValues(lockedCount);
  return (
    <>
      {marks !== "" && (
        <Notice tone="warning" message={t("data.import.foreignCurrency", { marks, currency })} />
      )}
      {lockedCount > 0 && (
        <Notice tone="warning" icon={Lock} message={t("data.import.lockedRows", lockedValues)} />
      )}
    </>
  );
}

export function PreviewStep({
  fileName,
  setup,
  onMappingChange,
  onImported,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const records = useRecordLists();
  const rows = useMemo(() => readRows(setup.table, setup.target, setup.mapping), [setup]);
  const plan = useMemo(() => planImport(rows, { isPro, records }), [rows, isPro, records]);
  const counts = useMemo(() => countImport(plan), [plan]);
  const importAction = useImportAction(rows, onImported);
  const [chosenSegment, setChosenSegment] = useState<(typeof SEGMENTS)[number] | null>(null);

  const lists = { valid: plan.items, invalid: plan.invalidRows, skipped: plan.skippedRows };
  const segment = chosenSegment ?? (plan.items.length === 0 ? "invalid" : "valid");
  const hasOpenQuestion = plan.questions.some((question) => question.chosenIndex === null);

  return (
    <Screen
      title={t("data.import.title")}
      subtitle={fileName}
      isScrollable={false}
      footer={
        <PreviewFooter
          counts={counts}
          hasOpenQuestion={hasOpenQuestion}
          importAction={importAction}
        />
      }
    >
      <RowList
        data={lists[segment]}
        ListHeaderComponent={
          <Stack style={{ marginBottom: SPACING.md }}>
            <StepBar step="preview" />
            {plan.questions.map((question) => (
              <QuestionCard
                key={`${question.columnIndex} ${question.kind}`}
                question={question}
                onAnswer={(answer) =>
                  onMappingChange(updateColumn(setup.mapping, question.columnIndex, answer))
                }
              />
            ))}
            <CountStrip
              counts={[
                { label: t("data.import.action.create"), value: counts.create, tone: "success" },
                { label: t("data.import.action.update"), value: counts.update, tone: "primary" },
                { label: t("data.import.action.unchanged"), value: counts.unchanged },
              ]}
            />
            <PlanNotices plan={plan} lockedCount={counts.locked} />
            <Segments
              segments={SEGMENTS.filter(
                (value) => value !== "skipped" || lists.skipped.length > 0,
              ).map((value) => ({
                value,
                label: t(`data.import.${value}`),
                count: lists[value].length,
              }))}
              value={segment}
              onChange={setChosenSegment}
            />
          </Stack>
        }
        ListEmptyComponent={
          segment === "valid" ? (
            <EmptyState
              icon={CircleSlash}
              title={t("data.import.noValid.title")}
              message={t("data.import.noValid.message")}
            />
          ) : (
            <EmptyState icon={CircleCheck} tone="success" title={t("data.import.noInvalid")} />
          )
        }
      />
    </Screen>
  );
}
