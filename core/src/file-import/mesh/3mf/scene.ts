import type { ZipArchive } from "../../archive/zip-archive";
import type { ZipEntry } from "../../archive/zip-directory";
import { assertWithinLimit, ImportError } from "../../import-error";
import type { WorkScheduler } from "../../work-scheduler";
import { ModelBudget } from "./model-budget";
import {
  type ModelObject,
  type ModelPart,
  type ObjectReference,
  readModelPart,
} from "./model-part";
import { getModelPart } from "./package-parts";
import { readSlicerParts, type SlicerPart } from "./slicer-parts";
import { composeTransforms, IDENTITY_TRANSFORM, type Transform } from "./transform";

/** A range of an object's triangles at its position in the build. */
export interface Instance {
  /** Equal for instances of the same triangles. */
  meshKey: string;
  object: ModelObject;
  startIndex: number;
  endIndex: number;
  transform: Transform;
}

export interface Scene {
  unit: string;
  instances: Instance[];
}

interface ParentNode {
  entry: ZipEntry;
  transform: Transform;
  ancestors: ModelObject[];
}

function listPrintedRanges(
  triangleCount: number,
  slicerParts: SlicerPart[],
): { start: number; end: number }[] {
  if (!slicerParts.some((part) => part.triangleRange)) return [{ start: 0, end: triangleCount }];
  return slicerParts.flatMap(({ isPrinted, triangleRange }) =>
    isPrinted && triangleRange ? [triangleRange] : [],
  );
}

function listPrintedComponents(object: ModelObject, slicerParts: SlicerPart[]): ObjectReference[] {
  const partsById = new Map(slicerParts.map((part) => [part.componentId, part]));
  return object.components.filter(({ objectId }, index) => {
    // Parts that share a mesh share its id too, and are listed in the components' order.
    const isInOrder = slicerParts[index]?.componentId === objectId;
    return (isInOrder ? slicerParts[index] : partsById.get(objectId))?.isPrinted ?? true;
  });
}

class SceneReader {
  private readonly budget = new ModelBudget();
  private readonly partsByEntry = new Map<ZipEntry, ModelPart>();
  private readonly instances: Instance[] = [];
  private slicerPartsByObjectId = new Map<string, SlicerPart[]>();

  constructor(
    private readonly archive: ZipArchive,
    private readonly rootEntry: ZipEntry,
    private readonly scheduler: WorkScheduler,
  ) {}

  async read(): Promise<Scene> {
    this.slicerPartsByObjectId = await readSlicerParts(this.archive, this.budget);
    const { unit, buildItems } = await this.loadPart(this.rootEntry);
    const root = { entry: this.rootEntry, transform: IDENTITY_TRANSFORM, ancestors: [] };
    for (const item of buildItems) await this.addReference(item, root);
    return { unit, instances: this.instances };
  }

  private async loadPart(entry: ZipEntry): Promise<ModelPart> {
    const part =
      this.partsByEntry.get(entry) ?? (await readModelPart(this.archive, entry, this.budget));
    this.partsByEntry.set(entry, part);
    return part;
  }

  private async addReference(reference: ObjectReference, parent: ParentNode): Promise<void> {
    assertWithinLimit("componentDepth", parent.ancestors.length);
    await this.scheduler.yieldIfDue(this.archive.progressFraction);

    const { objectId, partPath } = reference;
    const entry = partPath === null ? parent.entry : getModelPart(this.archive, partPath);
    const object = (await this.loadPart(entry)).objects.get(objectId);
    // Object ids are local to a model part.
    const objectKey = `${entry.name}#${objectId}`;
    if (!object || parent.ancestors.includes(object)) {
      throw new ImportError("corrupt", `object ${objectKey} is missing or contains itself`);
    }
    if (!object.isSolid) return;

    const transform = composeTransforms(reference.transform, parent.transform);
    const slicerParts =
      (entry === this.rootEntry && this.slicerPartsByObjectId.get(objectId)) || [];
    this.budget.countNodes(1 + slicerParts.length + object.components.length);
    for (const { start, end } of listPrintedRanges(object.triangles.count, slicerParts)) {
      const endIndex = Math.min(end, object.triangles.count);
      if (start >= endIndex) continue;
      const meshKey = `${objectKey} ${start} ${endIndex}`;
      this.instances.push({ meshKey, object, startIndex: start, endIndex, transform });
    }

    const node = { entry, transform, ancestors: [...parent.ancestors, object] };
    for (const component of listPrintedComponents(object, slicerParts)) {
      await this.addReference(component, node);
    }
  }
}

/** Flattens the build into the instances that get printed. Unreferenced parts are not read. */
export function readScene(
  archive: ZipArchive,
  rootEntry: ZipEntry,
  scheduler: WorkScheduler,
): Promise<Scene> {
  return new SceneReader(archive, rootEntry, scheduler).read();
}
