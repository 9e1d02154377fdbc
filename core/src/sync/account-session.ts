import type { ApiClient } from "../api/api-client";
import type { RecordStore } from "../storage/record-store";
import type { StoredValue } from "../storage/stored-value";
import { deleteAccount, revokeSessions, verifySignInCode } from "./requests/auth-requests";
import { isRequestError, RequestError } from "./requests/request-error";
import type { Connection } from "./requests/send-request";
import { EMPTY_PROGRESS, INITIAL_SYNC_STATE, type SyncState, updateSyncState } from "./sync-state";
import type { TokenStore } from "./token-store";

interface SessionDependencies {
  apiClient: ApiClient;
  tokenStore: TokenStore;
  recordStore: RecordStore;
}

/** Keeps the token and the stored session consistent. It never changes a record. */
export class AccountSession {
  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly syncState: StoredValue<SyncState>,
  ) {}

  /** Runs `sendRequests` with the token. A 401 or a missing token expires the session. */
  async runAuthenticated<T>(sendRequests: (connection: Connection) => Promise<T>): Promise<T> {
    const { apiClient, tokenStore } = this.dependencies;
    if (this.syncState.getValue().session !== "active") {
      throw new RequestError("unauthorized", "session is not active");
    }
    try {
      const token = await tokenStore.getToken();
      if (token === null) throw new RequestError("unauthorized", "tokenStore has no token");
      return await sendRequests({ apiClient, token });
    } catch (error) {
      if (isRequestError(error, "unauthorized")) await this.endSession({ session: "expired" });
      throw error;
    }
  }

  /** Removes a token left by an earlier installation. A failure must not keep the app from opening. */
  async discardStaleToken(): Promise<void> {
    if (this.syncState.getValue().session === "active") return;
    await this.dependencies.tokenStore.deleteToken().catch(() => undefined);
  }

  async signIn(typedEmail: string, code: string): Promise<void> {
    const { apiClient, tokenStore, recordStore } = this.dependencies;
    const { token, account } = await verifySignInCode({ apiClient }, typedEmail, code);
    const { email } = account;

    // If the app stops between the next writes, the new token must not serve the old account.
    if (this.syncState.getValue().session === "active") await this.signOut();
    await tokenStore.setToken(token);

    const { ownerEmail } = this.syncState.getValue();
    const hasRecords = Object.values(recordStore.getRecords()).some((list) => list.length > 0);
    const isNewOwner = ownerEmail !== email && (ownerEmail === null || !hasRecords);
    await updateSyncState(this.syncState, {
      session: "active",
      email,
      ...(isNewOwner ? { ownerEmail: email, ...EMPTY_PROGRESS } : {}),
    });
  }

  async confirmAccountChange(): Promise<void> {
    await this.syncState.updateValue((state) =>
      state.email === state.ownerEmail
        ? state
        : { ...state, ...EMPTY_PROGRESS, ownerEmail: state.email },
    );
  }

  /** Works offline too. The server then keeps a token that nobody holds, until it expires. */
  async signOut(): Promise<void> {
    const { apiClient, tokenStore } = this.dependencies;
    const token = await tokenStore.getToken();
    await this.endSession({ session: "signedOut", email: this.syncState.getValue().ownerEmail });
    if (token === null) return;
    revokeSessions({ apiClient, token }, { everywhere: false }).catch(() => undefined);
  }

  async signOutEverywhere(): Promise<void> {
    await this.runAuthenticated((connection) => revokeSessions(connection, { everywhere: true }));
    await this.endSession({ session: "signedOut" });
  }

  /** The local records stay, and then belong to no account. */
  async deleteAccount(): Promise<void> {
    await this.runAuthenticated(deleteAccount);
    await this.endSession(INITIAL_SYNC_STATE);
  }

  private async endSession(changes: Partial<SyncState>): Promise<void> {
    await updateSyncState(this.syncState, changes);
    await this.dependencies.tokenStore.deleteToken();
  }
}
