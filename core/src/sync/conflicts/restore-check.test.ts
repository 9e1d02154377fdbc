import { buildJob, buildOrder, buildPrinter, buildRecordLists } from "../../../test/builders";
import { checkRestore } from "./restore-check";

function checkOnFreePlan(collection, otherRecords, currentVersion, replacedChanges) {
  const records = buildRecordLists({ [collection]: [...otherRecords, currentVersion] });
  const replacedVersion = { ...currentVersion, ...replacedChanges };
  return checkRestore({ isPro: false, records }, { collection, currentVersion, replacedVersion });
}

it("allows an edit of a record within the limit", () => {
  expect(checkOnFreePlan("printers", [], buildPrinter(), { name: "Renamed" })).toBeNull();
});

it("refuses an edit of a locked record", () => {
  const reason = checkOnFreePlan("printers", [buildPrinter()], buildPrinter(), { name: "Renamed" });

  expect(reason).toBe("printers");
});

it("allows the deletion of a locked record", () => {
  const reason = checkOnFreePlan("printers", [buildPrinter()], buildPrinter(), { deleted: true });

  expect(reason).toBeNull();
});

it("refuses to bring back a second printer", () => {
  const tombstone = buildPrinter({ deleted: true });

  const reason = checkOnFreePlan("printers", [buildPrinter()], tombstone, { deleted: false });

  expect(reason).toBe("printers");
});

it("refuses to make a fourth order active", () => {
  const activeOrders = [buildOrder(), buildOrder(), buildOrder()];
  const doneOrder = buildOrder({ status: "done" });

  expect(checkOnFreePlan("orders", activeOrders, doneOrder, { status: "open" })).toBe("orders");
});

it("refuses a version with a second job", () => {
  const jobs = [buildJob(), buildJob()];

  expect(checkOnFreePlan("orders", [], buildOrder(), { jobs })).toBe("jobs");
});
