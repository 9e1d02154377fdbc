import { z } from "zod";

import type { KeyValueStorage } from "../storage/key-value-storage";
import { openStoredValue, type StoredValue } from "../storage/stored-value";

const syncStateSchema = z.object({
  /**
   * The token is used only while this is "active". The iOS keychain outlives the app, so a token
   * alone does not show that this installation signed in.
   */
  session: z.enum(["signedOut", "active", "expired"]),
  /** The address of the latest sign-in. */
  email: z.string().nullable(),
  /** The address of the account that the local records belong to. */
  ownerEmail: z.string().nullable(),
  syncEpoch: z.string().nullable(),
  cursor: z.string().nullable(),
  isPullIncomplete: z.boolean(),
  /** The `getRecordKey` of each record whose server version this release cannot read. */
  unreadableKeys: z.array(z.string()),
  /** The cursor from which a pull returns the unreadable records again. */
  unreadableCursor: z.string().nullable(),
  /** The `getVersionId` of each pushed version whose response has not been stored. */
  unconfirmedVersionIds: z.array(z.string()),
  lastSyncedAt: z.string().nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

/** The part of the state that describes one epoch of one account. */
export const EMPTY_PROGRESS = {
  syncEpoch: null,
  cursor: null,
  isPullIncomplete: false,
  unreadableKeys: [],
  unreadableCursor: null,
  lastSyncedAt: null,
} satisfies Partial<SyncState>;

export const INITIAL_SYNC_STATE: SyncState = {
  session: "signedOut",
  email: null,
  ownerEmail: null,
  unconfirmedVersionIds: [],
  ...EMPTY_PROGRESS,
};

export function openSyncState(storage: KeyValueStorage): Promise<StoredValue<SyncState>> {
  return openStoredValue(storage, {
    key: "syncState",
    schema: syncStateSchema,
    defaultValue: INITIAL_SYNC_STATE,
  });
}

export function updateSyncState(
  syncState: StoredValue<SyncState>,
  changes: Partial<SyncState>,
): Promise<void> {
  return syncState.updateValue((state) => ({ ...state, ...changes }));
}

/** True after a sign-in to another account, until the owner agrees to upload the local records. */
export function isAccountChangePending(state: SyncState): boolean {
  return state.session === "active" && state.email !== state.ownerEmail;
}

export function canSync(state: SyncState): boolean {
  return state.session === "active" && !isAccountChangePending(state);
}

/**
 * True while the phone holds only some of the account's orders, so that the grams used are too
 * low. After a sign-out no further page will arrive.
 */
export function isWaitingForPull(state: SyncState): boolean {
  return state.isPullIncomplete && state.session !== "signedOut";
}
