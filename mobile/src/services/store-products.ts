import { type Product, PRODUCTS } from "@layerworth/core/entitlements/entitlement";

/** The same ids are registered in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<Product, string> = {
  monthly: "app.layerworth.pro.monthly",
  yearly: "app.layerworth.pro.yearly",
  lifetime: "app.layerworth.pro.lifetime",
};

export function findProduct(productId: string): Product | undefined {
  return PRODUCTS.find((product) => PRODUCT_IDS[product] === productId);
}

export function isSubscriptionId(productId: string): boolean {
  return productId === PRODUCT_IDS.monthly || productId === PRODUCT_IDS.yearly;
}
