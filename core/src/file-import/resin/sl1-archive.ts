import { readThumbnailEntry } from "../archive/read-thumbnail-entry";
import type { ZipArchive } from "../archive/zip-archive";
import { parseDecimal, parseKeyValues } from "./key-value-text";
import type { ResinValues } from "./resin-result";

const MAX_CONFIG_BYTES = 64 * 1024;
const INI_LINE = /^(\w+)\s*=(.*)/;
const IDENTIFYING_KEYS = ["usedMaterial", "expTime"];

/** Prusa SL1 and SL1S. */
export async function readSl1Archive(archive: ZipArchive): Promise<ResinValues | null> {
  const configEntry = archive.findEntry("config.ini");
  if (!configEntry) return null;
  const config = parseKeyValues(await archive.readText(configEntry, MAX_CONFIG_BYTES), INI_LINE);
  if (!IDENTIFYING_KEYS.some((key) => config.has(key))) return null;

  const thumbnailEntry = archive.entries.find(({ name }) => /^thumbnail\/.+\.png$/i.test(name));
  return {
    printSeconds: parseDecimal(config.get("printTime")),
    volumeCm3: parseDecimal(config.get("usedMaterial")),
    // printerModel is "SL1" for third-party printers too, so the profile's name comes first.
    printerModel: config.get("printerProfile") || config.get("printerModel"),
    // "PrusaSlicer-2.7.1+win64-202312121425" becomes "PrusaSlicer 2.7.1".
    slicer: config.get("prusaSlicerVersion")?.split("+")[0]?.replace("-", " "),
    materialName: config.get("materialName"),
    thumbnail: await readThumbnailEntry(archive, thumbnailEntry ?? null),
  };
}
