import type { Job } from "@layerworth/core/orders/job";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MeshConfirmation } from "@/components/file-import/mesh-confirmation";
import { ReadingFailure, WorkProgress } from "@/components/file-import/reading-states";
import { SlicedConfirmation } from "@/components/file-import/sliced-confirmation";
import { useFileReading } from "@/components/file-import/use-file-reading";
import { Screen } from "@/components/layout/screen";
import { Skeleton } from "@/components/ui/skeleton";
import type { ScreenProps } from "@/navigation/routes";
import { useResultSender } from "@/navigation/screen-results";

export function FileImportScreen({ route, navigation }: ScreenProps<"FileImport">): ReactElement {
  const { file, job } = route.params;
  const { t } = useTranslation();
  const sendResult = useResultSender<"FileImport">();
  const reading = useFileReading(file);
  const close = (): void => navigation.goBack();

  if (reading.status === "ready") {
    const { result, scan } = reading;
    const onConfirm = (importedJob: Job): void => {
      sendResult(importedJob);
      close();
    };
    const props = { fileName: file.name, job, onConfirm };
    return result.kind === "mesh" ? (
      <MeshConfirmation {...props} result={result} />
    ) : (
      <SlicedConfirmation {...props} result={result} scan={scan} />
    );
  }

  return (
    <Screen title={t("fileImport.title")} subtitle={file.name} exit="close">
      {reading.status === "failed" ? (
        <ReadingFailure error={reading.error} onEnterManually={close} />
      ) : (
        <>
          <WorkProgress
            label={t("fileImport.reading")}
            fraction={reading.fraction}
            stop={{ label: t("common.cancel"), onPress: close }}
          />
          <Skeleton heights={[146, 132, 110]} />
        </>
      )}
    </Screen>
  );
}
