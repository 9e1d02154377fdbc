import {
  type Entitlement,
  entitlementSchema,
  FREE_ENTITLEMENT,
} from "@layerworth/core/entitlements/entitlement";
import { openStoredValue } from "@layerworth/core/storage/stored-value";
import { createTestServices } from "@test/test-services";

import { refreshEntitlement } from "./entitlement-refresh";

const LIFETIME: Entitlement = { pro: true, product: "lifetime" };

it("does not overwrite a purchase that was cached while the store was answering", async () => {
  const services = createTestServices({ billingScenario: "storeUnresponsive" });
  const options = { key: "entitlement", schema: entitlementSchema, defaultValue: FREE_ENTITLEMENT };
  const cache = await openStoredValue(services.storage, options);
  const refresh = refreshEntitlement(services, cache);

  await cache.setValue(LIFETIME);
  services.billing.setScenario("free");
  await refresh;

  expect(cache.getValue()).toEqual(LIFETIME);
});
