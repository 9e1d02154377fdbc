import { strFromU8 } from "fflate";

import { getLocalDate } from "../formatting/dates";
import { COLLECTION_NAMES, type RecordLists } from "../records/collections";
import type { RecordMetadata } from "../records/record-metadata";
import type { ExportedFile } from "../spreadsheet-export/export-table";
import type { LogoStore } from "../storage/logo-store";
import type { QuarantinedValue } from "../storage/quarantine";
import { getProfile } from "../workshop/business-profile";
import { BACKUP_FORMAT, BACKUP_VERSION, calculateChecksum } from "./backup-format";

function omitDeviceId({ updatedBy: _, ...record }: RecordMetadata): object {
  return record;
}

function createJsonFile(baseName: string, json: string, now: Date): ExportedFile {
  return {
    fileName: `layerworth-${baseName}-${getLocalDate(now)}.json`,
    mimeType: "application/json",
    bytes: new TextEncoder().encode(json),
  };
}

/** Reads only records and the logo, so no token, cursor, device id or entitlement can get in. */
export async function createBackup(
  records: RecordLists,
  logoStore: LogoStore,
  now: Date,
): Promise<ExportedFile> {
  const hash = getProfile(records).logoHash;
  const logoBytes = hash === null ? null : await logoStore.readLogo(hash);
  const contentJson = JSON.stringify({
    createdAt: now.toISOString(),
    records: Object.fromEntries(
      COLLECTION_NAMES.map((collection) => [collection, records[collection].map(omitDeviceId)]),
    ),
    logo: logoBytes && { hash, base64: btoa(strFromU8(logoBytes, true)) },
  });
  // The content is serialised once, because a large workshop has many megabytes of it.
  const header = `"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION}`;
  const json = `{${header},"checksum":${calculateChecksum(contentJson)},"content":${contentJson}}`;
  return createJsonFile("backup", json, now);
}

/** Returns the values that the local store could not read, exactly as they were stored. */
export function exportQuarantinedValues(
  values: readonly QuarantinedValue[],
  now: Date,
): ExportedFile {
  return createJsonFile("unreadable-data", JSON.stringify(values, null, 2), now);
}
