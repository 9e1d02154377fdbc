import {
  type Entitlement,
  type Product,
  PRODUCTS,
} from "@layerworth/core/entitlements/entitlement";

import type { NativePurchase, StoreBillingModule } from "../../modules/store-billing/types";
import { type Billing, BillingError, type StoreProduct } from "./billing";
import { deriveEntitlement, isExpiryUnconfirmed } from "./store-entitlement";
import { awaitQuery, convertSheetError, isAlreadyOwnedError } from "./store-errors";
import { isSubscriptionId, PRODUCT_IDS } from "./store-products";

/** An owner holds at most one subscription and one lifetime purchase. */
function isSameProductType(firstId: string, secondId: string): boolean {
  return isSubscriptionId(firstId) === isSubscriptionId(secondId);
}

export function createStoreBilling(
  nativeModule: StoreBillingModule,
  getCurrentTime: () => Date = () => new Date(),
): Billing {
  const productIds = Object.values(PRODUCT_IDS);

  /** Google Play refunds a purchase that is not acknowledged within three days. */
  function acknowledgePurchases(purchases: NativePurchase[]): void {
    for (const { state, purchaseToken, isAcknowledged } of purchases) {
      if (state !== "purchased" || isAcknowledged || purchaseToken === undefined) continue;
      // A failure must not withhold a paid plan. The next listing tries again.
      nativeModule.acknowledgePurchase?.(purchaseToken).catch(() => undefined);
    }
  }

  async function listPurchases(): Promise<NativePurchase[]> {
    const purchases = await awaitQuery(nativeModule.listPurchases(productIds));
    acknowledgePurchases(purchases);
    return purchases;
  }

  async function listProducts(): Promise<StoreProduct[]> {
    const nativeProducts = await awaitQuery(nativeModule.fetchProducts(productIds));
    const products = PRODUCTS.flatMap((product) =>
      nativeProducts
        .filter(({ productId }) => productId === PRODUCT_IDS[product])
        .map(({ displayPrice, price, currencyCode }) => ({
          product,
          displayPrice,
          price,
          currencyCode,
        })),
    );
    if (products.length > 0) return products;
    throw new BillingError(
      "unavailable",
      `The store sells none of productIds ${productIds.join(", ")}`,
    );
  }

  async function getEntitlement(): Promise<Entitlement> {
    const purchases = await listPurchases();
    const entitlement = deriveEntitlement(purchases, getCurrentTime());
    if (entitlement.pro) return entitlement;
    if (isExpiryUnconfirmed(purchases, getCurrentTime())) {
      throw new BillingError(
        "unavailable",
        `No renewal information for product ${entitlement.product}`,
      );
    }
    // Both stores list purchases from a cache on the device, which can be empty while offline.
    // An empty list therefore counts only when the store also answers a product query.
    if (purchases.length === 0) await listProducts();
    return entitlement;
  }

  async function showPaymentSheet(
    productId: string,
    replacedToken: string | null,
  ): Promise<NativePurchase[]> {
    try {
      const updates = await nativeModule.purchaseProduct(productId, replacedToken);
      acknowledgePurchases(updates);
      return updates;
    } catch (error) {
      if (!isAlreadyOwnedError(error)) throw convertSheetError(error);
      // It was bought on another phone, and the rejection has refreshed Google Play's cache.
      const owned = (await listPurchases()).filter(
        (purchase) => purchase.productId === productId && purchase.state !== "suspended",
      );
      if (owned.length === 0) throw convertSheetError(error);
      return owned;
    }
  }

  async function purchase(product: Product): Promise<Entitlement> {
    const productId = PRODUCT_IDS[product];
    const previous = await listPurchases();
    const sameType = previous.filter((other) => isSameProductType(other.productId, productId));
    if (sameType.some(({ state }) => state === "pending")) {
      throw new BillingError("pending", `An earlier purchase blocks productId ${productId}`);
    }

    // Without the old token, Google Play would run both subscriptions and charge for each.
    const replaced = sameType.find((other) => other.productId !== productId);
    const updates = await showPaymentSheet(productId, replaced?.purchaseToken ?? null);
    if (!updates.some(({ state }) => state === "purchased")) {
      throw new BillingError("pending", `The payment for productId ${productId} is not complete`);
    }

    // The store's own list can lag behind the payment sheet, so the updates are applied here.
    const unchanged = previous.filter(
      (other) => !updates.some((update) => isSameProductType(update.productId, other.productId)),
    );
    return deriveEntitlement([...unchanged, ...updates], getCurrentTime());
  }

  async function restore(): Promise<Entitlement> {
    try {
      await nativeModule.synchronizePurchases?.();
    } catch (error) {
      throw convertSheetError(error);
    }
    return getEntitlement();
  }

  return {
    manageSubscriptionUrl: nativeModule.manageSubscriptionUrl,
    listProducts,
    getEntitlement,
    purchase,
    restore,
    subscribeToChanges: (listener) => {
      const subscription = nativeModule.addListener("onPurchasesChanged", listener);
      return () => subscription.remove();
    },
  };
}
