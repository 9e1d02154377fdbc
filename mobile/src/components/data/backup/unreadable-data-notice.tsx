import { exportQuarantinedValues } from "@layerworth/core/backup/create-backup";
import { listQuarantinedValues } from "@layerworth/core/storage/quarantine";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useAsyncResult } from "@/hooks/use-async-result";
import { useServices } from "@/services/services-context";

import { useFileShare } from "../use-file-share";

/** Reports the values that the local store kept aside because it could not read them. */
export function UnreadableDataNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { storage, getCurrentTime } = useServices();
  const [result] = useAsyncResult(useCallback(() => listQuarantinedValues(storage), [storage]));
  const values = result.status === "ready" ? result.value : [];
  const share = useFileShare(() => exportQuarantinedValues(values, getCurrentTime()));
  if (values.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title={t("data.backup.unreadable.title", { count: values.length })}
      message={t("data.backup.unreadable.message")}
      action={{ label: t("data.backup.unreadable.share"), onPress: share.run }}
    />
  );
}
