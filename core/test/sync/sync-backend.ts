export type Fetch = (request: Request) => Promise<Response>;

/** A server that tests run against: the in-memory one, or Django on PostgreSQL. */
export interface SyncBackend {
  baseUrl: string;
  fetch: Fetch;
  readLatestCode(email: string): Promise<string>;
  /** Backs up every account's records. */
  createBackup(): Promise<void>;
  /** Restores the latest backup and rotates every epoch, as an operator would. */
  restoreBackup(): Promise<void>;
}
