/**
 * Runs the cases in boundary-cases/ against the zod schemas. The server runs the same files against
 * its serializers, in server/sync/tests/test_boundary_cases.py.
 *
 * A rule sets each of its paths in a valid record to each of its values. `{ $repeat, count, prefix }`
 * stands for a long string, and `{ $length }` for that many copies of the array's first item.
 */
import { RECORD_SCHEMAS } from "../src/records/collections";
import crossFieldCases from "./boundary-cases/cross-field-cases.json";
import numberRules from "./boundary-cases/number-rules.json";
import structureRules from "./boundary-cases/structure-rules.json";
import textRules from "./boundary-cases/text-rules.json";
import validRecords from "./boundary-cases/valid-records.json";

const MISSING = Symbol("missing");

const fieldCases = [...numberRules, ...textRules, ...structureRules].flatMap((rule) =>
  rule.paths.map((path) => ({ ...rule, path })),
);
const fieldPaths = [...new Set(fieldCases.map(({ path }) => path))];

function expandValue(value, currentValue) {
  if (value?.$repeat !== undefined) return (value.prefix ?? "") + value.$repeat.repeat(value.count);
  if (value?.$length !== undefined) return Array(value.$length).fill(currentValue[0]);
  return value;
}

function parseChangedRecord(collection, changes) {
  const record = JSON.parse(JSON.stringify(validRecords[collection]));
  for (const [path, value] of Object.entries(changes)) {
    const keys = path.split(".");
    const lastKey = keys.pop();
    const parent = keys.reduce((child, key) => child[key], record);
    if (value === MISSING) delete parent[lastKey];
    else parent[lastKey] = expandValue(value, parent[lastKey]);
  }
  return RECORD_SCHEMAS[collection].safeParse(record);
}

function isAccepted(path, value) {
  const [collection, ...keys] = path.split(".");
  return parseChangedRecord(collection, { [keys.join(".")]: value }).success;
}

function listFieldPaths(value, path) {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    ...(Array.isArray(value) ? [] : [`${path}.${key}`]),
    ...listFieldPaths(child, `${path}.${key}`),
  ]);
}

it.each(fieldCases)("accepts the valid values of $path ($name)", ({ path, accepted }) => {
  expect(accepted.filter((value) => !isAccepted(path, value))).toEqual([]);
});

it.each(fieldCases)("rejects the invalid values of $path ($name)", ({ path, rejected }) => {
  expect(rejected.filter((value) => isAccepted(path, value))).toEqual([]);
});

it.each(crossFieldCases)("agrees on $name", ({ collection, changes, isValid }) => {
  expect(parseChangedRecord(collection, changes).success).toBe(isValid);
});

it("requires every field", () => {
  expect(fieldPaths.filter((path) => isAccepted(path, MISSING))).toEqual([]);
});

it.each(Object.keys(validRecords))("drops an unknown field of %s", (collection) => {
  expect(parseChangedRecord(collection, { unknown: 1 }).data).toEqual(validRecords[collection]);
});

it("has a rule for every field", () => {
  const expectedPaths = Object.entries(validRecords).flatMap(([collection, record]) =>
    listFieldPaths(record, collection),
  );

  expect([...fieldPaths].sort()).toEqual(expectedPaths.sort());
});
