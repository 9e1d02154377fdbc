import type { ApiClient } from "../../api/api-client";
import { createResponseError, RequestError } from "./request-error";

const REQUEST_TIMEOUT_MS = 15_000;

export interface Connection {
  apiClient: ApiClient;
  /** The dashboard has none, because it uses a session cookie. */
  token?: string;
  signal?: AbortSignal;
}

interface RequestOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
}

interface ApiResult<T> {
  data?: T;
  error?: unknown;
  response: Response;
}

/**
 * Runs one `apiClient` call and resolves with its data. The timeout includes the response body.
 * Every failure rejects with a RequestError.
 */
export async function sendRequest<T>(
  { token, signal }: Connection,
  callApi: (options: RequestOptions) => Promise<ApiResult<T>>,
): Promise<T> {
  if (signal?.aborted) throw new RequestError("cancelled", "signal was aborted");

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener("abort", abortRequest);

  let result: ApiResult<T>;
  try {
    const headers: RequestOptions["headers"] = token ? { Authorization: `Bearer ${token}` } : {};
    result = await callApi({ headers, signal: controller.signal });
  } catch (error) {
    if (signal?.aborted) throw new RequestError("cancelled", "signal was aborted");
    if (!controller.signal.aborted) throw new RequestError("network", `request failed: ${error}`);
    throw new RequestError("timeout", `request exceeded REQUEST_TIMEOUT_MS ${REQUEST_TIMEOUT_MS}`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }

  if (!result.response.ok) throw createResponseError(result.response, result.error);
  return result.data as T;
}
