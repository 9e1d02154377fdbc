import { applyImport } from "@layerworth/core/calculator/imported-job";
import { sumNumbers } from "@layerworth/core/calculator/plate-usage";
import { checkFeature } from "@layerworth/core/entitlements/limits";
import type { SlicedResult } from "@layerworth/core/file-import/import-result";
import { EMPTY_VALUE } from "@layerworth/core/formatting/formatter";
import { jobSchema } from "@layerworth/core/orders/job";
import { calculateTotalMinutes, getPlateMultiplier } from "@layerworth/core/orders/job-usage";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Notice } from "@/components/ui/notice";
import { usePlanGuard } from "@/hooks/use-plan";
import { useFormatter } from "@/i18n/locale-provider";

import { ConfirmFooter } from "./confirm-footer";
import { FilamentRow } from "./filament-row";
import { FileSummary } from "./file-summary";
import { type ConfirmationProps, importedFieldsSchema, usePrinterChoice } from "./import-choices";
import { QuantityInput, RunFields } from "./piece-fields";
import { PlateChoice } from "./plate-choice";
import { PriceNeededBadge } from "./price-needed-badge";
import { PrintSettingsCard } from "./print-settings-card";
import { PurgeSplitCard } from "./purge-split-card";
import { WorkProgress } from "./reading-states";
import type { PurgeScan } from "./use-file-reading";
import { useSlicedImport } from "./use-sliced-import";

function ScanStatus({ scan }: { scan: PurgeScan }): ReactElement | null {
  const { t } = useTranslation();
  if (scan.status === "complete") return null;
  if (scan.status !== "running")
    return <Notice tone="neutral" message={t(`fileImport.scan.${scan.status}`)} />;
  return (
    <WorkProgress
      label={t("fileImport.scan.running")}
      fraction={scan.fraction}
      stop={{ label: t("common.skip"), onPress: scan.skip }}
    />
  );
}

export function SlicedConfirmation(
  props: ConfirmationProps<SlicedResult> & { scan: PurgeScan },
): ReactElement {
  const { result, fileName, job } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const guardPlan = usePlanGuard();
  const slicedImport = useSlicedImport(result, job, fileName);
  const { selections, runs, usage, rows, mergedIndex, fields } = slicedImport;
  const printerChoice = usePrinterChoice(
    { model: result.printerModel, technology: result.technology, slotCount: rows.length },
    job,
  );

  const modelGrams = sumNumbers(rows.map((row) => row.modelGrams ?? row.choice.typedGrams));
  const totalGrams = (modelGrams + usage.purgeGrams) * getPlateMultiplier(usage);
  const totalMinutes = calculateTotalMinutes(fields);
  const quantityProps = { quantity: fields.quantity, onQuantityChange: slicedImport.setQuantity };
  const hasValidRuns = runs.every((run) => jobSchema.shape.plates.safeParse(run.runCount).success);
  const isValid = hasValidRuns && importedFieldsSchema.safeParse(fields).success;
  const problem = runs.length === 0 ? t("fileImport.noPlate") : t("fileImport.outOfRange");

  return (
    <Screen
      title={t("fileImport.title")}
      subtitle={fileName}
      exit="close"
      footer={
        <ConfirmFooter
          problem={isValid ? undefined : problem}
          onConfirm={() =>
            props.onConfirm(applyImport(job, fields, printerChoice.printer, fileName))
          }
        />
      }
    >
      <FileSummary
        thumbnail={runs.find((run) => run.plate.thumbnail)?.plate.thumbnail ?? null}
        origin={[result.slicer, result.printerModel].filter(Boolean).join(" · ")}
        figures={[
          {
            label: t("calculator.printTime"),
            value: totalMinutes > 0 ? formatter.formatDuration(totalMinutes) : EMPTY_VALUE,
          },
          {
            label: t("fileImport.totalWeight"),
            value: totalGrams > 0 ? formatter.formatGrams(totalGrams) : EMPTY_VALUE,
          },
        ]}
      />
      <ScanStatus scan={props.scan} />
      {result.plates.length > 1 && (
        <PlateChoice
          plates={result.plates}
          selections={selections}
          onChange={slicedImport.changeSelection}
        />
      )}
      {mergedIndex !== null && (
        <Notice
          tone="primary"
          message={t("fileImport.merged")}
          action={{
            label: t("fileImport.unlockColours"),
            onPress: () =>
              void guardPlan((plan) =>
                checkFeature(plan, rows.length > 1 ? "materialLines" : "purge"),
              ),
          }}
        />
      )}
      {rows.length > 0 && (
        <Card
          title={t("shared.collection.materials")}
          accessory={<PriceNeededBadge lines={fields.materialLines} />}
        >
          {rows.map((row, index) => (
            <Fragment key={row.filament.slot}>
              {index > 0 && <Divider />}
              <FilamentRow
                {...row}
                hasOwnMaterial={mergedIndex === null || mergedIndex === index}
                onChange={(change) => slicedImport.changeChoice(row.filament.slot, change)}
              />
            </Fragment>
          ))}
        </Card>
      )}
      {usage.purgeGrams > 0 && <PurgeSplitCard usage={usage} modelGrams={modelGrams} />}
      <PrintSettingsCard
        printerChoice={printerChoice}
        isPerPlate={usage.plates > 1}
        typedTime={
          usage.printMinutes === null && runs.length > 0
            ? {
                minutes: slicedImport.typedMinutes,
                hint: t("fileImport.missingTime"),
                onChange: slicedImport.setTypedMinutes,
              }
            : undefined
        }
      >
        {result.plates.length === 1 ? (
          <RunFields
            {...quantityProps}
            runCount={selections[0]!.runCount}
            onRunCountChange={(runCount) => slicedImport.changeSelection(0, { runCount })}
          />
        ) : (
          <QuantityInput {...quantityProps} />
        )}
      </PrintSettingsCard>
    </Screen>
  );
}
