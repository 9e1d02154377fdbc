import fc from "fast-check";
import { strFromU8 } from "fflate";

import {
  buildMulticolourGcode,
  convertGramsToMm as toMm,
  encodeLines,
} from "../../../../test/fixtures/fdm-gcode";
import { scanFirstPlate } from "../../../../test/fixtures/fdm-import";
import { LineAssembler } from "./line-assembler";

const START = ["M83", "T0", "; CHANGE_LAYER", "; FEATURE: Outer wall"];

async function scanToolpath(toolpath: string[], settings: Record<string, string | string[]> = {}) {
  const filaments = [{ grams: 30 }, { grams: 20 }, { grams: 10 }];
  const plate = await scanFirstPlate(buildMulticolourGcode({ filaments, toolpath, settings }));
  return { ...plate, slotPurges: plate.filaments.map(({ purgeGrams }) => purgeGrams) };
}

const flushGrams = (grams: number) => ["; FLUSH_START", `G1 E${toMm(grams)}`, "; FLUSH_END"];

describe("colour changes", () => {
  it.each([
    ["tool selections before the first layer", ["T0", "T1", "T2", ";LAYER_CHANGE", "T0"]],
    ["a repeated tool", [...START, "T1", "T1"]],
    ["control codes", [...START, "T1", "T255", "T1000", "T65535", "T1"]],
    ["macros and parameters", [...START, "TIMELAPSE_TAKE_FRAME", "M104 T2 S0", "; T2", "T1"]],
  ])("do not include %s", async (_, toolpath) => {
    expect((await scanToolpath(toolpath)).colourChanges).toBe(1);
  });

  it("include manual changes", async () => {
    const { colourChanges } = await scanToolpath([...START, "; MANUAL_TOOL_CHANGE T1", "M600"]);

    expect(colourChanges).toBe(1);
  });
});

describe("tower", () => {
  it.each([";TYPE:Wipe tower", ";TYPE:Prime tower", "; FEATURE: Prime tower"])(
    "starts at %s and ends at the next role",
    async (marker) => {
      const move = `G1 X1 E${toMm(2)}`;

      const { slotPurges } = await scanToolpath([
        ...START,
        "T1",
        marker,
        move,
        ";TYPE:Skirt",
        move,
      ]);

      expect(slotPurges).toEqual([0, 2, 0]);
    },
  );

  it("includes arcs and compact moves", async () => {
    const moves = [`G3 X1 Y1 I1 J1 E${toMm(1)}`, `G1X2E${toMm(1)}`, `G01 Y2 E${toMm(1)} ; Edge`];

    const { purgeGrams } = await scanToolpath([...START, "T1", ";TYPE:Wipe tower", ...moves]);

    expect(purgeGrams).toBe(3);
  });

  it("leaves out retractions, their recovery and comments", async () => {
    const moves = ["G1 X1 E-300", "G1 E300 ; X axis at rest", "G1 X2 ; E300", ";VG1 X1 E300"];

    const { purgeGrams } = await scanToolpath([...START, "T1", ";TYPE:Wipe tower", ...moves]);

    expect(purgeGrams).toBe(0);
  });

  it("follows absolute extrusion and its resets", async () => {
    const { purgeGrams } = await scanToolpath([
      ...[...START.slice(1), "T1", `G1 X1 E${toMm(5)}`],
      ...[";TYPE:Wipe tower", `G1 X2 E${toMm(6)}`, "G92 E0", `G1 X3 E${toMm(2)}`],
    ]);

    expect(purgeGrams).toBe(3);
  });

  it("keeps the absolute position across an E without a number", async () => {
    const moves = [`G1 X1 E${toMm(1)}`, "G1 X2 E", "G92 X0", `G1 X3 E${toMm(3)}`];

    const { purgeGrams } = await scanToolpath([
      ...START.slice(1),
      "T1",
      ";TYPE:Wipe tower",
      ...moves,
    ]);

    expect(purgeGrams).toBe(3);
  });

  it("reads volumetric extrusion as mm³", async () => {
    const toolpath = [...START, "T1", ";TYPE:Wipe tower", "G1 X1 E1000"];

    expect((await scanToolpath(toolpath, { use_volumetric_e: "1" })).purgeGrams).toBe(1.24);
  });

  it("is what the objects leave of the stated grams when it holds loading moves", async () => {
    const toolpath = [
      ...[...START, `G1 X1 E${toMm(25)}`, "T1", ";TYPE:Wipe tower", `G1 X1 E${toMm(90)}`],
      ...[";TYPE:Perimeter", `G1 X1 E${toMm(12)}`, "T2", `G1 X1 E${toMm(9)}`],
    ];

    const plate = await scanToolpath(toolpath, { change_filament_gcode: "", wipe_tower: "1" });

    expect(plate.slotPurges).toEqual([5, 8, 1]);
  });
});

describe("flush", () => {
  it.each([
    ["virtual moves", ["; VFLUSH_START", `;VG1 E${toMm(2)} F374`, "; VFLUSH_END", ";VG1 E400"]],
    ["moving extrusion", [";FLUSH_START", `G1 X-0.2 E${toMm(2)}`, ";FLUSH_END"]],
    ["an external purge comment", [`; EXTERNAL_PURGE ${toMm(2)}`]],
    ["several marker pairs", [...flushGrams(1.5), "G1 E400", ...flushGrams(0.5)]],
  ])("is read from %s", async (_, lines) => {
    expect((await scanToolpath([...START, "T1", ...lines])).slotPurges).toEqual([0, 2, 0]);
  });

  it("ends with its layer when the end marker is missing", async () => {
    const lines = ["; FLUSH_START", `G1 E${toMm(2)}`, "; CHANGE_LAYER", `G1 X1 E${toMm(9)}`];

    expect((await scanToolpath([...START, "T1", ...lines])).purgeGrams).toBe(2);
  });

  it("charges the nozzle's volume to the outgoing filament", async () => {
    const toolpath = [...START, "T1", ...flushGrams(1), ...flushGrams(1)];

    const { slotPurges } = await scanToolpath(toolpath, { nozzle_volume: "1000" });

    expect(slotPurges).toEqual([1.24, 0.76, 0]);
  });

  it("takes the outgoing filament from the same nozzle", async () => {
    const settings = { nozzle_volume: ["1000", "500"], filament_map: ["2", "1", "2"] };

    const { slotPurges } = await scanToolpath([...START, "T1", "T2", ...flushGrams(2)], settings);

    expect(slotPurges).toEqual([0.62, 0, 1.38]);
  });
});

it("assembles the same lines from any chunk size", () => {
  const bytes = encodeLines(["T0", "", "; FLUSH_START\r", "G1 X1 Y2 E.5", "; FLUSH_END"]);

  fc.assert(
    fc.property(fc.integer({ min: 1, max: bytes.length }), (chunkSize) => {
      let text = "";
      const assembler = new LineAssembler((lines) => (text += strFromU8(lines)));
      for (let offset = 0; offset < bytes.length; offset += chunkSize) {
        assembler.push(bytes.subarray(offset, offset + chunkSize));
      }

      expect(text).toBe(strFromU8(bytes));
    }),
  );
});
