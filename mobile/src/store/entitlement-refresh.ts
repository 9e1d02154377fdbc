import type { Entitlement } from "@layerworth/core/entitlements/entitlement";
import type { StoredValue } from "@layerworth/core/storage/stored-value";

import type { Billing } from "@/services/billing";

/** When the store is unreachable, the app runs on its cached entitlement. */
export async function refreshEntitlement(
  billing: Billing,
  cache: StoredValue<Entitlement>,
): Promise<void> {
  const cachedAtStart = cache.getValue();
  try {
    const entitlement = await billing.getEntitlement();
    // A purchase that was cached meanwhile is newer than this answer.
    await cache.updateValue((cached) => (cached === cachedAtStart ? entitlement : cached));
  } catch {
    // The next foreground tries again.
  }
}
