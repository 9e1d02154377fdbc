import {
  type BusinessProfileFields,
  businessProfileFieldsSchema,
} from "@layerworth/core/workshop/business-profile";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { FieldRow } from "@/components/form/field";
import { NumberField } from "@/components/form/number-field";
import { SwitchField } from "@/components/form/switch-field";
import { FormScreen } from "@/components/layout/form-screen";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { BaseRateFields } from "@/components/workshop/base-rate-fields";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { useFormatter } from "@/i18n/locale-provider";
import { useProfile, useStores } from "@/store/stores-context";

export function BusinessRatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useStores();
  const [openedProfile] = useState(useProfile());
  const form = useSchemaForm(businessProfileFieldsSchema, openedProfile);
  const { control } = form;
  const currency = useWatch({ control, name: "currency" });
  const currencySymbol = useFormatter().getCurrencySymbol(currency);

  async function saveRates(fields: BusinessProfileFields): Promise<void> {
    await recordStore.saveRecord("profile", { ...openedProfile, ...fields });
    toast.success(t("workshop.business.saved"));
  }

  return (
    <FormScreen title={t("shared.collection.profile")} form={form} onSubmit={saveRates}>
      <Card title={t("workshop.business.rates")}>
        <BaseRateFields control={control} />
        {currency !== openedProfile.currency && (
          <Notice tone="warning" message={t("workshop.business.currencyChange")} />
        )}
      </Card>
      <Card title={t("workshop.business.fees")}>
        <Text variant="caption" tone="neutral">
          {t("workshop.business.feesHint")}
        </Text>
        <FieldRow>
          <NumberField
            control={control}
            name="feePct"
            label={t("workshop.business.feePct")}
            unit="%"
          />
          <NumberField
            control={control}
            name="feeFixed"
            label={t("workshop.business.feeFixed")}
            unit={currencySymbol}
            isAmount
          />
        </FieldRow>
        <SwitchField
          control={control}
          name="feeIncludesTax"
          label={t("workshop.business.feeIncludesTax")}
        />
      </Card>
      <Card title={t("workshop.business.defaults")}>
        <FieldRow>
          <NumberField
            control={control}
            name="markupPct"
            label={t("calculator.markupPct")}
            unit="%"
          />
          <NumberField
            control={control}
            name="failurePct"
            label={t("shared.breakdown.buffer")}
            unit="%"
          />
        </FieldRow>
        <FieldRow>
          <NumberField
            control={control}
            name="depositPct"
            label={t("workshop.business.depositPct")}
            unit="%"
          />
          <NumberField
            control={control}
            name="minimumOrderPrice"
            label={t("workshop.business.minimumOrderPrice")}
            hint={t("workshop.business.minimumOrderPriceHint")}
            unit={currencySymbol}
            isAmount
          />
        </FieldRow>
      </Card>
    </FormScreen>
  );
}
