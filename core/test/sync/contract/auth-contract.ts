import { createApiClient } from "../../../src/api/api-client";
import {
  deleteAccount,
  requestSignInCode,
  revokeSessions,
  verifySignInCode,
} from "../../../src/sync/requests/auth-requests";
import type { Connection } from "../../../src/sync/requests/send-request";
import { pullPage, pushBatch } from "../../../src/sync/requests/sync-requests";
import { buildMaterial } from "../../builders";
import type { SyncBackend } from "../sync-backend";
import { generateEmail } from "../test-device";

const INVALID_CODE = { kind: "invalid", code: "invalidCode" };
const UNAUTHORIZED = { kind: "unauthorized", code: "notAuthenticated" };

function connectAnonymously({ baseUrl, fetch }: SyncBackend): Connection {
  return { apiClient: createApiClient({ baseUrl, fetch }) };
}

export async function connectAccount(backend: SyncBackend, email = generateEmail()) {
  const connection = connectAnonymously(backend);
  await requestSignInCode(connection, email);
  const { token } = await verifySignInCode(connection, email, await backend.readLatestCode(email));
  return { ...connection, token };
}

export function describeAuthContract(getBackend: () => SyncBackend) {
  async function sendCode() {
    const connection = connectAnonymously(getBackend());
    const email = generateEmail();
    await requestSignInCode(connection, email);
    const code = await getBackend().readLatestCode(email);
    return { connection, email, code, wrongCode: code === "000000" ? "000001" : "000000" };
  }

  describe("sign-in contract", () => {
    it("refuses a malformed address", async () => {
      const request = requestSignInCode(connectAnonymously(getBackend()), "studio@");

      await expect(request).rejects.toMatchObject({ kind: "invalid", code: "invalidEmail" });
    });

    it("ignores the case of an address", async () => {
      const { connection, email, code } = await sendCode();

      const { account } = await verifySignInCode(connection, ` ${email.toUpperCase()}`, code);

      expect(account.email).toBe(email);
    });

    it("answers a wrong code with 400, not 401", async () => {
      const { connection, email, wrongCode } = await sendCode();

      const request = verifySignInCode(connection, email, wrongCode);

      await expect(request).rejects.toMatchObject(INVALID_CODE);
    });

    it("accepts a code once", async () => {
      const { connection, email, code } = await sendCode();
      await verifySignInCode(connection, email, code);

      await expect(verifySignInCode(connection, email, code)).rejects.toMatchObject(INVALID_CODE);
    });

    it("refuses the right code after five wrong ones", async () => {
      const { connection, email, code, wrongCode } = await sendCode();
      for (let attempt = 0; attempt < 5; attempt += 1) {
        await verifySignInCode(connection, email, wrongCode).catch(() => undefined);
      }

      await expect(verifySignInCode(connection, email, code)).rejects.toMatchObject(INVALID_CODE);
    });

    it("answers an unknown token with 401", async () => {
      const connection = { ...connectAnonymously(getBackend()), token: "unknown" };

      await expect(pullPage(connection, null)).rejects.toMatchObject(UNAUTHORIZED);
    });

    it("signs out one device and leaves the other", async () => {
      const email = generateEmail();
      const first = await connectAccount(getBackend(), email);
      const second = await connectAccount(getBackend(), email);

      await revokeSessions(first, { everywhere: false });

      await expect(pullPage(first, null)).rejects.toMatchObject(UNAUTHORIZED);
      await expect(pullPage(second, null)).resolves.toMatchObject({ hasMore: false });
    });

    it("signs out everywhere", async () => {
      const email = generateEmail();
      const first = await connectAccount(getBackend(), email);
      const second = await connectAccount(getBackend(), email);

      await revokeSessions(first, { everywhere: true });

      await expect(pullPage(second, null)).rejects.toMatchObject(UNAUTHORIZED);
    });

    it("starts empty, with a new epoch, after the account was deleted", async () => {
      const email = generateEmail();
      const connection = await connectAccount(getBackend(), email);
      await pushBatch(connection, { materials: [buildMaterial()] });
      const { syncEpoch } = await pullPage(connection, null);

      await deleteAccount(connection);

      const page = await pullPage(await connectAccount(getBackend(), email), null);
      expect(page.records.materials).toEqual([]);
      expect(page.syncEpoch).not.toBe(syncEpoch);
    });
  });
}
