import createClient, { type Client } from "openapi-fetch";

import type { components, paths } from "./schema";

export type ApiClient = Client<paths>;
export type ApiSchemas = components["schemas"];
export type ApiErrorCode = ApiSchemas["Error"]["code"];

export interface ApiClientOptions {
  baseUrl: string;
  /** Defaults to the global `fetch`. */
  fetch?: (request: Request) => Promise<Response>;
}

/** Public pages on the API's origin. */
export const PRIVACY_PATH = "/privacy";
export const TERMS_PATH = "/terms";

export function createApiClient(options: ApiClientOptions): ApiClient {
  return createClient<paths>(options);
}
