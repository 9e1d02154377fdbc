import { buildMaterial, buildPrinter, buildProfile } from "@layerworth/core/test/builders";
import { createErrorResponse, MemoryServer } from "@layerworth/core/test/sync/memory-server";
import { failConnection } from "@layerworth/core/test/sync/test-network";
import { fillField, openTab, press, pressInDialog, returnToForeground } from "@test/interactions";
import {
  EMAIL,
  enterCredentials,
  readServerRecords,
  renderConnectedApp,
  renderSignedInApp,
  signInFromAccount,
} from "@test/sync-helpers";
import { screen, waitFor } from "@testing-library/react-native";

async function openMaterialForm() {
  await openTab("Workshop");
  await press(/^Materials/);
  await press(/Jet Black/);
}

describe("the sync status", () => {
  it("shows Syncing while a request is under way", async () => {
    const { network } = await renderSignedInApp();
    let deliverRequest;
    const delivery = new Promise((resolve) => (deliverRequest = resolve));
    network.interceptNext("GET /sync", (forward) => delivery.then(forward));

    await press("Sync now");
    expect(screen.getByText("Syncing")).toBeOnTheScreen();
    deliverRequest();

    expect(await screen.findByText("Synced")).toBeOnTheScreen();
  });

  it("shows Not synced with the reason after a server error", async () => {
    const { network } = await renderSignedInApp();
    network.interceptNext("GET /sync", async () => createErrorResponse(500, "serverError"));

    await press("Sync now");

    expect(await screen.findByText("Not synced")).toBeOnTheScreen();
    expect(screen.getByText(/^The server has a problem/)).toBeOnTheScreen();
  });

  it("reports a logo that has not arrived", async () => {
    await renderSignedInApp({ records: { profile: [buildProfile({ logoHash: "a".repeat(64) })] } });

    expect(screen.getByText(/^Your logo has not reached this phone yet/)).toBeOnTheScreen();
  });

  it("asks for an update when a record comes from a newer version", async () => {
    const server = new MemoryServer();
    server.getAccount(EMAIL).storeRecord("printers", buildPrinter({ technology: "laser" }));

    await renderSignedInApp({}, server);

    expect(screen.getByText(/^1 record was saved by a newer version/)).toBeOnTheScreen();
  });
});

it("syncs after an edit without being asked", async () => {
  const { server } = await renderSignedInApp({ records: { materials: [buildMaterial()] } });
  await openMaterialForm();

  await fillField("Name", "Matte Black");
  await press("Save");

  await waitFor(() => expect(readServerRecords(server).materials[0].name).toBe("Matte Black"));
});

it("holds a spool's weight back while a pull is half done", async () => {
  const server = new MemoryServer();
  server.pageSize = 1;
  server.getAccount(EMAIL).storeRecord("materials", buildMaterial());
  server.getAccount(EMAIL).storeRecord("printers", buildPrinter());
  const { network } = await renderConnectedApp({}, server);
  network.interceptNext("GET /sync", (forward) => forward(), failConnection);
  await signInFromAccount(server);
  await screen.findByText("Not synced");

  await openMaterialForm();

  expect(screen.getByText("You can change this once sync has finished.")).toBeOnTheScreen();
});

it("lists a rejected record with its reason, until it is corrected", async () => {
  await renderSignedInApp({ records: { materials: [buildMaterial({ pricePerKg: -1 })] } });
  await press(/^Rejected records/);
  expect(screen.getByText(/^pricePerKg: /)).toBeOnTheScreen();

  await press("Edit");
  await fillField("Price per kg", "21");
  await press("Save");

  expect(await screen.findByText("Nothing is rejected")).toBeOnTheScreen();
});

describe("a 401", () => {
  it("leads to sign-in, and the pending edit goes out afterwards", async () => {
    const { server } = await renderSignedInApp({ records: { materials: [buildMaterial()] } });
    server.revokeTokens(EMAIL);
    await openMaterialForm();
    await fillField("Name", "Matte Black");
    await press("Save");
    await press("Back");

    expect(await screen.findByText("Sign in again")).toBeOnTheScreen();
    await enterCredentials(server);

    await waitFor(() => expect(readServerRecords(server).materials[0].name).toBe("Matte Black"));
  });

  it("does not cover an open form", async () => {
    const app = await renderSignedInApp({ records: { materials: [buildMaterial()] } });
    await openMaterialForm();
    app.server.revokeTokens(EMAIL);

    await returnToForeground();

    await waitFor(async () => expect(await app.services.tokenStore.getToken()).toBeNull());
    expect(screen.queryByText("Sign in again")).toBeNull();
  });
});

describe("leaving the account", () => {
  it("warns of unsynced changes before a sign-out, and keeps them", async () => {
    const app = await renderConnectedApp({ records: { materials: [buildMaterial()] } });
    app.network.interceptNext("POST /sync", failConnection);
    await signInFromAccount(app.server);
    await screen.findByText("Not synced");

    await press("Sign out");
    expect(screen.getByText(/^1 change is only on this phone/)).toBeOnTheScreen();
    await pressInDialog("Sign out");

    expect(await screen.findByText("Keep your workshop safe")).toBeOnTheScreen();
    expect((await app.readStoredRecords()).materials).toHaveLength(1);
  });

  it("says that signing out everywhere failed when offline", async () => {
    const { network } = await renderSignedInApp();
    network.isOnline = false;

    await press(/^Sign out everywhere/);
    await pressInDialog("Sign out everywhere");

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it("deletes the account on the server and keeps the phone's records", async () => {
    const app = await renderSignedInApp({ records: { materials: [buildMaterial()] } });

    await press(/^Delete account/);
    await pressInDialog("Delete account");

    await screen.findByText("Account deleted");
    expect(readServerRecords(app.server).materials).toEqual([]);
    expect((await app.readStoredRecords()).materials).toHaveLength(1);
  });
});
