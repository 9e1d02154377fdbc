import {
  type CalculatorDraft,
  calculatorDraftSchema,
} from "@layerworth/core/calculator/calculator-draft";
import {
  type Entitlement,
  entitlementSchema,
  FREE_ENTITLEMENT,
} from "@layerworth/core/entitlements/entitlement";
import { LANGUAGES } from "@layerworth/core/i18n/languages";
import { RecordStore } from "@layerworth/core/storage/record-store";
import { openStoredValue, type StoredValue } from "@layerworth/core/storage/stored-value";
import { z } from "zod";

import type { Services } from "@/services/services";

import { openSyncStores, type SyncStores } from "./sync-stores";

const preferencesSchema = z.object({
  hasFinishedOnboarding: z.boolean(),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface Stores extends SyncStores {
  recordStore: RecordStore;
  preferences: StoredValue<Preferences>;
  entitlement: StoredValue<Entitlement>;
  calculatorDraft: StoredValue<CalculatorDraft | null>;
}

export async function openStores(services: Services): Promise<Stores> {
  const { storage } = services;
  // This comes first because it checks and migrates the format of everything stored.
  const recordStore = await RecordStore.open(services);
  const [preferences, entitlement, calculatorDraft, syncStores] = await Promise.all([
    openStoredValue(storage, {
      key: "preferences",
      schema: preferencesSchema,
      defaultValue: { hasFinishedOnboarding: false, language: null },
    }),
    openStoredValue(storage, {
      key: "entitlement",
      schema: entitlementSchema,
      defaultValue: FREE_ENTITLEMENT,
    }),
    openStoredValue(storage, {
      key: "calculatorDraft",
      schema: calculatorDraftSchema.nullable(),
      defaultValue: null,
    }),
    openSyncStores(services, recordStore),
  ]);
  return { recordStore, preferences, entitlement, calculatorDraft, ...syncStores };
}
