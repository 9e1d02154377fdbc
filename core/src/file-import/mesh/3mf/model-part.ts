import type { ZipArchive } from "../../archive/zip-archive";
import type { ZipEntry } from "../../archive/zip-directory";
import { ImportError } from "../../import-error";
import { parseXmlEntry } from "../../xml/parse-xml-entry";
import type { XmlAttributes, XmlHandler } from "../../xml/xml-stream-parser";
import { parseCoordinate } from "../parse-coordinate";
import { TripleList } from "../triple-list";
import type { ModelBudget } from "./model-budget";
import { parseTransform, type Transform } from "./transform";

/** A build item or a component. */
export interface ObjectReference {
  objectId: string;
  /** The model part that holds the object, or null for the referring part. */
  partPath: string | null;
  transform: Transform;
}

export interface ModelObject {
  /** False for supports, open surfaces and meshes that only change slicer settings. */
  isSolid: boolean;
  vertices: TripleList<Float32Array>;
  triangles: TripleList<Uint32Array>;
  components: ObjectReference[];
}

export interface ModelPart {
  unit: string;
  objects: Map<string, ModelObject>;
  buildItems: ObjectReference[];
}

const NON_SOLID_OBJECT_TYPES = ["support", "surface", "other"];
const CURA_MODIFIER_SETTING = /^cura:(infill|cutting|anti_overhang|support)_mesh$/;

function parseReference(attributes: XmlAttributes): ObjectReference {
  // The production extension's prefix is usually "p", but a writer may choose any.
  const pathName = Object.keys(attributes).find((name) => name.endsWith(":path"));
  return {
    objectId: attributes.objectid ?? "",
    partPath: (pathName && attributes[pathName]) || null,
    transform: parseTransform(attributes.transform),
  };
}

function parseVertexIndex(text: string | undefined, vertexCount: number): number {
  const index = Number(text);
  if (index >= 0 && index < vertexCount) return index;
  throw new ImportError("corrupt", `vertex index ${index} is not below vertexCount ${vertexCount}`);
}

class ModelPartHandler implements XmlHandler {
  readonly part: ModelPart = { unit: "millimeter", objects: new Map(), buildItems: [] };
  /** The root element's prefix. Extensions reuse names such as "vertex" under other prefixes. */
  private corePrefix: string | null = null;
  private object: ModelObject | null = null;
  private isInModifierSetting = false;

  constructor(private readonly budget: ModelBudget) {}

  onOpenTag(qualifiedName: string, attributes: XmlAttributes): void {
    const name = this.getCoreName(qualifiedName);
    if (this.object) this.openObjectChild(this.object, name, attributes);
    else if (name === "object") this.openObject(attributes);
    else if (name === "item") this.addBuildItem(attributes);
    else if (name === "model") this.part.unit = attributes.unit || this.part.unit;
  }

  onCloseTag(qualifiedName: string): void {
    this.isInModifierSetting = false;
    if (this.getCoreName(qualifiedName) === "object") this.object = null;
  }

  onText(text: string): void {
    if (this.isInModifierSetting && this.object && /true/i.test(text)) this.object.isSolid = false;
  }

  private getCoreName(qualifiedName: string): string {
    const prefix = (this.corePrefix ??= qualifiedName.slice(0, qualifiedName.indexOf(":") + 1));
    if (prefix === "") return qualifiedName;
    return qualifiedName.startsWith(prefix) ? qualifiedName.slice(prefix.length) : "";
  }

  private openObject(attributes: XmlAttributes): void {
    this.budget.countNodes(1);
    this.object = {
      isSolid: !NON_SOLID_OBJECT_TYPES.includes(attributes.type ?? "model"),
      vertices: new TripleList(Float32Array),
      triangles: new TripleList(Uint32Array),
      components: [],
    };
    this.part.objects.set(attributes.id ?? "", this.object);
  }

  private openObjectChild(object: ModelObject, name: string, attributes: XmlAttributes): void {
    if (name === "triangle") {
      this.budget.countTriangle();
      const vertexCount = object.vertices.count;
      object.triangles.push(
        parseVertexIndex(attributes.v1, vertexCount),
        parseVertexIndex(attributes.v2, vertexCount),
        parseVertexIndex(attributes.v3, vertexCount),
      );
    } else if (name === "vertex") {
      this.budget.countVertex();
      const { x, y, z } = attributes;
      object.vertices.push(parseCoordinate(x), parseCoordinate(y), parseCoordinate(z));
    } else if (name === "component") {
      this.budget.countNodes(1);
      object.components.push(parseReference(attributes));
    } else if (name === "metadata") {
      this.isInModifierSetting = CURA_MODIFIER_SETTING.test(attributes.name ?? "");
    }
  }

  private addBuildItem(attributes: XmlAttributes): void {
    this.budget.countNodes(1);
    // Slicers keep an object that the user switched off, and mark its item.
    if (attributes.printable !== "0") this.part.buildItems.push(parseReference(attributes));
  }
}

export async function readModelPart(
  archive: ZipArchive,
  entry: ZipEntry,
  budget: ModelBudget,
): Promise<ModelPart> {
  const handler = new ModelPartHandler(budget);
  await parseXmlEntry(archive, entry, handler);
  return handler.part;
}
