import type { PrinterFields } from "@layerworth/core/workshop/printer";
import { getPresetFields, PRINTER_PRESETS } from "@layerworth/core/workshop/printer-presets";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Select } from "@/components/form/select";
import { Card } from "@/components/ui/card";
import { useProfile } from "@/store/stores-context";

interface PrinterPresetSelectProps {
  onSelect: (fields: PrinterFields) => void;
}

export function PrinterPresetSelect({ onSelect }: PrinterPresetSelectProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useProfile();
  const [presetName, setPresetName] = useState<string | null>(null);
  const preset = PRINTER_PRESETS.find(({ name }) => name === presetName);
  const needsPrice =
    preset !== undefined && getPresetFields(preset, currency).purchasePrice === null;

  function selectPreset(name: string): void {
    setPresetName(name);
    const fields = getPresetFields(
      PRINTER_PRESETS.find((entry) => entry.name === name)!,
      currency,
    );
    // NaN shows as an empty field, and blocks Save until the owner has typed a price.
    onSelect({ ...fields, purchasePrice: fields.purchasePrice ?? NaN });
  }

  return (
    <Card>
      <Select
        label={t("workshop.printers.preset")}
        placeholder={t("workshop.printers.presetPlaceholder")}
        hint={t(needsPrice ? "workshop.printers.presetPriceHint" : "workshop.printers.presetHint")}
        options={PRINTER_PRESETS.map(({ name }) => ({ value: name, label: name }))}
        value={presetName}
        onChange={selectPreset}
      />
    </Card>
  );
}
