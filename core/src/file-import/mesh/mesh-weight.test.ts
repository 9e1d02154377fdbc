import type { MeshResult } from "../import-result";
import { calculateMeshGrams, type MeshWeightSettings, scaleMesh } from "./mesh-weight";

function buildCubeResult(edgeMm: number): MeshResult {
  return {
    kind: "mesh",
    volumeCm3: (edgeMm / 10) ** 3,
    surfaceAreaCm2: 6 * (edgeMm / 10) ** 2,
    sizeMm: { x: edgeMm, y: edgeMm, z: edgeMm },
    triangleCount: 12,
    hasStatedUnit: false,
    thumbnail: null,
  };
}

function calculateCubeGrams(edgeMm: number, settings: Partial<MeshWeightSettings> = {}) {
  return calculateMeshGrams(buildCubeResult(edgeMm), {
    unit: "mm",
    technology: "fdm",
    densityGcm3: 1.25,
    infillPct: 20,
    supportPct: 0,
    copyCount: 1,
    ...settings,
  });
}

it("adds solid walls and partial infill", () => {
  // 24 cm2 of 0.9 mm walls are 2.16 cm3, which leaves 5.84 cm3 at 20%.
  expect(calculateCubeGrams(20)).toBeCloseTo(4.16, 9);
});

it("treats a part that is thinner than its walls as solid", () => {
  expect(calculateCubeGrams(4, { infillPct: 0 })).toBeCloseTo(0.08, 9);
});

it("treats resin as solid at any infill", () => {
  expect(calculateCubeGrams(20, { technology: "resin" })).toBeCloseTo(10, 9);
});

it("adds supports to every copy", () => {
  expect(calculateCubeGrams(20, { supportPct: 25, copyCount: 3 })).toBeCloseTo(15.6, 9);
});

it("keeps the wall thickness when the unit is inches", () => {
  expect(calculateCubeGrams(1, { unit: "inch" })).toBeCloseTo(calculateCubeGrams(25.4), 9);
});

it("scales size, area and volume to inches", () => {
  expect(scaleMesh(buildCubeResult(1), "inch")).toMatchObject({
    sizeMm: { x: 25.4, y: 25.4, z: 25.4 },
    surfaceAreaCm2: expect.closeTo(38.7096, 6),
    volumeCm3: expect.closeTo(16.387064, 6),
  });
});
