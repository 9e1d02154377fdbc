export type SaveErrorKind =
  /** Another device changed the same data first. */
  | "superseded"
  /** Another device deleted the record. */
  | "deleted"
  /** The server's validation refused the record. */
  | "rejected";

export class SaveError extends Error {
  constructor(
    readonly kind: SaveErrorKind,
    readonly reasons: readonly string[] = [],
  ) {
    super([`save failed with kind ${kind}`, ...reasons].join(": "));
    this.name = "SaveError";
  }
}
