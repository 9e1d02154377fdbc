import type { RecordLists } from "../src/records/collections";
import { RecordStore } from "../src/storage/record-store";
import { generateId, NOW } from "./builders";
import { createMemoryStorage } from "./memory-storage";
import { seedStorage } from "./seed-storage";

/** Opens a record store on `records`, with its clock at `NOW`. */
export async function openSeededStore(records: Partial<RecordLists> = {}) {
  const storage = createMemoryStorage();
  await seedStorage(storage, records);
  const store = await RecordStore.open({ storage, generateId, getCurrentTime: () => NOW });
  return { storage, store };
}
