import type { ByteSource } from "../byte-source";
import { ImportError } from "../import-error";
import { FieldReader, readName, type ResinBinaryFormat } from "./binary-format";
import type { ResinValues } from "./resin-result";

/** The weight follows the volume, and the name's length follows the name's offset. */
interface FieldOffsets {
  printSeconds: number;
  volume: number | null;
  namePointer: number | null;
}

const CTB_HEADER = { printSeconds: 76, parameterBlockPointer: 84, slicerBlockPointer: 104 };
const CTB_PARAMETER_BLOCK = { volume: 20 };
const CTB_SLICER_BLOCK = { namePointer: 28 };
const FDG_OFFSETS: FieldOffsets = { printSeconds: 56, volume: 104, namePointer: 116 };
const PHZ_OFFSETS: FieldOffsets = { printSeconds: 48, volume: 128, namePointer: 144 };

async function readPrinterName(source: ByteSource, namePointer: number | null): Promise<string> {
  if (namePointer === null || namePointer + 8 > source.size) return "";
  const fields = new FieldReader(source, "littleEndian");
  const offset = await fields.readUint32(namePointer);
  return offset === 0 ? "" : readName(source, offset, await fields.readUint32(namePointer + 4));
}

async function readFields(source: ByteSource, offsets: FieldOffsets): Promise<ResinValues> {
  const fields = new FieldReader(source, "littleEndian");
  const printSeconds = await fields.readUint32(offsets.printSeconds);
  const printerModel = await readPrinterName(source, offsets.namePointer);
  if (offsets.volume === null) return { printSeconds, printerModel };

  const volumeCm3 = await fields.readFloat32(offsets.volume);
  const grams = await fields.readFloat32(offsets.volume + 4);
  return { printSeconds, printerModel, volumeCm3, grams };
}

async function readCtb(source: ByteSource): Promise<ResinValues> {
  const fields = new FieldReader(source, "littleEndian");
  // Early versions lack these blocks, and store 0 as their offset.
  const parameterBlock = await fields.readUint32(CTB_HEADER.parameterBlockPointer);
  const slicerBlock = await fields.readUint32(CTB_HEADER.slicerBlockPointer);
  return readFields(source, {
    printSeconds: CTB_HEADER.printSeconds,
    volume: parameterBlock === 0 ? null : parameterBlock + CTB_PARAMETER_BLOCK.volume,
    namePointer: slicerBlock === 0 ? null : slicerBlock + CTB_SLICER_BLOCK.namePointer,
  });
}

async function rejectEncryptedCtb(): Promise<never> {
  throw new ImportError("encrypted", "the CTB file's settings block is encrypted");
}

export const CHITUBOX_FORMATS: ResinBinaryFormat[] = [
  { signature: "\x19\x00\xfd\x12", readValues: readCtb }, // CBDDLP and Photon
  { signature: "\x86\x00\xfd\x12", readValues: readCtb }, // CTB up to version 3
  { signature: "\x06\x01\xfd\x12", readValues: readCtb }, // CTB version 4
  { signature: "\x10\x08\x22\xff", readValues: readCtb }, // UniFormation CTB
  { signature: "\x07\x01\xfd\x12", readValues: rejectEncryptedCtb },
  { signature: "\xc8\x7a\x3c\xbd", readValues: (source) => readFields(source, FDG_OFFSETS) },
  { signature: "\xae\x83\xda\x9f", readValues: (source) => readFields(source, PHZ_OFFSETS) },
];
