import { CHARACTER, encodeAscii, hasPrefixAt } from "./gcode-bytes";

export type MarkerKind =
  | "layer"
  | "towerRole"
  | "otherRole"
  | "flushStart"
  | "flushEnd"
  | "virtualMove"
  | "externalPurge"
  | "manualChange";

export interface Marker {
  kind: MarkerKind;
  prefix: Uint8Array;
}

/**
 * The starts of the comments that the scan acts on. The first match wins.
 * A marker that changes the role or the tool must contain a "T", because the scan skips to that byte.
 */
const MARKER_KINDS_BY_PREFIX: [string, MarkerKind][] = [
  ["LAYER_CHANGE", "layer"],
  ["CHANGE_LAYER", "layer"],
  ["LAYER:", "layer"],
  ["TYPE:Wipe tower", "towerRole"],
  ["TYPE:Prime tower", "towerRole"],
  ["TYPE:PRIME-TOWER", "towerRole"],
  ["TYPE:WIPE-TOWER", "towerRole"],
  ["TYPE:", "otherRole"],
  ["FEATURE: Prime tower", "towerRole"],
  ["FEATURE: Wipe tower", "towerRole"],
  ["FEATURE:", "otherRole"],
  ["FLUSH_START", "flushStart"],
  ["FLUSH_END", "flushEnd"],
  ["VFLUSH_START", "flushStart"],
  ["VFLUSH_END", "flushEnd"],
  // Printers that flush by firmware command describe the flush for the slicer in these comments.
  ["VG1 ", "virtualMove"],
  ["EXTERNAL_PURGE ", "externalPurge"],
  ["MANUAL_TOOL_CHANGE T", "manualChange"],
];

/** Two bytes rule out the frequent comments, such as "LINE_WIDTH", without a comparison. */
function getMarkerKey(bytes: Uint8Array, index: number): number {
  return (bytes[index]! << 8) | bytes[index + 1]!;
}

const MARKERS_BY_KEY = new Map<number, Marker[]>();
for (const [text, kind] of MARKER_KINDS_BY_PREFIX) {
  const prefix = encodeAscii(text);
  const key = getMarkerKey(prefix, 0);
  MARKERS_BY_KEY.set(key, [...(MARKERS_BY_KEY.get(key) ?? []), { kind, prefix }]);
}

export function findCommentText(bytes: Uint8Array, semicolonIndex: number): number {
  return bytes[semicolonIndex + 1] === CHARACTER.space ? semicolonIndex + 2 : semicolonIndex + 1;
}

export function findMarkerAt(bytes: Uint8Array, index: number): Marker | null {
  const markers = MARKERS_BY_KEY.get(getMarkerKey(bytes, index));
  if (markers === undefined) return null;
  // An indexed loop, because callbacks and iterators are slow without a JIT.
  for (let position = 0; position < markers.length; position += 1) {
    if (hasPrefixAt(bytes, index, markers[position]!.prefix)) return markers[position]!;
  }
  return null;
}
