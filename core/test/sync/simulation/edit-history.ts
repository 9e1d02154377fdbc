import type { CollectionName, RecordOf } from "../../../src/records/collections";
import { getVersionId } from "../../../src/sync/conflicts/version-key";

export type AnyRecord = RecordOf<CollectionName>;

/** Which version each edit was made from. The devices themselves keep no such history. */
export class EditHistory {
  readonly edits: AnyRecord[] = [];
  private readonly parentsById = new Map<string, AnyRecord[]>();

  addEdit(edit: AnyRecord, parents: AnyRecord[]): void {
    this.edits.push(edit);
    this.parentsById.set(getVersionId(edit), parents);
  }

  /** Returns the ids of `versions` and of every version that they were made from. */
  collectAncestorIds(versions: readonly AnyRecord[]): Set<string> {
    const ids = new Set(versions.map(getVersionId));
    for (const id of ids) {
      for (const parent of this.parentsById.get(id) ?? []) ids.add(getVersionId(parent));
    }
    return ids;
  }
}
