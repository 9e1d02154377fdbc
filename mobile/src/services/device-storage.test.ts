import AsyncStorage from "@react-native-async-storage/async-storage";

import { deviceStorage, MAX_VALUE_BYTES } from "./device-storage";

beforeEach(() => AsyncStorage.clear());

it("stores a value of the largest size", async () => {
  await deviceStorage.setItem("order", "a".repeat(MAX_VALUE_BYTES));

  expect(await deviceStorage.getItem("order")).toHaveLength(MAX_VALUE_BYTES);
});

it("measures a value in UTF-8 bytes", async () => {
  const write = deviceStorage.setItem("order", "€".repeat(MAX_VALUE_BYTES / 2));

  await expect(write).rejects.toThrow("exceeds MAX_VALUE_BYTES");
});

it("writes nothing of a batch that holds an oversized value", async () => {
  const write = deviceStorage.multiSet([
    ["small", "a"],
    ["large", "a".repeat(MAX_VALUE_BYTES + 1)],
  ]);

  await expect(write).rejects.toThrow("key large");
  expect(await deviceStorage.getAllKeys()).toEqual([]);
});
