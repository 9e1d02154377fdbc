import type { ImportCounts } from "@layerworth/core/catalog-import/plan/plan-import";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import type { Action } from "@/hooks/use-action";

import { useCountValues } from "../use-count-values";
import type { ImportScope } from "./use-import-action";

interface PreviewFooterProps {
  counts: ImportCounts;
  hasOpenQuestion: boolean;
  importAction: Action<[ImportScope]>;
}

export function PreviewFooter({
  counts,
  hasOpenQuestion,
  importAction,
}: PreviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const getCountValues = useCountValues();
  const { run, isRunning } = importAction;
  const freeCount = counts.create + counts.update;
  const totalCount = freeCount + counts.locked;

  if (hasOpenQuestion || totalCount === 0) {
    const label = t(hasOpenQuestion ? "data.import.answerFirst" : "data.import.nothingToImport");
    return <Button label={label} isDisabled onPress={() => undefined} />;
  }
  return (
    <>
      <Button
        icon={counts.locked > 0 ? Lock : undefined}
        label={t("data.import.importAll", getCountValues(totalCount))}
        isLoading={isRunning}
        onPress={() => run("allRows")}
      />
      {counts.locked > 0 && freeCount > 0 && (
        <Button
          variant="secondary"
          label={t("data.import.importFree", getCountValues(freeCount))}
          isDisabled={isRunning}
          onPress={() => run("freeRows")}
        />
      )}
    </>
  );
}
