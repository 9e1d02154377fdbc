import type { ZipArchive } from "../archive/zip-archive";
import type { SlicedResult } from "../import-result";
import { readChituboxArchive } from "./chitubox-archive";
import { readPwszArchive } from "./pwsz-archive";
import { createResinResult } from "./resin-result";
import { readSl1Archive } from "./sl1-archive";

/** Resolves with null when the archive is no resin job. Layer images are never inflated. */
export async function readResinArchive(archive: ZipArchive): Promise<SlicedResult | null> {
  const values =
    (await readSl1Archive(archive)) ??
    (await readPwszArchive(archive)) ??
    (await readChituboxArchive(archive));
  return values && createResinResult(values);
}
