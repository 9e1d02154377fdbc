import type { ApiErrorCode, ApiSchemas } from "../../src/api/api-client";
import { detectImageMimeType } from "../../src/bytes/signatures";
import { isValidEmail, normalizeEmail } from "../../src/sync/credentials";
import { MAX_LOGO_BYTES } from "../../src/workshop/logo";
import { generateId } from "../builders";
import { MemoryAccount, type StoredRecord } from "./memory-account";
import { calculateHash } from "./memory-logo-store";
import type { SyncBackend } from "./sync-backend";

const MAX_RECORD_COUNT = 500;
const MAX_FAILURES_PER_CODE = 5;

export function createJsonResponse(body: unknown, status: number = 200): Response {
  const headers = { "Content-Type": "application/json" };
  return new Response(JSON.stringify(body), { status, headers });
}

export function createErrorResponse(
  status: number,
  code: ApiErrorCode,
  retryAfterSeconds?: number,
): Response {
  const body: ApiSchemas["Error"] = { code, detail: code, retryAfterSeconds };
  return createJsonResponse(body, status);
}

function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

/** Stands in for the Django server. It has no rate limits, and neither codes nor tokens expire. */
export class MemoryServer implements SyncBackend {
  readonly baseUrl = "https://sync.example.com";
  pageSize = MAX_RECORD_COUNT;
  maxBodyByteCount = 10 * 1024 * 1024;
  private readonly accounts = new Map<string, MemoryAccount>();
  private readonly accountByToken = new Map<string, MemoryAccount>();
  private readonly codes = new Map<string, { code: string; failureCount: number }>();
  private backup = new Map<MemoryAccount, Map<string, StoredRecord>>();
  private sentCodeCount = 0;

  readonly fetch = async (request: Request): Promise<Response> => {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    if (route === "POST /auth/code") return this.sendCode(await request.json());
    if (route === "POST /auth/verify") return this.verifyCode(await request.json());

    const token = request.headers.get("Authorization")?.replace(/^Bearer /, "") ?? "";
    const account = this.accountByToken.get(token);
    if (!account) return createErrorResponse(401, "notAuthenticated");

    const since = url.searchParams.get("since");
    switch (route) {
      case "GET /sync":
        return createJsonResponse(account.readPage(since, this.pageSize));
      case "POST /sync":
        return this.receivePush(account, await request.text(), since);
      case "PUT /media/logo":
        return this.receiveLogo(account, new Uint8Array(await request.arrayBuffer()));
      case "GET /media/logo":
        if (!account.logo) return createErrorResponse(404, "notFound");
        return new Response(new Uint8Array(account.logo.bytes));
      case "POST /auth/sign-out":
        this.accountByToken.delete(token);
        if ((await request.json()).everywhere) this.revokeTokens(account.email);
        return createEmptyResponse();
      case "DELETE /auth/account":
        this.revokeTokens(account.email);
        this.accounts.delete(account.email);
        return createEmptyResponse();
      default:
        return createErrorResponse(404, "notFound");
    }
  };

  /** Creates the account if it is new. */
  getAccount(email: string): MemoryAccount {
    const account = this.accounts.get(email) ?? new MemoryAccount(email);
    this.accounts.set(email, account);
    return account;
  }

  revokeTokens(email: string): void {
    for (const [token, account] of this.accountByToken) {
      if (account.email === email) this.accountByToken.delete(token);
    }
  }

  async readLatestCode(email: string): Promise<string> {
    const storedCode = this.codes.get(normalizeEmail(email));
    if (!storedCode) throw new Error(`no unused code was sent to ${email}`);
    return storedCode.code;
  }

  async createBackup(): Promise<void> {
    const accounts = [...this.accounts.values()];
    this.backup = new Map(accounts.map((account) => [account, new Map(account.records)]));
  }

  async restoreBackup(): Promise<void> {
    for (const account of this.accounts.values()) {
      account.records = new Map(this.backup.get(account));
      account.syncEpoch = generateId();
    }
  }

  private sendCode({ email }: ApiSchemas["CodeRequest"]): Response {
    if (!isValidEmail(email)) return createErrorResponse(400, "invalidEmail");
    this.sentCodeCount += 1;
    const code = String((this.sentCodeCount * 482_917) % 1_000_000).padStart(6, "0");
    this.codes.set(normalizeEmail(email), { code, failureCount: 0 });
    return createEmptyResponse();
  }

  private verifyCode(credentials: ApiSchemas["Credentials"]): Response {
    const email = normalizeEmail(credentials.email);
    const storedCode = this.codes.get(email);
    if (storedCode?.code !== credentials.code || storedCode.failureCount >= MAX_FAILURES_PER_CODE) {
      if (storedCode) storedCode.failureCount += 1;
      return createErrorResponse(400, "invalidCode");
    }
    this.codes.delete(email);
    const account = this.getAccount(email);
    const token = generateId();
    this.accountByToken.set(token, account);
    const grant: ApiSchemas["TokenGrant"] = { token, account: { id: account.id, email } };
    return createJsonResponse(grant);
  }

  private receivePush(account: MemoryAccount, text: string, since: string | null): Response {
    const body: ApiSchemas["PushRequest"] = JSON.parse(text);
    const recordCount = Object.values(body).flat().filter(Boolean).length;
    const byteCount = new TextEncoder().encode(text).length;
    if (recordCount > MAX_RECORD_COUNT || byteCount > this.maxBodyByteCount) {
      return createErrorResponse(413, "payloadTooLarge");
    }
    return createJsonResponse(account.applyPush(body, since));
  }

  private receiveLogo(account: MemoryAccount, bytes: Uint8Array): Response {
    if (bytes.length > MAX_LOGO_BYTES) return createErrorResponse(413, "payloadTooLarge");
    if (detectImageMimeType(bytes) === null) return createErrorResponse(400, "invalidLogo");
    account.logo = { bytes, hash: calculateHash(bytes) };
    return createJsonResponse({ url: `${this.baseUrl}/media/logo`, hash: account.logo.hash });
  }
}
