import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

interface ConfirmFooterProps {
  /** Why the values cannot be used, if they cannot. */
  problem: string | undefined;
  onConfirm: () => void;
}

export function ConfirmFooter({ problem, onConfirm }: ConfirmFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {problem !== undefined && (
        <Text variant="caption" tone="danger" aria-live="polite">
          {problem}
        </Text>
      )}
      <Button
        label={t("fileImport.confirm")}
        isDisabled={problem !== undefined}
        onPress={onConfirm}
      />
    </>
  );
}
