import { buildProfile } from "../../test/builders";
import { SQUARE_LOGO, WIDE_LOGO } from "../../test/sync/logo-samples";
import { MemoryServer } from "../../test/sync/memory-server";
import { TestDevice } from "../../test/sync/test-device";
import { failConnection } from "../../test/sync/test-network";

const EMAIL = "studio@example.com";
let server;
let device;
let otherDevice;

beforeEach(async () => {
  server = new MemoryServer();
  device = await TestDevice.createSignedIn(server, EMAIL);
  otherDevice = await TestDevice.createSignedIn(server, EMAIL);
});

async function chooseLogo({ logoStore, recordStore }, bytes) {
  const logoHash = await logoStore.saveLogo(bytes);
  await recordStore.saveRecord("profile", buildProfile({ logoHash }));
  return logoHash;
}

function getLogoStatus({ engine }) {
  return engine.activity.getState().logoStatus;
}

it("uploads a logo once", async () => {
  await chooseLogo(device, SQUARE_LOGO);

  await device.sync();
  await device.sync();

  expect(device.network.requestedRoutes.filter((route) => route.endsWith("logo"))).toHaveLength(1);
});

it("retries a failed upload at the next sync, even after a restart", async () => {
  await chooseLogo(device, SQUARE_LOGO);
  device.network.interceptNext("PUT /media/logo", failConnection);
  await device.sync();
  expect(getLogoStatus(device)).toBe("uploadFailed");

  await device.restart();
  await device.sync();

  expect(server.getAccount(EMAIL).logo.bytes).toEqual(SQUARE_LOGO);
});

it("waits for a logo that the other phone has not uploaded yet", async () => {
  const logoHash = await chooseLogo(device, SQUARE_LOGO);
  device.network.interceptNext("PUT /media/logo", failConnection);
  await device.sync();
  await otherDevice.sync();
  expect(getLogoStatus(otherDevice)).toBe("notDownloaded");

  await device.sync();
  await otherDevice.sync();

  expect(await otherDevice.logoStore.readLogo(logoHash)).toEqual(SQUARE_LOGO);
  expect(getLogoStatus(otherDevice)).toBe("synced");
});

it("does not upload the logo of a profile that lost a conflict", async () => {
  await chooseLogo(device, SQUARE_LOGO);
  otherDevice.advanceClock(1000);
  await chooseLogo(otherDevice, WIDE_LOGO);
  await otherDevice.sync();

  await device.sync();

  expect(server.getAccount(EMAIL).logo.bytes).toEqual(WIDE_LOGO);
});

it("repairs the server's logo after a late upload replaced it", async () => {
  await chooseLogo(device, SQUARE_LOGO);
  device.network.interceptNext("PUT /media/logo", async (forward) => {
    otherDevice.advanceClock(1000);
    await chooseLogo(otherDevice, WIDE_LOGO);
    return otherDevice.sync().then(forward);
  });
  await device.sync();

  await otherDevice.sync();

  expect(server.getAccount(EMAIL).logo.bytes).toEqual(WIDE_LOGO);
});

it("reports a logo that the server refuses, and still syncs the records", async () => {
  await chooseLogo(device, new Uint8Array([1, 2, 3]));

  await device.sync();

  expect(getLogoStatus(device)).toBe("uploadRejected");
  expect(device.countPendingChanges()).toBe(0);
});
