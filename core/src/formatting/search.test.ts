import { filterByQuery } from "./search";

const search = (query) => filterByQuery(["Grün matt PLA", "Jet Black PETG"], query, (name) => name);

it("ignores letter case and accents", () => {
  expect(search("GRUN")).toEqual(["Grün matt PLA"]);
});

it("requires every word, in any order", () => {
  expect([search("petg jet"), search("petg matt")]).toEqual([["Jet Black PETG"], []]);
});
