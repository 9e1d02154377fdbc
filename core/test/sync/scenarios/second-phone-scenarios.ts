import { ONBOARDING_TIMESTAMP } from "../../../src/workshop/business-profile";
import { buildHardwareItem, buildProfile } from "../../builders";
import { createMemoryStorage } from "../../memory-storage";
import { seedStorage } from "../../seed-storage";
import { SQUARE_LOGO } from "../logo-samples";
import type { SyncBackend } from "../sync-backend";
import { generateEmail, TestDevice } from "../test-device";
import { failConnection, type Interceptor, loseResponse } from "../test-network";

const deliverRequest: Interceptor = (forward) => forward();

async function createOnboardedDevice(backend: SyncBackend, laborRate: number) {
  const device = await TestDevice.create(backend, createMemoryStorage());
  const updatedBy = device.recordStore.deviceId;
  const profile = buildProfile({ laborRate, updatedAt: ONBOARDING_TIMESTAMP, updatedBy });
  await seedStorage(device.storage, { profile: [profile] });
  await device.restart();
  return device;
}

function getLaborRate(device: TestDevice) {
  return device.getRecords().profile[0]?.laborRate;
}

export function describeSecondPhoneScenarios(getBackend: () => SyncBackend) {
  describe("a second phone that has finished onboarding", () => {
    it("takes the account's rates, even when those came from onboarding too", async () => {
      const email = generateEmail();
      const firstPhone = await createOnboardedDevice(getBackend(), 40);
      const secondPhone = await createOnboardedDevice(getBackend(), 15);
      await firstPhone.signIn(email);
      await firstPhone.sync();

      await secondPhone.signIn(email);
      await secondPhone.sync();
      await firstPhone.sync();

      expect([getLaborRate(firstPhone), getLaborRate(secondPhone)]).toEqual([40, 40]);
    });

    it.each([
      ["before the first page", [failConnection]],
      ["by a lost response", [loseResponse]],
      ["before the page with the profile", [deliverRequest, failConnection]],
    ])("leaves the account's rates when its first sync is interrupted %s", async (_, faults) => {
      const email = generateEmail();
      const firstPhone = await TestDevice.createSignedIn(getBackend(), email);
      const items = Array.from({ length: 500 }, () => buildHardwareItem());
      await firstPhone.recordStore.saveRecords("hardware", items);
      await firstPhone.sync();
      await firstPhone.recordStore.saveRecord("profile", buildProfile({ laborRate: 40 }));
      await firstPhone.sync();
      const secondPhone = await createOnboardedDevice(getBackend(), 15);
      await secondPhone.signIn(email);

      secondPhone.network.interceptNext("GET /sync", ...faults);
      await expect(secondPhone.sync()).rejects.toMatchObject({ kind: "network" });
      await secondPhone.restart();
      await secondPhone.sync();
      await firstPhone.sync();

      expect(getLaborRate(firstPhone)).toBe(40);
      expect(secondPhone.getRecords()).toEqual(firstPhone.getRecords());
    });

    it("receives the logo", async () => {
      const email = generateEmail();
      const firstPhone = await TestDevice.createSignedIn(getBackend(), email);
      const logoHash = await firstPhone.logoStore.saveLogo(SQUARE_LOGO);
      await firstPhone.recordStore.saveRecord("profile", buildProfile({ logoHash }));
      await firstPhone.sync();
      const secondPhone = await createOnboardedDevice(getBackend(), 15);

      await secondPhone.signIn(email);
      await secondPhone.sync();

      expect(await secondPhone.logoStore.readLogo(logoHash)).toEqual(SQUARE_LOGO);
    });
  });
}
