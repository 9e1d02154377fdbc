import { type Connection, sendRequest } from "./send-request";

export async function uploadLogo(connection: Connection, bytes: Uint8Array): Promise<void> {
  await sendRequest(connection, ({ headers, signal }) =>
    connection.apiClient.PUT("/media/logo", {
      headers: { ...headers, "Content-Type": "application/octet-stream" },
      signal,
      body: bytes,
      bodySerializer: (body) => body,
    }),
  );
}

export async function downloadLogo(connection: Connection): Promise<Uint8Array> {
  const buffer = await sendRequest(connection, (options) =>
    connection.apiClient.GET("/media/logo", { ...options, parseAs: "arrayBuffer" }),
  );
  return new Uint8Array(buffer);
}
