import { FREE_ENTITLEMENT } from "@layerworth/core/entitlements/entitlement";
import { NOW } from "@layerworth/core/test/builders";
import { buildAppStorePurchase, buildPlayPurchase, getTimeAfterDays } from "@test/store-module";

import { deriveEntitlement } from "./store-entitlement";
import { PRODUCT_IDS } from "./store-products";

it("grants nothing without a purchase", () => {
  expect(deriveEntitlement([], NOW)).toEqual(FREE_ENTITLEMENT);
});

it("grants nothing for an unknown product id", () => {
  expect(deriveEntitlement([buildPlayPurchase({ productId: "other" })], NOW)).toEqual(
    FREE_ENTITLEMENT,
  );
});

describe("App Store", () => {
  it("reports the expiry date and renewal of a subscription", () => {
    expect(deriveEntitlement([buildAppStorePurchase()], NOW)).toEqual({
      pro: true,
      product: "monthly",
      expiresAt: "2027-03-25T12:00:00.000Z",
      renewalProduct: "monthly",
    });
  });

  it("keeps a cancelled subscription until it expires", () => {
    const purchase = buildAppStorePurchase({ willRenew: false });

    expect(deriveEntitlement([purchase], NOW)).toMatchObject({
      pro: true,
      renewalProduct: undefined,
    });
  });

  it("reports a plan change that starts at the next renewal", () => {
    const purchase = buildAppStorePurchase({ renewalProductId: PRODUCT_IDS.yearly });

    expect(deriveEntitlement([purchase], NOW)).toMatchObject({
      product: "monthly",
      renewalProduct: "yearly",
    });
  });

  it("assumes a renewal when the renewal information is unavailable", () => {
    const purchase = buildAppStorePurchase({ willRenew: null, renewalProductId: null });

    expect(deriveEntitlement([purchase], NOW).renewalProduct).toBe("monthly");
  });

  it("reports when an expired subscription ended", () => {
    const purchase = buildAppStorePurchase({ expiryTime: getTimeAfterDays(-1), willRenew: false });

    expect(deriveEntitlement([purchase], NOW)).toEqual({
      pro: false,
      product: "monthly",
      expiresAt: "2027-03-14T12:00:00.000Z",
    });
  });

  it("extends access to the end of a grace period", () => {
    const purchase = buildAppStorePurchase({
      expiryTime: getTimeAfterDays(-1),
      gracePeriodEndTime: getTimeAfterDays(15),
      isInBillingRetry: true,
    });

    expect(deriveEntitlement([purchase], NOW)).toMatchObject({
      pro: true,
      expiresAt: "2027-03-30T12:00:00.000Z",
      hasPaymentProblem: true,
    });
  });

  it("ends access during a billing retry after the grace period", () => {
    const purchase = buildAppStorePurchase({
      expiryTime: getTimeAfterDays(-20),
      isInBillingRetry: true,
    });

    expect(deriveEntitlement([purchase], NOW)).toMatchObject({
      pro: false,
      hasPaymentProblem: true,
    });
  });

  it.each(["monthly", "lifetime"] as const)("ends a refunded %s plan at once", (product) => {
    const purchase = buildAppStorePurchase({
      productId: PRODUCT_IDS[product],
      state: "revoked",
      willRenew: false,
    });

    expect(deriveEntitlement([purchase], NOW)).toEqual({ pro: false, product });
  });

  it("prefers an active subscription to a refunded one with a later expiry", () => {
    const refunded = buildAppStorePurchase({
      productId: PRODUCT_IDS.yearly,
      state: "revoked",
      expiryTime: getTimeAfterDays(300),
    });

    expect(deriveEntitlement([refunded, buildAppStorePurchase()], NOW)).toMatchObject({
      pro: true,
      product: "monthly",
    });
  });

  it("reports the subscription that ended last", () => {
    const purchases = [
      buildAppStorePurchase({ expiryTime: getTimeAfterDays(-400) }),
      buildAppStorePurchase({ productId: PRODUCT_IDS.yearly, expiryTime: getTimeAfterDays(-35) }),
    ];

    expect(deriveEntitlement(purchases, NOW).product).toBe("yearly");
  });
});

describe("Google Play", () => {
  it("reports a subscription without expiresAt", () => {
    expect(deriveEntitlement([buildPlayPurchase()], NOW)).toEqual({
      pro: true,
      product: "monthly",
      renewalProduct: "monthly",
    });
  });

  it.each(["monthly", "lifetime"] as const)(
    "grants nothing for a pending %s purchase",
    (product) => {
      const purchase = buildPlayPurchase({ productId: PRODUCT_IDS[product], state: "pending" });

      expect(deriveEntitlement([purchase], NOW)).toEqual(FREE_ENTITLEMENT);
    },
  );

  it("reports a subscription on account hold as a payment problem without access", () => {
    const purchase = buildPlayPurchase({ state: "suspended" });

    expect(deriveEntitlement([purchase], NOW)).toMatchObject({
      pro: false,
      hasPaymentProblem: true,
    });
  });

  it("reports a subscription that still renews beside a lifetime plan", () => {
    const purchases = [buildPlayPurchase(), buildPlayPurchase({ productId: PRODUCT_IDS.lifetime })];

    expect(deriveEntitlement(purchases, NOW)).toEqual({
      pro: true,
      product: "lifetime",
      renewalProduct: "monthly",
    });
  });
});
