import type { ApiSchemas } from "@layerworth/core/api/api-client";
import { revokeSessions } from "@layerworth/core/sync/requests/auth-requests";
import { isRequestError } from "@layerworth/core/sync/requests/request-error";
import { sendRequest } from "@layerworth/core/sync/requests/send-request";
import { queryOptions } from "@tanstack/react-query";

import { connection } from "./connection";
import { queryClient } from "./query-client";
import { endSession, expireSession, startSession } from "./session-store";

function fetchSession(signal?: AbortSignal): Promise<ApiSchemas["Session"]> {
  return sendRequest({ ...connection, signal }, (options) =>
    connection.apiClient.GET("/auth/session", { ...options }),
  );
}

function applySession({ account }: ApiSchemas["Session"]): void {
  if (account) startSession(account.email);
  else expireSession();
}

/** Runs again when the page becomes visible, because another tab may have signed in or out. */
export const SESSION_QUERY = queryOptions({
  queryKey: ["session"],
  queryFn: async ({ signal }) => {
    applySession(await fetchSession(signal));
    return null;
  },
});

export async function signIn(email: string, code: string): Promise<void> {
  // This sets the CSRF cookie, which may have been cleared along with the session's.
  await fetchSession();
  const session = await sendRequest(connection, (options) =>
    connection.apiClient.POST("/auth/session", { ...options, body: { email, code } }),
  );
  // A check that started earlier would report the session as ended.
  await queryClient.cancelQueries(SESSION_QUERY);
  applySession(session);
}

export async function signOut(everywhere: boolean): Promise<void> {
  try {
    await revokeSessions(connection, { everywhere });
  } catch (error) {
    // An ended session is signed out already, but it cannot sign the other devices out.
    if (everywhere || !isRequestError(error, "unauthorized")) throw error;
  }
  endSession("signedOut");
}
