import { z } from "zod";

import { createMemoryStorage } from "../../test/memory-storage";
import { listQuarantinedValues } from "./quarantine";
import { openStoredValue } from "./stored-value";

const openCount = (storage) =>
  openStoredValue(storage, { key: "count", schema: z.number(), defaultValue: 0 });

it("loads the value that was set", async () => {
  const storage = createMemoryStorage();
  await (await openCount(storage)).setValue(3);

  expect((await openCount(storage)).getValue()).toBe(3);
});

it("keeps its value when the write fails", async () => {
  const storage = createMemoryStorage();
  const count = await openCount(storage);
  storage.isFull = true;

  await expect(count.setValue(3)).rejects.toThrow();

  expect(count.getValue()).toBe(0);
});

it("keeps each invalid value aside without overwriting an earlier one", async () => {
  const storage = createMemoryStorage();
  for (const text of ['"first"', '"second"']) {
    storage.values.set("count", text);
    await openCount(storage);
  }

  expect((await listQuarantinedValues(storage)).map(({ text }) => text)).toEqual([
    '"first"',
    '"second"',
  ]);
});
