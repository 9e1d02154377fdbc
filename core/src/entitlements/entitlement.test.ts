import { NOW } from "../../test/builders";
import { type Entitlement, FREE_ENTITLEMENT, isProActive, mergeEntitlement } from "./entitlement";

const EXPIRES_AT = "2027-04-14T12:00:00.000Z";
const MONTHLY: Entitlement = { pro: true, product: "monthly", expiresAt: EXPIRES_AT };
const LIFETIME: Entitlement = { pro: true, product: "lifetime" };

describe("isProActive", () => {
  it("is false by default", () => {
    expect(isProActive(FREE_ENTITLEMENT, NOW)).toBe(false);
  });

  it("holds until the millisecond before expiresAt", () => {
    expect(isProActive(MONTHLY, new Date(Date.parse(EXPIRES_AT) - 1))).toBe(true);
    expect(isProActive(MONTHLY, new Date(EXPIRES_AT))).toBe(false);
  });

  it("holds indefinitely without expiresAt", () => {
    expect(isProActive(LIFETIME, new Date("2099-01-01"))).toBe(true);
  });

  it("is false for a refunded plan whose expiresAt is in the future", () => {
    expect(isProActive({ ...MONTHLY, pro: false }, NOW)).toBe(false);
  });
});

describe("mergeEntitlement", () => {
  it("takes a reported purchase", () => {
    expect(mergeEntitlement(MONTHLY, LIFETIME, NOW)).toEqual(LIFETIME);
  });

  it("takes a reported refund before the cached expiresAt", () => {
    const refund: Entitlement = { pro: false, product: "monthly" };

    expect(mergeEntitlement(MONTHLY, refund, NOW)).toEqual(refund);
  });

  it("keeps a paid period when the store reports no product", () => {
    expect(mergeEntitlement(MONTHLY, FREE_ENTITLEMENT, NOW)).toEqual(MONTHLY);
  });

  it("keeps the product and date of an expired plan that the store no longer reports", () => {
    const merged = mergeEntitlement(MONTHLY, FREE_ENTITLEMENT, new Date(EXPIRES_AT));

    expect(merged).toEqual({ pro: false, product: "monthly", expiresAt: EXPIRES_AT });
  });

  it("ends a plan without expiresAt when the store reports no product", () => {
    const cached: Entitlement = { pro: true, product: "yearly", renewalProduct: "yearly" };

    expect(mergeEntitlement(cached, FREE_ENTITLEMENT, NOW)).toEqual({
      pro: false,
      product: "yearly",
    });
  });

  it("stays free for an owner who never had a plan", () => {
    expect(mergeEntitlement(FREE_ENTITLEMENT, FREE_ENTITLEMENT, NOW)).toEqual(FREE_ENTITLEMENT);
  });
});
