import type { LogoStore } from "../../src/storage/logo-store";

export async function calculateHash(bytes: Uint8Array): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", new Uint8Array(bytes)));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export function createMemoryLogoStore(): LogoStore {
  const bytesByHash = new Map<string, Uint8Array>();
  return {
    saveLogo: async (bytes) => {
      const hash = await calculateHash(bytes);
      bytesByHash.set(hash, bytes);
      return hash;
    },
    readLogo: async (hash) => bytesByHash.get(hash) ?? null,
  };
}
