import type { RecordStore } from "../storage/record-store";
import {
  type BusinessProfileFields,
  businessProfileSchema,
  DEFAULT_PROFILE,
  ONBOARDING_TIMESTAMP,
  PROFILE_ID,
} from "./business-profile";

/**
 * Stores the profile from onboarding as older than any edit, so that an account's real profile wins
 * over it. A profile that sync has already brought in stays as it is.
 */
export async function saveOnboardingProfile(
  recordStore: RecordStore,
  fields: BusinessProfileFields,
): Promise<void> {
  const { deviceId } = recordStore;
  const record = businessProfileSchema.parse({
    ...DEFAULT_PROFILE,
    ...fields,
    updatedBy: deviceId,
  });
  await recordStore.updateEntries("profile", (entries) => {
    const stored = entries.get(PROFILE_ID)?.record;
    const isReplaceable =
      stored === undefined ||
      (stored.updatedAt === ONBOARDING_TIMESTAMP && stored.updatedBy === deviceId);
    return isReplaceable
      ? [{ record, isPending: true, replacedVersions: [], rejectionErrors: null }]
      : [];
  });
}
