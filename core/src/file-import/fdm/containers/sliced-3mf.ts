import { readThumbnailEntry } from "../../archive/read-thumbnail-entry";
import type { ZipArchive } from "../../archive/zip-archive";
import type { ZipEntry } from "../../archive/zip-directory";
import type { SlicedPlate, SlicedResult } from "../../import-result";
import type { WorkScheduler } from "../../work-scheduler";
import { createFdmResult, hasEstimates } from "../create-result";
import { readDialects } from "../dialects/read-dialects";
import { planScan } from "../purge/scan-plan";
import { CommentIndex } from "../summary/comment-index";
import { createPlate } from "../summary/create-plate";
import { type GcodeSummary, mergeSummaries, type SlotValues } from "../summary/gcode-summary";
import { findSlicerName } from "../summary/slicer-name";
import { parseGcodeEntry } from "./gcode-entry";
import { readChangeCounts, readPlateNames, readProjectSettings } from "./project-settings";
import { type PlateElement, readPlateElements, summarizePlateElement } from "./slice-info";

const GENERATOR_LINE_BYTES = 2 * 1024;

interface PlateSource {
  /** From 1, as in the entry names. */
  index: number;
  element: PlateElement;
  gcodeEntry: ZipEntry | null;
}

async function listPlateSources(archive: ZipArchive): Promise<PlateSource[]> {
  const elements = await readPlateElements(archive, "Metadata/slice_info.config");
  return elements
    .map((element, position) => {
      const index = Number(element.metadata.index) || position + 1;
      return { index, element, gcodeEntry: archive.findEntry(`Metadata/plate_${index}.gcode`) };
    })
    .sort((first, second) => first.index - second.index);
}

/** `fallback` comes from the project's settings or the G-code, and covers every slot. */
function mergePlateSummary(stated: Partial<GcodeSummary>, fallback: GcodeSummary): GcodeSummary {
  const mergeLabels = (key: "types" | "colours"): SlotValues<string> =>
    Array.from(
      { length: Math.max(fallback[key].length, stated[key]?.length ?? 0) },
      (_, slot) => stated[key]?.[slot] ?? fallback[key][slot] ?? null,
    );
  return {
    ...mergeSummaries([stated, fallback]),
    types: mergeLabels("types"),
    colours: mergeLabels("colours"),
    missingUsage: stated.usage?.length ? null : fallback.missingUsage,
  };
}

/** The 3MF's own application name says Bambu Studio for every fork, so the G-code decides. */
async function readSlicerName(archive: ZipArchive, sources: PlateSource[]): Promise<string | null> {
  const entry = sources.find((source) => source.gcodeEntry)?.gcodeEntry;
  return entry ? findSlicerName(await archive.readText(entry, GENERATOR_LINE_BYTES)) : null;
}

/** Resolves with null when no plate has estimates, as in an unsliced project. */
export async function readSliced3mf(
  archive: ZipArchive,
  scheduler: WorkScheduler,
): Promise<SlicedResult | null> {
  const sources = await listPlateSources(archive);
  if (sources.length === 0) return null;
  const projectSettings = await readProjectSettings(archive);
  const changeCounts = await readChangeCounts(archive);
  const plateNames = await readPlateNames(archive);

  const plates: SlicedPlate[] = [];
  let printerModel: string | null = null;
  for (const { index, element, gcodeEntry } of sources) {
    const stated = { ...summarizePlateElement(element), colourChanges: changeCounts.get(index) };
    const needsGcode = projectSettings === null || !stated.printSeconds || !stated.usage?.length;
    const gcode =
      gcodeEntry && needsGcode ? await parseGcodeEntry(archive, gcodeEntry, scheduler) : null;
    const comments = gcode?.comments ?? projectSettings ?? new CommentIndex();
    const summary = mergePlateSummary(stated, gcode?.summary ?? readDialects(comments));
    const location = gcodeEntry && { kind: "archiveEntry" as const, entryName: gcodeEntry.name };
    const nozzleNumbers = element.metadata.filament_maps?.replaceAll(" ", ",");
    const thumbnailEntry = archive.findEntry(`Metadata/plate_${index}.png`);
    plates.push({
      ...planScan(createPlate(summary), { summary, comments, location, nozzleNumbers }),
      name: plateNames.get(index) ?? null,
      thumbnail: await readThumbnailEntry(archive, thumbnailEntry),
    });
    printerModel ??= summary.printerModel;
    await scheduler.yieldIfDue(archive.progressFraction);
  }
  if (!plates.some(hasEstimates)) return null;
  return createFdmResult({ slicer: await readSlicerName(archive, sources), printerModel, plates });
}
