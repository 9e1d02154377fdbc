import { Formatter } from "../formatting/formatter";
import { jobSchema } from "../orders/job";
import { gramsSchema, nameSchema } from "../records/field-schemas";
import { describeIssue } from "./validation-message";

it.each([
  ["tooSmall", gramsSchema, -1, { limit: "0" }],
  ["tooBig", gramsSchema, 100_001, { limit: "100,000" }],
  ["notNumber", gramsSchema, NaN, {}],
  ["required", gramsSchema, null, {}],
  ["tooManyDecimals", gramsSchema, 0.12345, {}],
  ["notInteger", jobSchema.shape.plates, 1.5, {}],
  ["required", nameSchema, "  ", {}],
  ["tooLong", nameSchema, "a".repeat(201), { limit: "200" }],
])("describes the issue %s", (key, schema, value, values) => {
  const [issue] = schema.safeParse(value).error.issues;

  expect(describeIssue(issue, new Formatter("en"))).toEqual({
    key: `shared.validation.${key}`,
    values,
  });
});
