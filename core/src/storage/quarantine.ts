import type { KeyValueStorage } from "./key-value-storage";

const QUARANTINE_PREFIX = "quarantine:";

export interface QuarantinedValue {
  key: string;
  text: string;
}

/** Moves an unreadable value to a key of its own, so that a later write cannot overwrite it. */
export async function quarantineValue(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  let index = 0;
  while ((await storage.getItem(`${QUARANTINE_PREFIX}${key}:${index}`)) !== null) index += 1;
  await storage.setItem(`${QUARANTINE_PREFIX}${key}:${index}`, text);
  await storage.removeItem(key);
}

export async function listQuarantinedValues(storage: KeyValueStorage): Promise<QuarantinedValue[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(QUARANTINE_PREFIX));
  const pairs = await storage.multiGet(keys);
  return pairs.map(([key, text]) => ({ key, text: text ?? "" }));
}

/** Returns undefined when `text` is not JSON. */
export function parseStoredJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
