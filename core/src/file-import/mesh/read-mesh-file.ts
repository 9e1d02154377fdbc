import type { ByteSource } from "../byte-source";
import type { MeshResult } from "../import-result";
import type { WorkScheduler } from "../work-scheduler";
import { isAsciiStl, readAsciiStl } from "./read-ascii-stl";
import { readExactBinaryStl, readInexactBinaryStl } from "./read-binary-stl";
import { isObj, readObj } from "./read-obj";

const DETECTION_BYTES = 32 * 1024;

/** Reads binary STL, ASCII STL or OBJ. Resolves with null for any other content. */
export async function readMeshFile(
  source: ByteSource,
  scheduler: WorkScheduler,
): Promise<MeshResult | null> {
  const binaryResult =
    (await readExactBinaryStl(source, scheduler)) ??
    (await readInexactBinaryStl(source, scheduler));
  if (binaryResult) return binaryResult;

  const head = new TextDecoder("utf-8").decode(await source.read(0, DETECTION_BYTES));
  if (isAsciiStl(head)) return readAsciiStl(source, scheduler);
  return isObj(head) ? readObj(source, scheduler) : null;
}
