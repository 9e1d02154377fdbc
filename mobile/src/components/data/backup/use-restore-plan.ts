import type { Backup } from "@layerworth/core/backup/backup-format";
import {
  countExcessAfterRestore,
  isConflict,
  planRestore,
  type RestoreItem,
} from "@layerworth/core/backup/plan-restore";
import { getProfile } from "@layerworth/core/workshop/business-profile";
import { useCallback, useMemo } from "react";

import { useAsyncResult } from "@/hooks/use-async-result";
import { useIsPro } from "@/hooks/use-plan";
import { useServices } from "@/services/services-context";
import { useRecordLists } from "@/store/stores-context";

export interface RestorePlan {
  conflicts: RestoreItem[];
  updates: RestoreItem[];
  additions: RestoreItem[];
  unchangedCount: number;
  /** Records that will be past the free limits. 0 with Pro. */
  excessCount: number;
  /** True when the profile stays as it is, but its logo file is only in the backup. */
  isLogoMissing: boolean;
}

function groupItems(
  items: readonly RestoreItem[],
): Omit<RestorePlan, "excessCount" | "isLogoMissing"> {
  // A tombstone is restored too, for order numbers and stock, but the owner never sees one.
  const liveItems = items.filter((item) => !item.backupRecord.deleted);
  return {
    conflicts: items.filter((item) => isConflict(item.action)),
    updates: liveItems.filter((item) => item.action === "update"),
    additions: liveItems.filter((item) => item.action === "add"),
    unchangedCount: liveItems.filter((item) => item.action === "unchanged").length,
  };
}

export function useRestorePlan(backup: Backup, chosenKeys: ReadonlySet<string>): RestorePlan {
  const { logoStore } = useServices();
  const isPro = useIsPro();
  const records = useRecordLists();
  const items = useMemo(() => planRestore(backup.records, records), [backup, records]);
  const groups = useMemo(() => groupItems(items), [items]);
  const excessCount = useMemo(
    () => (isPro ? 0 : countExcessAfterRestore(items, chosenKeys, records)),
    [isPro, items, chosenKeys, records],
  );

  const { logoHash } = getProfile(records);
  const checkLogoMissing = useCallback(
    async () => logoHash === backup.logo?.hash && (await logoStore.readLogo(logoHash)) === null,
    [backup, logoHash, logoStore],
  );
  const [logoCheck] = useAsyncResult(checkLogoMissing);
  return { ...groups, excessCount, isLogoMissing: logoCheck.status === "ready" && logoCheck.value };
}
