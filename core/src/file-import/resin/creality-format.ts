import type { ByteSource } from "../byte-source";
import { FieldReader, readName, type ResinBinaryFormat } from "./binary-format";
import type { ResinValues } from "./resin-result";

const PREFIX = { version: 13, nameLength: 15, name: 19 };
/** Relative to the end of the printer name. */
const HEADER = { printSeconds: 44, parameterBlockPointer: 52 };
const PARAMETER_BLOCK = { volume: 20, grams: 24 };
const VERSION_WITH_ESTIMATES = 4;

async function readCxdlp(source: ByteSource): Promise<ResinValues> {
  const prefixFields = new FieldReader(source, "bigEndian");
  // Earlier versions list an area per layer, but only its largest contour, so the sum is too low.
  if ((await prefixFields.readUint16(PREFIX.version)) !== VERSION_WITH_ESTIMATES) return {};

  const nameLength = await prefixFields.readUint32(PREFIX.nameLength);
  const printerModel = await readName(source, PREFIX.name, nameLength);
  const header = PREFIX.name + nameLength;
  const fields = new FieldReader(source, "littleEndian");
  const printSeconds = await fields.readUint32(header + HEADER.printSeconds);
  const parameterBlock = await fields.readUint32(header + HEADER.parameterBlockPointer);
  if (parameterBlock === 0) return { printerModel, printSeconds };

  const volumeCm3 = await fields.readFloat32(parameterBlock + PARAMETER_BLOCK.volume);
  const grams = await fields.readFloat32(parameterBlock + PARAMETER_BLOCK.grams);
  return { printerModel, printSeconds, volumeCm3, grams };
}

export const CREALITY_FORMAT: ResinBinaryFormat = {
  signature: "CXSW3D",
  signatureOffset: 4,
  readValues: readCxdlp,
};
