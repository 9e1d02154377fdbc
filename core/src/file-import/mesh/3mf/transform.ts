import { ImportError } from "../../import-error";
import { parseCoordinate } from "../parse-coordinate";

/** A 4 x 3 matrix in row-major order that multiplies row vectors. Its last row translates. */
export type Transform = readonly number[];

export const IDENTITY_TRANSFORM: Transform = [1, 0, 0, 0, 1, 0, 0, 0, 1, 0, 0, 0];
export const TRANSLATION_INDEX = 9;

export function parseTransform(text: string | undefined): Transform {
  if (!text?.trim()) return IDENTITY_TRANSFORM;
  const fields = text.trim().split(/\s+/, IDENTITY_TRANSFORM.length + 1);
  if (fields.length !== IDENTITY_TRANSFORM.length) {
    throw new ImportError("corrupt", `transform has ${fields.length} numbers instead of 12`);
  }
  return fields.map(parseCoordinate);
}

/** Returns the transform that applies `inner` first and `outer` second. */
export function composeTransforms(inner: Transform, outer: Transform): Transform {
  return inner.map((_, index) => {
    const column = index % 3;
    const rowStart = index - column;
    const translation = index >= TRANSLATION_INDEX ? outer[index]! : 0;
    return (
      inner[rowStart]! * outer[column]! +
      inner[rowStart + 1]! * outer[column + 3]! +
      inner[rowStart + 2]! * outer[column + 6]! +
      translation
    );
  });
}
