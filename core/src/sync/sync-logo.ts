import { PROFILE_ID } from "../workshop/business-profile";
import { downloadLogo, uploadLogo } from "./requests/logo-requests";
import { isRequestError } from "./requests/request-error";
import type { SyncContext } from "./sync-context";

export type LogoStatus = "synced" | "uploadFailed" | "uploadRejected" | "notDownloaded";

async function attemptTransfer(
  transferLogo: () => Promise<LogoStatus>,
  getFailureStatus: (error: unknown) => LogoStatus,
): Promise<LogoStatus> {
  try {
    return await transferLogo();
  } catch (error) {
    if (isRequestError(error, "unauthorized", "cancelled")) throw error;
    return getFailureStatus(error);
  }
}

/**
 * Copies the logo that the profile names to whichever side lacks it. No progress is stored: each
 * sync compares the hashes again, which also retries a failed transfer.
 */
export async function syncLogo(
  { connection, recordStore, logoStore }: SyncContext,
  serverLogoHash: string | null,
): Promise<LogoStatus> {
  const entry = recordStore.state.getState().entries.profile.get(PROFILE_ID);
  // A pending profile may still lose a conflict, so its logo must not replace the account's yet.
  if (!entry || entry.isPending || entry.record.logoHash === null) return "synced";

  const { logoHash } = entry.record;
  const bytes = await logoStore.readLogo(logoHash);
  if (logoHash !== serverLogoHash) {
    if (bytes === null) return "notDownloaded";
    return attemptTransfer(
      () => uploadLogo(connection, bytes).then(() => "synced"),
      (error) => (isRequestError(error, "invalid", "tooLarge") ? "uploadRejected" : "uploadFailed"),
    );
  }
  if (bytes !== null) return "synced";
  return attemptTransfer(
    async () => {
      const downloadedHash = await logoStore.saveLogo(await downloadLogo(connection));
      return downloadedHash === logoHash ? "synced" : "notDownloaded";
    },
    () => "notDownloaded",
  );
}
