import {
  buildFirmwareFlushGcode,
  buildMulticolourGcode,
  encodeLines,
} from "../../../../test/fixtures/fdm-gcode";
import { readFirstPlate, scanFirstPlate } from "../../../../test/fixtures/fdm-import";

describe("firmware flush", () => {
  it("is estimated from the matrix, apart from the stated grams", async () => {
    const plate = await scanFirstPlate(buildFirmwareFlushGcode());

    expect(plate).toMatchObject({ totalGrams: 50, purgeGrams: 3, firmwarePurgeGrams: 1.24 });
  });

  it("has an estimate from the stated change count when the scan is skipped", async () => {
    const lines = encodeLines(["; total filament change = 10"]);

    const plate = await readFirstPlate(Uint8Array.of(...buildFirmwareFlushGcode(), ...lines));

    expect(plate.firmwarePurgeGrams).toBe(6.2);
  });

  it("follows the direction of each change and the multiplier", async () => {
    const bytes = buildMulticolourGcode({
      settings: {
        change_filament_gcode: "",
        flush_volumes_matrix: ["0", "1000", "9000", "0"],
        flush_multiplier: "0.5",
      },
      toolpath: ["T0", "; CHANGE_LAYER", "T1"],
    });

    expect((await scanFirstPlate(bytes)).firmwarePurgeGrams).toBe(0.62);
  });

  it("does not apply to a tool changer", async () => {
    const bytes = buildMulticolourGcode({
      settings: {
        change_filament_gcode: "",
        single_extruder_multi_material: "0",
        flush_volumes_matrix: ["0", "400", "600", "0"],
      },
      toolpath: ["T0", "; CHANGE_LAYER", "T1"],
    });

    expect((await scanFirstPlate(bytes)).firmwarePurgeGrams).toBeNull();
  });
});
