import type { ResultRequest } from "../screen-result-request";

export type SyncParams = {
  SignIn: ResultRequest | undefined;
  RejectedRecords: undefined;
  ReplacedEdits: undefined;
  ReplacedEdit: { editKey: string };
};

export interface SyncResults {
  /** Sent once the owner is signed in. */
  SignIn: true;
}
