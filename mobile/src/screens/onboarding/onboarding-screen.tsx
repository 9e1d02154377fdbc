import { suggestCurrency } from "@layerworth/core/money/currencies";
import { SPACING } from "@layerworth/core/theme/tokens";
import {
  type BusinessProfileFields,
  businessProfileFieldsSchema,
  DEFAULT_PROFILE,
} from "@layerworth/core/workshop/business-profile";
import { saveOnboardingProfile } from "@layerworth/core/workshop/onboarding-profile";
import { useLocales } from "expo-localization";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Header } from "@/components/layout/header";
import { ScreenBody } from "@/components/layout/screen-body";
import { SetupStep } from "@/components/onboarding/setup-step";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { WelcomeStep } from "@/components/onboarding/welcome-step";
import { BrandMark } from "@/components/ui/brand-mark";
import { Button } from "@/components/ui/button";
import { useRecordAddition } from "@/components/workshop/use-record-addition";
import { useAction } from "@/hooks/use-action";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { useResultRequest } from "@/navigation/screen-results";
import { useStores } from "@/store/stores-context";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { recordStore, preferences } = useStores();
  const requestResult = useResultRequest();
  const addPrinter = useRecordAddition("printers");
  const currency = suggestCurrency(useLocales()[0].currencyCode);
  const defaultFields = { ...DEFAULT_PROFILE, currency };
  const form = useSchemaForm(
    businessProfileFieldsSchema,
    recordStore.getRecords().profile[0] ?? defaultFields,
  );
  const [step, setStep] = useState<"welcome" | "setup">("welcome");
  useHardwareBack(step === "setup" ? () => setStep("welcome") : null);

  async function finishOnboarding(fields: BusinessProfileFields): Promise<void> {
    await saveOnboardingProfile(recordStore, fields);
    await preferences.updateValue((current) => ({ ...current, hasFinishedOnboarding: true }));
  }

  const finishing = useAction(() => form.handleSubmit(finishOnboarding)());
  // Skip keeps whatever is valid so far, which is the defaults when nothing was typed.
  const skipping = useAction(() =>
    finishOnboarding(businessProfileFieldsSchema.safeParse(form.getValues()).data ?? defaultFields),
  );
  const signingIn = useAction(async () => {
    if (await requestResult("SignIn", {})) await finishOnboarding(defaultFields);
  });
  // The printer form shows the chosen currency, so the profile is stored before it opens.
  const addingPrinter = useAction(() =>
    form.handleSubmit(async (fields) => {
      await saveOnboardingProfile(recordStore, fields);
      await addPrinter();
    })(),
  );

  return (
    <View style={{ flex: 1 }}>
      <Header
        title="Layerworth"
        leading={
          <View style={{ marginLeft: SPACING.sm, marginRight: SPACING.xs }}>
            <BrandMark size={28} />
          </View>
        }
        actions={
          <Button
            variant="ghost"
            label={t("common.skip")}
            maxFontScale={BAR_FONT_SCALE_LIMIT}
            style={{ marginRight: SPACING.xs }}
            onPress={skipping.run}
          />
        }
      />
      <ScreenBody
        footer={
          step === "welcome" ? (
            <>
              <Button label={t("onboarding.welcome.start")} onPress={() => setStep("setup")} />
              <Button
                variant="ghost"
                label={t("onboarding.welcome.signIn")}
                onPress={signingIn.run}
              />
            </>
          ) : (
            <Button label={t("onboarding.setup.finish")} onPress={finishing.run} />
          )
        }
      >
        {step === "welcome" ? (
          <WelcomeStep />
        ) : (
          <SetupStep control={form.control} onAddPrinter={addingPrinter.run} />
        )}
      </ScreenBody>
    </View>
  );
}
