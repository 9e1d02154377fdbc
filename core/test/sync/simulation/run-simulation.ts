import type { RecordLists } from "../../../src/records/collections";
import type { Material } from "../../../src/workshop/material";
import { buildHardwareItem, buildMaterial } from "../../builders";
import type { SyncBackend } from "../sync-backend";
import { generateEmail, TestDevice } from "../test-device";
import { failConnection, type Interceptor } from "../test-network";
import { EditHistory } from "./edit-history";
import { RandomSource } from "./random-source";
import { SimulatedDevice } from "./simulated-device";

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const HOUR_MS = 3_600_000;
/** Equal offsets, with steps of 0 ms, produce ties. */
const CLOCK_OFFSETS_MS = [0, 0, 1000, -HOUR_MS, HOUR_MS, -24 * HOUR_MS];
const STEP_DURATIONS_MS = [0, 0, 1, 1000, HOUR_MS];

export interface SimulationOutcome {
  devices: SimulatedDevice[];
  serverRecords: RecordLists;
  history: EditHistory;
  spool: Material;
}

/** Only one thing happens at a time, so a seed gives the same interleaving on either server. */
class Simulation {
  readonly history = new EditHistory();
  readonly spool = buildMaterial({ stockedGrams: 100_000 });
  readonly devices: SimulatedDevice[] = [];
  /** Pushes that the device has given up on, and that reach the server later. */
  private readonly delayedRequests: (() => Promise<Response>)[] = [];

  constructor(
    private readonly backend: SyncBackend,
    private readonly random: RandomSource,
  ) {}

  async addDevice(email: string): Promise<void> {
    const { backend, spool, random, history } = this;
    const simulated = await SimulatedDevice.create(backend, spool, random, history);
    await simulated.device.signIn(email);
    simulated.device.advanceClock(random.pickItem(CLOCK_OFFSETS_MS));
    simulated.device.network.defaultInterceptor = this.disturbRequest;
    this.devices.push(simulated);
  }

  async runStep(): Promise<void> {
    const { random } = this;
    const durationMs = random.pickItem(STEP_DURATIONS_MS);
    for (const { device } of this.devices) device.advanceClock(durationMs);

    const simulated = random.pickItem(this.devices);
    const { network } = simulated.device;
    if (random.drawChance(network.isOnline ? 8 : 25)) network.isOnline = !network.isOnline;
    if (random.drawChance(8)) simulated.scheduleCrash(random.pickIndex(6));
    if (random.drawChance(15)) await this.delayedRequests.shift()?.();
    await (random.drawChance(55) ? simulated.makeEdit() : simulated.sync());
  }

  /** Two passes: the first delivers every edit to the server, the second to every device. */
  async syncWithoutFaults(): Promise<void> {
    for (const forward of this.delayedRequests) await forward();
    for (const simulated of this.devices) {
      await simulated.restart();
      simulated.device.network.isOnline = true;
      simulated.device.network.defaultInterceptor = (forward) => forward();
    }
    for (const simulated of [...this.devices, ...this.devices]) await simulated.sync();
  }

  /** Other steps run while the request or its response is under way, and either may be lost. */
  private readonly disturbRequest: Interceptor = async (forward, request) => {
    const { random } = this;
    if (random.drawChance(30)) await this.runStep();
    if (random.drawChance(10)) {
      if (request.method === "POST") this.delayedRequests.push(() => this.sendLate(request));
      return failConnection();
    }
    const response = await forward();
    if (random.drawChance(30)) await this.runStep();
    return random.drawChance(10) ? failConnection() : response;
  };

  private async sendLate(request: Request): Promise<Response> {
    const response = await this.backend.fetch(request);
    if (!response.ok) throw new Error(`delayed push has status ${response.status}`);
    return response;
  }
}

/** With `hasRestore`, the server goes back to an earlier backup near the end. */
export async function runSimulation(
  backend: SyncBackend,
  { seed, hasRestore }: { seed: number; hasRestore: boolean },
): Promise<SimulationOutcome> {
  const email = generateEmail();
  const simulation = new Simulation(backend, new RandomSource(seed));
  const { devices, history, spool } = simulation;
  while (devices.length < DEVICE_COUNT) await simulation.addDevice(email);
  const { recordStore } = devices[0]!.device;
  history.addEdit(await recordStore.saveRecord("materials", spool), []);
  history.addEdit(await recordStore.saveRecord("hardware", buildHardwareItem()), []);

  for (let step = 0; step < STEP_COUNT; step += 1) {
    if (hasRestore && step === STEP_COUNT / 4) await backend.createBackup();
    if (hasRestore && step === (STEP_COUNT * 3) / 4) await backend.restoreBackup();
    await simulation.runStep();
  }
  await simulation.syncWithoutFaults();

  const serverRecords = (await TestDevice.createSignedIn(backend, email)).getRecords();
  return { devices, serverRecords, history, spool };
}
