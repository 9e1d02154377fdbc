import type { ReplacedEdit } from "../../../src/sync/conflicts/replaced-edits";
import { isRequestError } from "../../../src/sync/requests/request-error";
import type { Material } from "../../../src/workshop/material";
import type { SyncBackend } from "../sync-backend";
import { TestDevice } from "../test-device";
import { type CrashingStorage, createCrashingStorage } from "./crashing-storage";
import type { EditHistory } from "./edit-history";
import type { RandomSource } from "./random-source";
import { SimulatedOwner } from "./simulated-owner";

/** A device whose process can stop between any two writes. */
export class SimulatedDevice {
  /** Each replaced edit, with the version that was current when it was first listed. */
  readonly conflicts = new Map<string, ReplacedEdit>();
  private isSyncing = false;

  private constructor(
    readonly device: TestDevice,
    readonly owner: SimulatedOwner,
    private readonly storage: CrashingStorage,
  ) {}

  static async create(
    backend: SyncBackend,
    spool: Material,
    random: RandomSource,
    history: EditHistory,
  ): Promise<SimulatedDevice> {
    const storage = createCrashingStorage();
    const device = await TestDevice.create(backend, storage);
    const owner = new SimulatedOwner(device, spool, random, history);
    const simulated = new SimulatedDevice(device, owner, storage);
    await simulated.restart();
    return simulated;
  }

  /** The device crashes if it makes more than `writeCount` writes before `restart` is called. */
  scheduleCrash(writeCount: number): void {
    this.storage.remainingWriteCount = writeCount;
  }

  async makeEdit(): Promise<void> {
    try {
      await this.owner.makeRandomEdit();
    } catch (error) {
      if (!this.storage.hasCrashed) throw error;
    }
    await this.restartIfCrashed();
  }

  async sync(): Promise<void> {
    if (this.isSyncing) return;
    this.isSyncing = true;
    await this.device.engine.sync();
    this.isSyncing = false;

    const { error } = this.device.engine.activity.getState();
    if (error !== null && !isRequestError(error, "network") && !this.storage.hasCrashed)
      throw error;
    await this.restartIfCrashed();
  }

  async restart(): Promise<void> {
    Object.assign(this.storage, { hasCrashed: false, remainingWriteCount: Infinity });
    await this.device.restart();
    this.recordConflicts();
    this.device.recordStore.state.subscribe(() => this.recordConflicts());
  }

  private async restartIfCrashed(): Promise<void> {
    if (this.storage.hasCrashed && !this.isSyncing) await this.restart();
  }

  private recordConflicts(): void {
    for (const edit of this.device.listReplacedEdits()) {
      if (!this.conflicts.has(edit.key)) this.conflicts.set(edit.key, edit);
    }
  }
}
