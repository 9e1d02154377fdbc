import { priceOrder } from "@layerworth/core/orders/order-pricing";
import { generateId, NOW } from "@layerworth/core/test/builders";
import { createJsonResponse, type MemoryServer } from "@layerworth/core/test/sync/memory-server";
import type { Interceptor } from "@layerworth/core/test/sync/test-network";
import { expect } from "@playwright/test";
import type { TFunction } from "i18next";

import { createDemoRecords } from "../../dev/demo-data";
import type { Phone } from "../support/phone";
import { defineScene } from "../support/phone-screenshots";
import { routeToMemoryServer } from "./sync-server";

const EMAIL = "orders@northlight-prints.example.com";
const OTHER_EMAIL = "workshop@example.com";
const RECORDS = createDemoRecords(NOW);

async function launchOnAccount(phone: Phone) {
  const { server, network } = await routeToMemoryServer(phone.page);
  await phone.launch({ records: RECORDS, apiUrl: server.baseUrl });
  await phone.openTab("Account");
  return { server, network };
}

async function sendCode(phone: Phone, t: TFunction, email: string) {
  await phone.fill(t("sync.signIn.email"), email);
  await phone.press(t("sync.signIn.sendCode"));
  await expect(phone.find(t("sync.signIn.codeHeading"), "heading")).toBeVisible();
}

async function signIn(phone: Phone, t: TFunction, server: MemoryServer, email: string) {
  await sendCode(phone, t, email);
  await phone.fill(t("sync.signIn.code"), await server.readLatestCode(email));
}

async function waitForToast(phone: Phone, message: string) {
  await expect(phone.page.getByText(message)).toBeVisible();
  await expect(phone.page.getByText(message)).toBeHidden({ timeout: 20_000 });
}

/** Returns an interceptor that holds its request back until `release` is called. */
function createGate() {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const interceptor: Interceptor = (forward) => released.then(forward);
  return { interceptor, release };
}

defineScene("sign-in", async ({ phone, t, capture }) => {
  const { server, network } = await launchOnAccount(phone);
  await capture("sync-signed-out");
  await phone.press(t("sync.signIn.title"));
  await capture("sync-sign-in-email");

  network.isOnline = false;
  await phone.fill(t("sync.signIn.email"), EMAIL);
  await phone.press(t("sync.signIn.sendCode"));
  await capture("sync-sign-in-offline");

  network.isOnline = true;
  await sendCode(phone, t, EMAIL);
  await phone.fill(t("sync.signIn.code"), "482");
  await capture("sync-sign-in-code");
  await phone.fill(t("sync.signIn.code"), "000000");
  await capture("sync-sign-in-wrong-code");

  const gate = createGate();
  network.interceptNext("GET /sync", gate.interceptor);
  await phone.fill(t("sync.signIn.code"), await server.readLatestCode(EMAIL));
  await capture("sync-sign-in-first-sync");
  await phone.press(t("common.continue"));
  await capture("sync-syncing");
  gate.release();
  await waitForToast(phone, t("sync.signIn.done"));
  await capture("sync-synced", { isFullLength: true });

  network.isOnline = false;
  await phone.press(t("sync.syncNow"));
  await capture("sync-offline");
  await phone.press(t("sync.deleteAccount.action"));
  await capture("sync-delete-account");
});

defineScene("expired session and change of account", async ({ phone, t, capture }) => {
  const { server } = await launchOnAccount(phone);
  await phone.press(t("sync.signIn.title"));
  await signIn(phone, t, server, EMAIL);
  await waitForToast(phone, t("sync.signIn.done"));

  server.revokeTokens(EMAIL);
  await phone.press(t("sync.syncNow"));
  await capture("sync-sign-in-expired");
  await phone.press(t("common.close"));
  await capture("sync-expired");

  await phone.press(t("sync.signIn.title"));
  await signIn(phone, t, server, OTHER_EMAIL);
  await capture("sync-account-change");
});

defineScene("replaced edits and rejected records", async ({ phone, t, capture }) => {
  const { server, network } = await launchOnAccount(phone);
  const [order, material, profile] = [
    RECORDS.orders[0]!,
    RECORDS.materials[0]!,
    RECORDS.profile[0]!,
  ];
  await phone.page.evaluate((id) => localStorage.setItem("deviceId", id), order.updatedBy);
  await phone.page.reload();
  await phone.openTab("Account");

  const account = server.getAccount(EMAIL);
  const version = { updatedAt: "2027-04-02T16:45:00.000Z", updatedBy: generateId() };
  const jobs = order.jobs.map((job) => ({ ...job, printMinutes: job.printMinutes + 95 }));
  const notes = "Collects on Friday after 4 pm, and wants the spare in the same colour.";
  account.storeRecord("orders", priceOrder({ ...order, ...version, jobs, notes }));
  account.storeRecord("materials", {
    ...material,
    ...version,
    colour: "#1f6fe0",
    pricePerKg: 27.5,
  });
  account.storeRecord("profile", { ...profile, ...version, logoHash: "a".repeat(64) });
  account.storeRecord("printers", { ...RECORDS.printers[0]!, ...version, deleted: true });
  account.storeRecord("hardware", { ...RECORDS.hardware[0]!, id: generateId(), unitCost: -1 });
  const rejected = [
    { type: "orders", id: RECORDS.orders[1]!.id, errors: ["jobs.0.plates: Must be at most 100."] },
    { type: "materials", id: RECORDS.materials[1]!.id, errors: ["recordTooLarge"] },
  ];
  network.interceptNext("POST /sync", async (forward) =>
    createJsonResponse({ ...(await (await forward()).json()), rejected }),
  );
  await phone.press(t("sync.signIn.title"));
  await signIn(phone, t, server, EMAIL);
  await waitForToast(phone, t("sync.replaced.toast"));
  await capture("sync-issues", { isFullLength: true });

  await phone.press(t("sync.rejected.title"));
  await capture("sync-rejected");
  await phone.press(t("common.retry"));
  await capture("sync-rejected-empty");
  await phone.press(t("common.done"));

  await phone.press(t("sync.replaced.title"));
  await capture("sync-replaced-list");
  await phone.press(material.name);
  await capture("sync-replaced-material");
  await phone.press(t("common.back"));
  await phone.press(order.title);
  await capture("sync-replaced-order");
});
