import type { KeyValueStorage } from "@layerworth/core/storage/key-value-storage";
import AsyncStorage from "@react-native-async-storage/async-storage";

/**
 * Android writes a row that exceeds its 2 MiB cursor window, but fails every read that includes it.
 * One such value would keep the app from starting, so the write is refused.
 */
export const MAX_VALUE_BYTES = 2_000_000;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function checkValueSize(key: string, value: string): void {
  if (value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return;
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(
      `key ${key}: byteCount ${byteCount} exceeds MAX_VALUE_BYTES ${MAX_VALUE_BYTES}`,
    );
  }
}

export const deviceStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: async (key, value) => {
    checkValueSize(key, value);
    await AsyncStorage.setItem(key, value);
  },
  multiSet: async (pairs) => {
    for (const [key, value] of pairs) checkValueSize(key, value);
    await AsyncStorage.multiSet(pairs);
  },
};
