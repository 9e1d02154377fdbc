import { findTypedPrice, getImportDefaults } from "@layerworth/core/calculator/import-defaults";
import { applyImport, createImportedLine } from "@layerworth/core/calculator/imported-job";
import { findClosestMaterial } from "@layerworth/core/calculator/material-match";
import type { MeshResult } from "@layerworth/core/file-import/import-result";
import {
  calculateMeshGrams,
  type MeshUnit,
  scaleMesh,
} from "@layerworth/core/file-import/mesh/mesh-weight";
import { roundQuantity } from "@layerworth/core/money/decimal";
import { jobSchema } from "@layerworth/core/orders/job";
import {
  amountSchema,
  percentageSchema,
  sharePercentageSchema,
} from "@layerworth/core/records/field-schemas";
import {
  DEFAULT_MATERIAL_COLOUR,
  DENSITY_BY_MATERIAL_TYPE,
  isResinMaterial,
  type Material,
} from "@layerworth/core/workshop/material";
import { type Printer, PRINTER_TECHNOLOGIES } from "@layerworth/core/workshop/printer";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Choice } from "@/components/form/choice";
import { FieldRow } from "@/components/form/field";
import { Screen } from "@/components/layout/screen";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { MaterialSelect } from "@/components/workshop/record-selects";
import { useCurrencySymbol } from "@/hooks/use-currency-symbol";
import { useFormatter } from "@/i18n/locale-provider";
import { useRecord, useRecords } from "@/store/stores-context";

import { CheckedNumberInput } from "./checked-number-input";
import { ConfirmFooter } from "./confirm-footer";
import { FileSummary } from "./file-summary";
import { type ConfirmationProps, importedFieldsSchema, usePrinterChoice } from "./import-choices";
import { PriceNeededBadge } from "./price-needed-badge";
import { PrintSettingsCard } from "./print-settings-card";

const amountsSchema = z.object({
  infillPct: sharePercentageSchema,
  supportPct: percentageSchema,
  copyCount: jobSchema.shape.quantity,
  typedPricePerKg: amountSchema,
});

type Amounts = z.infer<typeof amountsSchema>;

const DEFAULT_INFILL_PCT = 15;
const DEFAULT_TYPE_BY_TECHNOLOGY = { fdm: "PLA", resin: "Resin" } as const;
const MESH_UNITS: MeshUnit[] = ["mm", "inch"];

export function MeshConfirmation({
  result,
  fileName,
  job,
  onConfirm,
}: ConfirmationProps<MeshResult>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currencySymbol = useCurrencySymbol();
  const materials = useRecords("materials");
  const draftPrinter = useRecord("printers", job.printerId ?? undefined);
  const [technology, setTechnology] = useState(draftPrinter?.technology ?? "fdm");
  const [unit, setUnit] = useState<MeshUnit>("mm");
  const defaults = getImportDefaults(job, fileName);
  const [minutes, setMinutes] = useState(defaults.totalMinutes);
  const [selection, setSelection] = useState<{ material: Material | undefined } | null>(null);
  const [amounts, setAmounts] = useState<Amounts>({
    infillPct: DEFAULT_INFILL_PCT,
    supportPct: 0,
    copyCount: defaults.quantity,
    typedPricePerKg: findTypedPrice(job, DEFAULT_TYPE_BY_TECHNOLOGY[technology]) ?? 0,
  });
  const printerChoice = usePrinterChoice({ model: null, technology, slotCount: 1 }, job);

  const preferredId = job.materialLines[0]?.materialId ?? null;
  const { material } = selection ?? {
    material: findClosestMaterial({ type: null, colour: null }, technology, materials, preferredId),
  };
  const defaultType = DEFAULT_TYPE_BY_TECHNOLOGY[technology];
  const densityGcm3 = material?.densityGcm3 ?? DENSITY_BY_MATERIAL_TYPE[defaultType];
  const grams = roundQuantity(
    calculateMeshGrams(result, { ...amounts, unit, technology, densityGcm3 }),
    2,
  );
  const { volumeCm3, sizeMm } = scaleMesh(result, unit);
  const fields = {
    plates: 1,
    quantity: amounts.copyCount,
    printMinutes: minutes,
    weightBasis: "job" as const,
    materialLines: [
      createImportedLine(grams, material, amounts.typedPricePerKg, {
        type: defaultType,
        colour: null,
      }),
    ],
    colourChanges: 0,
    purgeGrams: null,
  };
  const isValid =
    amountsSchema.safeParse(amounts).success && importedFieldsSchema.safeParse(fields).success;

  function selectTechnology(nextTechnology: Printer["technology"]): void {
    if (nextTechnology === technology) return;
    setTechnology(nextTechnology);
    setSelection(null);
    const typedPricePerKg = findTypedPrice(job, DEFAULT_TYPE_BY_TECHNOLOGY[nextTechnology]) ?? 0;
    setAmounts({ ...amounts, typedPricePerKg });
    printerChoice.resetPrinter();
  }

  // Resin is weighed solid, so picking a resin or a resin printer also changes the technology.
  function selectMaterial(selected: Material | undefined): void {
    const selectedTechnology = selected && isResinMaterial(selected) ? "resin" : "fdm";
    if (selected) selectTechnology(selectedTechnology);
    setSelection({ material: selected });
  }

  function selectPrinter(selected: Printer | undefined): void {
    if (selected) selectTechnology(selected.technology);
    printerChoice.selectPrinter(selected);
  }

  function renderAmount(name: keyof Amounts, label: string, unitText?: string): ReactElement {
    return (
      <CheckedNumberInput
        label={label}
        unit={unitText}
        isInteger={name === "copyCount"}
        schema={amountsSchema.shape[name]}
        value={amounts[name]}
        onChange={(value) => setAmounts({ ...amounts, [name]: value })}
      />
    );
  }

  return (
    <Screen
      title={t("fileImport.title")}
      subtitle={fileName}
      exit="close"
      footer={
        <ConfirmFooter
          problem={isValid ? undefined : t("fileImport.outOfRange")}
          onConfirm={() => onConfirm(applyImport(job, fields, printerChoice.printer, fileName))}
        />
      }
    >
      <FileSummary
        thumbnail={result.thumbnail}
        origin={`${[sizeMm.x, sizeMm.y, sizeMm.z].map((length) => formatter.formatNumber(length, 1)).join(" × ")} mm`}
        figures={[
          { label: t("fileImport.mesh.volume"), value: `${formatter.formatNumber(volumeCm3)} cm³` },
          { label: t("fileImport.mesh.weight"), value: formatter.formatGrams(grams) },
        ]}
      />
      <Card
        title={t("fileImport.model")}
        accessory={<PriceNeededBadge lines={fields.materialLines} />}
      >
        {!result.hasStatedUnit && (
          <Choice
            label={t("fileImport.mesh.unit")}
            options={MESH_UNITS.map((value) => ({
              value,
              label: t(`fileImport.mesh.units.${value}`),
            }))}
            value={unit}
            onChange={setUnit}
          />
        )}
        <Choice
          label={t("shared.field.technology")}
          options={PRINTER_TECHNOLOGIES.map((value) => ({
            value,
            label: t(`shared.technology.${value}`),
          }))}
          value={technology}
          onChange={selectTechnology}
        />
        <MaterialSelect
          label={t("shared.breakdown.material")}
          recordId={material?.id ?? null}
          typedColour={DEFAULT_MATERIAL_COLOUR}
          initialFields={{ type: defaultType, densityGcm3: DENSITY_BY_MATERIAL_TYPE[defaultType] }}
          onChange={selectMaterial}
        />
        {material === undefined &&
          renderAmount("typedPricePerKg", t("shared.field.pricePerKg"), `${currencySymbol}/kg`)}
        <FieldRow>
          {renderAmount("copyCount", t("fileImport.mesh.copies"))}
          {renderAmount("supportPct", t("fileImport.mesh.supports"), "%")}
          {technology === "fdm" && renderAmount("infillPct", t("fileImport.mesh.infill"), "%")}
        </FieldRow>
        <Text variant="caption" tone="neutral">
          {t(`fileImport.mesh.method.${technology}`)}
        </Text>
      </Card>
      <PrintSettingsCard
        printerChoice={{ ...printerChoice, selectPrinter }}
        typedTime={{ minutes, hint: t("fileImport.mesh.timeHint"), onChange: setMinutes }}
      />
    </Screen>
  );
}
