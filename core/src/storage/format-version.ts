import type { KeyValueStorage } from "./key-value-storage";

const FORMAT_VERSION_KEY = "formatVersion";

/** Must be safe to repeat, because the app can stop before the new version is stored. */
export type Migration = (storage: KeyValueStorage) => Promise<void>;

/** The migration at index `i` upgrades version `i + 1` to version `i + 2`. */
const MIGRATIONS: readonly Migration[] = [];

export class UnsupportedFormatError extends Error {
  constructor(storedVersion: string, latestVersion: number) {
    super(`stored formatVersion ${storedVersion} is not an integer from 1 to ${latestVersion}`);
    this.name = "UnsupportedFormatError";
  }
}

/** Upgrades the stored data. Data from a newer release is refused and left untouched. */
export async function migrateStorage(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const latestVersion = migrations.length + 1;
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) return storage.setItem(FORMAT_VERSION_KEY, String(latestVersion));

  let version = Number(storedVersion);
  if (!Number.isInteger(version) || version < 1 || version > latestVersion) {
    throw new UnsupportedFormatError(storedVersion, latestVersion);
  }
  for (const migrate of migrations.slice(version - 1)) {
    await migrate(storage);
    version += 1;
    await storage.setItem(FORMAT_VERSION_KEY, String(version));
  }
}
