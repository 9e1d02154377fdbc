import { strToU8, zipSync } from "fflate";

import { buildZip, PNG_BYTES, type ZipOptions } from "../../../test/fixtures/zip-builder";
import { openZip } from "../../../test/fixtures/zip-reading";
import { createMemoryByteSource } from "../byte-source";
import { IMPORT_LIMITS } from "../import-error";
import { ImportCancelledError, WorkScheduler } from "../work-scheduler";
import { readThumbnailEntry } from "./read-thumbnail-entry";
import { openZipArchive } from "./zip-archive";

const LONG_TEXT = Array.from({ length: 60_000 }, (_, index) => `G1 X${index * 7919}\n`).join("");

async function readEntryText(bytes: Uint8Array, name = "a.txt", maxLength?: number) {
  const archive = await openZip(bytes);
  return archive.readText(archive.findEntry(name)!, maxLength);
}

describe("valid archives", () => {
  it.each<[string, ZipOptions]>([
    ["deflated entries", {}],
    ["stored entries", { stored: true }],
    ["data descriptors", { dataDescriptors: true }],
    ["ZIP64 records", { zip64: true }],
    ["a comment that imitates the end record", { comment: `PK\x05\x06${"z".repeat(30)}` }],
  ])("reads an archive with %s", async (_, options) => {
    const bytes = buildZip({ "first.txt": "first", "a.txt": LONG_TEXT }, options);

    expect(await readEntryText(bytes)).toBe(LONG_TEXT);
  });

  it("reads an archive that fflate wrote", async () => {
    expect(await readEntryText(zipSync({ "a.txt": strToU8("Größe") }))).toBe("Größe");
  });

  it("reads an empty entry", async () => {
    expect(await readEntryText(buildZip({ "a.txt": "" }))).toBe("");
  });

  it.each(["/3D/Model.gcode", "3d/model.GCODE", "3D\\Model.gcode"])(
    "finds an entry that is stored as %s",
    async (name) => {
      expect(await readEntryText(buildZip({ [name]: "G28" }), "3D/model.gcode")).toBe("G28");
    },
  );

  it("inflates only the requested prefix of an entry", async () => {
    const archive = await openZip(buildZip({ "a.txt": LONG_TEXT }));

    expect(await archive.readText(archive.findEntry("a.txt")!, 5)).toBe("G1 X0");
    expect(archive.progressFraction).toBeLessThan(0.05);
  });

  it("streams highly compressed data in chunks of at most 32 KiB", async () => {
    const archive = await openZip(buildZip({ zeros: new Uint8Array(3_000_000) }));
    const chunkSizes: number[] = [];

    await archive.streamEntry(archive.entries[0]!, (chunk) => void chunkSizes.push(chunk.length));

    expect(Math.max(...chunkSizes)).toBe(32 * 1024);
  });

  it("stops streaming when the import is cancelled", async () => {
    const controller = new AbortController();
    const scheduler = new WorkScheduler({ signal: controller.signal });
    const archive = await openZip(buildZip({ "a.txt": LONG_TEXT }), scheduler);
    const onChunk = jest.fn(() => controller.abort());

    await expect(archive.streamEntry(archive.entries[0]!, onChunk)).rejects.toThrow(
      ImportCancelledError,
    );
    expect(onChunk).toHaveBeenCalledTimes(1);
  });
});

describe("bad input", () => {
  it.each(["", "PK", "G28 ; home all axes"])("returns null for %j", async (text) => {
    const source = createMemoryByteSource(strToU8(text));

    expect(await openZipArchive(source, new WorkScheduler())).toBeNull();
  });

  it("rejects a truncated archive", async () => {
    const bytes = buildZip({ "a.txt": "text" }).subarray(0, -30);

    await expect(openZip(bytes)).rejects.toMatchObject({ code: "corrupt" });
  });

  it.each<[string, ZipOptions["overrides"], object]>([
    ["a wrong CRC-32", { crc32: 1 }, { code: "corrupt" }],
    ["less data than it declares", { size: 100 }, { code: "corrupt" }],
    ["a password", { flags: 1 }, { code: "encrypted" }],
    ["LZMA compression", { method: 14 }, { code: "unsupported" }],
    ["much data after its deflate stream", { padding: 1_000_000 }, { code: "corrupt" }],
    ["a size past the memory limit", { size: 65 * 1024 ** 2 }, { limitName: "entryBytes" }],
  ])("rejects an entry with %s", async (_, overrides, expectedError) => {
    const bytes = buildZip({ "a.txt": "text" }, { overrides });

    await expect(readEntryText(bytes)).rejects.toMatchObject(expectedError);
  });

  it("stops inflating as soon as an entry exceeds its declared size", async () => {
    const bytes = buildZip({ bomb: new Uint8Array(5_000_000) }, { overrides: { size: 100 } });
    const archive = await openZip(bytes);

    await expect(archive.readBytes(archive.entries[0]!)).rejects.toMatchObject({ code: "corrupt" });
    expect(archive.progressFraction).toBeLessThan(0.1);
  });

  it("counts all entries towards the limit of inflated bytes", async () => {
    const archive = await openZip(buildZip({ "a.txt": "text" }));
    const entry = archive.entries[0]!;
    await archive.readBytes(entry);

    const streaming = archive.streamEntry(
      { ...entry, size: IMPORT_LIMITS.inflatedBytes },
      () => {},
    );

    await expect(streaming).rejects.toMatchObject({ code: "tooLarge", limitName: "inflatedBytes" });
  });
});

describe("readThumbnailEntry", () => {
  async function readThumbnail(content: Uint8Array, options?: ZipOptions) {
    const archive = await openZip(buildZip({ "cover.png": content }, options));
    return readThumbnailEntry(archive, archive.findEntry("cover.png"));
  }

  it("takes the image type from the content", async () => {
    const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

    expect(await readThumbnail(bytes)).toEqual({ mimeType: "image/jpeg", bytes });
  });

  it("returns null for content that is neither PNG nor JPEG", async () => {
    expect(await readThumbnail(strToU8("<svg/>"))).toBeNull();
  });

  it("returns null for a damaged entry", async () => {
    expect(await readThumbnail(PNG_BYTES, { overrides: { crc32: 1 } })).toBeNull();
  });
});
