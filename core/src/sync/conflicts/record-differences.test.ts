import { buildJob, buildMaterial, buildOrder } from "../../../test/builders";
import { listDifferences } from "./record-differences";

it("ignores the fields that identify a version", () => {
  const material = buildMaterial();
  const laterVersion = { ...material, updatedAt: "2027-04-01T00:00:00.000Z", updatedBy: "other" };

  expect(listDifferences(material, laterVersion)).toEqual([]);
});

it("gives the path of a nested field", () => {
  const order = buildOrder();
  const editedOrder = { ...order, jobs: [{ ...order.jobs[0], printMinutes: 90 }] };

  expect(listDifferences(order, editedOrder)).toEqual([
    { path: ["jobs", 0, "printMinutes"], firstValue: 60, secondValue: 90 },
  ]);
});

it("reports an added element as one difference", () => {
  const order = buildOrder();
  const addedJob = buildJob({ name: "Lids" });

  expect(listDifferences(order, { ...order, jobs: [...order.jobs, addedJob] })).toEqual([
    { path: ["jobs", 1], firstValue: undefined, secondValue: addedJob },
  ]);
});
