import type { RecordMetadata } from "../../records/record-metadata";
import type { RecordEntry } from "../../storage/record-entry";
import {
  type BusinessProfile,
  ONBOARDING_TIMESTAMP,
  PROFILE_ID,
} from "../../workshop/business-profile";
import { hasSameContent } from "./record-differences";
import { getVersionId, getVersionKey } from "./version-key";

export interface LocalDevice {
  deviceId: string;
  unconfirmedVersionIds: ReadonlySet<string>;
}

/** True for the profile of an onboarding in which the owner typed no rate. */
function isBlankProfile(record: RecordMetadata): boolean {
  if (record.id !== PROFILE_ID || record.updatedAt !== ONBOARDING_TIMESTAMP) return false;
  const { taxPct, laborRate, kwhPrice } = record as BusinessProfile;
  return taxPct === 0 && laborRate === 0 && kwhPrice === 0;
}

/** Adds `loser` to the replaced versions, unless restoring it would give the owner nothing. */
function keepLoser<T extends RecordMetadata>(replacedVersions: T[], loser: T, winner: T): T[] {
  const isRedundant =
    (loser.deleted && winner.deleted) ||
    hasSameContent(loser, winner) ||
    isBlankProfile(loser) ||
    replacedVersions.some((version) => getVersionKey(version) === getVersionKey(loser));
  return isRedundant ? replacedVersions : [...replacedVersions, loser];
}

function createSyncedEntry<T extends RecordMetadata>(
  record: T,
  replacedVersions: T[],
): RecordEntry<T> {
  const serverVersionKey = getVersionKey(record);
  return { record, isPending: false, replacedVersions, rejectionErrors: null, serverVersionKey };
}

function acceptServerVersion<T extends RecordMetadata>(
  entry: RecordEntry<T>,
  serverVersion: T,
  deviceId: string,
): RecordEntry<T> {
  const { record, replacedVersions } = entry;
  // A newer version under this device's own id comes from a phone restored from this one's backup.
  const isSuccessor = record.updatedBy === serverVersion.updatedBy && record.updatedBy !== deviceId;
  const isConflict = entry.isPending && !isSuccessor;
  return createSyncedEntry(
    serverVersion,
    isConflict ? keepLoser(replacedVersions, record, serverVersion) : replacedVersions,
  );
}

/**
 * True when the local version was made after seeing `serverVersion`. This device's id is no proof,
 * because a phone restored from its backup has the same id.
 */
function isPredecessor<T extends RecordMetadata>(
  serverVersion: T,
  { record, serverVersionKey = "" }: RecordEntry<T>,
  { deviceId, unconfirmedVersionIds }: LocalDevice,
): boolean {
  const versionKey = getVersionKey(serverVersion);
  if (serverVersion.updatedBy === deviceId) {
    return versionKey <= serverVersionKey || unconfirmedVersionIds.has(getVersionId(serverVersion));
  }
  return versionKey === serverVersionKey || serverVersion.updatedBy === record.updatedBy;
}

function keepLocalVersion<T extends RecordMetadata>(
  entry: RecordEntry<T>,
  serverVersion: T,
  device: LocalDevice,
): RecordEntry<T> {
  const { record, replacedVersions, serverVersionKey = "" } = entry;
  const versionKey = getVersionKey(serverVersion);
  return {
    ...entry,
    isPending: true,
    serverVersionKey: versionKey > serverVersionKey ? versionKey : serverVersionKey,
    replacedVersions: isPredecessor(serverVersion, entry, device)
      ? replacedVersions
      : keepLoser(replacedVersions, serverVersion, record),
  };
}

/**
 * Merges the version that the server holds into the local entry. The last `updatedAt` wins, and on
 * a tie the server's version does. Returns `entry` itself when it already holds that version.
 */
export function mergeServerVersion<T extends RecordMetadata>(
  entry: RecordEntry<T> | undefined,
  serverVersion: T,
  device: LocalDevice,
): RecordEntry<T> {
  if (entry === undefined) return createSyncedEntry(serverVersion, []);
  if (entry.record.updatedAt > serverVersion.updatedAt) {
    return keepLocalVersion(entry, serverVersion, device);
  }
  const isUnchanged =
    !entry.isPending &&
    getVersionKey(entry.record) === getVersionKey(serverVersion) &&
    hasSameContent(entry.record, serverVersion);
  return isUnchanged ? entry : acceptServerVersion(entry, serverVersion, device.deviceId);
}
