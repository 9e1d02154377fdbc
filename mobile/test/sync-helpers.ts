import { MemoryServer } from "@layerworth/core/test/sync/memory-server";
import { TestNetwork } from "@layerworth/core/test/sync/test-network";
import { screen } from "@testing-library/react-native";

import { fillField, openTab, press } from "./interactions";
import { renderApp } from "./render-app";

export const EMAIL = "studio@example.com";

type RenderOptions = Parameters<typeof renderApp>[0];

/** Starts the app, signed out, with a connection to an in-memory server. */
export async function renderConnectedApp(options: RenderOptions = {}, server = new MemoryServer()) {
  const network = new TestNetwork(server.fetch);
  const app = await renderApp({ ...options, fetch: network.fetch });
  return { ...app, server, network };
}

export async function sendCode(email = EMAIL) {
  await fillField("E-mail", email);
  await press("Send code");
  await screen.findByText("Check your inbox");
}

/** Completes the sign-in screen, which must be open. */
export async function enterCredentials(server: MemoryServer, email = EMAIL) {
  await sendCode(email);
  await fillField("Code", await server.readLatestCode(email));
}

export async function signInFromAccount(server: MemoryServer, email = EMAIL) {
  await openTab("Account");
  await press("Sign in");
  await enterCredentials(server, email);
}

/** Starts the app, signs in and syncs. It ends on the Account tab. */
export async function renderSignedInApp(options: RenderOptions = {}, server = new MemoryServer()) {
  const app = await renderConnectedApp(options, server);
  await signInFromAccount(server);
  await screen.findByRole("button", { name: "Sync now", busy: false });
  return app;
}

export function readServerRecords(server: MemoryServer, email = EMAIL) {
  return server.getAccount(email).readPage(null, Infinity);
}
