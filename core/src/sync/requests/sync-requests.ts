import type { ApiSchemas } from "../../api/api-client";
import { COLLECTION_NAMES, RECORD_SCHEMAS, type RecordLists } from "../../records/collections";
import { getRecordKey } from "../record-key";
import { RequestError } from "./request-error";
import { type Connection, sendRequest } from "./send-request";

interface ReceivedRecords {
  records: RecordLists;
  /** The `getRecordKey` of each record that this release's schemas reject. */
  unreadableKeys: string[];
}

export type PulledPage = ReceivedRecords &
  Omit<ApiSchemas["PullResponse"], keyof ApiSchemas["RecordLists"]>;

export interface PushResult {
  /** The server's version of each pushed record that it did not store. */
  superseded: RecordLists;
  /** Superseded records too, but in a version that this release's schemas reject. */
  unreadableKeys: string[];
  rejected: ApiSchemas["Rejection"][];
}

/** `body` is checked, because a captive portal can answer any request with status 200. */
function readRecords(body: ApiSchemas["RecordLists"] | undefined): ReceivedRecords {
  const receivedLists = { ...body, profile: body?.profile ? [body.profile] : [] };
  const unreadableKeys: string[] = [];
  const lists = COLLECTION_NAMES.map((collection) => {
    const receivedList: { id: string }[] | undefined = receivedLists[collection];
    if (!Array.isArray(receivedList)) {
      throw new RequestError("server", `response has no list ${collection}`);
    }
    const records = receivedList.flatMap((received) => {
      const result = RECORD_SCHEMAS[collection].safeParse(received);
      if (result.success) return [result.data];
      unreadableKeys.push(getRecordKey(collection, received.id));
      return [];
    });
    return [collection, records];
  });
  return { records: Object.fromEntries(lists) as RecordLists, unreadableKeys };
}

/** A null `cursor` pulls from the start. */
export async function pullPage(connection: Connection, cursor: string | null): Promise<PulledPage> {
  const params = { query: { since: cursor ?? undefined } };
  const body = await sendRequest(connection, (options) =>
    connection.apiClient.GET("/sync", { ...options, params }),
  );
  const receivedRecords = readRecords(body);
  const { nextCursor, hasMore, remainingCount, syncEpoch, logoHash } = body;
  return { ...receivedRecords, nextCursor, hasMore, remainingCount, syncEpoch, logoHash };
}

/** With a `cursor`, a record that changed on the server after it is returned, not overwritten. */
export async function pushBatch(
  connection: Connection,
  { profile = [], printers = [], materials = [], hardware = [], orders = [] }: Partial<RecordLists>,
  cursor: string | null = null,
): Promise<PushResult> {
  const params = { query: { since: cursor ?? undefined } };
  const body = {
    profile: profile[0],
    printers: [...printers],
    materials: [...materials],
    hardware: [...hardware],
    orders: [...orders],
  };
  const response = await sendRequest(connection, (options) =>
    connection.apiClient.POST("/sync", { ...options, params, body }),
  );
  const { records, unreadableKeys } = readRecords(response?.superseded);
  return { superseded: records, unreadableKeys, rejected: response.rejected };
}
