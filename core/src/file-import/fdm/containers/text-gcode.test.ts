import { strFromU8, strToU8 } from "fflate";

import {
  buildMulticolourGcode,
  buildSingleColourGcode,
  convertGramsToMm,
  encodeLines,
} from "../../../../test/fixtures/fdm-gcode";
import { readFirstPlate, scanSlicedFile } from "../../../../test/fixtures/fdm-import";
import { concatenateBytes } from "../../../bytes/concatenate-bytes";
import { readImportFile } from "../../read-import-file";

const MEBIBYTE = 1024 ** 2;
const TIME_LINE = "; estimated printing time (normal mode) = 2h 30m 0s";
const GRAMS_LINE = "; filament used [g] = 45.25";

function repeatLine(line: string, byteCount: number) {
  return strToU8(`${line}\n`.repeat(Math.ceil(byteCount / (line.length + 1))));
}

const buildMoves = (byteCount: number) => repeatLine("G1 X100.125 Y100.125 E.03125", byteCount);
const buildImageLines = (byteCount: number) => repeatLine(`; ${"A".repeat(78)}`, byteCount);

/** A source of any size, without the memory: `head` and `tail` with `filler` repeated between. */
function createPaddedSource(head: Uint8Array, filler: Uint8Array, tail: Uint8Array, size: number) {
  const tailOffset = size - tail.length;
  const getByte = (index: number) =>
    head[index] ?? tail[index - tailOffset] ?? filler[(index - head.length) % filler.length]!;
  const source = {
    size,
    readByteCount: 0,
    read: async (offset: number, length: number) => {
      const bytes = new Uint8Array(Math.min(length, size - offset));
      source.readByteCount += bytes.length;
      return bytes.map((_, index) => getByte(offset + index));
    },
  };
  return source;
}

it("reads the time, weight and filament of a single-colour print", async () => {
  expect(await readFirstPlate(buildSingleColourGcode())).toEqual({
    name: null,
    printSeconds: 9000,
    totalGrams: 45,
    purgeGrams: 0,
    firmwarePurgeGrams: null,
    colourChanges: 0,
    thumbnail: null,
    filaments: [
      {
        slot: 0,
        grams: 45,
        lengthMm: Number(convertGramsToMm(45)),
        volumeCm3: null,
        purgeGrams: null,
        type: "PLA",
        name: "Generic PLA",
        colour: "#ff8000",
        densityGcm3: 1.24,
        diameterMm: 1.75,
        pricePerKg: 25,
      },
    ],
  });
});

it.each([
  ["CRLF line ends", (text: string) => strToU8(text.replaceAll("\n", "\r\n"))],
  ["a byte order mark", (text: string) => strToU8(`\uFEFF${text}`)],
  ["no final line break", (text: string) => strToU8(text.trimEnd())],
  ["indented lines", (text: string) => strToU8(text.replace(/\n(?=.)/g, "\n  "))],
  ["invalid UTF-8", (text: string) => concatenateBytes([[0x3b, 0xe9, 0xff, 0x0a], strToU8(text)])],
  ["a post-processor's header", (text: string) => strToU8(`; Processed\n;TIME:1\n${text}`)],
  ["a post-processor's footer", (text: string) => strToU8(`${text}; Processed\nM117 Done\n`)],
])("gives the same result with %s", async (_, rewrite) => {
  const bytes = buildMulticolourGcode();

  expect(await scanSlicedFile(rewrite(strFromU8(bytes)))).toEqual(await scanSlicedFile(bytes));
});

it("reads at most 1 MiB of a 2 GB file", async () => {
  const tail = encodeLines(["", GRAMS_LINE]);
  const source = createPaddedSource(encodeLines([TIME_LINE]), buildMoves(1), tail, 2e9);

  const result = await readImportFile(source);

  expect(result).toMatchObject({ plates: [{ printSeconds: 9000, totalGrams: 45.25 }] });
  expect(source.readByteCount).toBeLessThanOrEqual(MEBIBYTE);
});

it("finds estimates behind very large images at both ends, within 1 MiB", async () => {
  const head = concatenateBytes([buildImageLines(3 * MEBIBYTE), encodeLines([TIME_LINE])]);
  const tail = concatenateBytes([encodeLines(["", GRAMS_LINE]), buildImageLines(MEBIBYTE)]);
  const source = createPaddedSource(head, buildMoves(1), tail, 2e9);

  const result = await readImportFile(source);

  expect(result).toMatchObject({ plates: [{ printSeconds: 9000, totalGrams: 45.25 }] });
  expect(source.readByteCount).toBeLessThanOrEqual(MEBIBYTE);
});

it("finds estimates between a very large image and a short toolpath", async () => {
  const bytes = concatenateBytes([
    buildImageLines(2 * MEBIBYTE),
    encodeLines([TIME_LINE]),
    buildMoves(10_000),
  ]);

  expect((await readFirstPlate(bytes)).printSeconds).toBe(9000);
});

it("ignores a value that the end of a truncated file cuts", async () => {
  const bytes = concatenateBytes([buildMoves(10_000), encodeLines([TIME_LINE, GRAMS_LINE])]);

  const plate = await readFirstPlate(bytes.subarray(0, -"5.25\n".length));

  expect(plate).toMatchObject({ printSeconds: 9000, totalGrams: null });
});

it("finds no estimates in a file truncated before its statistics", async () => {
  const bytes = buildSingleColourGcode().subarray(0, 120);

  await expect(readFirstPlate(bytes)).rejects.toMatchObject({ code: "noEstimates" });
});
