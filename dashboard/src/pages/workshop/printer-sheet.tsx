import {
  type Printer,
  PRINTER_TECHNOLOGIES,
  type PrinterFields,
  printerFieldsSchema,
} from "@layerworth/core/workshop/printer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NumberField } from "../../components/forms/number-field";
import type { DraftForm } from "../../components/forms/use-draft-form";
import type { RecordFormDefinition } from "../../components/forms/use-record-form";
import { SelectField, TextField } from "../../components/ui/field";
import { EditSheet, FieldGroup } from "./edit-sheet";
import { useCurrencySymbol } from "./use-currency-symbol";

const PRINTER_FORM: RecordFormDefinition<"printers", PrinterFields> = {
  collection: "printers",
  schema: printerFieldsSchema,
  getValues: (printer) => printerFieldsSchema.parse(printer),
  applyChanges: (printer, changes) => ({ ...printer, ...changes }),
};

function PrinterFieldGroups({ bindField }: Pick<DraftForm<PrinterFields>, "bindField">): ReactNode {
  const { t } = useTranslation();
  const symbol = useCurrencySymbol();
  const isResin = bindField("technology").value === "resin";
  return (
    <>
      <FieldGroup>
        <TextField
          label={t("shared.field.name")}
          className="max-sm:col-span-full"
          {...bindField("name")}
        />
        <SelectField
          label={t("shared.field.technology")}
          className="max-sm:col-span-full"
          options={PRINTER_TECHNOLOGIES.map((value) => ({
            value,
            label: t(`shared.technology.${value}`),
          }))}
          {...bindField("technology")}
        />
      </FieldGroup>
      <FieldGroup title={t("printers.runningCosts")}>
        <NumberField
          label={t("shared.field.purchasePrice")}
          unit={symbol}
          {...bindField("purchasePrice")}
        />
        <NumberField label={t("shared.field.lifeHours")} unit="h" {...bindField("lifeHours")} />
        <NumberField
          label={t(isResin ? "shared.field.screenCost" : "shared.field.nozzleCost")}
          unit={symbol}
          {...bindField("nozzleCost")}
        />
        <NumberField
          label={t(isResin ? "shared.field.screenLifeHours" : "shared.field.nozzleLifeHours")}
          unit="h"
          {...bindField("nozzleLifeHours")}
        />
        <NumberField label={t("shared.field.powerW")} unit="W" {...bindField("powerW")} />
        <NumberField
          label={t("shared.field.maintPerHour")}
          unit={`${symbol}/h`}
          {...bindField("maintPerHour")}
        />
      </FieldGroup>
      <FieldGroup title={t("printers.multicolour")}>
        <NumberField label={t("shared.field.slots")} inputMode="numeric" {...bindField("slots")} />
        <NumberField
          label={t("shared.field.purgeGramsPerChange")}
          unit="g"
          {...bindField("purgeGramsPerChange")}
        />
      </FieldGroup>
    </>
  );
}

export function PrinterSheet({ printer }: { printer: Printer }): ReactNode {
  return (
    <EditSheet
      definition={PRINTER_FORM}
      record={printer}
      renderFields={(bindField) => <PrinterFieldGroups bindField={bindField} />}
    />
  );
}
