import { checkAddition, findExcessIds } from "@layerworth/core/entitlements/limits";
import type { FieldsOf, RecordOf } from "@layerworth/core/records/collections";
import { useState } from "react";

import { type PlanCheck, usePlan, usePlanGuard } from "@/hooks/use-plan";
import { useResultSender } from "@/navigation/screen-results";
import { useRecord, useStores } from "@/store/stores-context";

export const FORM_BY_COLLECTION = {
  printers: "PrinterForm",
  materials: "MaterialForm",
  hardware: "HardwareForm",
} as const;

export type CatalogCollection = keyof typeof FORM_BY_COLLECTION;

/** Hardware has no limit on any plan. */
export function createAdditionCheck(collection: CatalogCollection): PlanCheck {
  return (plan) => (collection === "hardware" ? null : checkAddition(plan, collection));
}

export interface RecordEditor<C extends CatalogCollection> {
  collection: C;
  /** The version that the form opened, or undefined for a new record. */
  openedRecord: RecordOf<C> | undefined;
  isLocked: boolean;
  /** Resolves with false when the plan does not allow another record. */
  saveFields(fields: FieldsOf<C>): Promise<boolean>;
}

export function useRecordEditor<C extends CatalogCollection>(
  collection: C,
  recordId: string | undefined,
): RecordEditor<C> {
  const { recordStore } = useStores();
  const plan = usePlan();
  const guardPlan = usePlanGuard();
  const sendResult = useResultSender();
  const [openedRecord] = useState(useRecord(collection, recordId));

  async function saveFields(fields: FieldsOf<C>): Promise<boolean> {
    // Sync can use up the limit while the form is open, so it is checked again here.
    if (!openedRecord && !(await guardPlan(createAdditionCheck(collection)))) return false;
    const record = openedRecord
      ? await recordStore.saveRecord(collection, { ...openedRecord, ...fields })
      : await recordStore.createRecord(collection, fields);
    sendResult(record);
    return true;
  }

  const isLocked =
    openedRecord !== undefined &&
    collection !== "hardware" &&
    findExcessIds(plan, collection).has(openedRecord.id);
  return { collection, openedRecord, isLocked, saveFields };
}
