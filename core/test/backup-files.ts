import { createBackup } from "../src/backup/create-backup";
import type { RecordLists } from "../src/records/collections";
import { buildRecordLists, NOW } from "./builders";
import { createMemoryLogoStore } from "./sync/memory-logo-store";

export async function buildBackupFile(
  records: Partial<RecordLists>,
  logoStore = createMemoryLogoStore(),
) {
  return (await createBackup(buildRecordLists(records), logoStore, NOW)).bytes;
}
