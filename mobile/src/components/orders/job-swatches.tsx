import type { Job } from "@layerworth/core/orders/job";
import type { ReactElement } from "react";

import { Row } from "@/components/ui/stack";
import { Swatch } from "@/components/ui/swatch";
import { Text } from "@/components/ui/text";

const MAX_SWATCH_COUNT = 4;

/** The distinct colours of `jobs`. */
export function JobSwatches({ jobs }: { jobs: readonly Job[] }): ReactElement {
  const colours = [...new Set(jobs.flatMap((job) => job.materialLines.map((line) => line.colour)))];
  const hiddenCount = colours.length - MAX_SWATCH_COUNT;
  return (
    <Row gap="xs" aria-hidden>
      {colours.slice(0, MAX_SWATCH_COUNT).map((colour) => (
        <Swatch key={colour} colour={colour} size={14} />
      ))}
      {hiddenCount > 0 && <Text variant="caption" tone="neutral" isMono>{`+${hiddenCount}`}</Text>}
    </Row>
  );
}
