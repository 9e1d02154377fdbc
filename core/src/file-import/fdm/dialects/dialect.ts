import type { CommentIndex } from "../summary/comment-index";
import type { GcodeSummary } from "../summary/gcode-summary";

/**
 * Reads the keys of one slicer family. `text` is the G-code that `comments` indexes, for the few
 * facts that are not key-value pairs. It is empty for containers that hold only metadata.
 */
export type Dialect = (comments: CommentIndex, text: string) => Partial<GcodeSummary>;

const MAX_EXTRUDER_COUNT = 16;

/** Returns each extruder's value. `createKey` spells the key of a 0-based slot, in one or more ways. */
export function getExtruderValues(
  comments: CommentIndex,
  createKey: (slot: number) => string | string[],
): string[] {
  const values = Array.from({ length: MAX_EXTRUDER_COUNT }, (_, slot) =>
    comments.get(...[createKey(slot)].flat()),
  );
  while (values.at(-1) === "") values.pop();
  return values;
}
