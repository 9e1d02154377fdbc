import { isDeepStrictEqual } from "node:util";

import { hasSameContent } from "../../../src/sync/conflicts/record-differences";
import { getVersionId } from "../../../src/sync/conflicts/version-key";
import { calculateSpoolGramsLeft, calculateUsedGrams } from "../../../src/workshop/stock";
import type { AnyRecord } from "./edit-history";
import type { SimulationOutcome } from "./run-simulation";

function findDivergence({ devices, serverRecords }: SimulationOutcome): string[] {
  return devices.flatMap(({ device }, index) => [
    ...(isDeepStrictEqual(device.getRecords(), serverRecords) ? [] : [`device ${index} diverges`]),
    ...(device.countPendingChanges() === 0 ? [] : [`device ${index} has pending changes`]),
  ]);
}

/**
 * An edit survives when it, or a version made from it, is current or listed as replaced. It also
 * survives in another edit with the same effect: the same content, or a deletion like itself.
 */
function findLostEdits({ devices, serverRecords, history }: SimulationOutcome): string[] {
  const listedVersions = devices.flatMap(({ device }) =>
    device.listReplacedEdits().map((edit) => edit.replacedVersion),
  );
  const keptVersions: AnyRecord[] = [...Object.values(serverRecords).flat(), ...listedVersions];
  let survivorIds = history.collectAncestorIds(keptVersions);
  while (true) {
    const survivors = history.edits.filter((edit) => survivorIds.has(getVersionId(edit)));
    const lostEdits = history.edits.filter((edit) => !survivorIds.has(getVersionId(edit)));
    const equivalents = lostEdits.filter((edit) =>
      survivors.some(
        (other) =>
          other.id === edit.id && ((other.deleted && edit.deleted) || hasSameContent(other, edit)),
      ),
    );
    if (equivalents.length === 0) return lostEdits.map((edit) => `${getVersionId(edit)} is lost`);
    survivorIds = history.collectAncestorIds([...survivors, ...equivalents]);
  }
}

/** Each order is edited by one device only, so no order can have a real conflict. */
function findSelfConflicts({ devices }: SimulationOutcome): string[] {
  return devices
    .flatMap(({ conflicts }) => [...conflicts.values()])
    .filter(
      ({ collection, currentVersion, replacedVersion }) =>
        collection === "orders" || currentVersion.updatedBy === replacedVersion.updatedBy,
    )
    .map(({ key }) => `${key} conflicts with its own device`);
}

function findStockErrors({ devices, spool }: SimulationOutcome): string[] {
  const completedGrams = devices.reduce((total, { owner }) => total + owner.completedGrams, 0);
  const expectedGrams = spool.stockedGrams - completedGrams;
  return devices.flatMap(({ device }, index) => {
    const { materials, orders } = device.getRecords();
    const gramsLeft = calculateSpoolGramsLeft(materials[0]!, calculateUsedGrams(orders));
    return gramsLeft === expectedGrams
      ? []
      : [`device ${index} has gramsLeft ${gramsLeft}, expected ${expectedGrams}`];
  });
}

export function findViolations(outcome: SimulationOutcome): string[] {
  const checks = [findDivergence, findLostEdits, findSelfConflicts, findStockErrors];
  return checks.flatMap((check) => check(outcome));
}
