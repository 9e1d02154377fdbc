import { createHash } from "node:crypto";

import { createBackup } from "../src/backup/create-backup";
import type { RecordLists } from "../src/records/collections";
import { buildRecordLists, NOW } from "./builders";

export function createMemoryLogoStore() {
  const logos = new Map<string, Uint8Array>();
  return {
    saveLogo: async (bytes: Uint8Array) => {
      const hash = createHash("sha256").update(bytes).digest("hex");
      logos.set(hash, bytes);
      return hash;
    },
    readLogo: async (hash: string) => logos.get(hash) ?? null,
  };
}

export async function buildBackupFile(
  records: Partial<RecordLists>,
  logoStore = createMemoryLogoStore(),
) {
  return (await createBackup(buildRecordLists(records), logoStore, NOW)).bytes;
}
