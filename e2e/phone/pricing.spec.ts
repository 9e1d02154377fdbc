import { buildMultiPlate3mf } from "@layerworth/core/test/fixtures/fdm-3mf";
import { buildMulticolourGcode } from "@layerworth/core/test/fixtures/fdm-gcode";
import { buildCubeStl } from "@layerworth/core/test/fixtures/mesh-stl";

import { expect, test } from "./fixtures";
import { expectPrice, expectRows, importFile } from "./steps";
import { COLOURS, WORKSHOP } from "./workshop";

const SECONDS_PER_HOUR = 3600;

test.beforeEach(({ phone }) => phone.launch({ records: WORKSHOP }));

test("prices 40 four-colour keychains at 12 a plate", async ({ phone }) => {
  const filaments = [
    { colour: COLOURS.black, grams: 40, towerGrams: 2, flushGrams: 8 },
    { colour: COLOURS.red, grams: 20, towerGrams: 2, flushGrams: 6 },
    { colour: COLOURS.blue, grams: 15, towerGrams: 2, flushGrams: 5 },
    { colour: COLOURS.white, grams: 25, towerGrams: 2, flushGrams: 3 },
  ];
  const gcode = buildMulticolourGcode({ printSeconds: 3 * SECONDS_PER_HOUR, filaments });
  await importFile(phone, "keychains.gcode", gcode);
  await expect(phone.page.getByText("Model and purge")).toBeVisible();

  await phone.fill("Pieces", "40");
  await phone.fill("Pieces per plate", "12");
  await phone.press("Use these values");

  await expectRows(phone, {
    // 4 plates of 30 g at 20, 12 g at 24, 8 g at 26 and 20 g at 22
    Material: "$6.14",
    // 4 × 30 g at 20
    Purge: "$2.40",
    // 12 h
    Machine: "$2.40",
    Power: "$0.36",
    Cost: "$12.43",
    "Per piece": "≈ $0.56",
  });
  await expectPrice(phone, "$22.38");
});

test("prices a helmet of 7 different plates with sanding", async ({ phone }) => {
  const plates = Array.from({ length: 7 }, (_, index) => ({
    name: `Shell ${index + 1}`,
    printSeconds: (4 + index) * SECONDS_PER_HOUR,
    filaments: [{ colour: COLOURS.black, grams: 100 + 20 * index }],
  }));
  await importFile(phone, "helmet.gcode.3mf", buildMultiPlate3mf(plates));
  await phone.press("Use these values");

  await phone.press(/^Labour/);
  await phone.press("Add labour");
  await phone.select("Task 1", "Sanding");
  await phone.fill("Hours for task 1", "3");

  // 1,120 g and 49 h: (22.40 + 9.80 + 1.47) × 1.1, plus 90 of labour
  await expectRows(phone, { Material: "$22.40", Machine: "$9.80", Cost: "$127.04" });
  await expectPrice(phone, "$228.67");
});

test("prices 10 resin miniatures from an STL", async ({ phone }) => {
  await importFile(phone, "miniature.stl", buildCubeStl(20));

  await phone.press("Resin", "radio");
  await phone.fill("Copies", "10");
  await phone.fill("Extra for supports", "25");
  await phone.fill("Hours", "4");
  await phone.press("Use these values");

  // 10 × 8 cm³ × 1.1 × 1.25 = 110 g at 40, on the resin printer: (4.40 + 2 + 0.06) × 1.1
  await expectRows(phone, { Material: "$4.40", Cost: "$7.11", "Per piece": "$1.28" });
  await expectPrice(phone, "$12.80");
});
