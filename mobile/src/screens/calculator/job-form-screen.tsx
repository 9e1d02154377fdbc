import {
  type CalculatorDraft,
  calculatorDraftSchema,
  createDraft,
  extractJob,
  isJobEmpty,
} from "@layerworth/core/calculator/calculator-draft";
import { checkJobs } from "@layerworth/core/entitlements/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { JobFields } from "@/components/calculator/job-fields";
import { LivePriceBar } from "@/components/calculator/live-totals";
import { useMissingValueGuard } from "@/components/calculator/use-missing-value-guard";
import { TextField } from "@/components/form/text-field";
import { FormScreen } from "@/components/layout/form-screen";
import { Card } from "@/components/ui/card";
import { usePlanGuard } from "@/hooks/use-plan";
import { useSchemaForm } from "@/hooks/use-schema-form";
import type { ScreenProps } from "@/navigation/routes";
import { useResultSender } from "@/navigation/screen-results";
import { useStores } from "@/store/stores-context";

export function JobFormScreen({ route }: ScreenProps<"JobForm">): ReactElement {
  const { job } = route.params;
  const { t } = useTranslation();
  const { recordStore } = useStores();
  const guardPlan = usePlanGuard();
  const guardMissingValue = useMissingValueGuard();
  const sendResult = useResultSender<"JobForm">();
  const form = useSchemaForm(calculatorDraftSchema, {
    ...(job ?? createDraft(recordStore.getRecords())),
    channel: "direct",
  });
  // The minimum price applies to the whole order, not to one of its jobs.
  const pricingSettings = { ...route.params.pricingSettings, minimumOrderPrice: 0 };

  async function submitJob(draft: CalculatorDraft): Promise<boolean> {
    const editedJob = extractJob(draft);
    if (isJobEmpty(editedJob)) {
      toast.info(t("calculator.emptyJob"));
      return false;
    }
    if (!(await guardMissingValue(editedJob))) return false;
    if (!(await guardPlan((plan) => checkJobs(plan, [editedJob])))) return false;
    sendResult(editedJob);
    return true;
  }

  return (
    <FormScreen
      title={t(job ? "calculator.job.edit" : "calculator.job.new")}
      submitLabel={t("common.done")}
      form={form}
      onSubmit={submitJob}
      footer={<LivePriceBar form={form} pricingSettings={pricingSettings} />}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t("calculator.job.name")}
          hint={t("calculator.job.nameHint")}
        />
      </Card>
      <JobFields form={form} pricingSettings={pricingSettings} hasChannel={false} />
    </FormScreen>
  );
}
