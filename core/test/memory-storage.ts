import type { KeyValueStorage } from "../src/storage/key-value-storage";

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While true, every write rejects, as on a full device. */
  isFull: boolean;
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  const storage: MemoryStorage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    multiSet: async (pairs) => {
      if (storage.isFull) throw new Error("storage is full");
      for (const [key, value] of pairs) values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
  };
  return storage;
}
