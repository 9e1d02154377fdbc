import { changeOrderStatus } from "../../../src/orders/order-status";
import { restoreReplacedEdit } from "../../../src/sync/conflicts/replaced-edits";
import type { HardwareItem } from "../../../src/workshop/hardware-item";
import type { Material } from "../../../src/workshop/material";
import { buildHardwareItem, buildJob, buildMaterialLine, buildOrder } from "../../builders";
import type { TestDevice } from "../test-device";
import type { EditHistory } from "./edit-history";
import type { RandomSource } from "./random-source";

/**
 * Makes random edits on one device. All devices compete for the materials and hardware. Each
 * completes only the orders that it created, so every completion must reach the stock.
 */
export class SimulatedOwner {
  completedGrams = 0;
  private readonly openOrderIds: string[] = [];
  /** The version that an open form started from. */
  private formRecord: HardwareItem | null = null;

  constructor(
    private readonly device: TestDevice,
    private readonly spool: Material,
    private readonly random: RandomSource,
    private readonly history: EditHistory,
  ) {}

  makeRandomEdit(): Promise<void> {
    const actions = [
      this.createItem,
      this.renameItem,
      this.renameItem,
      this.renameSpool,
      this.deleteItem,
      this.openOrSaveForm,
      this.createOrder,
      this.completeOrder,
      this.restoreEdit,
    ];
    return this.random.pickItem(actions).call(this);
  }

  /** Unique, so that no two edits have the same content. */
  private generateName(): string {
    return `Edit ${this.history.edits.length}`;
  }

  private pickItem(): HardwareItem | undefined {
    return this.random.pickItem(this.device.getRecords().hardware.slice(0, 3));
  }

  private async createItem(): Promise<void> {
    const item = buildHardwareItem({ name: this.generateName() });
    this.history.addEdit(await this.device.recordStore.saveRecord("hardware", item), []);
  }

  private async changeItem(changes: Partial<HardwareItem>): Promise<void> {
    const item = this.pickItem();
    if (!item) return;
    this.history.addEdit(await this.device.editRecord("hardware", item.id, changes), [item]);
  }

  private renameItem(): Promise<void> {
    return this.changeItem({ name: this.generateName(), deleted: false });
  }

  private deleteItem(): Promise<void> {
    return this.changeItem({ name: this.generateName(), deleted: true });
  }

  private async renameSpool(): Promise<void> {
    const [spool] = this.device.getRecords().materials;
    if (!spool) return;
    const edit = await this.device.editRecord("materials", spool.id, { name: this.generateName() });
    this.history.addEdit(edit, [spool]);
  }

  private async openOrSaveForm(): Promise<void> {
    const { formRecord, device } = this;
    this.formRecord = formRecord ? null : (this.pickItem() ?? null);
    if (!formRecord) return;
    const stored = device.getRecords().hardware.find(({ id }) => id === formRecord.id)!;
    const values = { ...formRecord, name: this.generateName() };
    const edit = await device.recordStore.saveRecord("hardware", values);
    // The owner knows of their own later edit on this device.
    const isOwnVersion = stored.updatedBy === device.recordStore.deviceId;
    this.history.addEdit(edit, isOwnVersion ? [formRecord, stored] : [formRecord]);
  }

  private async createOrder(): Promise<void> {
    const line = buildMaterialLine({ material: this.spool, grams: 1 + this.random.pickIndex(50) });
    const order = buildOrder({ jobs: [buildJob({ materialLines: [line] })] });
    this.history.addEdit(await this.device.recordStore.saveRecord("orders", order), []);
    this.openOrderIds.push(order.id);
  }

  private async completeOrder(): Promise<void> {
    const { recordStore, now } = this.device;
    const order = recordStore.getRecords().orders.find(({ id }) => id === this.openOrderIds[0]);
    if (!order) return;
    const edit = await recordStore.saveRecord("orders", changeOrderStatus(order, "done", now));
    this.history.addEdit(edit, [order]);
    this.openOrderIds.shift();
    this.completedGrams += order.jobs[0]!.materialLines[0]!.grams;
  }

  private async restoreEdit(): Promise<void> {
    const { recordStore, now } = this.device;
    const [replacedEdit] = this.device.listReplacedEdits();
    if (!replacedEdit) return;
    const { collection, currentVersion, replacedVersion } = replacedEdit;
    await restoreReplacedEdit(recordStore, replacedEdit, now);
    const { record } = recordStore.state.getState().entries[collection].get(currentVersion.id)!;
    this.history.addEdit(record, [currentVersion, replacedVersion]);
  }
}
