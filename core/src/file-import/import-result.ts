import type { ImageMimeType } from "../bytes/signatures";
import type { ScanPlan } from "./fdm/purge/scan-plan";

// Quantities are as the file states them. Null means unknown.

export interface Thumbnail {
  mimeType: ImageMimeType;
  bytes: Uint8Array;
}

export interface SlicedFilament {
  /** From 0. */
  slot: number;
  /** Includes this slot's purge, as slicers report it. */
  grams: number | null;
  lengthMm: number | null;
  volumeCm3: number | null;
  /** The part of `grams` that goes to the flush and the prime tower. */
  purgeGrams: number | null;
  type: string | null;
  name: string | null;
  /** Lower-case #rrggbb. */
  colour: string | null;
  densityGcm3: number | null;
  diameterMm: number | null;
  pricePerKg: number | null;
}

export interface SlicedPlate {
  name: string | null;
  printSeconds: number | null;
  totalGrams: number | null;
  /**
   * The part of `totalGrams` that goes to the flush and the prime tower. It exceeds the sum of the
   * filaments' `purgeGrams` when the slicer leaves some purge out of every slot's `grams`.
   */
  purgeGrams: number | null;
  /** An estimate of the flush that the printer's firmware adds on top of `totalGrams`. */
  firmwarePurgeGrams: number | null;
  colourChanges: number | null;
  filaments: SlicedFilament[];
  thumbnail: Thumbnail | null;
  /** Present while `scanPurge` has work to do on this plate. */
  scanPlan?: ScanPlan;
}

export interface SlicedResult {
  kind: "sliced";
  technology: "fdm" | "resin";
  slicer: string | null;
  printerModel: string | null;
  plates: SlicedPlate[];
}

export interface MeshResult {
  kind: "mesh";
  volumeCm3: number;
  surfaceAreaCm2: number;
  sizeMm: { x: number; y: number; z: number };
  triangleCount: number;
  /** False for STL and OBJ, whose coordinates are assumed to be millimetres. */
  hasStatedUnit: boolean;
  thumbnail: Thumbnail | null;
}

export type ImportResult = SlicedResult | MeshResult;
