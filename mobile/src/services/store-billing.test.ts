import { FREE_ENTITLEMENT } from "@layerworth/core/entitlements/entitlement";
import { NOW } from "@layerworth/core/test/builders";
import {
  buildAppStorePurchase,
  buildPlayPurchase,
  createAppStoreModule,
  createNativeError,
  createPlayModule,
  getTimeAfterDays,
} from "@test/store-module";

import type { StoreBillingModule } from "../../modules/store-billing/types";
import { createStoreBilling } from "./store-billing";
import { QUERY_TIMEOUT_MS } from "./store-errors";
import { PRODUCT_IDS } from "./store-products";

const createBilling = (nativeModule: StoreBillingModule) =>
  createStoreBilling(nativeModule, () => NOW);

afterEach(() => jest.useRealTimers());

describe("listProducts", () => {
  it("returns the store's prices in the order monthly, yearly, lifetime", async () => {
    expect(await createBilling(createPlayModule()).listProducts()).toEqual([
      { product: "monthly", displayPrice: "7,99 €", price: 7.99, currencyCode: "EUR" },
      { product: "yearly", displayPrice: "59,99 €", price: 59.99, currencyCode: "EUR" },
      { product: "lifetime", displayPrice: "149,00 €", price: 149, currencyCode: "EUR" },
    ]);
  });

  it("is unavailable when the store returns no product", async () => {
    const store = createAppStoreModule();
    store.fetchProducts.mockResolvedValue([]);

    await expect(createBilling(store).listProducts()).rejects.toMatchObject({
      code: "unavailable",
    });
  });

  it("is unavailable after the timeout", async () => {
    jest.useFakeTimers();
    const store = createPlayModule();
    store.fetchProducts.mockReturnValue(new Promise(() => undefined));

    const products = createBilling(store).listProducts();
    jest.advanceTimersByTime(QUERY_TIMEOUT_MS);

    await expect(products).rejects.toMatchObject({ code: "unavailable" });
  });
});

describe("getEntitlement", () => {
  it("reports an active purchase while offline", async () => {
    const store = createPlayModule([buildPlayPurchase()]);
    store.fetchProducts.mockRejectedValue(createNativeError("ERR_PLAY_12"));

    expect(await createBilling(store).getEntitlement()).toMatchObject({ pro: true });
  });

  it("reports the free plan for an empty list from a reachable store", async () => {
    expect(await createBilling(createPlayModule()).getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it("is unavailable for an empty list while offline", async () => {
    const store = createPlayModule();
    store.fetchProducts.mockRejectedValue(createNativeError("ERR_PLAY_12"));

    await expect(createBilling(store).getEntitlement()).rejects.toMatchObject({
      code: "unavailable",
    });
  });

  it("is unavailable when Google Play reports BILLING_UNAVAILABLE", async () => {
    const store = createPlayModule();
    store.listPurchases.mockRejectedValue(createNativeError("ERR_PLAY_3"));

    await expect(createBilling(store).getEntitlement()).rejects.toMatchObject({
      code: "unavailable",
    });
  });

  it("is unavailable for an expired subscription whose grace period is unknown", async () => {
    const purchase = buildAppStorePurchase({ expiryTime: getTimeAfterDays(-1), willRenew: null });

    await expect(
      createBilling(createAppStoreModule([purchase])).getEntitlement(),
    ).rejects.toMatchObject({ code: "unavailable" });
  });

  it("does not show the App Store's sign-in prompt", async () => {
    const store = createAppStoreModule();

    await createBilling(store).getEntitlement();

    expect(store.synchronizePurchases).not.toHaveBeenCalled();
  });

  it("acknowledges a purchase that completed while the app was closed", async () => {
    const store = createPlayModule([
      buildPlayPurchase({ isAcknowledged: false, purchaseToken: "t1" }),
    ]);

    await createBilling(store).getEntitlement();

    expect(store.acknowledgePurchase.mock.calls).toEqual([["t1"]]);
  });

  it("does not acknowledge a pending or an acknowledged purchase", async () => {
    const pending = buildPlayPurchase({
      productId: PRODUCT_IDS.lifetime,
      state: "pending",
      isAcknowledged: false,
    });
    const store = createPlayModule([pending, buildPlayPurchase()]);

    await createBilling(store).getEntitlement();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });
});

describe("purchase", () => {
  it.each(["monthly", "yearly", "lifetime"] as const)(
    "grants %s although the store's list does not hold it yet",
    async (product) => {
      expect(await createBilling(createAppStoreModule()).purchase(product)).toMatchObject({
        pro: true,
        product,
      });
    },
  );

  it("acknowledges the purchase on Google Play", async () => {
    const store = createPlayModule();

    await createBilling(store).purchase("yearly");

    expect(store.acknowledgePurchase.mock.calls).toEqual([[`token of ${PRODUCT_IDS.yearly}`]]);
  });

  it("grants the plan when the acknowledgement fails", async () => {
    const store = createPlayModule();
    store.acknowledgePurchase.mockRejectedValue(createNativeError("ERR_PLAY_12"));

    expect(await createBilling(store).purchase("yearly")).toMatchObject({ pro: true });
  });

  it.each(["purchased", "suspended"] as const)(
    "replaces a %s subscription on Google Play",
    async (state) => {
      const store = createPlayModule([buildPlayPurchase({ state, purchaseToken: "old" })]);

      const entitlement = await createBilling(store).purchase("yearly");

      expect(store.purchaseProduct).toHaveBeenCalledWith(PRODUCT_IDS.yearly, "old");
      expect(entitlement).toEqual({ pro: true, product: "yearly", renewalProduct: "yearly" });
    },
  );

  it("leaves the subscription running when lifetime is bought", async () => {
    const store = createPlayModule([buildPlayPurchase()]);

    const entitlement = await createBilling(store).purchase("lifetime");

    expect(store.purchaseProduct).toHaveBeenCalledWith(PRODUCT_IDS.lifetime, null);
    expect(entitlement).toEqual({ pro: true, product: "lifetime", renewalProduct: "monthly" });
  });

  it("shows no payment sheet when the existing purchases are unknown", async () => {
    const store = createPlayModule();
    store.listPurchases.mockRejectedValue(createNativeError("ERR_PLAY_6"));

    await expect(createBilling(store).purchase("yearly")).rejects.toMatchObject({
      code: "unavailable",
    });
    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });

  it("shows no payment sheet while another subscription is pending", async () => {
    const store = createPlayModule([buildPlayPurchase({ state: "pending" })]);

    await expect(createBilling(store).purchase("yearly")).rejects.toMatchObject({
      code: "pending",
    });
    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });

  it("is pending when Google Play awaits the payment", async () => {
    const store = createPlayModule();
    store.purchaseProduct.mockResolvedValue([
      buildPlayPurchase({ productId: PRODUCT_IDS.lifetime, state: "pending" }),
    ]);

    await expect(createBilling(store).purchase("lifetime")).rejects.toMatchObject({
      code: "pending",
    });
  });

  it("grants a product that the account already owns", async () => {
    const store = createPlayModule([buildPlayPurchase({ productId: PRODUCT_IDS.lifetime })]);
    store.listPurchases.mockResolvedValueOnce([]);
    store.purchaseProduct.mockRejectedValue(createNativeError("ERR_PLAY_7"));

    expect(await createBilling(store).purchase("lifetime")).toMatchObject({
      pro: true,
      product: "lifetime",
    });
  });

  it("is refused for an owned subscription that is on account hold", async () => {
    const store = createPlayModule([buildPlayPurchase({ state: "suspended" })]);
    store.purchaseProduct.mockRejectedValue(createNativeError("ERR_PLAY_7"));

    await expect(createBilling(store).purchase("monthly")).rejects.toMatchObject({
      code: "refused",
    });
  });

  it.each([
    ["ERR_STOREKIT_USER_CANCELLED", "cancelled"],
    ["ERR_STOREKIT_PENDING", "pending"],
    ["ERR_STOREKIT_NETWORK_ERROR", "unavailable"],
    ["ERR_STOREKIT_FAILED", "refused"],
    ["ERR_PLAY_-1", "unavailable"],
    ["ERR_PLAY_1", "cancelled"],
    ["ERR_PLAY_3", "refused"],
    ["ERR_PLAY_12", "unavailable"],
  ])("converts %s to %s", async (nativeCode, expectedCode) => {
    const store = createPlayModule();
    store.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

    await expect(createBilling(store).purchase("yearly")).rejects.toMatchObject({
      name: "BillingError",
      code: expectedCode,
    });
  });
});

describe("restore", () => {
  it("reads the purchases after the App Store has synchronized", async () => {
    const store = createAppStoreModule();
    store.synchronizePurchases.mockImplementation(async () => {
      store.listPurchases.mockResolvedValue([
        buildAppStorePurchase({ productId: PRODUCT_IDS.lifetime }),
      ]);
    });

    expect(await createBilling(store).restore()).toEqual({ pro: true, product: "lifetime" });
  });

  it("is cancelled when the owner dismisses the sign-in prompt", async () => {
    const store = createAppStoreModule();
    store.synchronizePurchases.mockRejectedValue(createNativeError("ERR_STOREKIT_USER_CANCELLED"));

    await expect(createBilling(store).restore()).rejects.toMatchObject({ code: "cancelled" });
  });

  it("reads the purchases on Google Play", async () => {
    const store = createPlayModule([buildPlayPurchase()]);

    expect(await createBilling(store).restore()).toMatchObject({ pro: true, product: "monthly" });
  });
});

it("removes its native listener on unsubscribe", () => {
  const store = createPlayModule();
  const listener = jest.fn();

  createBilling(store).subscribeToChanges(listener)();

  expect(store.addListener).toHaveBeenCalledWith("onPurchasesChanged", listener);
  expect(store.addListener.mock.results[0]!.value.remove).toHaveBeenCalledTimes(1);
});
