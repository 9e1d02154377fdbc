import { buildJob, buildMaterial, buildMaterialLine } from "../../test/builders";
import { calculateRunCount, findTypedPrice, getImportDefaults } from "./import-defaults";

describe("getImportDefaults", () => {
  const counts = { quantity: 40, plates: 4, printMinutes: 90 };

  it("keeps what was typed before there was a weight", () => {
    const job = buildJob({ ...counts, materialLines: [buildMaterialLine({ grams: 0 })] });

    expect(getImportDefaults(job, "tag.gcode")).toEqual({ ...counts, totalMinutes: 360 });
  });

  it("keeps the counts when the same file is imported again", () => {
    const job = buildJob({ ...counts, sourceFileName: "tag.gcode" });

    expect(getImportDefaults(job, "tag.gcode")).toMatchObject(counts);
  });

  it.each([null, "vase.stl"])("drops the counts of another print from %s", (sourceFileName) => {
    const defaults = getImportDefaults(buildJob({ ...counts, sourceFileName }), "tag.gcode");

    expect(defaults).toEqual({ quantity: 1, plates: 1, printMinutes: 0, totalMinutes: 0 });
  });
});

describe("findTypedPrice", () => {
  it.each([
    ["", 20],
    ["PETG", 20],
    ["Resin", undefined],
  ])("gives PETG the price of a line named %j: %s", (name, expected) => {
    const job = buildJob({ materialLines: [buildMaterialLine({ name, pricePerKg: 20 })] });

    expect(findTypedPrice(job, "PETG")).toBe(expected);
  });

  it("ignores the price of a workshop material", () => {
    const material = buildMaterial({ name: "PETG" });
    const job = buildJob({ materialLines: [buildMaterialLine({ material })] });

    expect(findTypedPrice(job, "PETG")).toBeUndefined();
  });
});

it.each([
  [40, 4],
  [36, 3],
  [1, 1],
])("prints %i pieces at 12 a plate in %i runs", (quantity, expected) => {
  expect(calculateRunCount(quantity, 12)).toBe(expected);
});
