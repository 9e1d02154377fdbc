import { detectImageMimeType, type ImageMimeType, PNG_SIGNATURE } from "../bytes/signatures";

export interface LogoHeader {
  mimeType: ImageMimeType;
  width: number;
  height: number;
}

const PNG_CHUNK_TYPES = { header: 0x49484452, imageData: 0x49444154, end: 0x49454e44 };
/** Length, type and checksum. */
const PNG_CHUNK_OVERHEAD = 12;
const PNG_HEADER_LENGTH = 13;

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
/** Baseline, extended and progressive: the frame types that a web view can decode. */
const JPEG_START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** A frame segment up to the end of its width field. */
const JPEG_FRAME_PREFIX_LENGTH = 9;

function readPngHeader(view: DataView): LogoHeader | null {
  let header: LogoHeader | null = null;
  let hasImageData = false;
  let offset = PNG_SIGNATURE.length;
  while (offset + PNG_CHUNK_OVERHEAD <= view.byteLength) {
    const dataLength = view.getUint32(offset);
    const type = view.getUint32(offset + 4);
    const nextOffset = offset + PNG_CHUNK_OVERHEAD + dataLength;
    if (nextOffset > view.byteLength) return null;
    if (type === PNG_CHUNK_TYPES.end) return hasImageData ? header : null;
    if (type === PNG_CHUNK_TYPES.imageData) hasImageData = true;
    if (type === PNG_CHUNK_TYPES.header && dataLength === PNG_HEADER_LENGTH) {
      const [width, height] = [view.getUint32(offset + 8), view.getUint32(offset + 12)];
      header ??= { mimeType: "image/png", width, height };
    }
    offset = nextOffset;
  }
  return null;
}

function hasEndOfImage(bytes: Uint8Array, startOffset: number): boolean {
  let offset = bytes.indexOf(JPEG_MARKER_PREFIX, startOffset);
  while (offset !== -1 && bytes[offset + 1] !== JPEG_END_OF_IMAGE) {
    offset = bytes.indexOf(JPEG_MARKER_PREFIX, offset + 1);
  }
  return offset !== -1;
}

function readJpegHeader(bytes: Uint8Array, view: DataView): LogoHeader | null {
  let header: LogoHeader | null = null;
  let offset = 2;
  while (
    offset + JPEG_FRAME_PREFIX_LENGTH <= bytes.length &&
    bytes[offset] === JPEG_MARKER_PREFIX
  ) {
    const marker = view.getUint8(offset + 1);
    if (marker === JPEG_START_OF_SCAN) return hasEndOfImage(bytes, offset) ? header : null;
    if (JPEG_START_OF_FRAME_MARKERS.includes(marker)) {
      const [height, width] = [view.getUint16(offset + 5), view.getUint16(offset + 7)];
      header = { mimeType: "image/jpeg", width, height };
    }
    const isFillByte = marker === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + view.getUint16(offset + 2);
  }
  return null;
}

/** Returns null unless `bytes` hold a PNG or JPEG whose structure is complete. */
export function readLogoHeader(bytes: Uint8Array): LogoHeader | null {
  const mimeType = detectImageMimeType(bytes);
  if (mimeType === null) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return mimeType === "image/png" ? readPngHeader(view) : readJpegHeader(bytes, view);
}
