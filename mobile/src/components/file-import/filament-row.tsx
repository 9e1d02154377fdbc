import { suggestMaterialFields } from "@layerworth/core/calculator/imported-job";
import { areColoursSimilar } from "@layerworth/core/calculator/material-match";
import type { SlicedFilament } from "@layerworth/core/file-import/import-result";
import { amountSchema, gramsSchema } from "@layerworth/core/records/field-schemas";
import { DEFAULT_MATERIAL_COLOUR, type Material } from "@layerworth/core/workshop/material";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Row, Stack } from "@/components/ui/stack";
import { Swatch } from "@/components/ui/swatch";
import { Text } from "@/components/ui/text";
import { MaterialSelect } from "@/components/workshop/record-selects";
import { useCurrencySymbol } from "@/hooks/use-currency-symbol";
import { useFormatter } from "@/i18n/locale-provider";
import { useProfile } from "@/store/stores-context";

import { CheckedNumberInput } from "./checked-number-input";

/** What the owner has chosen for one filament, or what is suggested until then. */
export interface SlotChoice {
  material: Material | undefined;
  typedPricePerKg: number;
  typedGrams: number;
}

interface FilamentRowProps {
  filament: SlicedFilament;
  /** Null when the file states no weight for this filament. */
  modelGrams: number | null;
  choice: SlotChoice;
  /** False when the free plan prices this filament as another one. */
  hasOwnMaterial: boolean;
  onChange: (change: Partial<SlotChoice>) => void;
}

export function FilamentRow(props: FilamentRowProps): ReactElement {
  const { filament, modelGrams, choice, hasOwnMaterial, onChange } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = useProfile();
  const currencySymbol = useCurrencySymbol();
  const slotName = t("fileImport.slotName", { slotNumber: filament.slot + 1 });
  const colour = filament.colour ?? DEFAULT_MATERIAL_COLOUR;
  const hasOtherColour =
    filament.colour !== null &&
    choice.material !== undefined &&
    !areColoursSimilar(filament.colour, choice.material.colour);

  return (
    <Stack gap="sm">
      <Row gap="md">
        <Swatch colour={colour} size={32} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {filament.type ?? slotName}
          </Text>
          {filament.type !== null && (
            <Text variant="caption" tone="neutral" numberOfLines={1}>
              {filament.name === null ? slotName : `${slotName} · ${filament.name}`}
            </Text>
          )}
        </Stack>
        {modelGrams === null ? (
          <Badge tone="warning" label={t("fileImport.missing")} />
        ) : (
          <Text variant="title" isMono style={{ flexShrink: 0 }}>
            {formatter.formatGrams(modelGrams)}
          </Text>
        )}
      </Row>
      {modelGrams === null && (
        <CheckedNumberInput
          label={t("calculator.weight")}
          unit="g"
          schema={gramsSchema}
          value={choice.typedGrams}
          onChange={(typedGrams) => onChange({ typedGrams })}
        />
      )}
      {hasOwnMaterial && (
        <MaterialSelect
          label={t("fileImport.materialForSlot", { slotName })}
          isLabelHidden
          hint={hasOtherColour ? t("fileImport.otherColour") : undefined}
          recordId={choice.material?.id ?? null}
          typedColour={colour}
          initialFields={suggestMaterialFields(filament, currency)}
          onChange={(material) => onChange({ material })}
        />
      )}
      {hasOwnMaterial && choice.material === undefined && (
        <CheckedNumberInput
          label={t("shared.field.pricePerKg")}
          hint={t("fileImport.priceHint")}
          unit={`${currencySymbol}/kg`}
          isAmount
          schema={amountSchema}
          value={choice.typedPricePerKg}
          onChange={(typedPricePerKg) => onChange({ typedPricePerKg })}
        />
      )}
    </Stack>
  );
}
