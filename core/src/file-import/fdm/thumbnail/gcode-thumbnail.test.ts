import { buf as calculateCrc32 } from "crc-32";
import { strToU8, unzlibSync } from "fflate";

import { buildGx } from "../../../../test/fixtures/fdm-containers";
import { encodeLines, formatThumbnail, QOI_BYTES } from "../../../../test/fixtures/fdm-gcode";
import { readFirstPlate } from "../../../../test/fixtures/fdm-import";
import { PNG_BYTES } from "../../../../test/fixtures/zip-builder";
import { concatenateBytes } from "../../../bytes/concatenate-bytes";

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

const buildPng = (label: string) => concatenateBytes([PNG_BYTES, strToU8(label)]);

async function readThumbnail(...lines: string[]) {
  return (await readFirstPlate(encodeLines([";TIME:60", ...lines]))).thumbnail;
}

/** Verifies each chunk's CRC-32, and returns the size and the unfiltered rows. */
function decodePng(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const dataParts: Uint8Array[] = [];
  for (
    let offset = PNG_BYTES.length;
    offset < bytes.length;
    offset += view.getUint32(offset) + 12
  ) {
    const end = offset + 8 + view.getUint32(offset);
    expect(view.getInt32(end)).toBe(calculateCrc32(bytes.subarray(offset + 4, end)));
    if (view.getUint32(offset + 4) === 0x49444154) dataParts.push(bytes.subarray(offset + 8, end));
  }
  const size = [view.getUint32(16), view.getUint32(20)];
  return { size, rows: [...unzlibSync(concatenateBytes(dataParts))] };
}

it("selects the smallest image that is sharp", async () => {
  const thumbnail = await readThumbnail(
    ...formatThumbnail(buildPng("icon"), 32),
    ...formatThumbnail(buildPng("poster"), 640),
    ...formatThumbnail(buildPng("preview"), 300),
  );

  expect(thumbnail).toEqual({ mimeType: "image/png", bytes: buildPng("preview") });
});

it("decodes an image of many lines", async () => {
  const bytes = buildPng("x".repeat(100_001));

  expect((await readThumbnail(...formatThumbnail(bytes, 300)))?.bytes).toEqual(bytes);
});

it("tells JPEG by its content", async () => {
  expect((await readThumbnail(...formatThumbnail(JPEG_BYTES, 190)))?.mimeType).toBe("image/jpeg");
});

it("reads Luban's data URL", async () => {
  const line = `;thumbnail: data:image/png;base64,${btoa(String.fromCharCode(...PNG_BYTES))}`;

  expect((await readThumbnail(line))?.bytes).toEqual(PNG_BYTES);
});

it.each([
  ["has no end line", formatThumbnail(buildPng("large"), 300).slice(0, -1)],
  ["is not base64", ["; thumbnail begin 300x300 8", "; iVBO*w0K", "; thumbnail end"]],
  ["is a truncated QOI", formatThumbnail(QOI_BYTES.subarray(0, 20), 300, "thumbnail_QOI")],
  ["is larger than the head", formatThumbnail(buildPng("x".repeat(900_000)), 900)],
])("passes over an image that %s", async (_, lines) => {
  const thumbnail = await readThumbnail(...formatThumbnail(PNG_BYTES, 32), lines.join("\n"));

  expect(thumbnail?.bytes).toEqual(PNG_BYTES);
});

it("converts every QOI operation to PNG", async () => {
  const thumbnail = await readThumbnail(...formatThumbnail(QOI_BYTES, 7, "thumbnail_QOI"));

  expect(decodePng(thumbnail!.bytes)).toEqual({
    size: [7, 1],
    rows: [
      ...[0],
      ...[10, 20, 30, 255, 11, 20, 28, 255, 18, 25, 32, 255],
      ...[18, 25, 32, 255, 18, 25, 32, 255, 1, 2, 3, 128, 10, 20, 30, 255],
    ],
  });
});

it("converts a bottom-up BMP to PNG", async () => {
  const { thumbnail } = await readFirstPlate(buildGx());

  expect(decodePng(thumbnail!.bytes)).toEqual({
    size: [1, 2],
    rows: [...[0, 255, 0, 0, 255], ...[0, 0, 0, 255, 255]],
  });
});
