import { buildMaterial } from "../../test/builders";
import { findClosestMaterial } from "./material-match";

const blackPla = buildMaterial({ type: "PLA", colour: "#111111" });
const redPla = buildMaterial({ type: "PLA", colour: "#d92b2b" });
const bluePlaPlus = buildMaterial({ type: "PLA+", colour: "#1f6fe0" });
const redPetg = buildMaterial({ type: "PETG", colour: "#ff0000" });
const resin = buildMaterial({ type: "Resin" });
const materials = [resin, blackPla, redPla, bluePlaPlus, redPetg];

const match = (filament, preferredId = null) =>
  findClosestMaterial(filament, "fdm", materials, preferredId);

it("takes the closest colour of the same type over the exact colour of another", () => {
  expect(match({ type: "PLA", colour: "#ff0000" })).toBe(redPla);
});

it("takes a variant of the type when it has the colour", () => {
  expect(match({ type: "PLA", colour: "#0000ff" })).toBe(bluePlaPlus);
});

it("matches nothing when the workshop lacks the polymer", () => {
  expect(match({ type: "TPU", colour: "#111111" })).toBeUndefined();
});

it("keeps the calculator's material when the file names neither type nor colour", () => {
  expect(match({ type: null, colour: null }, redPetg.id)).toBe(redPetg);
});

it("matches a resin file only to a resin", () => {
  expect(findClosestMaterial({ type: null, colour: null }, "resin", materials, blackPla.id)).toBe(
    resin,
  );
});
