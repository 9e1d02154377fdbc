import { strFromU8 } from "fflate";

import { readRecord } from "../../archive/read-record";
import type { ByteSource } from "../../byte-source";
import { MAX_THUMBNAIL_BYTES } from "../../image-type";
import { ImportError } from "../../import-error";
import type { SlicedResult, Thumbnail } from "../../import-result";
import type { WorkScheduler } from "../../work-scheduler";
import { createFdmResult } from "../create-result";
import { createUsage, type GcodeSummary, mergeSummaries } from "../summary/gcode-summary";
import { createGcodePlate, parseGcode } from "../summary/parse-gcode";
import { readSummaryWindows } from "../summary/summary-text";
import { createThumbnail } from "../thumbnail/select-thumbnail";

const MAGIC = "xgcode 1.0";
/** Offsets of little-endian uint32 fields. */
const HEADER = {
  bmpStart: 16,
  bmpEnd: 20,
  gcodeStart: 24,
  seconds: 28,
  lengthsMm: [32, 36],
  size: 40,
};

function readHeaderSummary(header: DataView): Partial<GcodeSummary> {
  return {
    printSeconds: header.getUint32(HEADER.seconds, true) || null,
    usage: createUsage({
      lengthsMm: HEADER.lengthsMm.map((offset) => header.getUint32(offset, true)),
    }),
  };
}

/** Recent versions put a larger PNG between the BMP and the G-code. */
async function readThumbnail(
  source: ByteSource,
  header: DataView,
  scheduler: WorkScheduler,
): Promise<Thumbnail | null> {
  const readImage = async (startField: number, endField: number): Promise<Thumbnail | null> => {
    const start = header.getUint32(startField, true);
    const length = header.getUint32(endField, true) - start;
    if (length <= 0 || length > MAX_THUMBNAIL_BYTES) return null;
    return createThumbnail(await source.read(start, length), scheduler);
  };
  const pngThumbnail = await readImage(HEADER.bmpEnd, HEADER.gcodeStart);
  return pngThumbnail ?? readImage(HEADER.bmpStart, HEADER.bmpEnd);
}

/** FlashPrint's container: a binary header, images, then text G-code from any slicer. */
export async function readGx(
  source: ByteSource,
  scheduler: WorkScheduler,
): Promise<SlicedResult | null> {
  if (strFromU8(await source.read(0, MAGIC.length), true) !== MAGIC) return null;
  const header = await readRecord(source, 0, HEADER.size);
  const gcodeStart = header.getUint32(HEADER.gcodeStart, true);
  if (gcodeStart > source.size) {
    throw new ImportError("corrupt", `G-code offset ${gcodeStart} exceeds the size ${source.size}`);
  }
  const gcodeSource: ByteSource = {
    size: source.size - gcodeStart,
    read: (offset, length) => source.read(gcodeStart + offset, length),
  };
  const gcode = await parseGcode(await readSummaryWindows(gcodeSource), scheduler);
  const summary = mergeSummaries([gcode.summary, readHeaderSummary(header)]);
  const plate = createGcodePlate({ ...gcode, summary }, { kind: "file", offset: gcodeStart });
  return createFdmResult({
    slicer: gcode.slicer,
    printerModel: summary.printerModel,
    plates: [{ ...plate, thumbnail: await readThumbnail(source, header, scheduler) }],
  });
}
