import type { Job } from "@layerworth/core/orders/job";
import { calculateGramsByLine, calculateTotalMinutes } from "@layerworth/core/orders/job-usage";
import type { Order } from "@layerworth/core/orders/order";
import { Bolt, Hand, Printer } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../i18n/locale-provider";
import { SheetSection } from "../ui/sheet";
import { Swatch } from "../ui/swatch";

function JobLine({
  icon,
  name,
  value,
}: {
  icon: ReactNode;
  name: string;
  value: string;
}): ReactNode {
  return (
    <li className="flex items-center gap-2.5 py-1">
      <span className="grid size-4 shrink-0 place-items-center text-muted [&>svg]:size-4">
        {icon}
      </span>
      <span className="min-w-0 flex-1 wrap-anywhere">{name}</span>
      <span className="font-mono whitespace-nowrap">{value}</span>
    </li>
  );
}

function JobCard({ job, jobNumber }: { job: Job; jobNumber: number }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const gramsByLine = calculateGramsByLine(job);
  return (
    <div className="rounded-card border bg-background px-3 py-2.5">
      <div className="mb-1 flex flex-wrap items-baseline justify-between gap-x-4">
        <h4 className="min-w-0 font-semibold wrap-anywhere">
          {job.name || t("jobs.unnamed", { number: jobNumber })}
        </h4>
        <p className="text-xs text-muted">
          {t("jobs.pieces", { count: job.quantity })} · {t("jobs.plates", { count: job.plates })}
        </p>
      </div>
      <ul>
        <JobLine
          icon={<Printer />}
          name={job.printer?.name ?? t("jobs.noPrinter")}
          value={formatter.formatDuration(calculateTotalMinutes(job))}
        />
        {job.materialLines.map((line, index) => (
          <JobLine
            key={index}
            icon={<Swatch colour={line.colour} />}
            name={line.name || t("shared.breakdown.material")}
            value={formatter.formatGrams(gramsByLine[index] ?? 0)}
          />
        ))}
        {job.laborLines.map((line, index) => (
          <JobLine
            key={index}
            icon={<Hand />}
            name={t(`shared.laborKind.${line.kind}`)}
            value={formatter.formatHours(line.hours)}
          />
        ))}
        {job.hardwareLines.map((line, index) => (
          <JobLine
            key={index}
            icon={<Bolt />}
            name={line.name}
            value={`× ${formatter.formatNumber(line.qty)}`}
          />
        ))}
      </ul>
    </div>
  );
}

export function JobsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetSection title={t("jobs.title")}>
      {order.jobs.map((job, index) => (
        <JobCard key={index} job={job} jobNumber={index + 1} />
      ))}
    </SheetSection>
  );
}
