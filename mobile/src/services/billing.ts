import type { Entitlement, Product } from "@layerworth/core/entitlements/entitlement";

export interface StoreProduct {
  product: Product;
  /** The price as the store words it for this user. */
  displayPrice: string;
  /** The same price as a number, for comparing the plans. */
  price: number;
}

export type BillingErrorCode = "unavailable" | "refused" | "cancelled" | "pending";

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "BillingError";
  }
}

/** The app store's billing. Each asynchronous method rejects with a BillingError. */
export interface Billing {
  /** The store's page on which the owner changes or cancels a subscription. */
  manageSubscriptionUrl: string;
  listProducts(): Promise<StoreProduct[]>;
  getEntitlement(): Promise<Entitlement>;
  purchase(product: Product): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Reports renewals and approved pending purchases. Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
}
