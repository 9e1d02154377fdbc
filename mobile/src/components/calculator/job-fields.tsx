import type { ReactElement } from "react";

import { HardwareCard } from "./hardware-card";
import { ImportCard } from "./import-card";
import type { JobSectionProps } from "./job-form";
import { LaborCard } from "./labor-card";
import { LiveBreakdown } from "./live-totals";
import { MaterialsCard } from "./materials-card";
import { PricingCard } from "./pricing-card";
import { PrintCard } from "./print-card";
import { PurgeCard } from "./purge-card";

/** The calculator's fields, which also edit one job of an order. */
export function JobFields({
  hasChannel,
  ...props
}: JobSectionProps & { hasChannel: boolean }): ReactElement {
  return (
    <>
      <ImportCard form={props.form} />
      <PrintCard form={props.form} />
      <MaterialsCard {...props} />
      <PurgeCard form={props.form} />
      <LaborCard {...props} />
      <HardwareCard form={props.form} />
      <PricingCard {...props} hasChannel={hasChannel} />
      <LiveBreakdown {...props} />
    </>
  );
}
