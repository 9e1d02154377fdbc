import type { CollectionName, RecordOf } from "@layerworth/core/records/collections";
import type { ReplacedEditOf } from "@layerworth/core/sync/conflicts/replaced-edits";

import { describeHardwareItem, describeMaterial, describePrinter } from "./describe-catalog";
import { describeOrder } from "./describe-order";
import { describeProfile } from "./describe-profile";
import {
  describeBoolean,
  type DescriptionContext,
  type FieldDescription,
  type FieldValue,
} from "./field-description";

export interface Difference {
  label: string;
  replacedValue: FieldValue;
  currentValue: FieldValue;
}

const DESCRIBERS: {
  [C in CollectionName]: (record: RecordOf<C>, context: DescriptionContext) => FieldDescription[];
} = {
  profile: describeProfile,
  printers: describePrinter,
  materials: describeMaterial,
  hardware: describeHardwareItem,
  orders: describeOrder,
};

/** Lists the fields that the owner would see differently in the two versions. */
export function listDifferences<C extends CollectionName>(
  edit: ReplacedEditOf<C>,
  context: DescriptionContext,
): Difference[] {
  const describeVersion = (record: RecordOf<C>): Map<string, FieldValue> =>
    new Map([
      [context.t("sync.field.deleted"), describeBoolean(record.deleted, context.t)],
      ...DESCRIBERS[edit.collection](record, context),
    ]);
  const replacedFields = describeVersion(edit.replacedVersion);
  const currentFields = describeVersion(edit.currentVersion);

  return [...new Set([...replacedFields.keys(), ...currentFields.keys()])]
    .map((label) => ({
      label,
      replacedValue: replacedFields.get(label) ?? "",
      currentValue: currentFields.get(label) ?? "",
    }))
    .filter((field) => JSON.stringify(field.replacedValue) !== JSON.stringify(field.currentValue));
}
