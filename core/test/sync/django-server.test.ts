import { describeBackend } from "./describe-backend";
import { startDjangoBackend } from "./django-backend";
import { findViolations } from "./simulation/invariants";
import { runSimulation } from "./simulation/run-simulation";

let backend;

beforeAll(async () => {
  backend = await startDjangoBackend();
});

afterAll(() => backend?.stop());

describeBackend(() => backend);

describe("a simulation of three devices", () => {
  it.each([1, 2, 3, 4])("converges and loses no edit with seed %i", async (seed) => {
    const outcome = await runSimulation(backend, { seed, hasRestore: seed % 4 === 0 });

    expect(findViolations(outcome)).toEqual([]);
  });
});
