import { calculateCrossSectionMm2 } from "../filament-weight";
import { createFilament } from "../summary/create-plate";
import type { ScanPlan } from "./scan-plan";

/** Amounts are in the file's E unit. */
export interface SlotExtrusion {
  /** The start sequence's purge line, before the first layer. */
  start: number;
  object: number;
  tower: number;
  flush: number;
  /** The volume of one E unit. */
  unitVolumeMm3: number;
}

function createSlotExtrusion({ summary, settings }: ScanPlan, slot: number): SlotExtrusion {
  const usage = { slot, grams: null, lengthMm: null, volumeCm3: null };
  const { diameterMm } = createFilament(usage, summary);
  const unitVolumeMm3 = settings.isVolumetric ? 1 : calculateCrossSectionMm2(diameterMm);
  return { start: 0, object: 0, tower: 0, flush: 0, unitVolumeMm3 };
}

/** Sums a toolpath's extrusion by slot and purpose, and counts its filament changes. */
export class ExtrusionTally {
  readonly slots: SlotExtrusion[];
  hasReachedFirstLayer = false;
  changeCount = 0;

  private activeSlot: number;
  private activeExtrusion: SlotExtrusion;
  private readonly changeCountsByPair = new Map<number, number>();
  private readonly loadedSlotsByNozzle = new Map<number, number>();
  private residue: { extrusion: SlotExtrusion; volumeMm3: number } | null = null;

  constructor(private readonly plan: ScanPlan) {
    this.slots = Array.from({ length: plan.slotCount }, (_, slot) =>
      createSlotExtrusion(plan, slot),
    );
    this.activeSlot = plan.summary.usage[0]?.slot ?? 0;
    this.activeExtrusion = this.slots[this.activeSlot]!;
  }

  /** A start sequence may select each tool in turn, which is no filament change. */
  selectSlot(slot: number): void {
    const extrusion = this.slots[slot];
    if (extrusion === undefined || slot === this.activeSlot) return;
    if (this.hasReachedFirstLayer) this.recordChange(slot);
    this.activeSlot = slot;
    this.activeExtrusion = extrusion;
  }

  addPrinted(amount: number, isInTower: boolean): void {
    if (isInTower) this.activeExtrusion.tower += amount;
    else if (this.hasReachedFirstLayer) this.activeExtrusion.object += amount;
    else this.activeExtrusion.start += amount;
  }

  /** The first part of a flush is the previous filament, which still fills the nozzle. */
  addFlush(amount: number): void {
    if (!(amount > 0)) return;
    let volumeMm3 = amount * this.activeExtrusion.unitVolumeMm3;
    if (this.residue !== null) {
      const residueMm3 = Math.min(volumeMm3, this.residue.volumeMm3);
      this.residue.extrusion.flush += residueMm3 / this.residue.extrusion.unitVolumeMm3;
      this.residue.volumeMm3 -= residueMm3;
      volumeMm3 -= residueMm3;
    }
    this.activeExtrusion.flush += volumeMm3 / this.activeExtrusion.unitVolumeMm3;
  }

  countChanges(outgoingSlot: number, incomingSlot: number): number {
    return this.changeCountsByPair.get(outgoingSlot * this.slots.length + incomingSlot) ?? 0;
  }

  private recordChange(incomingSlot: number): void {
    const { nozzleBySlot, nozzleVolumesMm3 } = this.plan.settings;
    const pairKey = this.activeSlot * this.slots.length + incomingSlot;
    this.changeCountsByPair.set(pairKey, this.countChanges(this.activeSlot, incomingSlot) + 1);
    this.changeCount += 1;

    this.loadedSlotsByNozzle.set(nozzleBySlot[this.activeSlot] ?? 0, this.activeSlot);
    const nozzle = nozzleBySlot[incomingSlot] ?? 0;
    const extrusion = this.slots[this.loadedSlotsByNozzle.get(nozzle) ?? incomingSlot]!;
    this.residue = { extrusion, volumeMm3: nozzleVolumesMm3[nozzle] ?? nozzleVolumesMm3[0] ?? 0 };
  }
}
