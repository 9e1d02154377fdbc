import { buildJob, buildMaterial, buildMaterialLine, buildPrinter } from "../../test/builders";
import { copyPrinterRates } from "../orders/job-rates";
import { findMissingValue } from "./missing-value";

const printer = copyPrinterRates(buildPrinter());
const sourceFileName = "hook.stl";
const unpricedLine = buildMaterialLine({ pricePerKg: 0 });
const weightlessLine = buildMaterialLine({ grams: 0, pricePerKg: 0 });
const freeMaterialLine = buildMaterialLine({ material: buildMaterial({ pricePerKg: 0 }) });

it.each([
  ["price", { materialLines: [buildMaterialLine(), unpricedLine] }],
  ["weight", { sourceFileName, materialLines: [weightlessLine] }],
  ["time", { sourceFileName, printer, printMinutes: 0 }],
])("finds a missing %s", (expected, overrides) => {
  expect(findMissingValue(buildJob(overrides))).toBe(expected);
});

it.each([
  ["a complete import", { sourceFileName, printer }],
  ["a workshop material that costs 0", { materialLines: [freeMaterialLine] }],
  ["a typed job without a weight", { materialLines: [weightlessLine] }],
  ["a typed job without a time", { printer, printMinutes: 0 }],
  ["an import without a time or a printer", { sourceFileName, printMinutes: 0 }],
])("accepts %s", (_description, overrides) => {
  expect(findMissingValue(buildJob(overrides))).toBeNull();
});
