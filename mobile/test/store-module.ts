import { NOW } from "@layerworth/core/test/builders";

import { PRODUCT_IDS } from "@/services/store-products";

import type { NativeProduct, NativePurchase } from "../modules/store-billing/types";

const MILLISECONDS_PER_DAY = 86_400_000;

const NATIVE_PRODUCTS: NativeProduct[] = [
  { productId: PRODUCT_IDS.lifetime, displayPrice: "149,00 €", price: 149, currencyCode: "EUR" },
  { productId: PRODUCT_IDS.monthly, displayPrice: "7,99 €", price: 7.99, currencyCode: "EUR" },
  { productId: PRODUCT_IDS.yearly, displayPrice: "59,99 €", price: 59.99, currencyCode: "EUR" },
];

export function getTimeAfterDays(dayCount: number) {
  return NOW.getTime() + dayCount * MILLISECONDS_PER_DAY;
}

/** By default a monthly subscription that renews in 10 days. */
export function buildAppStorePurchase(overrides: Partial<NativePurchase> = {}): NativePurchase {
  const productId = overrides.productId ?? PRODUCT_IDS.monthly;
  const isLifetime = productId === PRODUCT_IDS.lifetime;
  return {
    productId,
    state: "purchased",
    willRenew: isLifetime ? null : true,
    expiryTime: isLifetime ? null : getTimeAfterDays(10),
    gracePeriodEndTime: null,
    isInBillingRetry: false,
    renewalProductId: isLifetime ? null : productId,
    ...overrides,
  };
}

/** By default an acknowledged monthly subscription that renews. */
export function buildPlayPurchase(overrides: Partial<NativePurchase> = {}): NativePurchase {
  const productId = overrides.productId ?? PRODUCT_IDS.monthly;
  return {
    productId,
    state: "purchased",
    willRenew: productId !== PRODUCT_IDS.lifetime,
    purchaseToken: `token of ${productId}`,
    isAcknowledged: true,
    ...overrides,
  };
}

export function createNativeError(code: string) {
  return Object.assign(new Error("Native call rejected"), { code });
}

function createSharedMembers(purchases: NativePurchase[]) {
  return {
    manageSubscriptionUrl: "https://example.com/subscriptions",
    fetchProducts: jest.fn(async () => NATIVE_PRODUCTS),
    listPurchases: jest.fn(async () => purchases),
    addListener: jest.fn((_eventName: string, _listener: () => void) => ({ remove: jest.fn() })),
  };
}

export function createAppStoreModule(purchases: NativePurchase[] = []) {
  return {
    ...createSharedMembers(purchases),
    purchaseProduct: jest.fn(async (productId: string) => [buildAppStorePurchase({ productId })]),
    synchronizePurchases: jest.fn(async () => undefined),
  };
}

export function createPlayModule(purchases: NativePurchase[] = []) {
  return {
    ...createSharedMembers(purchases),
    purchaseProduct: jest.fn(async (productId: string) => [
      buildPlayPurchase({ productId, isAcknowledged: false }),
    ]),
    acknowledgePurchase: jest.fn(async (_purchaseToken: string) => undefined),
  };
}
