import { type Entitlement, mergeEntitlement } from "@layerworth/core/entitlements/entitlement";
import type { StoredValue } from "@layerworth/core/storage/stored-value";

import type { Services } from "@/services/services";

/** When the store is unreachable, the app runs on its cached entitlement. */
export async function refreshEntitlement(
  { billing, getCurrentTime }: Pick<Services, "billing" | "getCurrentTime">,
  cache: StoredValue<Entitlement>,
): Promise<void> {
  const cachedAtStart = cache.getValue();
  try {
    const reported = await billing.getEntitlement();
    // A purchase that was cached meanwhile is newer than this report.
    await cache.updateValue((cached) =>
      cached === cachedAtStart ? mergeEntitlement(cached, reported, getCurrentTime()) : cached,
    );
  } catch {
    // The next foreground tries again.
  }
}
