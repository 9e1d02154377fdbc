import { pullChanges } from "./pull-changes";
import { pushChanges } from "./push-changes";
import type { SyncContext } from "./sync-context";

/** Records that are still pending after this many rounds go with the next sync. */
const MAX_ROUND_COUNT = 3;

/**
 * Pulls, then pushes. The server returns a record that changed between the two instead of
 * overwriting it, and a local edit that wins that conflict needs another round.
 */
export async function syncRecords(
  context: SyncContext,
): Promise<{ serverLogoHash: string | null }> {
  for (let round = 1; ; round += 1) {
    const { logoHash } = await pullChanges(context);
    const { supersededCount } = await pushChanges(context);
    if (supersededCount === 0 || round === MAX_ROUND_COUNT) return { serverLogoHash: logoHash };
  }
}
