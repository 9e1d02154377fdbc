import type { SlicedFilament, SlicedPlate } from "../../import-result";
import {
  calculateCrossSectionMm2,
  getDensity,
  getSlotGrams,
  roundGrams,
  sumValues,
} from "../filament-weight";
import { calculateUnassignedGrams, createFilament } from "../summary/create-plate";
import type { SlotUsage } from "../summary/gcode-summary";
import type { ExtrusionTally, SlotExtrusion } from "./extrusion-tally";
import { estimateFirmwareFlush } from "./firmware-flush";
import type { ScanPlan } from "./scan-plan";

function sumExtrusion({ start, object, tower, flush }: SlotExtrusion): number {
  return start + object + tower + flush;
}

function measureFilament(slot: number, extrusion: SlotExtrusion, plan: ScanPlan): SlicedFilament {
  const volumeMm3 = sumExtrusion(extrusion) * extrusion.unitVolumeMm3;
  const usage: SlotUsage = { slot, grams: null, lengthMm: null, volumeCm3: volumeMm3 / 1000 };
  const filament = createFilament(usage, plan.summary);
  return {
    ...filament,
    grams: filament.densityGcm3 && roundGrams((volumeMm3 * filament.densityGcm3) / 1000),
    lengthMm: volumeMm3 / calculateCrossSectionMm2(filament.diameterMm),
  };
}

/** Supplies the quantities or slot numbers that old versions of Bambu Studio do not state. */
function completeUsage(plate: SlicedPlate, plan: ScanPlan, tally: ExtrusionTally): SlicedPlate {
  const { missingUsage, usage } = plan.summary;
  const usedSlots = tally.slots.flatMap((extrusion, slot) =>
    sumExtrusion(extrusion) > 0 ? [slot] : [],
  );
  if (missingUsage === "slots" && usedSlots.length === usage.length) {
    const filaments = usage.map((slotUsage, index) =>
      createFilament({ ...slotUsage, slot: usedSlots[index]! }, plan.summary),
    );
    return { ...plate, filaments };
  }
  if (missingUsage !== "quantities" || usedSlots.length === 0) return plate;
  const filaments = usedSlots.map((slot) => measureFilament(slot, tally.slots[slot]!, plan));
  const weights = filaments.map((filament) => filament.grams);
  const totalGrams = weights.includes(null) ? null : roundGrams(sumValues(weights));
  return { ...plate, filaments, totalGrams };
}

function weighPurge(
  filament: SlicedFilament,
  extrusion: SlotExtrusion,
  plan: ScanPlan,
): { towerGrams: number; flushGrams: number } {
  const unitGrams = (extrusion.unitVolumeMm3 * getDensity(filament)) / 1000;
  const flushGrams = extrusion.flush * unitGrams;
  if (!plan.settings.hasLoadMovesInTower) {
    return { towerGrams: extrusion.tower * unitGrams, flushGrams };
  }
  const remainderGrams = getSlotGrams(filament) - extrusion.object * unitGrams - flushGrams;
  return { towerGrams: Math.max(0, remainderGrams), flushGrams };
}

/** Purge that the slicer left out of the slots' grams counts for the plate but for no slot. */
function splitPurge(plate: SlicedPlate, plan: ScanPlan, tally: ExtrusionTally): SlicedPlate {
  const purges = plate.filaments.map((filament) =>
    weighPurge(filament, tally.slots[filament.slot]!, plan),
  );
  const unassignedGrams = calculateUnassignedGrams(plate);
  const towerGrams = sumValues(purges.map((purge) => purge.towerGrams));
  const assignedTowerShare = towerGrams > unassignedGrams ? 1 - unassignedGrams / towerGrams : 0;
  const flushGrams = sumValues(purges.map((purge) => purge.flushGrams));
  const unstatedGrams = plan.isFlushInSlotGrams ? 0 : flushGrams;

  const filaments = plate.filaments.map((filament, index) => {
    const purge = purges[index]!;
    const grams =
      purge.towerGrams * assignedTowerShare + (plan.isFlushInSlotGrams ? purge.flushGrams : 0);
    return { ...filament, purgeGrams: Math.min(roundGrams(grams), getSlotGrams(filament)) };
  });
  const slotPurgeGrams = sumValues(filaments.map((filament) => filament.purgeGrams));
  const purgeGrams = roundGrams(slotPurgeGrams + unassignedGrams + unstatedGrams);
  if (plate.totalGrams === null) return { ...plate, filaments, purgeGrams };
  const totalGrams = roundGrams(plate.totalGrams + unstatedGrams);
  return { ...plate, filaments, totalGrams, purgeGrams: Math.min(purgeGrams, totalGrams) };
}

/** Returns `statedPlate` with the purge, the changes and the firmware flush that a scan found. */
export function applyTally(
  statedPlate: SlicedPlate,
  plan: ScanPlan,
  tally: ExtrusionTally,
): SlicedPlate {
  if (!tally.hasReachedFirstLayer) return statedPlate;
  const plate = completeUsage(statedPlate, plan, tally);
  if (plate.filaments.length < 2) return { ...plate, purgeGrams: 0, colourChanges: 0 };
  // A post-processor removed or rewrote the tool commands, so the tally's slots mean nothing.
  if (tally.changeCount === 0) return plate;
  const hasFlushMoves = tally.slots.some((extrusion) => extrusion.flush > 0);
  return {
    ...splitPurge(plate, plan, tally),
    colourChanges: plate.colourChanges ?? tally.changeCount,
    firmwarePurgeGrams: hasFlushMoves
      ? null
      : estimateFirmwareFlush(plate.filaments, plan.settings, (outgoingSlot, incomingSlot) =>
          tally.countChanges(outgoingSlot, incomingSlot),
        ),
  };
}
