import { buildPrinter } from "../../test/builders";
import { findClosestPrinter } from "./printer-match";

const FDM_FILE = { model: null, technology: "fdm", slotCount: 1 };

function isMatched(model, name) {
  return findClosestPrinter({ ...FDM_FILE, model }, [buildPrinter({ name })], null)
    .isMatchedByModel;
}

it.each([
  ["Prusa MK4S", "mk4s left bench"],
  ["COREONE", "Prusa CORE One"],
  ["Bambu Lab X1 Carbon", "X1C #2"],
  ["creality ender3", "Ender-3"],
])("matches the model %s to %s", (model, name) => {
  expect(isMatched(model, name)).toBe(true);
});

it.each([
  ["Bambu Lab A1", "Bambu Lab A1 mini"],
  ["Prusa MK4", "Prusa MK4S"],
  ["Prusa", "Prusa XL"],
])("does not match the model %s to %s", (model, name) => {
  expect(isMatched(model, name)).toBe(false);
});

it("prefers a printer with enough slots to the calculator's", () => {
  const printers = [buildPrinter({ slots: 1 }), buildPrinter({ slots: 4 })];

  expect(findClosestPrinter({ ...FDM_FILE, slotCount: 3 }, printers, printers[0].id).printer).toBe(
    printers[1],
  );
});

it("suggests no filament printer for a resin file", () => {
  const printer = buildPrinter();

  expect(
    findClosestPrinter({ ...FDM_FILE, technology: "resin" }, [printer], printer.id).printer,
  ).toBeUndefined();
});
