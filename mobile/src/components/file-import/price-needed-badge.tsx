import { isLineUnpriced } from "@layerworth/core/calculator/missing-value";
import type { MaterialLine } from "@layerworth/core/orders/job";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";

export function PriceNeededBadge({ lines }: { lines: MaterialLine[] }): ReactElement | null {
  const { t } = useTranslation();
  if (!lines.some(isLineUnpriced)) return null;
  return <Badge tone="warning" label={t("fileImport.priceNeeded")} />;
}
