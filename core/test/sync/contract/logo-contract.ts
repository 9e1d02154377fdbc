import { downloadLogo, uploadLogo } from "../../../src/sync/requests/logo-requests";
import { pullPage } from "../../../src/sync/requests/sync-requests";
import { SQUARE_LOGO } from "../logo-samples";
import { calculateHash } from "../memory-logo-store";
import type { SyncBackend } from "../sync-backend";
import { connectAccount } from "./auth-contract";

export function describeLogoContract(getBackend: () => SyncBackend) {
  describe("logo contract", () => {
    it("returns the uploaded bytes unchanged", async () => {
      const connection = await connectAccount(getBackend());

      await uploadLogo(connection, SQUARE_LOGO);

      expect(await downloadLogo(connection)).toEqual(SQUARE_LOGO);
    });

    it("names the stored logo's hash in each pull", async () => {
      const connection = await connectAccount(getBackend());
      expect((await pullPage(connection, null)).logoHash).toBeNull();

      await uploadLogo(connection, SQUARE_LOGO);

      expect((await pullPage(connection, null)).logoHash).toBe(calculateHash(SQUARE_LOGO));
    });

    it("refuses a file that is no image", async () => {
      const connection = await connectAccount(getBackend());

      const request = uploadLogo(connection, new TextEncoder().encode("<svg/>"));

      await expect(request).rejects.toMatchObject({ kind: "invalid", code: "invalidLogo" });
    });

    it("does not serve one account's logo to another", async () => {
      await uploadLogo(await connectAccount(getBackend()), SQUARE_LOGO);

      const request = downloadLogo(await connectAccount(getBackend()));

      await expect(request).rejects.toMatchObject({ status: 404 });
    });
  });
}
