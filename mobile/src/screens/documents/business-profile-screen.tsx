import {
  type BusinessProfile,
  businessProfileSchema,
} from "@layerworth/core/workshop/business-profile";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { LogoField } from "@/components/documents/logo-field";
import { PaymentLinkField } from "@/components/documents/payment-link-field";
import { FieldRow } from "@/components/form/field";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { FormScreen } from "@/components/layout/form-screen";
import { Card } from "@/components/ui/card";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { useProfile, useStores } from "@/store/stores-context";

export function BusinessProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useStores();
  const form = useSchemaForm(businessProfileSchema, useProfile());
  const { control } = form;
  const dayFieldProps = {
    control,
    isInteger: true,
    emptyValue: null,
    unit: t("documentsUi.profile.days"),
  };

  async function saveProfile(profile: BusinessProfile): Promise<void> {
    await recordStore.saveRecord("profile", profile);
    toast.success(t("documentsUi.profile.saved"));
  }

  return (
    <FormScreen title={t("documentsUi.profile.title")} form={form} onSubmit={saveProfile}>
      <Card title={t("documentsUi.profile.letterhead")}>
        <LogoField control={control} />
        <TextField
          control={control}
          name="name"
          label={t("documentsUi.profile.name")}
          autoCapitalize="words"
          textContentType="organizationName"
        />
        <TextField
          control={control}
          name="taxId"
          label={t("documentsUi.profile.taxId")}
          hint={t("documentsUi.profile.taxIdHint")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="address"
          label={t("documentsUi.profile.address")}
          multiline
        />
        <TextField
          control={control}
          name="contact"
          label={t("documentsUi.profile.contact")}
          hint={t("documentsUi.profile.contactHint")}
          autoCapitalize="none"
          autoCorrect={false}
          multiline
        />
      </Card>
      <Card title={t("documentsUi.profile.terms")}>
        <FieldRow>
          <NumberField
            {...dayFieldProps}
            name="leadTimeDays"
            label={t("documentsUi.profile.leadTime")}
          />
          <NumberField
            {...dayFieldProps}
            name="quoteValidityDays"
            label={t("documentsUi.profile.validity")}
          />
        </FieldRow>
        <TextField
          control={control}
          name="warrantyText"
          label={t("documentsUi.profile.warranty")}
          hint={t("documentsUi.profile.warrantyHint")}
          multiline
        />
      </Card>
      <Card title={t("documentsUi.profile.payment")}>
        <PaymentLinkField control={control} />
      </Card>
    </FormScreen>
  );
}
