import {
  checkAddition,
  checkJobs,
  checkNewOrder,
  checkOrderEdit,
  findExcessIds,
  type PaywallReason,
  type PlanState,
} from "../../entitlements/limits";
import { isOrderActive } from "../../orders/order-status";
import type { ReplacedEdit } from "./replaced-edits";

/** A restore is an edit, or an addition when it brings a record back. Deleting is never locked. */
export function checkRestore(plan: PlanState, edit: ReplacedEdit): PaywallReason | null {
  if (edit.replacedVersion.deleted) return null;
  switch (edit.collection) {
    case "profile":
    case "hardware":
      return null;
    case "printers":
    case "materials": {
      const { collection, currentVersion } = edit;
      if (currentVersion.deleted) return checkAddition(plan, collection);
      return findExcessIds(plan, collection).has(currentVersion.id) ? collection : null;
    }
    case "orders": {
      const { currentVersion, replacedVersion } = edit;
      if (isOrderActive(replacedVersion) && !isOrderActive(currentVersion)) {
        return checkNewOrder(plan, replacedVersion.jobs);
      }
      return checkOrderEdit(plan, currentVersion) ?? checkJobs(plan, replacedVersion.jobs);
    }
  }
}
