import type { ResultRequest } from "../screen-result-request";

export type SyncParams = {
  SignIn: ResultRequest | undefined;
};

export interface SyncResults {
  /** Sent once the owner is signed in. */
  SignIn: true;
}
