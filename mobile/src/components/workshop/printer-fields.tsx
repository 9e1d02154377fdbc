import { calculateCostPerHour } from "@layerworth/core/pricing/machine-cost";
import {
  PRINTER_TECHNOLOGIES,
  type PrinterFields as PrinterValues,
  printerRatesSchema,
} from "@layerworth/core/workshop/printer";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice";
import { FieldRow } from "@/components/form/field";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Divider } from "@/components/ui/divider";
import { useCurrencySymbol } from "@/hooks/use-currency-symbol";
import { useFormatter } from "@/i18n/locale-provider";
import { useProfile } from "@/store/stores-context";

interface PrinterFieldsProps {
  control: Control<PrinterValues>;
}

function CostPerHourRow({ control }: PrinterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency, kwhPrice } = useProfile();
  const rates = printerRatesSchema.safeParse(useWatch({ control })).data;
  return (
    <DetailRow
      isStrong
      label={t("workshop.printers.costPerHour")}
      value={rates ? formatter.formatRate(calculateCostPerHour(rates, kwhPrice), currency) : null}
    />
  );
}

export function PrinterFields({ control }: PrinterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const currencySymbol = useCurrencySymbol();
  const isResin = useWatch({ control, name: "technology" }) === "resin";

  return (
    <>
      <Card>
        <TextField control={control} name="name" label={t("shared.field.name")} />
        <ChoiceField
          control={control}
          name="technology"
          label={t("shared.field.technology")}
          options={PRINTER_TECHNOLOGIES.map((value) => ({
            value,
            label: t(`shared.technology.${value}`),
          }))}
        />
      </Card>
      <Card title={t("workshop.printers.runningCosts")}>
        <FieldRow>
          <NumberField
            control={control}
            name="purchasePrice"
            label={t("shared.field.purchasePrice")}
            unit={currencySymbol}
            isAmount
            placeholder=""
          />
          <NumberField
            control={control}
            name="lifeHours"
            label={t("shared.field.lifeHours")}
            unit="h"
            isInteger
          />
        </FieldRow>
        <FieldRow>
          <NumberField
            control={control}
            name="nozzleCost"
            label={t(isResin ? "shared.field.screenCost" : "shared.field.nozzleCost")}
            unit={currencySymbol}
            isAmount
          />
          <NumberField
            control={control}
            name="nozzleLifeHours"
            label={t(isResin ? "shared.field.screenLifeHours" : "shared.field.nozzleLifeHours")}
            unit="h"
            isInteger
          />
        </FieldRow>
        <FieldRow>
          <NumberField
            control={control}
            name="powerW"
            label={t("shared.field.powerW")}
            hint={t("workshop.printers.powerHint")}
            unit="W"
          />
          <NumberField
            control={control}
            name="maintPerHour"
            label={t("shared.field.maintPerHour")}
            unit={currencySymbol}
            isAmount
          />
        </FieldRow>
        <Divider />
        <CostPerHourRow control={control} />
      </Card>
      {!isResin && (
        <Card title={t("workshop.printers.multicolour")}>
          <FieldRow>
            <NumberField control={control} name="slots" label={t("shared.field.slots")} isInteger />
            <NumberField
              control={control}
              name="purgeGramsPerChange"
              label={t("shared.field.purgeGramsPerChange")}
              unit="g"
            />
          </FieldRow>
        </Card>
      )}
    </>
  );
}
