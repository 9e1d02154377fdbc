import type { Tone } from "@layerworth/core/theme/tokens";
import type { SpoolLevel } from "@layerworth/core/workshop/spool-levels";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../ui/badge";

const STOCK_TONES: Record<SpoolLevel["status"], Tone> = {
  ok: "success",
  low: "warning",
  short: "danger",
  empty: "danger",
};

export function StockBadge({ status }: Pick<SpoolLevel, "status">): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STOCK_TONES[status]}>{t(`materials.status.${status}`)}</Badge>;
}
