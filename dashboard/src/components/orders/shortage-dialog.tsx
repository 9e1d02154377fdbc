import type { StockShortage } from "@layerworth/core/workshop/stock-shortage";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../i18n/locale-provider";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { Swatch } from "../ui/swatch";
import { TitleBlock } from "../ui/title-block";

interface ShortageDialogProps {
  shortages: readonly StockShortage[];
  onConfirm(): void;
  onCancel(): void;
}

export function ShortageDialog({ shortages, onConfirm, onCancel }: ShortageDialogProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ConfirmDialog
      title={t("shortage.title")}
      description={t("shortage.description")}
      confirmLabel={t("shortage.confirm")}
      variant="primary"
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <ul className="divide-y rounded-card border bg-background">
        {shortages.map(({ material, requiredGrams, gramsLeft }) => (
          <li key={material.id} className="px-3 py-2">
            <TitleBlock
              leading={<Swatch colour={material.colour} />}
              title={material.name}
              caption={t("shortage.amounts", {
                required: formatter.formatGrams(requiredGrams),
                left: formatter.formatGrams(gramsLeft),
              })}
            />
          </li>
        ))}
      </ul>
    </ConfirmDialog>
  );
}
