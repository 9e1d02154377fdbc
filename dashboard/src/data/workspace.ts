import type { RecordLists } from "@layerworth/core/records/collections";
import { pullPage, pushBatch } from "@layerworth/core/sync/requests/sync-requests";
import { createContext, use } from "react";

import type { FormDraft } from "../components/forms/form-draft";
import { connection } from "./connection";
import { generateId } from "./generate-id";
import { RecordReplica } from "./record-replica";

/** What the page holds of one account. It outlives an expired session, but not a sign-out. */
export interface Workspace {
  email: string;
  replica: RecordReplica;
  /** The forms with unsaved changes, by key. */
  drafts: Map<string, FormDraft>;
}

export function createWorkspace(email: string): Workspace {
  const replica = new RecordReplica({
    pullPage: (cursor) => pullPage(connection, cursor),
    pushBatch: (records, cursor) => pushBatch(connection, records, cursor),
    deviceId: generateId(),
    getCurrentTime: () => new Date(),
  });
  return { email, replica, drafts: new Map() };
}

export const WorkspaceContext = createContext<Workspace | null>(null);
export const RecordsContext = createContext<RecordLists | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (workspace === null) throw new Error("useWorkspace requires a signed-in session");
  return workspace;
}

/** Returns every record, tombstones included. */
export function useRecords(): RecordLists {
  const records = use(RecordsContext);
  if (records === null) throw new Error("useRecords requires a RecordsGate");
  return records;
}
