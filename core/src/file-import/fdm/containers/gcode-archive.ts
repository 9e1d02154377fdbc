import { readThumbnailEntry } from "../../archive/read-thumbnail-entry";
import type { ZipArchive } from "../../archive/zip-archive";
import type { ZipEntry } from "../../archive/zip-directory";
import { ImportError } from "../../import-error";
import type { SlicedPlate, SlicedResult } from "../../import-result";
import type { WorkScheduler } from "../../work-scheduler";
import { createFdmResult } from "../create-result";
import { mergeSummaries } from "../summary/gcode-summary";
import { createGcodePlate } from "../summary/parse-gcode";
import { findGcodeThumbnail } from "../thumbnail/gcode-thumbnail";
import { parseGcodeEntry } from "./gcode-entry";
import { MAX_PLATE_COUNT } from "./slice-info";
import { readUfpProfiles } from "./ufp-materials";

/** Names that start with a dot are the resource forks that macOS adds to an archive. */
const GCODE_ENTRY_PATTERN = /(?:^|\/)([^./][^/]*)\.gcode$/i;

function findThumbnailEntry(archive: ZipArchive, gcodeEntry: ZipEntry): ZipEntry | null {
  const siblingEntry = archive.findEntry(gcodeEntry.name.replace(/gcode$/i, "png"));
  return siblingEntry ?? archive.findEntry("Metadata/thumbnail.png");
}

/** Orders plate_2 before plate_10. */
function compareEntryNames(first: ZipEntry, second: ZipEntry): number {
  const [firstKey, secondKey] = [first, second].map(({ name }) =>
    name.replace(/\d+/g, (digits) => digits.padStart(8, "0")),
  );
  return firstKey! < secondKey! ? -1 : 1;
}

/** An UltiMaker package, or any other archive of text G-code. Each G-code entry is a plate. */
export async function readGcodeArchive(
  archive: ZipArchive,
  scheduler: WorkScheduler,
): Promise<SlicedResult | null> {
  const entries = archive.entries.filter(({ name }) => GCODE_ENTRY_PATTERN.test(name));
  if (entries.length === 0) return null;
  if (entries.length > MAX_PLATE_COUNT) {
    throw new ImportError("unsupported", `${entries.length} plates exceed ${MAX_PLATE_COUNT}`);
  }
  const plates: SlicedPlate[] = [];
  let slicer: string | null = null;
  let printerModel: string | null = null;
  for (const entry of entries.sort(compareEntryNames)) {
    const gcode = await parseGcodeEntry(archive, entry, scheduler);
    const summary = mergeSummaries([await readUfpProfiles(archive, gcode), gcode.summary]);
    plates.push({
      ...createGcodePlate({ ...gcode, summary }, { kind: "archiveEntry", entryName: entry.name }),
      name: entries.length > 1 ? (GCODE_ENTRY_PATTERN.exec(entry.name)?.[1] ?? null) : null,
      thumbnail:
        (await readThumbnailEntry(archive, findThumbnailEntry(archive, entry))) ??
        (await findGcodeThumbnail(gcode.text, scheduler)),
    });
    slicer ??= gcode.slicer;
    printerModel ??= summary.printerModel;
  }
  return createFdmResult({ slicer, printerModel, plates });
}
