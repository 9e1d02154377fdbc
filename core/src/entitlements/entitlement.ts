import { z } from "zod";

export const SUBSCRIPTIONS = ["monthly", "yearly"] as const;
export const PRODUCTS = [...SUBSCRIPTIONS, "lifetime"] as const;

export const entitlementSchema = z.object({
  pro: z.boolean(),
  /** Null when the owner has never had a plan. */
  product: z.enum(PRODUCTS).nullable(),
  /** Absent for a lifetime plan, and on Google Play, which gives no expiry date on the device. */
  expiresAt: z.iso.datetime().optional(),
  /** The subscription that the store charges next. It can exist beside a lifetime plan. */
  renewalProduct: z.enum(SUBSCRIPTIONS).optional(),
  /** The store is retrying a failed renewal payment. */
  hasPaymentProblem: z.boolean().optional(),
});

export type Subscription = (typeof SUBSCRIPTIONS)[number];
export type Product = (typeof PRODUCTS)[number];
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { pro: false, product: null };

/** A cached entitlement holds offline until `expiresAt`. */
export function isProActive({ pro, expiresAt }: Entitlement, now: Date): boolean {
  return pro && (expiresAt === undefined || now.getTime() < Date.parse(expiresAt));
}

/**
 * Returns the entitlement to cache after the store has reported one. A report without a product
 * also comes from a phone that is signed out of the store, so it does not end a paid period whose
 * `expiresAt` is known.
 */
export function mergeEntitlement(
  cached: Entitlement,
  reported: Entitlement,
  now: Date,
): Entitlement {
  if (reported.product !== null) return reported;
  if (cached.expiresAt !== undefined && isProActive(cached, now)) return cached;
  // Google Play omits ended purchases, so the cache is the only record that a plan has lapsed.
  return { pro: false, product: cached.product, expiresAt: cached.expiresAt };
}
