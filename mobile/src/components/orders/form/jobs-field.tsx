import { checkFeature } from "@layerworth/core/entitlements/limits";
import { MAX_JOB_COUNT } from "@layerworth/core/orders/order";
import { appendJob, type OrderFormValues } from "@layerworth/core/orders/order-form";
import type { PricingSettings } from "@layerworth/core/pricing/pricing-settings";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useIsPro, usePlanGuard } from "@/hooks/use-plan";
import { useResultRequest } from "@/navigation/screen-results";
import { useProfile } from "@/store/stores-context";

import { useJobLabels } from "../use-job-labels";
import { JobRow } from "./job-row";

interface JobsFieldProps {
  control: Control<OrderFormValues>;
  pricingSettings: PricingSettings;
}

export function JobsField({ control, pricingSettings }: JobsFieldProps): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const guardPlan = usePlanGuard();
  const requestResult = useResultRequest();
  const { getJobName } = useJobLabels();
  const { value: jobs, onChange: setJobs } = useController({ control, name: "jobs" }).field;
  const title = useWatch({ control, name: "title" });
  // The job form offers the workshop's prices, which would be read in the wrong currency.
  const hasOtherCurrency = pricingSettings.currency !== useProfile().currency;
  const isFull = jobs.length >= MAX_JOB_COUNT;

  const addJob = useAction(async () => {
    if (!(await guardPlan((plan) => checkFeature(plan, "jobs")))) return;
    const job = await requestResult("JobForm", { pricingSettings });
    if (job) setJobs(appendJob({ title, jobs }, job));
  });

  const editJob = useAction(async (editedIndex: number) => {
    const editedJob = await requestResult("JobForm", { job: jobs[editedIndex], pricingSettings });
    if (editedJob) setJobs(jobs.map((job, index) => (index === editedIndex ? editedJob : job)));
  });

  function removeJob(removedIndex: number): void {
    setJobs(jobs.filter((_job, index) => index !== removedIndex));
  }

  return (
    <Card title={t("orders.job.title")}>
      <Stack gap="sm">
        {jobs.map((job, index) => (
          <JobRow
            key={index}
            job={job}
            name={getJobName({ title, jobs }, index)}
            isDisabled={hasOtherCurrency}
            onEdit={() => editJob.run(index)}
            onRemove={jobs.length > 1 ? () => removeJob(index) : undefined}
          />
        ))}
        {hasOtherCurrency || isFull ? (
          <Text variant="caption" tone="neutral">
            {hasOtherCurrency
              ? t("orders.job.otherCurrency", { currency: pricingSettings.currency })
              : t("orders.job.limit", { limit: MAX_JOB_COUNT })}
          </Text>
        ) : (
          <Button
            variant="ghost"
            icon={isPro ? Plus : Lock}
            label={t("orders.job.add")}
            onPress={addJob.run}
          />
        )}
      </Stack>
    </Card>
  );
}
