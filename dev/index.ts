import Constants from "expo-constants";
import { registerDevMenuItems } from "expo-dev-client";

import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/create-device-services";

import { BILLING_SCENARIOS, createFakeBilling } from "./fakeBilling";

const SERVER_PORT = 8000;

// The server runs on the same computer as Metro, which the phone has already reached.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:${SERVER_PORT}`;
const billing = createFakeBilling();

void registerDevMenuItems(
  BILLING_SCENARIOS.map((scenario) => ({
    name: `Billing: ${scenario}`,
    callback: () => billing.setScenario(scenario),
    shouldCollapse: true,
  })),
);

registerApp({ ...createDeviceServices(apiUrl), billing });
