import type { ZipArchive } from "../../archive/zip-archive";
import { ImportError } from "../../import-error";
import { CommentIndex } from "../summary/comment-index";
import { parseLabel } from "../summary/parse-values";
import { type PlateElement, readPlateElements } from "./slice-info";

/** `JSON.parse` cannot yield, so a larger entry would hold the UI thread. */
const MAX_JSON_BYTES = 1024 ** 2;

type JsonObject = Record<string, unknown>;

function toJsonObject(value: unknown): JsonObject {
  return typeof value === "object" && value !== null ? (value as JsonObject) : {};
}

/** The estimates stand without these entries, so a damaged one counts as missing. */
async function readOptional<Value>(read: () => Promise<Value>): Promise<Value | null> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    if (error instanceof ImportError && error.code === "corrupt") return null;
    throw error;
  }
}

async function readJsonEntry(archive: ZipArchive, entryName: string): Promise<JsonObject> {
  const entry = archive.findEntry(entryName);
  if (!entry || entry.size > MAX_JSON_BYTES) return {};
  return toJsonObject(await readOptional(async () => JSON.parse(await archive.readText(entry))));
}

/** The entry holds the settings of the G-code's comments, with arrays in place of lists. */
export async function readProjectSettings(archive: ZipArchive): Promise<CommentIndex | null> {
  const entries = Object.entries(await readJsonEntry(archive, "Metadata/project_settings.config"));
  if (entries.length === 0) return null;
  const settings = new CommentIndex();
  for (const [key, value] of entries) {
    const items = Array.isArray(value) ? value.map((item) => JSON.stringify(item)) : [value];
    settings.add(key, items.join(";"));
  }
  return settings;
}

/** By 1-based plate index. */
export async function readChangeCounts(archive: ZipArchive): Promise<Map<number, number>> {
  const plates = await readJsonEntry(archive, "Metadata/filament_sequence.json");
  const changeCounts = new Map<number, number>();
  for (const [key, plate] of Object.entries(plates)) {
    const { sequence } = toJsonObject(plate);
    if (!Array.isArray(sequence) || sequence.length === 0) continue;
    changeCounts.set(Number(key.replace("plate_", "")), sequence.length - 1);
  }
  return changeCounts;
}

/** By 1-based plate index. */
export async function readPlateNames(archive: ZipArchive): Promise<Map<number, string | null>> {
  const plates: PlateElement[] | null = await readOptional(() =>
    readPlateElements(archive, "Metadata/model_settings.config"),
  );
  return new Map(
    plates?.map(({ metadata }) => [
      Number(metadata.plater_id),
      parseLabel(metadata.plater_name ?? ""),
    ]),
  );
}
