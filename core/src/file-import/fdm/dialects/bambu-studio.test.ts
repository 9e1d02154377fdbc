import {
  buildSlotSettings,
  buildToolpath,
  encodeLines,
  formatSettings,
} from "../../../../test/fixtures/fdm-gcode";
import { readFirstPlate, scanFirstPlate } from "../../../../test/fixtures/fdm-import";

describe("old Bambu Studio G-code", () => {
  const FILAMENTS = [
    { grams: 0 },
    { grams: 30, towerGrams: 2, flushGrams: 8, colour: "#FF0000" },
    { grams: 0 },
    { grams: 20, towerGrams: 1, flushGrams: 4, colour: "#0000FF" },
  ];
  const LINES = [
    "; model printing time: 1h 0m 0s; total estimated time: 1h 6m 0s",
    ...formatSettings(buildSlotSettings(FILAMENTS)),
    ...buildToolpath(FILAMENTS),
  ];
  const EXPECTED_FILAMENTS = [
    { slot: 1, grams: 30, purgeGrams: 10, colour: "#ff0000" },
    { slot: 3, grams: 20, purgeGrams: 5, colour: "#0000ff" },
  ];

  it("is weighed when it states no quantity", async () => {
    const plate = await scanFirstPlate(encodeLines([...LINES, "; EXECUTABLE_BLOCK_END"]));

    expect(plate).toMatchObject({ totalGrams: 50, filaments: EXPECTED_FILAMENTS });
  });

  it("is not weighed when it is truncated", async () => {
    const plate = await scanFirstPlate(encodeLines(LINES));

    expect(plate).toMatchObject({ printSeconds: 3960, totalGrams: null, filaments: [] });
  });

  it("gets its slots from the scan when it does not list them", async () => {
    const bytes = encodeLines(["; total filament weight [g] : 30.00,20.00", ...LINES]);

    expect((await readFirstPlate(bytes)).filaments).toMatchObject([
      { colour: null },
      { colour: null },
    ]);
    expect((await scanFirstPlate(bytes)).filaments).toMatchObject(EXPECTED_FILAMENTS);
  });

  it("gets a single slot from the start sequence", async () => {
    const bytes = encodeLines(["; total filament weight [g] : 20.00", "T1000", ...LINES]);

    expect((await readFirstPlate(bytes)).filaments).toMatchObject([{ slot: 3, colour: "#0000ff" }]);
  });
});
