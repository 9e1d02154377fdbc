import type { RecordMetadata } from "@layerworth/core/records/record-metadata";
import { ONBOARDING_TIMESTAMP } from "@layerworth/core/workshop/business-profile";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/locale-provider";
import { useStores } from "@/store/stores-context";

/** Says where and when a version was made. */
export function useVersionOrigin(version: RecordMetadata): { device: string; time: string } {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOwnVersion = version.updatedBy === useStores().recordStore.deviceId;
  return {
    device: isOwnVersion ? t("sync.replaced.thisPhone") : t("sync.replaced.otherDevice"),
    time:
      version.updatedAt === ONBOARDING_TIMESTAMP
        ? t("sync.replaced.duringSetup")
        : formatter.formatDateTime(version.updatedAt),
  };
}
