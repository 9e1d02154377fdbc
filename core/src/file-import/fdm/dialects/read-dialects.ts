import type { CommentIndex } from "../summary/comment-index";
import { type GcodeSummary, mergeSummaries } from "../summary/gcode-summary";
import { hasToolpathEnd } from "../summary/summary-text";
import { readBambuStudio } from "./bambu-studio";
import { readCrealityPrint4 } from "./creality-print-4";
import { readCura } from "./cura";
import type { Dialect } from "./dialect";
import { readFlashPrint } from "./flashprint";
import { readFusion } from "./fusion";
import { readIceSl } from "./icesl";
import { readIdeaMaker } from "./ideamaker";
import { readKiriMoto } from "./kiri-moto";
import { readKisslicer } from "./kisslicer";
import { readLuban } from "./luban";
import { readMatterControl } from "./mattercontrol";
import { readSimplify3d } from "./simplify3d";
import { readSlic3rFamily } from "./slic3r-family";
import { readSlic3rLegacy } from "./slic3r-legacy";

/** In order of precedence. Cura is last because other slicers' start scripts imitate its keys. */
const DIALECTS: Dialect[] = [
  readSlic3rFamily,
  readBambuStudio,
  readSlic3rLegacy,
  readSimplify3d,
  readIdeaMaker,
  readKisslicer,
  readKiriMoto,
  readLuban,
  readIceSl,
  readMatterControl,
  readFusion,
  readFlashPrint,
  readCrealityPrint4,
  readCura,
];

/** Selects by the keys present, not by the slicer's name, so that new forks are read too. */
export function readDialects(comments: CommentIndex, text: string = ""): GcodeSummary {
  const summary = mergeSummaries(DIALECTS.map((readDialect) => readDialect(comments, text)));
  if (summary.usage.length > 0 || summary.totalGrams !== null) return summary;
  // Bambu Studio before 1.9.7 states no quantity. Measuring a truncated toolpath would undercharge.
  return hasToolpathEnd(text) ? { ...summary, missingUsage: "quantities" } : summary;
}
