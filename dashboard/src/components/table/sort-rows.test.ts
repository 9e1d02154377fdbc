import { sortRows } from "./sort-rows";

it.each([
  ["apple", "Banana"],
  ["Äxte", "Bolzen"],
  ["Part 2", "part 10"],
  ["Maße", "Mast"],
  ["Anchor", " Zip tie"],
  [-5, 3],
  [9, 100],
])("orders %j before %j", (first, second) => {
  expect(sortRows([second, first], (row) => row, "ascending")).toEqual([first, second]);
});

it("keeps equal rows in their order when descending", () => {
  const rows = ["a1", "b1", "a2", "b2"];

  expect(sortRows(rows, (row) => row[0], "descending")).toEqual(["b1", "b2", "a1", "a2"]);
});
