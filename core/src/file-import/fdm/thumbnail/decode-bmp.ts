import type { RgbaImage } from "./encode-png";

const BMP_MAGIC = 0x4d42;
const HEADER = { size: 54, dataOffset: 10, width: 18, height: 22, bitsPerPixel: 28 };
/** FlashPrint writes 80 × 60 pixels. The bound keeps this loop within one time slice. */
const MAX_SIDE_PIXELS = 160;
const OPAQUE = 255;

/** Returns null unless `bytes` is a small, complete, bottom-up BMP of 24 bits a pixel. */
export function decodeBmp(bytes: Uint8Array): RgbaImage | null {
  if (bytes.length < HEADER.size) return null;
  const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER.size);
  const dataOffset = header.getUint32(HEADER.dataOffset, true);
  const width = header.getUint32(HEADER.width, true);
  const height = header.getUint32(HEADER.height, true);
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const isSupported =
    header.getUint16(0, true) === BMP_MAGIC &&
    header.getUint16(HEADER.bitsPerPixel, true) === 24 &&
    Math.min(width, height) > 0 &&
    Math.max(width, height) <= MAX_SIDE_PIXELS;
  if (!isSupported || dataOffset + rowBytes * height > bytes.length) return null;

  const pixels = new Uint8Array(width * height * 4).fill(OPAQUE);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const sourceOffset = dataOffset + (height - 1 - row) * rowBytes + column * 3;
      const targetOffset = (row * width + column) * 4;
      pixels[targetOffset] = bytes[sourceOffset + 2]!;
      pixels[targetOffset + 1] = bytes[sourceOffset + 1]!;
      pixels[targetOffset + 2] = bytes[sourceOffset]!;
    }
  }
  return { width, height, pixels };
}
