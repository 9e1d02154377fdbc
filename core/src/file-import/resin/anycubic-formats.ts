import type { ByteSource } from "../byte-source";
import { ImportError } from "../import-error";
import { FieldReader, readName, type ResinBinaryFormat } from "./binary-format";
import type { ResinValues } from "./resin-result";

const FILE_HEADER = { version: 12, headerSectionPointer: 20, machineSectionPointer: 44 };
const HEADER_SECTION = { volume: 52, grams: 68, printSeconds: 84 };
const MACHINE_SECTION = { name: 16, nameBytes: 96, firstVersion: 516 };
const SECTION_TAG_BYTES = 12;
const PHOTON_S_VOLUME_OFFSET = 74;

async function readPrinterName(source: ByteSource, fields: FieldReader): Promise<string> {
  if ((await fields.readUint32(FILE_HEADER.version)) < MACHINE_SECTION.firstVersion) return "";
  const section = await fields.readUint32(FILE_HEADER.machineSectionPointer);
  if ((await readName(source, section, SECTION_TAG_BYTES)) !== "MACHINE") return "";
  return readName(source, section + MACHINE_SECTION.name, MACHINE_SECTION.nameBytes);
}

async function readPhotonWorkshop(source: ByteSource): Promise<ResinValues> {
  const fields = new FieldReader(source, "littleEndian");
  const section = await fields.readUint32(FILE_HEADER.headerSectionPointer);
  if ((await readName(source, section, SECTION_TAG_BYTES)) !== "HEADER") {
    throw new ImportError("corrupt", `no Anycubic HEADER section at offset ${section}`);
  }
  return {
    printSeconds: await fields.readUint32(section + HEADER_SECTION.printSeconds),
    volumeCm3: await fields.readFloat32(section + HEADER_SECTION.volume),
    grams: await fields.readFloat32(section + HEADER_SECTION.grams),
    printerModel: await readPrinterName(source, fields),
  };
}

async function readPhotonS(source: ByteSource): Promise<ResinValues> {
  const fields = new FieldReader(source, "bigEndian");
  return { volumeCm3: await fields.readFloat64(PHOTON_S_VOLUME_OFFSET) };
}

export const ANYCUBIC_FORMATS: ResinBinaryFormat[] = [
  { signature: "ANYCUBIC\0\0\0\0", readValues: readPhotonWorkshop },
  { signature: "\0\0\0\x02\0\x31", readValues: readPhotonS },
];
