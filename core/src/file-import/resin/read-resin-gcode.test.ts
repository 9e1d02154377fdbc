import { strToU8 } from "fflate";

import { CHITUBOX_GCODE } from "../../../test/fixtures/resin-archives";
import { RESIN_JOB } from "../../../test/fixtures/resin-binaries";
import { createMemoryByteSource } from "../byte-source";
import { readResinGcode } from "./read-resin-gcode";

const readText = (text: string) => readResinGcode(createMemoryByteSource(strToU8(text)));

it("reads Chitubox G-code outside its archive", async () => {
  expect(await readText(CHITUBOX_GCODE)).toMatchObject({
    technology: "resin",
    plates: [{ printSeconds: RESIN_JOB.printSeconds, totalGrams: RESIN_JOB.grams }],
  });
});

it("ignores a number that the end of the file cuts short", async () => {
  const result = await readText(";estimatedPrintTime:5400\n;weight:1");

  expect(result?.plates).toMatchObject([{ printSeconds: 5400, totalGrams: null }]);
});

it("returns null for FDM G-code", async () => {
  expect(await readText(";FLAVOR:Marlin\n;TIME:600\nG1 X1 E1\n")).toBeNull();
});
