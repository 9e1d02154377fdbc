import { readThumbnailEntry } from "../archive/read-thumbnail-entry";
import type { ZipArchive } from "../archive/zip-archive";
import { parseResinGcodeHeader, RESIN_GCODE_HEADER_BYTES } from "./read-resin-gcode";
import type { ResinValues } from "./resin-result";

/** These identify the format when the G-code states no estimates. */
const IDENTIFYING_ENTRIES = ["run.gcode", "slice.gcode", "slice.conf"];

/** Chitubox ZIP and Nova3D CWS: layer images beside one G-code entry, whose name varies. */
export async function readChituboxArchive(archive: ZipArchive): Promise<ResinValues | null> {
  const gcodeEntry = archive.entries.find(({ name }) => /^[^/]+\.gcode$/i.test(name));
  if (!gcodeEntry) return null;
  const values = parseResinGcodeHeader(
    await archive.readText(gcodeEntry, RESIN_GCODE_HEADER_BYTES),
  );
  if (!values) return IDENTIFYING_ENTRIES.some((name) => archive.findEntry(name)) ? {} : null;

  const thumbnailEntry =
    archive.findEntry("preview_cropping.png") ?? archive.findEntry("preview.png");
  return { ...values, thumbnail: await readThumbnailEntry(archive, thumbnailEntry) };
}
