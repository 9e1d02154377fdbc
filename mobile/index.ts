import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/create-device-services";
import { createStoreBilling } from "@/services/store-billing";

import { requireStoreBillingModule } from "./modules/store-billing";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");

registerApp({
  ...createDeviceServices(apiUrl),
  billing: createStoreBilling(requireStoreBillingModule()),
});
