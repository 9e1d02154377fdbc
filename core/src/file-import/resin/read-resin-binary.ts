import type { ByteSource } from "../byte-source";
import type { SlicedResult } from "../import-result";
import { ANYCUBIC_FORMATS } from "./anycubic-formats";
import { CHITUBOX_FORMATS } from "./chitubox-formats";
import { CREALITY_FORMAT } from "./creality-format";
import { GOO_FORMAT } from "./goo-format";
import { createResinResult } from "./resin-result";

const FORMATS = [...CHITUBOX_FORMATS, ...ANYCUBIC_FORMATS, GOO_FORMAT, CREALITY_FORMAT];
const SIGNATURE_AREA_BYTES = 16;

/** Resolves with null when the file has no resin signature. Layer images are never read. */
export async function readResinBinary(source: ByteSource): Promise<SlicedResult | null> {
  const head = String.fromCharCode(...(await source.read(0, SIGNATURE_AREA_BYTES)));
  const format = FORMATS.find(({ signature, signatureOffset }) =>
    head.startsWith(signature, signatureOffset),
  );
  return format ? createResinResult(await format.readValues(source)) : null;
}
