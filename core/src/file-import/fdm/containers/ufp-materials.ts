import type { ZipArchive } from "../../archive/zip-archive";
import type { ZipEntry } from "../../archive/zip-directory";
import { parseXmlEntry } from "../../xml/parse-xml-entry";
import type { SlotProfiles } from "../summary/gcode-summary";
import type { ParsedGcode } from "../summary/parse-gcode";
import { parseColour, parseLabel, parsePositiveNumber } from "../summary/parse-values";

const MATERIAL_ENTRY_PATTERN = /^Materials\/.*\.fdm_material$/i;
const MATERIAL_FIELDS = ["GUID", "brand", "material", "color_code", "density", "diameter"];
const MAX_MATERIAL_COUNT = 16;

type MaterialFields = Record<string, string | undefined>;

async function readMaterial(archive: ZipArchive, entry: ZipEntry): Promise<MaterialFields> {
  const fields: MaterialFields = {};
  let fieldName: string | null = null;
  await parseXmlEntry(archive, entry, {
    onOpenTag: (name) => {
      fieldName = MATERIAL_FIELDS.includes(name) ? name : null;
    },
    onCloseTag: () => {
      fieldName = null;
    },
    onText: (text) => {
      if (fieldName !== null) fields[fieldName] ??= text.trim();
    },
  });
  return fields;
}

/** Without a GUID to link it to a slot, a field is certain only if all materials agree on it. */
function getSlotField(materials: MaterialFields[], guid: string, fieldName: string): string {
  const material = materials.find((fields) => fields.GUID === guid);
  const values = new Set((material ? [material] : materials).map((fields) => fields[fieldName]));
  return values.size === 1 ? ([...values][0] ?? "") : "";
}

/** Reads the material files of an UltiMaker package. Other archives have none. */
export async function readUfpProfiles(
  archive: ZipArchive,
  { comments, summary }: ParsedGcode,
): Promise<Partial<SlotProfiles>> {
  const entries = archive.entries.filter(({ name }) => MATERIAL_ENTRY_PATTERN.test(name));
  const materials: MaterialFields[] = [];
  for (const entry of entries.slice(0, MAX_MATERIAL_COUNT)) {
    materials.push(await readMaterial(archive, entry));
  }
  const slotCount = (summary.usage.at(-1)?.slot ?? 0) + 1;
  const getValues = (fieldName: string): string[] =>
    Array.from({ length: slotCount }, (_, slot) =>
      getSlotField(materials, comments.get(`EXTRUDER_TRAIN.${slot}.MATERIAL.GUID`), fieldName),
    );
  const types = getValues("material");
  return {
    types: types.map(parseLabel),
    names: getValues("brand").map((brand, slot) => parseLabel(brand && `${brand} ${types[slot]}`)),
    colours: getValues("color_code").map(parseColour),
    densitiesGcm3: getValues("density").map(parsePositiveNumber),
    diametersMm: getValues("diameter").map(parsePositiveNumber),
  };
}
