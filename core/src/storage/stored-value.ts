import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "./key-value-storage";
import { parseStoredJson, quarantineValue } from "./quarantine";
import { createTaskQueue } from "./task-queue";

/** A value of this device that is not synced, such as a preference or the sync cursor. */
export interface StoredValue<T> {
  state: StoreApi<{ value: T }>;
  getValue(): T;
  /** The value changes only after the write has succeeded. */
  setValue(value: T): Promise<void>;
  updateValue(update: (current: T) => T): Promise<void>;
}

interface StoredValueOptions<T> {
  key: string;
  schema: z.ZodType<T>;
  defaultValue: T;
}

async function loadValue<T>(storage: KeyValueStorage, options: StoredValueOptions<T>): Promise<T> {
  const text = await storage.getItem(options.key);
  if (text === null) return options.defaultValue;
  const result = options.schema.safeParse(parseStoredJson(text));
  if (result.success) return result.data;
  await quarantineValue(storage, options.key, text);
  return options.defaultValue;
}

export async function openStoredValue<T>(
  storage: KeyValueStorage,
  options: StoredValueOptions<T>,
): Promise<StoredValue<T>> {
  const initialValue = await loadValue(storage, options);
  const state = createStore<{ value: T }>(() => ({ value: initialValue }));
  const enqueue = createTaskQueue();

  const updateValue = (update: (current: T) => T): Promise<void> =>
    enqueue(async () => {
      const value = update(state.getState().value);
      await storage.setItem(options.key, JSON.stringify(value));
      state.setState({ value });
    });

  return {
    state,
    getValue: () => state.getState().value,
    setValue: (value) => updateValue(() => value),
    updateValue,
  };
}
