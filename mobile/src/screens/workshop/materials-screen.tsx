import type { Tone } from "@layerworth/core/theme/tokens";
import type { SpoolLevel } from "@layerworth/core/workshop/spool-levels";
import Disc from "lucide-react-native/icons/disc";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { LockedBadge } from "@/components/billing/locked-notice";
import { Badge } from "@/components/ui/badge";
import { ListCard } from "@/components/ui/list-card";
import { Text } from "@/components/ui/text";
import { type RecordCardProps, RecordList } from "@/components/workshop/record-list";
import { SpoolRing } from "@/components/workshop/spool-ring";
import { useSpoolLevels } from "@/hooks/use-spool-levels";
import { useFormatter } from "@/i18n/locale-provider";
import { useProfile } from "@/store/stores-context";

const TONE_BY_STATUS = {
  low: "warning",
  short: "danger",
  empty: "danger",
} as const satisfies Record<string, Tone>;

function MaterialCard({ record, isLocked, onPress }: RecordCardProps<SpoolLevel>): ReactElement {
  const { material, gramsLeft, queuedGrams, fillFraction, status } = record;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = useProfile();
  const stockBadge = status !== "ok" && (
    <Badge tone={TONE_BY_STATUS[status]} label={t(`workshop.materials.status.${status}`)} />
  );

  return (
    <ListCard
      title={material.name}
      subtitle={`${material.type} · ${formatter.formatRate(material.pricePerKg, currency)}/kg`}
      leading={<SpoolRing colour={material.colour} fraction={fillFraction} />}
      accessory={isLocked ? <LockedBadge /> : stockBadge}
      footerStart={
        <Text variant="bodyStrong" isMono>
          {t("workshop.materials.gramsLeft", { grams: formatter.formatGrams(gramsLeft) })}
        </Text>
      }
      footerEnd={
        queuedGrams > 0 && (
          <Text variant="caption" tone="neutral">
            {t("workshop.materials.queued", { grams: formatter.formatGrams(queuedGrams) })}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}

export function MaterialsScreen(): ReactElement {
  const levels = useSpoolLevels();
  const levelById = useMemo(
    () => new Map(levels.map((level) => [level.material.id, level])),
    [levels],
  );

  return (
    <RecordList
      collection="materials"
      icon={Disc}
      renderCard={(props) => <MaterialCard {...props} record={levelById.get(props.record.id)!} />}
    />
  );
}
