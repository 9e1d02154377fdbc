import { createMemoryStorage, type MemoryStorage } from "../../memory-storage";

export interface CrashingStorage extends MemoryStorage {
  /** The process stops after this many more values. `multiSet` can stop halfway, as on iOS. */
  remainingWriteCount: number;
  hasCrashed: boolean;
}

export function createCrashingStorage(): CrashingStorage {
  const memoryStorage = createMemoryStorage();
  const storage: CrashingStorage = {
    ...memoryStorage,
    remainingWriteCount: Infinity,
    hasCrashed: false,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    multiSet: async (pairs) => {
      for (const [key, value] of pairs) {
        if (storage.remainingWriteCount === 0) {
          storage.hasCrashed = true;
          throw new Error("remainingWriteCount is 0");
        }
        storage.remainingWriteCount -= 1;
        memoryStorage.values.set(key, value);
      }
    },
  };
  return storage;
}
