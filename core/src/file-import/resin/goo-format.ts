import type { ByteSource } from "../byte-source";
import { ImportError } from "../import-error";
import { FieldReader, readName, type ResinBinaryFormat } from "./binary-format";
import type { ResinValues } from "./resin-result";

// Two previews of a fixed size precede the numbers, so every offset is constant.
const OFFSETS = {
  slicerName: 12,
  slicerVersion: 44,
  printerName: 92,
  previewDelimiter: 195_308,
  printSeconds: 195_446,
  volumeMm3: 195_450,
  grams: 195_454,
};
const NAME_BYTES = 32;
const SLICER_VERSION_BYTES = 24;

async function readGoo(source: ByteSource): Promise<ResinValues> {
  const version = await readName(source, 0, 4);
  const fields = new FieldReader(source, version.startsWith("V5") ? "littleEndian" : "bigEndian");
  const printSeconds = await fields.readUint32(OFFSETS.printSeconds);
  if ((await readName(source, OFFSETS.previewDelimiter, 2)) !== "\r\n") {
    throw new ImportError("unsupported", `GOO version ${version} has an unknown header layout`);
  }

  const slicerName = await readName(source, OFFSETS.slicerName, NAME_BYTES);
  const slicerVersion = await readName(source, OFFSETS.slicerVersion, SLICER_VERSION_BYTES);
  return {
    printSeconds,
    volumeCm3: (await fields.readFloat32(OFFSETS.volumeMm3)) / 1000,
    grams: await fields.readFloat32(OFFSETS.grams),
    printerModel: await readName(source, OFFSETS.printerName, NAME_BYTES),
    // Chitubox repeats its version in the name.
    slicer: slicerName.includes(slicerVersion) ? slicerName : `${slicerName} ${slicerVersion}`,
  };
}

/** Elegoo GOO, which Phrozen uses as PRZ. */
export const GOO_FORMAT: ResinBinaryFormat = {
  signature: "\x07\0\0\0DLP\0",
  signatureOffset: 4,
  readValues: readGoo,
};
