import { findMissingValue } from "@layerworth/core/calculator/missing-value";
import type { Job } from "@layerworth/core/orders/job";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/components/ui/confirm-dialog";

/**
 * Many files state no price, and some no weight or time. The returned function asks before such a
 * job is saved too cheap, and resolves with true when saving can go on.
 */
export function useMissingValueGuard(): (job: Job) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async (job) => {
    const missingValue = findMissingValue(job);
    if (missingValue === null) return true;
    return confirm({
      title: t(`calculator.missing.${missingValue}.title`),
      message: t(`calculator.missing.${missingValue}.message`),
      confirmLabel: t("calculator.missing.confirm"),
      cancelLabel: t("calculator.missing.cancel"),
      isDestructive: true,
    });
  };
}
