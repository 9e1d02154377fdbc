import type { ExportedFile } from "@layerworth/core/spreadsheet-export/export-table";
import { useTranslation } from "react-i18next";

import { type Action, useAction } from "@/hooks/use-action";
import { useServices } from "@/services/services-context";

/** Creates a file and opens the share sheet with it. */
export function useFileShare(createFile: () => ExportedFile | Promise<ExportedFile>): Action<[]> {
  const { t } = useTranslation();
  const { shareService } = useServices();
  return useAction(async () => {
    const { fileName, mimeType, bytes } = await createFile();
    await shareService.shareFile({ fileName, mimeType, content: bytes });
  }, t("data.shareFailed"));
}
