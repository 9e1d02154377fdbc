import {
  type Entitlement,
  FREE_ENTITLEMENT,
  type Product,
  type Subscription,
} from "@layerworth/core/entitlements/entitlement";

import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type StoreProduct,
} from "../mobile/src/services/billing";

const MILLISECONDS_PER_DAY = 86_400_000;
const DAYS_BY_SUBSCRIPTION = { monthly: 30, yearly: 365 };
const GRACE_PERIOD_DAYS = 16;

const SAMPLE_PRODUCTS: StoreProduct[] = [
  { product: "monthly", displayPrice: "$6.99", price: 6.99, currencyCode: "USD" },
  { product: "yearly", displayPrice: "$49.99", price: 49.99, currencyCode: "USD" },
  { product: "lifetime", displayPrice: "$129.00", price: 129, currencyCode: "USD" },
];

export const BILLING_SCENARIOS = [
  "free",
  "monthly",
  "yearly",
  "lifetime",
  "monthlyOnGooglePlay",
  "cancelledSubscription",
  "gracePeriod",
  "expired",
  "lifetimeWithSubscription",
  "lifetimeBoughtElsewhere",
  "cancelledPurchase",
  "pendingPurchase",
  "refusedPurchase",
  "unansweredPurchase",
  "storeUnavailable",
  "storeUnresponsive",
] as const;

export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

export interface FakeBilling extends Billing {
  /** Notifies the app, as a store does. After "pendingPurchase", a product approves the purchase. */
  setScenario(scenario: BillingScenario): void;
}

const PURCHASE_ERROR_CODES: Partial<Record<BillingScenario, BillingErrorCode>> = {
  cancelledPurchase: "cancelled",
  pendingPurchase: "pending",
  refusedPurchase: "refused",
};

function createEntitlement(scenario: BillingScenario, now: Date): Entitlement {
  const getTimestamp = (dayOffset: number): string =>
    new Date(now.getTime() + dayOffset * MILLISECONDS_PER_DAY).toISOString();
  const createSubscription = (product: Subscription): Entitlement => ({
    pro: true,
    product,
    expiresAt: getTimestamp(DAYS_BY_SUBSCRIPTION[product]),
    renewalProduct: product,
  });

  const entitlements: Partial<Record<BillingScenario, Entitlement>> = {
    monthly: createSubscription("monthly"),
    yearly: createSubscription("yearly"),
    lifetime: { pro: true, product: "lifetime" },
    monthlyOnGooglePlay: { pro: true, product: "monthly", renewalProduct: "monthly" },
    cancelledSubscription: { ...createSubscription("monthly"), renewalProduct: undefined },
    gracePeriod: {
      ...createSubscription("monthly"),
      expiresAt: getTimestamp(GRACE_PERIOD_DAYS),
      hasPaymentProblem: true,
    },
    expired: { pro: false, product: "monthly", expiresAt: getTimestamp(-1) },
    lifetimeWithSubscription: { pro: true, product: "lifetime", renewalProduct: "monthly" },
  };
  return entitlements[scenario] ?? FREE_ENTITLEMENT;
}

/** A store that keeps its state in memory. */
export function createFakeBilling(
  initialScenario: BillingScenario = "free",
  getCurrentTime: () => Date = () => new Date(),
): FakeBilling {
  let scenario = initialScenario;
  const listeners = new Set<() => void>();

  function waitForScenarioChange(): Promise<void> {
    return new Promise((resolve) => listeners.add(resolve));
  }

  async function connectToStore(): Promise<void> {
    if (scenario === "storeUnresponsive") await waitForScenarioChange();
    if (scenario === "storeUnavailable") {
      throw new BillingError("unavailable", `scenario ${scenario}`);
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    return createEntitlement(scenario, getCurrentTime());
  }

  async function purchase(product: Product): Promise<Entitlement> {
    if (scenario === "unansweredPurchase") await waitForScenarioChange();
    const { renewalProduct } = await getEntitlement();
    const errorCode = PURCHASE_ERROR_CODES[scenario];
    if (errorCode) throw new BillingError(errorCode, `scenario ${scenario}`);
    scenario = product === "lifetime" && renewalProduct ? "lifetimeWithSubscription" : product;
    return getEntitlement();
  }

  return {
    manageSubscriptionUrl: "https://example.com/subscriptions",
    getEntitlement,
    purchase,
    listProducts: async () => {
      await connectToStore();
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
