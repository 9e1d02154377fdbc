import { strToU8 } from "fflate";

import {
  BGCODE_BLOCKS,
  type BgcodeBlockFixture,
  buildBgcode,
} from "../../../../test/fixtures/fdm-containers";
import { readFirstPlate, readSlicedFile } from "../../../../test/fixtures/fdm-import";
import { PNG_BYTES } from "../../../../test/fixtures/zip-builder";
import { needsPurgeScan } from "../purge-scan";

function buildWithBlocks(blocks: Partial<Record<keyof typeof BGCODE_BLOCKS, BgcodeBlockFixture>>) {
  return buildBgcode({ blocks: Object.values({ ...BGCODE_BLOCKS, ...blocks }) });
}

function corruptFirstOccurrence(bytes: Uint8Array, text: string) {
  const damagedBytes = bytes.slice();
  damagedBytes[Buffer.from(bytes).indexOf(text)]! ^= 1;
  return damagedBytes;
}

it.each([true, false])("reads the metadata blocks (checksums: %s)", async (hasChecksums) => {
  const result = await readSlicedFile(buildBgcode({ hasChecksums }));

  expect(result).toMatchObject({ slicer: "PrusaSlicer 2.9.2", printerModel: "Prusa XL" });
  expect(result.plates).toMatchObject([
    {
      printSeconds: 3600,
      totalGrams: 20,
      purgeGrams: 5,
      colourChanges: 40,
      thumbnail: { mimeType: "image/png", bytes: PNG_BYTES },
      filaments: [
        { slot: 0, grams: 8, type: "PLA", colour: "#ff8000" },
        { slot: 1, grams: 12, type: "PETG", colour: "#00ff00", densityGcm3: 1.27 },
      ],
    },
  ]);
});

it("needs no scan, even without a stated purge", async () => {
  const print = { type: 4, data: strToU8("filament used [g]=8.00, 12.00\n") };

  expect(needsPurgeScan(await readSlicedFile(buildWithBlocks({ print })))).toBe(false);
});

it("skips a block of JSON settings", async () => {
  const file = { type: 2, parameters: [1], data: strToU8('filament used [g]=99\n{"a": 1}') };

  expect((await readFirstPlate(buildWithBlocks({ file }))).filaments[0]!.grams).toBe(8);
});

it("keeps the estimates when only the thumbnail is damaged", async () => {
  const plate = await readFirstPlate(corruptFirstOccurrence(buildBgcode(), "PNG"));

  expect(plate).toMatchObject({ totalGrams: 20, thumbnail: null });
});

it.each([
  ["a failed checksum", corruptFirstOccurrence(buildBgcode(), "XL5IS"), "corrupt"],
  ["a block past the end of the file", buildBgcode().subarray(0, 200), "corrupt"],
  ["a later version", buildBgcode({ version: 2 }), "unsupported"],
  [
    "an unknown compression",
    buildWithBlocks({ print: { ...BGCODE_BLOCKS.print, compression: 9 } }),
    "unsupported",
  ],
  [
    "a block that inflates past its stated size",
    buildWithBlocks({ print: { type: 4, compression: 1, data: new Uint8Array(4e6), size: 100 } }),
    "corrupt",
  ],
  [
    "a block past the memory limit",
    buildWithBlocks({ print: { ...BGCODE_BLOCKS.print, size: 2 ** 30 } }),
    "tooLarge",
  ],
])("refuses %s", async (_, bytes, code) => {
  await expect(readSlicedFile(bytes)).rejects.toMatchObject({ code });
});
