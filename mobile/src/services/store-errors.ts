import { BillingError, type BillingErrorCode } from "./billing";

export const QUERY_TIMEOUT_MS = 15_000;

const ITEM_ALREADY_OWNED = "ERR_PLAY_7";

const CODE_BY_NATIVE_CODE: Record<string, BillingErrorCode> = {
  ERR_STOREKIT_USER_CANCELLED: "cancelled",
  ERR_STOREKIT_PENDING: "pending",
  ERR_STOREKIT_NETWORK_ERROR: "unavailable",
  ERR_STOREKIT_PRODUCT_NOT_FOUND: "unavailable",
  "ERR_PLAY_-1": "unavailable", // SERVICE_DISCONNECTED
  ERR_PLAY_1: "cancelled", // USER_CANCELED
  ERR_PLAY_2: "unavailable", // SERVICE_UNAVAILABLE
  ERR_PLAY_4: "unavailable", // ITEM_UNAVAILABLE
  ERR_PLAY_12: "unavailable", // NETWORK_ERROR
};

function getNativeCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "unknown";
}

export function isAlreadyOwnedError(error: unknown): boolean {
  return getNativeCode(error) === ITEM_ALREADY_OWNED;
}

/** Converts the failure of a call that shows a store sheet. Any unlisted code is a refusal. */
export function convertSheetError(error: unknown): BillingError {
  const nativeCode = getNativeCode(error);
  const code = CODE_BY_NATIVE_CODE[nativeCode] ?? "refused";
  return new BillingError(code, `The store rejected with code ${nativeCode}`, { cause: error });
}

/** Awaits a call that shows no sheet. Any failure, and the timeout, mean an unavailable store. */
export async function awaitQuery<T>(query: Promise<T>): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No response within QUERY_TIMEOUT_MS ${QUERY_TIMEOUT_MS}`)),
      QUERY_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([query, timeout]);
  } catch (error) {
    const message = `The store query failed with code ${getNativeCode(error)}`;
    throw new BillingError("unavailable", message, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
