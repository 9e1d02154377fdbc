import type { Job } from "@layerworth/core/orders/job";
import { calculateGramsByLine } from "@layerworth/core/orders/job-usage";
import type { Order } from "@layerworth/core/orders/order";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Row, Stack } from "@/components/ui/stack";
import { Swatch } from "@/components/ui/swatch";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";

import { useJobLabels } from "../use-job-labels";

/** Unlike a DetailRow, it wraps a long name and keeps the short value beside it. */
function JobLine(props: { name: string; value: string; colour?: string }): ReactElement {
  const { name, value, colour } = props;
  return (
    <Row accessible role="group" aria-label={`${name}: ${value}`}>
      {colour !== undefined && <Swatch colour={colour} size={16} />}
      <Text tone="neutral" fill>
        {name}
      </Text>
      <Text isMono>{value}</Text>
    </Row>
  );
}

/** The grams include purge, so they are what Done takes from each spool. */
function JobLines({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const gramsByLine = calculateGramsByLine(job);
  return (
    <>
      {job.materialLines.map((line, index) => (
        <JobLine
          key={index}
          colour={line.colour}
          name={line.name || t("shared.breakdown.material")}
          value={formatter.formatGrams(gramsByLine[index] ?? 0)}
        />
      ))}
      {job.laborLines.map((line, index) => (
        <JobLine
          key={index}
          name={t(`shared.laborKind.${line.kind}`)}
          value={formatter.formatHours(line.hours)}
        />
      ))}
      {job.hardwareLines.map((line, index) => (
        <JobLine key={index} name={line.name} value={`× ${formatter.formatNumber(line.qty)}`} />
      ))}
    </>
  );
}

export function JobsCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { getJobName, describeJob } = useJobLabels();
  return (
    <Card title={t("orders.job.title")}>
      {order.jobs.map((job, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Stack gap="sm">
            <Stack gap="none">
              <Text variant="title">{getJobName(order, index)}</Text>
              {job.printer && <Text tone="neutral">{job.printer.name}</Text>}
              <Text variant="caption" tone="neutral" isMono>
                {describeJob(job)}
              </Text>
            </Stack>
            <JobLines job={job} />
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}
