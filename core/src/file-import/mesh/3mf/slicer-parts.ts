import type { ZipArchive } from "../../archive/zip-archive";
import { parseXmlEntry } from "../../xml/parse-xml-entry";
import type { XmlAttributes, XmlHandler } from "../../xml/xml-stream-parser";
import type { ModelBudget } from "./model-budget";

/** One part of an object in a slicer project. */
export interface SlicerPart {
  /** False for modifiers, negative parts, support blockers and support enforcers. */
  isPrinted: boolean;
  /** Bambu Studio and its forks store a part as a component with this object id. */
  componentId: string | null;
  /** PrusaSlicer and its forks store a part as a range of the object's triangles. */
  triangleRange: { start: number; end: number } | null;
}

const CONFIG_ENTRIES = ["Metadata/model_settings.config", "Metadata/Slic3r_PE_model.config"];

function parsePart({ id, subtype, firstid, lastid }: XmlAttributes): SlicerPart {
  const hasRange = /^\d+$/.test(firstid ?? "") && /^\d+$/.test(lastid ?? "");
  return {
    isPrinted: subtype === undefined || subtype === "normal_part",
    componentId: id ?? null,
    triangleRange: hasRange ? { start: Number(firstid), end: Number(lastid) + 1 } : null,
  };
}

function marksUnprintedPart({ key, value }: XmlAttributes): boolean {
  return (key === "volume_type" && value !== "ModelPart") || (key === "modifier" && value === "1");
}

/** Returns the parts of each object of the root model by object id. Plain 3MF has none. */
export async function readSlicerParts(
  archive: ZipArchive,
  budget: ModelBudget,
): Promise<Map<string, SlicerPart[]>> {
  const partsByObjectId = new Map<string, SlicerPart[]>();
  let objectParts: SlicerPart[] = [];
  const handler: XmlHandler = {
    onOpenTag(name, attributes) {
      if (name === "object") {
        budget.countNodes(1);
        objectParts = [];
        partsByObjectId.set(attributes.id ?? "", objectParts);
      } else if (name === "part" || name === "volume") {
        budget.countNodes(1);
        objectParts.push(parsePart(attributes));
      } else if (name === "metadata" && marksUnprintedPart(attributes)) {
        const part = objectParts.at(-1);
        if (part) part.isPrinted = false;
      }
    },
  };

  const entry = CONFIG_ENTRIES.map((name) => archive.findEntry(name)).find(Boolean);
  if (entry) await parseXmlEntry(archive, entry, handler);
  return partsByObjectId;
}
