import type { ApiSchemas } from "../../api/api-client";
import { RequestError } from "./request-error";
import { type Connection, sendRequest } from "./send-request";

/** `language` is the language of the e-mail. */
export async function requestSignInCode(
  connection: Connection,
  email: string,
  language?: ApiSchemas["CodeRequest"]["language"],
): Promise<void> {
  await sendRequest(connection, (options) =>
    connection.apiClient.POST("/auth/code", { ...options, body: { email, language } }),
  );
}

export async function verifySignInCode(
  connection: Connection,
  email: string,
  code: string,
): Promise<ApiSchemas["TokenGrant"]> {
  const grant = await sendRequest(connection, (options) =>
    connection.apiClient.POST("/auth/verify", { ...options, body: { email, code } }),
  );
  if (!grant?.token) throw new RequestError("server", "response has no token");
  return grant;
}

export async function revokeSessions(
  connection: Connection,
  body: ApiSchemas["SignOutRequest"],
): Promise<void> {
  await sendRequest(connection, (options) =>
    connection.apiClient.POST("/auth/sign-out", { ...options, body }),
  );
}

export async function deleteAccount(connection: Connection): Promise<void> {
  await sendRequest(connection, (options) =>
    connection.apiClient.DELETE("/auth/account", { ...options }),
  );
}
