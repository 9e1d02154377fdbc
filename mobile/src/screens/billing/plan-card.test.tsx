import { Formatter } from "@layerworth/core/formatting/formatter";
import { buildMaterial, buildOrder } from "@layerworth/core/test/builders";
import {
  readCachedEntitlement,
  setBillingScenario,
  writeCachedEntitlement,
} from "@test/billing-helpers";
import { openTab, press, returnToForeground } from "@test/interactions";
import { renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { BillingError } from "@/services/billing";

const EXPIRES_AT = "2027-04-14T12:00:00.000Z";
const CACHED_MONTHLY = { pro: true, product: "monthly", expiresAt: EXPIRES_AT } as const;

// The day depends on the machine's time zone.
const formatDay = (day: string) => new Formatter("en-US").formatDate(`${day}T12:00:00.000Z`);
const queryPlanHeading = (name: string) => screen.queryByRole("heading", { name });

describe("plan", () => {
  it.each([
    ["free", "Free plan", "No time limit"],
    ["monthly", "Pro · Monthly", `Renews on ${formatDay("2027-04-14")}`],
    ["monthlyOnGooglePlay", "Pro · Monthly", "Renews automatically"],
    ["cancelledSubscription", "Pro · Monthly", `Ends on ${formatDay("2027-04-14")}`],
    ["gracePeriod", "Pro · Monthly", /^The store could not collect your last payment/],
    ["lifetime", "Pro · Lifetime", "Never expires"],
    ["expired", "Free plan", `Pro ended on ${formatDay("2027-03-14")}`],
  ] as const)(
    "describes the scenario %s",
    async (billingScenario, expectedHeading, expectedText) => {
      await renderApp({ billingScenario });

      await openTab("Account");

      expect(queryPlanHeading(expectedHeading)).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("shows how much of the free limits is used", async () => {
    const orders = [buildOrder(), buildOrder({ status: "done" })];
    await renderApp({ records: { materials: [buildMaterial(), buildMaterial()], orders } });

    await openTab("Account");

    expect(screen.getByLabelText("Materials: 2 of 3")).toBeOnTheScreen();
    expect(screen.getByLabelText("Active orders: 1 of 3")).toBeOnTheScreen();
  });

  it("opens the store's subscription page", async () => {
    await renderApp({ billingScenario: "yearly" });
    await openTab("Account");

    await press("Manage subscription");

    expect(Linking.openURL).toHaveBeenLastCalledWith("https://example.com/subscriptions");
  });

  it("offers nothing to buy or manage on Lifetime", async () => {
    await renderApp({ billingScenario: "lifetime" });

    await openTab("Account");

    expect(
      screen.queryByRole("button", { name: /Upgrade|Change plan|Manage subscription/ }),
    ).toBeNull();
  });
});

describe("restore", () => {
  it("acceptance 11: activates a lifetime plan bought on another device", async () => {
    const app = await renderApp({ billingScenario: "lifetimeBoughtElsewhere" });
    await openTab("Account");
    expect(queryPlanHeading("Free plan")).toBeOnTheScreen();

    await press("Restore purchases");

    expect(queryPlanHeading("Pro · Lifetime")).toBeOnTheScreen();
    expect(await readCachedEntitlement(app.services)).toEqual({ pro: true, product: "lifetime" });
  });

  it("leaves the cache unchanged when the store is unreachable", async () => {
    const app = await renderApp({
      billingScenario: "storeUnavailable",
      prepare: (services) => writeCachedEntitlement(services, CACHED_MONTHLY),
    });
    await openTab("Account");

    await press("Restore purchases");

    expect(screen.getByText(/^Could not reach the store/)).toBeOnTheScreen();
    expect(await readCachedEntitlement(app.services)).toEqual(CACHED_MONTHLY);
  });

  it("explains a refusal without mentioning a payment", async () => {
    const app = await renderApp();
    jest
      .spyOn(app.services.billing, "restore")
      .mockRejectedValue(new BillingError("refused", "test"));
    await openTab("Account");

    await press("Restore purchases");

    expect(screen.getByText(/^Could not restore/)).toBeOnTheScreen();
  });
});

describe("cached entitlement", () => {
  it("never grants Pro by default when the store is unreachable", async () => {
    await renderApp({ billingScenario: "storeUnavailable" });

    await openTab("Account");

    expect(queryPlanHeading("Free plan")).toBeOnTheScreen();
  });

  it("holds offline across a restart until expiresAt", async () => {
    const app = await renderApp({ billingScenario: "monthly" });
    await setBillingScenario(app.services, "storeUnavailable");

    app.services.clock.now = new Date(Date.parse(EXPIRES_AT) - 1);
    await app.restart();
    await openTab("Account");

    expect(queryPlanHeading("Pro · Monthly")).toBeOnTheScreen();
  });

  it("lapses offline on the first foreground after expiresAt", async () => {
    const app = await renderApp({ billingScenario: "monthly" });
    await openTab("Account");
    await setBillingScenario(app.services, "storeUnavailable");

    app.services.clock.now = new Date(EXPIRES_AT);
    await returnToForeground();

    expect(queryPlanHeading("Free plan")).toBeOnTheScreen();
  });

  it("lapses on foreground when Google Play no longer lists the subscription", async () => {
    const app = await renderApp({ billingScenario: "monthlyOnGooglePlay" });
    await openTab("Account");
    jest
      .spyOn(app.services.billing, "getEntitlement")
      .mockResolvedValue({ pro: false, product: null });

    await returnToForeground();

    expect(screen.getByText("Pro has ended")).toBeOnTheScreen();
  });
});
