import type { ZipArchive } from "../../archive/zip-archive";
import { ImportError } from "../../import-error";
import { parseXmlEntry } from "../../xml/parse-xml-entry";
import type { XmlAttributes } from "../../xml/xml-stream-parser";
import { createUsage, type GcodeSummary } from "../summary/gcode-summary";
import {
  MAX_SLOT_COUNT,
  parseColour,
  parseLabel,
  parseNumber,
  parsePositiveNumber,
  scaleNumber,
} from "../summary/parse-values";

/** Slicers allow 36. */
export const MAX_PLATE_COUNT = 256;

const PLATE_KEYS = new Set([
  "index",
  "prediction",
  "weight",
  "filament_maps",
  "plater_id",
  "plater_name",
]);

/** A `<plate>` of slice_info.config or model_settings.config. */
export interface PlateElement {
  metadata: Record<string, string | undefined>;
  /** By slot. */
  filaments: (XmlAttributes | undefined)[];
}

function addChildElement(plate: PlateElement, name: string, attributes: XmlAttributes): void {
  const { key = "", value, id } = attributes;
  if (name === "metadata" && PLATE_KEYS.has(key)) plate.metadata[key] ??= value;
  const slot = Number(id) - 1;
  if (name === "filament" && Number.isInteger(slot) && slot >= 0 && slot < MAX_SLOT_COUNT) {
    plate.filaments[slot] = attributes;
  }
}

/** Resolves with no plates when the entry is missing or empty. */
export async function readPlateElements(
  archive: ZipArchive,
  entryName: string,
): Promise<PlateElement[]> {
  const entry = archive.findEntry(entryName);
  if (!entry?.size) return [];
  const plates: PlateElement[] = [];
  let openPlate: PlateElement | null = null;
  await parseXmlEntry(archive, entry, {
    onOpenTag: (name, attributes) => {
      if (openPlate !== null) return addChildElement(openPlate, name, attributes);
      if (name !== "plate") return;
      openPlate = { metadata: {}, filaments: [] };
      if (plates.push(openPlate) <= MAX_PLATE_COUNT) return;
      throw new ImportError("unsupported", `${entryName} has more than ${MAX_PLATE_COUNT} plates`);
    },
    onCloseTag: (name) => {
      if (name === "plate") openPlate = null;
    },
  });
  return plates;
}

export function summarizePlateElement({
  metadata,
  filaments,
}: PlateElement): Partial<GcodeSummary> {
  const getValues = (attributeName: string): string[] =>
    Array.from(filaments, (attributes) => attributes?.[attributeName] ?? "");
  return {
    printSeconds: parsePositiveNumber(metadata.prediction ?? ""),
    totalGrams: parsePositiveNumber(metadata.weight ?? ""),
    usage: createUsage({
      grams: getValues("used_g").map(parseNumber),
      lengthsMm: getValues("used_m").map((metres) => scaleNumber(parseNumber(metres), 1000)),
    }),
    types: getValues("type").map(parseLabel),
    colours: getValues("color").map(parseColour),
  };
}
