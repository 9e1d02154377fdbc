import type { SlicedFilament, SlicedPlate } from "../../import-result";
import { getDensity, roundGrams, sumValues } from "../filament-weight";
import type { PurgeSettings } from "./purge-settings";

/** Returns how often the print changes from `outgoingSlot` to `incomingSlot`. */
export type ChangeCounter = (outgoingSlot: number, incomingSlot: number) => number;

/** Sums the slicer's flush matrix over the changes. The firmware may flush another amount. */
export function estimateFirmwareFlush(
  filaments: SlicedFilament[],
  settings: PurgeSettings,
  countChanges: ChangeCounter,
): number | null {
  if (!settings.hasFirmwareFlush) return null;
  const weights = filaments.flatMap((outgoing) =>
    filaments
      .filter((incoming) => incoming !== outgoing)
      .map((incoming) => {
        const volumeMm3 = settings.flushVolumesMm3[outgoing.slot]?.[incoming.slot] ?? 0;
        const changeCount = countChanges(outgoing.slot, incoming.slot);
        return (changeCount * volumeMm3 * getDensity(incoming)) / 1000;
      }),
  );
  return roundGrams(sumValues(weights)) || null;
}

/** Until a scan finds the order of the changes, every pair of slots counts as equally frequent. */
export function estimateMeanFirmwareFlush(
  { filaments, colourChanges }: SlicedPlate,
  settings: PurgeSettings,
): number | null {
  const pairCount = filaments.length * (filaments.length - 1);
  const changeCount = colourChanges ?? filaments.length - 1;
  return estimateFirmwareFlush(filaments, settings, () => changeCount / pairCount);
}
