import type { LogoStore } from "@layerworth/core/storage/logo-store";
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

function getLogoDirectory(): Directory {
  return new Directory(Paths.document, "logos");
}

async function calculateHash(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** Earlier logos are kept, because a replaced version of the profile can be restored. */
async function saveLogo(bytes: Uint8Array): Promise<string> {
  const hash = await calculateHash(bytes);
  const directory = getLogoDirectory();
  const file = new File(directory, hash);
  if (file.exists) return hash;

  // The file gets its name only when it is complete, so a failed write leaves no partial logo.
  const temporaryFile = new File(Paths.cache, randomUUID());
  temporaryFile.create();
  temporaryFile.write(bytes);
  directory.create({ idempotent: true });
  temporaryFile.moveSync(file);
  return hash;
}

async function readLogo(hash: string): Promise<Uint8Array | null> {
  const file = new File(getLogoDirectory(), hash);
  return file.exists ? file.bytes() : null;
}

export const logoStore: LogoStore = { saveLogo, readLogo };
