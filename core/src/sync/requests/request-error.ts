import type { ApiErrorCode, ApiSchemas } from "../../api/api-client";

export type RequestErrorKind =
  | "network"
  | "timeout"
  | "cancelled"
  | "unauthorized"
  | "rateLimited"
  | "invalid"
  | "tooLarge"
  | "unavailable"
  | "server";

const KIND_BY_STATUS: Record<number, RequestErrorKind> = {
  400: "invalid",
  401: "unauthorized",
  413: "tooLarge",
  429: "rateLimited",
  503: "unavailable",
};

interface ResponseDetails {
  status?: number;
  code?: ApiErrorCode;
  retryAfterSeconds?: number;
}

export class RequestError extends Error {
  readonly status: number | null;
  /** The server's machine-readable reason. */
  readonly code: ApiErrorCode | null;
  readonly retryAfterSeconds: number | null;

  constructor(
    readonly kind: RequestErrorKind,
    message: string,
    details: ResponseDetails = {},
  ) {
    super(message);
    this.name = "RequestError";
    this.status = details.status ?? null;
    this.code = details.code ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

export function isRequestError(error: unknown, ...kinds: RequestErrorKind[]): boolean {
  return error instanceof RequestError && kinds.includes(error.kind);
}

/** `body` is the parsed JSON of the response, or its text when a proxy answered. */
export function createResponseError(response: Response, body: unknown): RequestError {
  const { status } = response;
  const { code, detail, retryAfterSeconds } = (body ?? {}) as Partial<ApiSchemas["Error"]>;
  const kind = KIND_BY_STATUS[status] ?? "server";
  const message = `status ${status}: ${detail ?? "no detail"}`;
  return new RequestError(kind, message, { status, code, retryAfterSeconds });
}
