import { listPlateLabels } from "./plate-labels";

it("has one tick box for each plate", () => {
  expect(listPlateLabels(3)).toEqual(["1", "2", "3"]);
});

it("groups a long run into batches that end at the last plate", () => {
  expect(listPlateLabels(51).slice(-2)).toEqual(["49–50", "51"]);
});

it("has 50 tick boxes for the largest plate count", () => {
  expect(listPlateLabels(10_000)).toHaveLength(50);
});
