import { z } from "zod";

export const PRODUCTS = ["monthly", "yearly", "lifetime"] as const;

export const entitlementSchema = z.object({
  pro: z.boolean(),
  /** Null when the owner has never had a plan. */
  product: z.enum(PRODUCTS).nullable(),
  /** Absent for a lifetime plan, and on Google Play, which gives no expiry date on the device. */
  expiresAt: z.iso.datetime().optional(),
});

export type Product = (typeof PRODUCTS)[number];
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { pro: false, product: null };

/** A cached entitlement holds offline until `expiresAt`. */
export function isProActive({ pro, expiresAt }: Entitlement, now: Date): boolean {
  return pro && (expiresAt === undefined || now.getTime() < Date.parse(expiresAt));
}
