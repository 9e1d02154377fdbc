import { CURRENCY_CODES } from "@layerworth/core/money/currencies";
import type { BusinessProfileFields } from "@layerworth/core/workshop/business-profile";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldRow } from "@/components/form/field";
import { NumberField } from "@/components/form/number-field";
import { SelectField } from "@/components/form/select-field";
import { useFormatter } from "@/i18n/locale-provider";

/** The four values that both onboarding and the Business form ask for. */
export function BaseRateFields({
  control,
}: {
  control: Control<BusinessProfileFields>;
}): ReactElement {
  const { t } = useTranslation();
  const currencySymbol = useFormatter().getCurrencySymbol(useWatch({ control, name: "currency" }));
  const currencyNames: Record<string, string> = t("currencies", { returnObjects: true });
  const currencyOptions = CURRENCY_CODES.map((code) => ({
    value: code,
    label: code,
    description: currencyNames[code],
  }));

  return (
    <>
      <FieldRow>
        <SelectField
          control={control}
          name="currency"
          label={t("workshop.business.currency")}
          options={currencyOptions}
        />
        <NumberField
          control={control}
          name="taxPct"
          label={t("workshop.business.taxPct")}
          unit="%"
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="laborRate"
          label={t("workshop.business.laborRate")}
          unit={`${currencySymbol}/h`}
          isAmount
        />
        <NumberField
          control={control}
          name="kwhPrice"
          label={t("workshop.business.kwhPrice")}
          unit={`${currencySymbol}/kWh`}
          isAmount
        />
      </FieldRow>
    </>
  );
}
