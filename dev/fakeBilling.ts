import {
  type Entitlement,
  FREE_ENTITLEMENT,
  type Product,
} from "@layerworth/core/entitlements/entitlement";

import { type Billing, BillingError, type StoreProduct } from "@/services/billing";

const MILLISECONDS_PER_DAY = 86_400_000;
const DAYS_BY_PRODUCT = { monthly: 30, yearly: 365 };

const SAMPLE_PRODUCTS: StoreProduct[] = [
  { product: "monthly", displayPrice: "$6.99", price: 6.99 },
  { product: "yearly", displayPrice: "$49.99", price: 49.99 },
  { product: "lifetime", displayPrice: "$129.00", price: 129 },
];

export const BILLING_SCENARIOS = [
  "free",
  "monthly",
  "yearly",
  "lifetime",
  "expired",
  "lifetimeBoughtElsewhere",
  "cancelledPurchase",
  "pendingPurchase",
  "refusedPurchase",
  "storeUnavailable",
] as const;

export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

export interface FakeBilling extends Billing {
  setScenario(scenario: BillingScenario): void;
}

const PURCHASE_ERRORS: Partial<Record<BillingScenario, BillingError>> = {
  cancelledPurchase: new BillingError("cancelled", "scenario cancelledPurchase"),
  pendingPurchase: new BillingError("pending", "scenario pendingPurchase"),
  refusedPurchase: new BillingError("refused", "scenario refusedPurchase"),
};

/** A store that keeps its state in memory. A successful purchase switches to that scenario. */
export function createFakeBilling(
  initialScenario: BillingScenario = "free",
  getCurrentTime: () => Date = () => new Date(),
): FakeBilling {
  let scenario = initialScenario;
  const listeners = new Set<() => void>();

  function getTimestamp(dayOffset: number): string {
    return new Date(getCurrentTime().getTime() + dayOffset * MILLISECONDS_PER_DAY).toISOString();
  }

  function assertAvailable(): void {
    if (scenario === "storeUnavailable") {
      throw new BillingError("unavailable", "scenario storeUnavailable");
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertAvailable();
    if (scenario === "lifetime") return { pro: true, product: scenario };
    if (scenario === "monthly" || scenario === "yearly") {
      return { pro: true, product: scenario, expiresAt: getTimestamp(DAYS_BY_PRODUCT[scenario]) };
    }
    if (scenario === "expired")
      return { pro: false, product: "monthly", expiresAt: getTimestamp(-1) };
    return FREE_ENTITLEMENT;
  }

  async function purchase(product: Product): Promise<Entitlement> {
    assertAvailable();
    const error = PURCHASE_ERRORS[scenario];
    if (error) throw error;
    scenario = product;
    return getEntitlement();
  }

  return {
    manageSubscriptionUrl: "https://example.com/subscriptions",
    getEntitlement,
    purchase,
    listProducts: async () => {
      assertAvailable();
      return SAMPLE_PRODUCTS;
    },
    restore: async () => {
      if (scenario === "lifetimeBoughtElsewhere") scenario = "lifetime";
      return getEntitlement();
    },
    subscribeToChanges: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setScenario: (nextScenario) => {
      scenario = nextScenario;
      for (const listener of listeners) listener();
    },
  };
}
