import {
  countLimitedRecords,
  FREE_LIMITS,
  type LimitedCollection,
} from "@layerworth/core/entitlements/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailRow } from "@/components/ui/detail-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Stack } from "@/components/ui/stack";
import { usePlan } from "@/hooks/use-plan";
import { useFormatter } from "@/i18n/locale-provider";

const COLLECTIONS: LimitedCollection[] = ["printers", "materials", "orders"];

/** How much of each free limit is in use. */
export function PlanUsage(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const plan = usePlan();

  return (
    <Stack gap="sm">
      {COLLECTIONS.map((collection) => {
        const recordCount = countLimitedRecords(plan, collection);
        const limit = FREE_LIMITS[collection];
        const isOverLimit = recordCount > limit;
        const tone = isOverLimit ? "warning" : undefined;
        return (
          <Stack key={collection} gap="xs">
            <DetailRow
              label={t(`billing.features.${collection}`)}
              value={t(isOverLimit ? "billing.usageOverLimit" : "billing.usage", {
                used: formatter.formatNumber(recordCount),
                limit,
              })}
              tone={tone}
            />
            <ProgressBar fraction={recordCount / limit} tone={tone} />
          </Stack>
        );
      })}
    </Stack>
  );
}
