import type { Entitlement } from "@layerworth/core/entitlements/entitlement";
import { act, screen, waitFor } from "@testing-library/react-native";

import type { BillingScenario } from "../../dev/fakeBilling";
import { openTab, press } from "./interactions";
import type { TestServices } from "./test-services";

const PAYWALL_HEADING = { name: "Layerworth Pro" };

export function queryPaywall() {
  return screen.queryByRole("heading", PAYWALL_HEADING);
}

export async function openPaywallFromAccount(buttonName = "Upgrade to Pro") {
  await openTab("Account");
  await press(buttonName);
}

/** Buys the preselected plan on the open paywall, and waits until the paywall has closed. */
export async function buyPro() {
  await press(/^Continue with/);
  await waitFor(() => expect(queryPaywall()).toBeNull());
}

export async function setBillingScenario(services: TestServices, scenario: BillingScenario) {
  await act(async () => services.billing.setScenario(scenario));
}

export function writeCachedEntitlement(services: TestServices, entitlement: Entitlement) {
  return services.storage.setItem("entitlement", JSON.stringify(entitlement));
}

export async function readCachedEntitlement(services: TestServices) {
  return JSON.parse((await services.storage.getItem("entitlement")) ?? "null");
}
