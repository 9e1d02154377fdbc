import { readThumbnailEntry } from "../archive/read-thumbnail-entry";
import type { ZipArchive } from "../archive/zip-archive";
import { ImportError } from "../import-error";
import type { MeshResult } from "../import-result";
import type { WorkScheduler } from "../work-scheduler";
import { measureInstances } from "./3mf/measure-instances";
import { findPackageParts } from "./3mf/package-parts";
import { readScene } from "./3mf/scene";
import { createMeshResult } from "./mesh-measurement";

const MILLIMETRES_PER_UNIT = new Map([
  ["micron", 0.001],
  ["millimeter", 1],
  ["centimeter", 10],
  ["inch", 25.4],
  ["foot", 304.8],
  ["meter", 1000],
]);

/** Measures the build of an unsliced 3MF. Resolves with null when the archive is no 3MF. */
export async function read3mfModel(
  archive: ZipArchive,
  scheduler: WorkScheduler,
): Promise<MeshResult | null> {
  const parts = await findPackageParts(archive);
  if (!parts) return null;

  const { unit, instances } = await readScene(archive, parts.rootModel, scheduler);
  const millimetresPerUnit = MILLIMETRES_PER_UNIT.get(unit.toLowerCase());
  if (millimetresPerUnit === undefined) {
    throw new ImportError("corrupt", `the 3MF model has the unknown unit ${unit}`);
  }
  const measurement = await measureInstances(instances, () =>
    scheduler.yieldIfDue(archive.progressFraction),
  );
  return {
    ...createMeshResult(measurement, millimetresPerUnit),
    thumbnail: await readThumbnailEntry(archive, parts.thumbnail),
  };
}
