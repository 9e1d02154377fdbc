import fc from "fast-check";

import { buildJpegLogo, buildPngLogo } from "../../test/logo-images";
import { checkLogo, createLogoDataUrl, MAX_LOGO_BYTES } from "./logo";
import { readLogoHeader } from "./logo-header";

const PNG_WIDTH_OFFSET = 16;

const LOGOS = [
  ["image/png", buildPngLogo(120, 40)],
  ["image/jpeg", buildJpegLogo(120, 40)],
] as const;

function padBytes(bytes: Uint8Array, length: number) {
  const paddedBytes = new Uint8Array(length);
  paddedBytes.set(bytes);
  return paddedBytes;
}

function buildPngDeclaring(width: number, height: number) {
  const bytes = buildPngLogo();
  const view = new DataView(bytes.buffer);
  view.setUint32(PNG_WIDTH_OFFSET, width);
  view.setUint32(PNG_WIDTH_OFFSET + 4, height);
  return bytes;
}

describe.each(LOGOS)("a logo of type %s", (mimeType, bytes) => {
  it("has its size read from its content", () => {
    expect(readLogoHeader(bytes)).toEqual({ mimeType, width: 120, height: 40 });
  });

  it("is accepted at exactly 2 MB", () => {
    expect(checkLogo(padBytes(bytes, MAX_LOGO_BYTES))).toBeNull();
  });

  it("is too large one byte past 2 MB", () => {
    expect(checkLogo(padBytes(bytes, MAX_LOGO_BYTES + 1))).toBe("tooLarge");
  });

  it("is corrupt wherever it is truncated", () => {
    for (let length = 8; length < bytes.length; length += 1) {
      expect(checkLogo(bytes.subarray(0, length))).toBe("corrupt");
    }
  });

  it("is checked without an exception whichever byte is changed", () => {
    const changeArbitrary = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
    fc.assert(
      fc.property(changeArbitrary, ([offset, value]) => {
        expect(() => checkLogo(bytes.slice().fill(value, offset, offset + 1))).not.toThrow();
      }),
    );
  });

  it("becomes a data URL of the same bytes", () => {
    const expectedBase64 = Buffer.from(bytes).toString("base64");

    expect(createLogoDataUrl(bytes)).toBe(`data:${mimeType};base64,${expectedBase64}`);
  });
});

it("ignores a thumbnail in a JPEG's metadata", () => {
  const thumbnail = buildJpegLogo(8, 8);
  const segmentLength = thumbnail.length + 2;
  const metadata = [0xff, 0xe1, segmentLength >> 8, segmentLength & 0xff, ...thumbnail];
  const bytes = Uint8Array.from([0xff, 0xd8, ...metadata, ...buildJpegLogo(120, 40).subarray(2)]);

  expect(readLogoHeader(bytes)).toMatchObject({ width: 120, height: 40 });
});

it.each(["", "GIF89a", "<svg></svg>", "%PDF-1.7"])("rejects content %j", (content) => {
  expect(checkLogo(new TextEncoder().encode(content))).toBe("unsupported");
});

it.each([
  [5000, 5000, null],
  [5000, 5001, "tooManyPixels"],
  [0, 10, "corrupt"],
])("checks an image of %i × %i pixels", (width, height, expected) => {
  expect(checkLogo(buildPngDeclaring(width, height))).toBe(expected);
});
