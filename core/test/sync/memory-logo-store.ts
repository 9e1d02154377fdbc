import { createHash } from "node:crypto";

import type { LogoStore } from "../../src/storage/logo-store";

export function calculateHash(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

export function createMemoryLogoStore(): LogoStore {
  const bytesByHash = new Map<string, Uint8Array>();
  return {
    saveLogo: async (bytes) => {
      const hash = calculateHash(bytes);
      bytesByHash.set(hash, bytes);
      return hash;
    },
    readLogo: async (hash) => bytesByHash.get(hash) ?? null,
  };
}
