import { applyImport } from "@layerworth/core/catalog-import/plan/apply-import";
import { type ImportPlan, planImport } from "@layerworth/core/catalog-import/plan/plan-import";
import type { CatalogRows } from "@layerworth/core/catalog-import/rows/read-rows";

import { type Action, useAction } from "@/hooks/use-action";
import { usePlanGuard } from "@/hooks/use-plan";
import { playHaptic } from "@/services/haptics";
import { useStores } from "@/store/stores-context";

export type ImportScope = "allRows" | "freeRows";

/** Importing all rows opens the paywall when one is past a free limit, and goes on after a purchase. */
export function useImportAction(
  rows: CatalogRows,
  onImported: (plan: ImportPlan) => void,
): Action<[ImportScope]> {
  const { recordStore } = useStores();
  const guardPlan = usePlanGuard();

  // Planned again for the write, because a sync or a purchase may have happened since the preview.
  const createPlan = (isPro: boolean): ImportPlan =>
    planImport(rows, { isPro, records: recordStore.getRecords() });

  return useAction(async (scope) => {
    if (scope === "allRows") {
      const isAllowed = await guardPlan(({ isPro }) =>
        isPro ? null : createPlan(false).paywallReason,
      );
      if (!isAllowed) return;
    }
    const plan = createPlan(scope === "allRows");
    await applyImport(plan, recordStore);
    playHaptic("success");
    onImported(plan);
  });
}
