import {
  type Entitlement,
  FREE_ENTITLEMENT,
  type Subscription,
  SUBSCRIPTIONS,
} from "@layerworth/core/entitlements/entitlement";

import type { NativePurchase } from "../../modules/store-billing/types";
import { findProduct, isSubscriptionId, PRODUCT_IDS } from "./store-products";

/** Access continues through a billing grace period. Returns Infinity where the store gives no date. */
function getAccessEndTime({ expiryTime, gracePeriodEndTime }: NativePurchase): number {
  return Math.max(expiryTime ?? Infinity, gracePeriodEndTime ?? 0);
}

function grantsAccess(purchase: NativePurchase, now: Date): boolean {
  return purchase.state === "purchased" && now.getTime() < getAccessEndTime(purchase);
}

/** Returns the subscription that grants access, or else the one that ended last. */
function findLatestSubscription(
  purchases: NativePurchase[],
  now: Date,
): NativePurchase | undefined {
  const subscriptions = purchases
    .filter(({ productId, state }) => isSubscriptionId(productId) && state !== "pending")
    .sort((first, second) => (second.expiryTime ?? 0) - (first.expiryTime ?? 0));
  return subscriptions.find((purchase) => grantsAccess(purchase, now)) ?? subscriptions[0];
}

function getRenewalProduct(subscription: NativePurchase, now: Date): Subscription | undefined {
  // Without renewal information, it is safer to announce a charge than to deny one.
  const willRenew = subscription.willRenew ?? grantsAccess(subscription, now);
  if (!willRenew) return undefined;
  const productId = subscription.renewalProductId ?? subscription.productId;
  return SUBSCRIPTIONS.find((product) => PRODUCT_IDS[product] === productId);
}

export function deriveEntitlement(purchases: NativePurchase[], now: Date): Entitlement {
  const lifetime = purchases.find(({ productId }) => productId === PRODUCT_IDS.lifetime);
  const subscription = findLatestSubscription(purchases, now);
  const renewalProduct = subscription && getRenewalProduct(subscription, now);

  if (lifetime?.state === "purchased") return { pro: true, product: "lifetime", renewalProduct };
  if (!subscription) {
    return lifetime?.state === "revoked" ? { pro: false, product: "lifetime" } : FREE_ENTITLEMENT;
  }

  const endTime = getAccessEndTime(subscription);
  const hasEndDate = Number.isFinite(endTime) && subscription.state !== "revoked";
  return {
    pro: grantsAccess(subscription, now),
    product: findProduct(subscription.productId) ?? null,
    expiresAt: hasEndDate ? new Date(endTime).toISOString() : undefined,
    renewalProduct,
    hasPaymentProblem:
      subscription.isInBillingRetry || subscription.state === "suspended" || undefined,
  };
}

/** True when a subscription looks expired, but its renewal information, and so its grace period, is unknown. */
export function isExpiryUnconfirmed(purchases: NativePurchase[], now: Date): boolean {
  const subscription = findLatestSubscription(purchases, now);
  return (
    subscription?.state === "purchased" &&
    !grantsAccess(subscription, now) &&
    typeof subscription.willRenew !== "boolean"
  );
}
