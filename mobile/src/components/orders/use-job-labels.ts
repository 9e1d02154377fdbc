import type { Job } from "@layerworth/core/orders/job";
import { calculateTotalMinutes } from "@layerworth/core/orders/job-usage";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/locale-provider";

interface JobLabels {
  /** An only job without a name goes by the order's title, as it does on the quote. */
  getJobName(order: { title: string; jobs: readonly Job[] }, index: number): string;
  /** Returns the time, plates and pieces, such as "5 h 10 min · 2 plates · 18 pieces". */
  describeJob(job: Job): string;
}

export function useJobLabels(): JobLabels {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return {
    getJobName: ({ title, jobs }, index) =>
      jobs[index]?.name.trim() ||
      (jobs.length === 1 && title.trim()) ||
      t("orders.job.defaultName", { number: index + 1 }),
    describeJob: (job) =>
      [
        formatter.formatDuration(calculateTotalMinutes(job)),
        job.plates > 1 && t("orders.job.plates", { count: job.plates }),
        job.quantity > 1 &&
          t("orders.job.pieces", { quantity: formatter.formatNumber(job.quantity) }),
      ]
        .filter(Boolean)
        .join(" · "),
  };
}
