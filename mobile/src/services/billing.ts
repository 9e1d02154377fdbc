import type { Entitlement, Product } from "@layerworth/core/entitlements/entitlement";

export interface StoreProduct {
  product: Product;
  /** The price as the store words it for this user. */
  displayPrice: string;
  /** The same price as a number, for comparing the plans. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export type BillingErrorCode = "unavailable" | "refused" | "cancelled" | "pending";

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "BillingError";
  }
}

/** The app store's billing. Each asynchronous method rejects with a BillingError. */
export interface Billing {
  /** The store's page on which the owner changes or cancels a subscription. */
  manageSubscriptionUrl: string;
  /** Resolves with at least one product, in the order of `PRODUCTS`. */
  listProducts(): Promise<StoreProduct[]>;
  getEntitlement(): Promise<Entitlement>;
  /** A subscription replaces the current one. A lifetime plan leaves it running. */
  purchase(product: Product): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Reports renewals and approved pending purchases. Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
}
