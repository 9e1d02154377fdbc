import { createMemoryStorage } from "../../test/memory-storage";
import { migrateStorage, UnsupportedFormatError } from "./format-version";

const createStorage = (version) => createMemoryStorage(new Map([["formatVersion", version]]));

it("marks new storage with the latest version and migrates nothing", async () => {
  const storage = createMemoryStorage();
  const migration = jest.fn();

  await migrateStorage(storage, [migration]);

  expect(storage.values.get("formatVersion")).toBe("2");
  expect(migration).not.toHaveBeenCalled();
});

it("runs only the migrations after the stored version", async () => {
  const migrations = [jest.fn(), jest.fn()];

  await migrateStorage(createStorage("2"), migrations);

  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1]);
});

it("keeps the version of the last migration that succeeded", async () => {
  const storage = createStorage("1");

  await expect(
    migrateStorage(storage, [jest.fn(), jest.fn().mockRejectedValue(new Error("interrupted"))]),
  ).rejects.toThrow();

  expect(storage.values.get("formatVersion")).toBe("2");
});

it("refuses data from a newer release", async () => {
  await expect(migrateStorage(createStorage("2"), [])).rejects.toThrow(UnsupportedFormatError);
});
