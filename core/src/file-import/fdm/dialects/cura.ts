import type { CommentIndex } from "../summary/comment-index";
import { createUsage, type SlotUsage } from "../summary/gcode-summary";
import {
  parseDuration,
  parseLabel,
  parseNumber,
  parsePositiveNumber,
  scaleNumber,
} from "../summary/parse-values";
import { type Dialect, getExtruderValues } from "./dialect";

/** The engine writes these before slicing, and the front end normally replaces them. */
const PLACEHOLDER_TIME = "6666";
const PLACEHOLDER_VOLUMES = ["6666", "666"];
const MAX_AMOUNTS_LENGTH = 512;
const AMOUNT_PATTERN = /(\d{1,12}(?:[.,]\d{1,20})?(?:e[+-]\d+)?) ?(mm3|mm|m|g)\b/g;
/** The profile at the end of the file is split over these lines at arbitrary positions. */
const SETTINGS_LINE_PATTERN = /^;SETTING_3 (.*)/gm;

function convertToCm3(volumeMm3: string): number | null {
  return scaleNumber(parseNumber(volumeMm3), 0.001);
}

/** Reads "0.137m, 0.106m", the volumetric "772.1mm3, 0mm3", and Cura 15's "1.2m 3.6g". */
function readFilamentUsed(comments: CommentIndex): SlotUsage[] {
  const amounts = [
    ...comments.get("Filament used").slice(0, MAX_AMOUNTS_LENGTH).matchAll(AMOUNT_PATTERN),
  ];
  const readAmounts = (unit: string, factor: number): (number | null)[] =>
    amounts
      .filter((amount) => amount[2] === unit)
      .map(([, value = ""]) => scaleNumber(parseNumber(value), factor));
  return createUsage({
    grams: readAmounts("g", 1),
    lengthsMm: [...readAmounts("m", 1000), ...readAmounts("mm", 1)],
    volumesCm3: readAmounts("mm3", 0.001),
  });
}

function readUsage(comments: CommentIndex): SlotUsage[] {
  const griffinVolumes = getExtruderValues(
    comments,
    (slot) => `EXTRUDER_TRAIN.${slot}.MATERIAL.VOLUME_USED`,
  );
  if (griffinVolumes.length > 0) {
    return createUsage({ volumesCm3: griffinVolumes.map(convertToCm3) });
  }
  if (comments.get("FLAVOR") === "UltiGCode") {
    const volumes = [comments.get("MATERIAL"), comments.get("MATERIAL2")];
    return createUsage({ volumesCm3: volumes.map(convertToCm3) });
  }
  return readFilamentUsed(comments);
}

/** The last layer's elapsed time is the print's only when the file is not truncated. */
function readElapsedSeconds(comments: CommentIndex, text: string): number | null {
  if (!text.includes(";End of Gcode")) return null;
  return parsePositiveNumber(comments.getAll("TIME_ELAPSED").at(-1) ?? "");
}

function readProfileSetting(profile: string, key: string): string {
  return new RegExp(`\\\\n${key} = ([^\\\\]*)`).exec(profile)?.[1] ?? "";
}

function readPrinterModel(comments: CommentIndex, profile: string): string | null {
  const machineName = comments.get("TARGET_MACHINE.NAME");
  const model = machineName || readProfileSetting(profile, "definition").replaceAll("_", " ");
  return /^(unknown|custom|fdmprinter)$/i.test(model) ? null : parseLabel(model);
}

/** Every G-code flavour of Cura, and the slicers built on its engine. */
export const readCura: Dialect = (comments, text) => {
  const time = comments.get("PRINT.TIME", "TIME", "Print time");
  const usage = readUsage(comments);
  const hasPlaceholderVolume =
    PLACEHOLDER_VOLUMES.includes(time) && comments.get("MATERIAL") === time;
  const isPlaceholder = hasPlaceholderVolume || (time === PLACEHOLDER_TIME && usage.length === 0);
  const profile = [...text.matchAll(SETTINGS_LINE_PATTERN)].map(([, part]) => part).join("");
  const diameterMm = parsePositiveNumber(readProfileSetting(profile, "material_diameter"));
  return {
    printerModel: readPrinterModel(comments, profile),
    printSeconds:
      (isPlaceholder ? null : parseDuration(time)) ?? readElapsedSeconds(comments, text),
    usage: isPlaceholder ? [] : usage,
    diametersMm: [diameterMm],
  };
};
