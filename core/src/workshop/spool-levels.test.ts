import { buildJob, buildMaterial, buildMaterialLine, buildOrder } from "../../test/builders";
import { listSpoolLevels } from "./spool-levels";

function getLevel(stockedGrams: number, queuedGrams = 0) {
  const material = buildMaterial({ stockedGrams });
  const job = buildJob({ materialLines: [buildMaterialLine({ material, grams: queuedGrams })] });
  const orders = [buildOrder({ status: "queue", jobs: [job] })];
  return listSpoolLevels({ materials: [material], orders })[0];
}

it.each([
  [150, 150, "ok"],
  [149, 0, "low"],
  [0, 0, "empty"],
  [500, 501, "short"],
  [0, 10, "short"],
])("gives %d g left with %d g queued the status %s", (gramsLeft, queuedGrams, expected) => {
  expect(getLevel(gramsLeft, queuedGrams)?.status).toBe(expected);
});

it.each([
  [250, 0.25],
  [3000, 1],
])("fills the ring of %d g to %d", (gramsLeft, expected) => {
  expect(getLevel(gramsLeft)?.fillFraction).toBe(expected);
});

it("leaves out deleted materials", () => {
  expect(listSpoolLevels({ materials: [buildMaterial({ deleted: true })], orders: [] })).toEqual(
    [],
  );
});
