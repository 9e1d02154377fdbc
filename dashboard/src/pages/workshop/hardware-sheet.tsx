import {
  type HardwareItem,
  type HardwareItemFields,
  hardwareItemFieldsSchema,
} from "@layerworth/core/workshop/hardware-item";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NumberField } from "../../components/forms/number-field";
import type { RecordFormDefinition } from "../../components/forms/use-record-form";
import { TextField } from "../../components/ui/field";
import { EditSheet, FieldGroup } from "./edit-sheet";
import { useCurrencySymbol } from "./use-currency-symbol";

const HARDWARE_FORM: RecordFormDefinition<"hardware", HardwareItemFields> = {
  collection: "hardware",
  schema: hardwareItemFieldsSchema,
  getValues: ({ name, unitCost }) => ({ name, unitCost }),
  applyChanges: (item, changes) => ({ ...item, ...changes }),
};

export function HardwareSheet({ item }: { item: HardwareItem }): ReactNode {
  const { t } = useTranslation();
  const symbol = useCurrencySymbol();
  return (
    <EditSheet
      definition={HARDWARE_FORM}
      record={item}
      renderFields={(bindField) => (
        <FieldGroup>
          <TextField
            label={t("shared.field.name")}
            className="max-sm:col-span-full"
            {...bindField("name")}
          />
          <NumberField
            label={t("shared.field.unitCost")}
            unit={symbol}
            {...bindField("unitCost")}
          />
        </FieldGroup>
      )}
    />
  );
}
