import {
  buyPro,
  openPaywallFromAccount,
  queryPaywall,
  readCachedEntitlement,
  setBillingScenario,
} from "@test/billing-helpers";
import { press } from "@test/interactions";
import { renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

const FREE = { pro: false, product: null };

describe("offer", () => {
  it("shows the store's three prices with Yearly selected", async () => {
    await renderApp();

    await openPaywallFromAccount();

    expect(screen.getByRole("radio", { name: "Monthly" })).toHaveTextContent(/\$6\.99/);
    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
      /^Yearly.*Save 40%.*\$49\.99/,
    );
    expect(screen.getByRole("radio", { name: "Lifetime" })).toHaveTextContent(/\$129\.00/);
  });

  it("compares Free with Pro", async () => {
    await renderApp();

    await openPaywallFromAccount();

    expect(screen.getByLabelText("Materials. Free: 3. Pro: unlimited.")).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Purge costs. Free: not included. Pro: included."),
    ).toBeOnTheScreen();
  });

  it.each([
    ["Monthly", "$6.99 a month. Renews until you cancel."],
    ["Yearly", "$49.99 a year. Renews until you cancel."],
    ["Lifetime", "One payment of $129.00. No subscription."],
  ])("states the terms of %s beside the button", async (planName, expectedTerms) => {
    await renderApp();
    await openPaywallFromAccount();

    await press(planName, "radio");

    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
  });

  it("selects the first plan when the store does not sell Yearly", async () => {
    const monthly = {
      product: "monthly",
      displayPrice: "¥900",
      price: 900,
      currencyCode: "JPY",
    } as const;
    await renderApp({
      prepare: ({ billing }) => jest.spyOn(billing, "listProducts").mockResolvedValue([monthly]),
    });

    await openPaywallFromAccount();

    expect(screen.getByRole("button", { name: "Continue with Monthly" })).toBeEnabled();
  });

  it.each([
    ["Terms of use", "https://api.example.com/terms"],
    ["Privacy policy", "https://api.example.com/privacy"],
  ])("links to the server's %s", async (label, expectedUrl) => {
    await renderApp();
    await openPaywallFromAccount();

    await press(label);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it("shows no purchase button while the prices load", async () => {
    await renderApp({ billingScenario: "storeUnresponsive" });

    await openPaywallFromAccount();

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Continue/ })).toBeNull();
  });

  it("loads the prices on a retry after the store was unreachable", async () => {
    const app = await renderApp({ billingScenario: "storeUnavailable" });
    await openPaywallFromAccount();
    expect(screen.getByText(/^Could not load the prices/)).toBeOnTheScreen();

    await setBillingScenario(app.services, "free");
    await press("Try again");

    expect(screen.getByRole("button", { name: "Continue with Yearly" })).toBeEnabled();
  });
});

describe("purchase", () => {
  it.each([
    ["Monthly", "monthly"],
    ["Yearly", "yearly"],
    ["Lifetime", "lifetime"],
  ])("caches %s and closes with a confirmation", async (planName, product) => {
    const app = await renderApp();
    await openPaywallFromAccount();

    await press(planName, "radio");
    await buyPro();

    expect(await screen.findByText("Pro is active. Thank you!")).toBeOnTheScreen();
    expect(await readCachedEntitlement(app.services)).toMatchObject({ pro: true, product });
  });

  it("blocks other actions while the store's sheet is open", async () => {
    await renderApp({ billingScenario: "unansweredPurchase" });
    await openPaywallFromAccount();

    await press("Continue with Yearly");
    await press("Monthly", "radio");

    expect(screen.getByRole("button", { name: "Waiting for the store" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled();
    expect(screen.getByRole("radio", { name: "Yearly" })).toBeChecked();
  });

  it("completes a purchase after the paywall was closed, and stays on the current screen", async () => {
    const app = await renderApp({ billingScenario: "unansweredPurchase" });
    await openPaywallFromAccount();
    await press("Continue with Yearly");
    await press("Close");

    await setBillingScenario(app.services, "free");

    expect(await screen.findByRole("heading", { name: "Pro · Yearly" })).toBeOnTheScreen();
  });

  it.each([
    ["cancelledPurchase", /^Purchase cancelled/],
    ["pendingPurchase", /^Your payment is pending/],
    ["refusedPurchase", /^The store declined the purchase/],
    ["storeUnavailable", /^Could not reach the store/],
  ] as const)("explains %s and leaves the cache unchanged", async (scenario, expectedMessage) => {
    const app = await renderApp();
    await openPaywallFromAccount();
    await setBillingScenario(app.services, scenario);

    await press("Continue with Yearly");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(queryPaywall()).toBeOnTheScreen();
    expect(await readCachedEntitlement(app.services)).toEqual(FREE);
  });

  it("offers Done in place of a second purchase while the first is pending", async () => {
    await renderApp({ billingScenario: "pendingPurchase" });
    await openPaywallFromAccount();
    await press("Continue with Yearly");
    expect(screen.queryByRole("button", { name: /^Continue/ })).toBeNull();

    await press("Done");

    expect(screen.getByRole("heading", { name: "Free plan" })).toBeOnTheScreen();
  });

  it("closes by itself when a pending purchase is approved", async () => {
    const app = await renderApp({ billingScenario: "pendingPurchase" });
    await press("Add a colour");
    await press("Continue with Yearly");

    await setBillingScenario(app.services, "yearly");

    expect(await screen.findByLabelText("Weight 2")).toBeOnTheScreen();
  });

  it("says how to recover a purchase that could not be cached", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    const app = await renderApp();
    await openPaywallFromAccount();
    app.services.storage.isFull = true;

    await press("Continue with Yearly");

    expect(
      await screen.findByText(/Free up some storage, then tap Restore purchases/),
    ).toBeOnTheScreen();
  });
});

describe("restore", () => {
  it("continues the interrupted action", async () => {
    await renderApp({ billingScenario: "lifetimeBoughtElsewhere" });
    await press("Add a colour");

    await press("Restore purchases");

    expect(await screen.findByLabelText("Weight 2")).toBeOnTheScreen();
  });

  it("stays open when there is nothing to restore", async () => {
    await renderApp();
    await openPaywallFromAccount();

    await press("Restore purchases");

    expect(screen.getByText(/^No active purchase was found/)).toBeOnTheScreen();
    expect(queryPaywall()).toBeOnTheScreen();
  });
});

describe("with a subscription", () => {
  it("does not sell the current plan again", async () => {
    await renderApp({ billingScenario: "monthly" });
    await openPaywallFromAccount("Change plan");

    await press("Current", "radio");

    expect(screen.getByRole("button", { name: "This is your plan" })).toBeDisabled();
  });

  it("changes from Monthly to Yearly", async () => {
    await renderApp({ billingScenario: "monthly" });
    await openPaywallFromAccount("Change plan");

    await buyPro();

    expect(screen.getByRole("heading", { name: "Pro · Yearly" })).toBeOnTheScreen();
  });

  it("keeps the cached plan when the change is refused", async () => {
    const app = await renderApp({ billingScenario: "monthly" });
    const expected = await readCachedEntitlement(app.services);
    await openPaywallFromAccount("Change plan");
    await setBillingScenario(app.services, "refusedPurchase");

    await press("Continue with Yearly");

    expect(screen.getByText(/^The store declined the purchase/)).toBeOnTheScreen();
    expect(await readCachedEntitlement(app.services)).toEqual(expected);
  });

  it("warns before and after Lifetime that the subscription still renews", async () => {
    await renderApp({ billingScenario: "monthly" });
    await openPaywallFromAccount("Change plan");

    await press("Lifetime", "radio");
    expect(screen.getByText(/^Lifetime does not end your subscription/)).toBeOnTheScreen();
    await buyPro();

    expect(screen.getByText(/^Your subscription still renews/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Manage subscription" })).toBeOnTheScreen();
  });
});
