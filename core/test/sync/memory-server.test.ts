import { describeBackend } from "./describe-backend";
import { MemoryServer } from "./memory-server";
import { findViolations } from "./simulation/invariants";
import { runSimulation } from "./simulation/run-simulation";

const SEED_COUNT = 200;
const server = new MemoryServer();

describeBackend(() => server);

describe("a simulation of three devices", () => {
  const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

  it.each(seeds)("converges and loses no edit with seed %i", async (seed) => {
    const backend = new MemoryServer();
    // Small pages make pulls long enough to be interrupted.
    backend.pageSize = 3;

    const outcome = await runSimulation(backend, { seed, hasRestore: seed % 4 === 0 });

    expect(findViolations(outcome)).toEqual([]);
  });
});
