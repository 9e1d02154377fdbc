import { z } from "zod";

import { readThumbnailEntry } from "../archive/read-thumbnail-entry";
import type { ZipArchive } from "../archive/zip-archive";
import { ImportError } from "../import-error";
import type { ResinValues } from "./resin-result";

const PRINT_INFO_ENTRY = "print_info.json";
const PROFILE_ENTRY = "anycubic_photon_resins.pwsp";
const SOFTWARE_ENTRY = "software_info.conf";
const MAX_JSON_BYTES = 1024 ** 2;

const optionalNumber = z.coerce.number().optional().catch(undefined);
const printInfoSchema = z.object({
  print_time: optionalNumber,
  volume: optionalNumber,
  weight: optionalNumber,
});
const profileSchema = z.object({ machine_type: z.object({ name: z.string() }) });
const softwareSchema = z.object({ mark: z.string(), version: z.string() });

/** Resolves with undefined when the entry is missing or does not match `schema`. */
async function readJsonEntry<Value>(
  archive: ZipArchive,
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const entry = archive.findEntry(name);
  if (!entry) return undefined;
  const text = await archive.readText(entry, MAX_JSON_BYTES);
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Anycubic PWSZ, and the same container under the extensions of later printers. */
export async function readPwszArchive(archive: ZipArchive): Promise<ResinValues | null> {
  const hasPrintInfo = archive.findEntry(PRINT_INFO_ENTRY) !== null;
  if (!hasPrintInfo && !archive.findEntry(PROFILE_ENTRY)) return null;
  const printInfo = await readJsonEntry(archive, PRINT_INFO_ENTRY, printInfoSchema);
  if (hasPrintInfo && !printInfo) {
    throw new ImportError("corrupt", `entry ${PRINT_INFO_ENTRY} is not a JSON object`);
  }

  const profile = await readJsonEntry(archive, PROFILE_ENTRY, profileSchema);
  const software = await readJsonEntry(archive, SOFTWARE_ENTRY, softwareSchema);
  const thumbnailEntry =
    archive.findEntry("preview_images/preview_1.png") ??
    archive.findEntry("preview_images/preview_0.png");
  return {
    printSeconds: printInfo?.print_time,
    volumeCm3: printInfo?.volume,
    grams: printInfo?.weight,
    printerModel: profile?.machine_type.name,
    slicer: software && `${software.mark} ${software.version}`,
    thumbnail: await readThumbnailEntry(archive, thumbnailEntry),
  };
}
