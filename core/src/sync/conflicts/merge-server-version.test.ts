import { buildMaterial, buildProfile, OTHER_DEVICE_ID } from "../../../test/builders";
import { ONBOARDING_TIMESTAMP } from "../../workshop/business-profile";
import { mergeServerVersion } from "./merge-server-version";
import { getVersionId, getVersionKey } from "./version-key";

const DEVICE_ID = "00000000-0000-4000-8000-aaaaaaaaaaaa";
const THIRD_DEVICE_ID = "00000000-0000-4000-8000-bbbbbbbbbbbb";
const material = buildMaterial();

function buildVersion(day, updatedBy, overrides = {}) {
  const updatedAt = `2027-03-0${day}T09:00:00.000Z`;
  return { ...material, name: `${day} by ${updatedBy}`, updatedAt, updatedBy, ...overrides };
}

function buildEntry(record, overrides = {}) {
  return { record, isPending: true, replacedVersions: [], rejectionErrors: null, ...overrides };
}

function mergeVersion(entry, serverVersion, unconfirmedVersions = []) {
  const unconfirmedVersionIds = new Set(unconfirmedVersions.map(getVersionId));
  return mergeServerVersion(entry, serverVersion, { deviceId: DEVICE_ID, unconfirmedVersionIds });
}

describe("without a pending edit", () => {
  it("stores an unknown record as synced", () => {
    expect(mergeVersion(undefined, material)).toMatchObject({ record: material, isPending: false });
  });

  it("takes a newer version without a conflict", () => {
    const entry = buildEntry(buildVersion(1, DEVICE_ID), { isPending: false });
    const record = buildVersion(2, OTHER_DEVICE_ID);

    expect(mergeVersion(entry, record)).toMatchObject({ record, replacedVersions: [] });
  });

  it("returns the same entry for the version that it holds", () => {
    const entry = buildEntry(material, { isPending: false });

    expect(mergeVersion(entry, { ...material })).toBe(entry);
  });

  it("pushes again when the server has gone back to an older version", () => {
    const record = buildVersion(2, DEVICE_ID);
    const entry = buildEntry(record, { isPending: false });

    const merged = mergeVersion(entry, buildVersion(1, DEVICE_ID));

    expect(merged).toMatchObject({ record, isPending: true });
  });
});

describe("with a pending edit", () => {
  const local = buildVersion(2, DEVICE_ID);

  it.each([
    ["newer", 3],
    ["tied", 2],
  ])("takes another device's %s version and keeps the edit as replaced", (_, day) => {
    const record = buildVersion(day, OTHER_DEVICE_ID);

    const merged = mergeVersion(buildEntry(local), record);

    expect(merged).toMatchObject({ record, isPending: false, replacedVersions: [local] });
  });

  it("keeps another device's older version as replaced", () => {
    const older = buildVersion(1, OTHER_DEVICE_ID);

    const merged = mergeVersion(buildEntry(local), older);

    expect(merged).toMatchObject({ record: local, isPending: true, replacedVersions: [older] });
  });

  it("clears the pending flag when its own push comes back", () => {
    const merged = mergeVersion(buildEntry(local), { ...local });

    expect(merged).toMatchObject({ isPending: false, replacedVersions: [] });
  });

  it("sees no conflict in its own earlier push", () => {
    const earlierPush = buildVersion(1, DEVICE_ID);

    const merged = mergeVersion(buildEntry(local), earlierPush, [earlierPush]);

    expect(merged).toMatchObject({ record: local, isPending: true, replacedVersions: [] });
  });

  it("sees no conflict in the version that the edit started from", () => {
    const base = buildVersion(1, OTHER_DEVICE_ID);
    const entry = buildEntry(local, { serverVersionKey: getVersionKey(base) });

    expect(mergeVersion(entry, base)).toEqual(entry);
  });

  it("sees no conflict when both devices made the same change", () => {
    const record = buildVersion(3, OTHER_DEVICE_ID, { name: local.name });

    expect(mergeVersion(buildEntry(local), record).replacedVersions).toEqual([]);
  });

  it("sees no conflict when both devices deleted the record", () => {
    const tombstone = buildVersion(3, OTHER_DEVICE_ID, { deleted: true });

    const merged = mergeVersion(buildEntry({ ...local, deleted: true }), tombstone);

    expect(merged.replacedVersions).toEqual([]);
  });

  it("keeps the edit when another device deleted the record later", () => {
    const tombstone = buildVersion(3, OTHER_DEVICE_ID, { name: local.name, deleted: true });

    expect(mergeVersion(buildEntry(local), tombstone).replacedVersions).toEqual([local]);
  });

  it("keeps the edit when a phone with a copy of this device id made a newer one", () => {
    const merged = mergeVersion(buildEntry(local), buildVersion(3, DEVICE_ID));

    expect(merged.replacedVersions).toEqual([local]);
  });

  it("keeps an older version from a phone with a copy of this device id", () => {
    const older = buildVersion(1, DEVICE_ID);

    expect(mergeVersion(buildEntry(local), older).replacedVersions).toEqual([older]);
  });

  it("lists a replaced version once", () => {
    const older = buildVersion(1, OTHER_DEVICE_ID);

    const merged = mergeVersion(buildEntry(local, { replacedVersions: [older] }), { ...older });

    expect(merged.replacedVersions).toEqual([older]);
  });

  it("clears a rejection when the server's version wins", () => {
    const entry = buildEntry(local, { rejectionErrors: ["name: too long"] });

    expect(mergeVersion(entry, buildVersion(3, OTHER_DEVICE_ID)).rejectionErrors).toBeNull();
  });
});

describe("with another device's version marked pending by a new epoch", () => {
  const local = buildVersion(2, OTHER_DEVICE_ID);

  it.each([1, 3])("sees no conflict in that device's version of day %i", (day) => {
    const merged = mergeVersion(buildEntry(local), buildVersion(day, OTHER_DEVICE_ID));

    expect(merged.replacedVersions).toEqual([]);
  });

  it("keeps it when a third device's version wins", () => {
    const merged = mergeVersion(buildEntry(local), buildVersion(3, THIRD_DEVICE_ID));

    expect(merged.replacedVersions).toEqual([local]);
  });
});

describe("with the profile from onboarding", () => {
  const accountProfile = buildProfile({ laborRate: 40 });
  const blankProfile = buildProfile({ updatedAt: ONBOARDING_TIMESTAMP, updatedBy: DEVICE_ID });

  it("lists nothing when the owner typed no rate", () => {
    const merged = mergeVersion(buildEntry(blankProfile), accountProfile);

    expect(merged).toMatchObject({ record: accountProfile, replacedVersions: [] });
  });

  it("keeps typed rates as a replaced edit", () => {
    const typedProfile = { ...blankProfile, laborRate: 15 };

    const merged = mergeVersion(buildEntry(typedProfile), accountProfile);

    expect(merged).toMatchObject({ record: accountProfile, replacedVersions: [typedProfile] });
  });
});
