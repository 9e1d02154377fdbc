import { buildMaterial } from "../../test/builders";
import { createMemoryStorage } from "../../test/memory-storage";
import { MemoryServer } from "../../test/sync/memory-server";
import { TestDevice } from "../../test/sync/test-device";
import { hangRequest } from "../../test/sync/test-network";
import { isAccountChangePending } from "./sync-state";

const EMAIL = "studio@example.com";
let server;
let device;

beforeEach(async () => {
  server = new MemoryServer();
  device = await TestDevice.createSignedIn(server, EMAIL);
  await device.recordStore.saveRecord("materials", buildMaterial());
  device.network.requestedRoutes.length = 0;
});

function getSyncState() {
  return device.engine.syncState.getValue();
}

/** Resolves once the sync's first request is under way. */
function startHangingSync() {
  return new Promise((resolve) => {
    device.network.interceptNext("GET /sync", (forward, request) => {
      resolve();
      return hangRequest(forward, request);
    });
    device.engine.sync();
  });
}

it("runs one further sync for all calls made during a sync", async () => {
  let furtherSyncs;
  device.network.interceptNext("GET /sync", (forward) => {
    furtherSyncs = Promise.all([device.sync(), device.sync(), device.sync()]);
    return forward();
  });

  await device.sync();
  await furtherSyncs;

  expect(device.network.requestedRoutes).toEqual(["GET /sync", "POST /sync", "GET /sync"]);
});

it("keeps the time of the last successful sync after a failure", async () => {
  const { lastSyncedAt } = getSyncState();
  device.advanceClock(60_000);
  device.network.isOnline = false;

  await device.engine.sync();

  expect(device.engine.activity.getState()).toMatchObject({ error: { kind: "network" } });
  expect(getSyncState().lastSyncedAt).toBe(lastSyncedAt);
});

describe("a 401", () => {
  it("expires the session and leaves the records as they are", async () => {
    const { entries } = device.recordStore.state.getState();
    server.revokeTokens(EMAIL);

    await device.engine.sync();

    expect(getSyncState().session).toBe("expired");
    expect(await device.tokenStore.getToken()).toBeNull();
    expect(device.recordStore.state.getState().entries).toBe(entries);
  });

  it("lets the pending changes go out after the next sign-in, without a question", async () => {
    server.revokeTokens(EMAIL);
    await device.engine.sync();

    await device.signIn(" Studio@Example.com");
    await device.sync();

    expect(server.getAccount(EMAIL).records.size).toBe(1);
  });
});

describe("the token store", () => {
  it("is not trusted after a reinstall", async () => {
    device.storage = createMemoryStorage();

    await device.restart();
    await device.sync();

    expect(device.network.requestedRoutes).toEqual([]);
    expect(await device.tokenStore.getToken()).toBeNull();
  });

  it("expires the session when it is empty, as on a phone restored from a backup", async () => {
    await device.tokenStore.deleteToken();

    await device.engine.sync();

    expect(getSyncState().session).toBe("expired");
  });

  it("does not end the session while it is locked", async () => {
    jest.spyOn(device.tokenStore, "getToken").mockRejectedValueOnce(new Error("locked"));

    await expect(device.sync()).rejects.toThrow("locked");

    expect(getSyncState().session).toBe("active");
  });

  it("does not lend a new token to the old account when the session cannot be stored", async () => {
    await device.engine.signOut();
    device.storage.isFull = true;
    await expect(device.signIn("other@example.com")).rejects.toThrow("storage is full");
    device.storage.isFull = false;

    await device.sync();

    expect(server.getAccount("other@example.com").records.size).toBe(0);
  });
});

describe("signing out", () => {
  it("works offline and keeps the pending changes", async () => {
    device.network.isOnline = false;

    await device.engine.signOut();

    expect(getSyncState().session).toBe("signedOut");
    expect(await device.tokenStore.getToken()).toBeNull();
    expect(device.countPendingChanges()).toBe(1);
  });

  it("stops a running sync and the one queued behind it", async () => {
    await startHangingSync();
    device.engine.sync();

    await device.engine.signOut();

    expect(device.network.requestedRoutes).toEqual(["GET /sync", "POST /auth/sign-out"]);
  });

  it("everywhere ends the other phone's session", async () => {
    const otherDevice = await TestDevice.createSignedIn(server, EMAIL);

    await device.engine.signOutEverywhere();

    await expect(otherDevice.sync()).rejects.toMatchObject({ kind: "unauthorized" });
  });

  it.each(["signOutEverywhere", "deleteAccount"])("fails offline in %s", async (methodName) => {
    device.network.isOnline = false;

    await expect(device.engine[methodName]()).rejects.toMatchObject({ kind: "network" });

    expect(getSyncState().session).toBe("active");
  });
});

describe("signing in to another account", () => {
  it("asks again after the owner declined once", async () => {
    await device.signIn("other@example.com");
    await device.engine.signOut();

    await device.signIn("other@example.com");

    expect(isAccountChangePending(getSyncState())).toBe(true);
  });

  it("does not ask on a phone without records", async () => {
    device = await TestDevice.createSignedIn(server, "empty@example.com");
    await device.engine.signOut();

    await device.signIn("other@example.com");

    expect(isAccountChangePending(getSyncState())).toBe(false);
  });
});
