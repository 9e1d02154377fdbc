import { calculateMachineLoad } from "@layerworth/core/orders/machine-load";
import { SPACING } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import Bolt from "lucide-react-native/icons/bolt";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Disc from "lucide-react-native/icons/disc";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Layers from "lucide-react-native/icons/layers";
import Store from "lucide-react-native/icons/store";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { Badge } from "@/components/ui/badge";
import { useCardStyle } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { LinkRow, RowGroup } from "@/components/ui/link-row";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SpoolRing } from "@/components/workshop/spool-ring";
import { useSpoolLevels } from "@/hooks/use-spool-levels";
import { useFormatter } from "@/i18n/locale-provider";
import { useRootNavigation } from "@/navigation/routes";
import { useAllRecords, useProfile, useRecords } from "@/store/stores-context";

const PREVIEW_SPOOL_COUNT = 5;

interface EntryCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  count?: number;
  children?: ReactNode;
  onPress: () => void;
}

function EntryCard({
  icon,
  title,
  description,
  count,
  children,
  onPress,
}: EntryCardProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Touchable onPress={onPress} style={[useCardStyle(), { padding: SPACING.md }]}>
      <Stack>
        <Row gap="md">
          <IconTile icon={icon} />
          <Stack gap="none" fill>
            <Text variant="title">{title}</Text>
            <Text variant="caption" tone="neutral">
              {description}
            </Text>
          </Stack>
          {count !== undefined && (
            <Text variant="heading" isMono tone={count === 0 ? "neutral" : undefined}>
              {formatter.formatNumber(count)}
            </Text>
          )}
          <Icon icon={ChevronRight} tone="neutral" size={18} />
        </Row>
        {children ? <Divider /> : null}
        {children}
      </Stack>
    </Touchable>
  );
}

export function WorkshopScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const profile = useProfile();
  const printers = useRecords("printers");
  const hardware = useRecords("hardware");
  const spools = useSpoolLevels();
  const { queuedHours } = calculateMachineLoad(useAllRecords("orders"), printers);
  const lowSpoolCount = spools.filter((spool) => spool.status !== "ok").length;

  return (
    <Screen title={t("common.tabs.workshop")} subtitle={profile.name || undefined} exit="none">
      <EntryCard
        icon={Layers}
        title={t("shared.collection.printers")}
        description={
          queuedHours > 0
            ? t("workshop.printers.queued", { hours: formatter.formatHours(queuedHours) })
            : t("workshop.printers.description")
        }
        count={printers.length}
        onPress={() => navigation.navigate("Printers")}
      />
      <EntryCard
        icon={Disc}
        title={t("shared.collection.materials")}
        description={t("workshop.materials.description")}
        count={spools.length}
        onPress={() => navigation.navigate("Materials")}
      >
        {spools.length > 0 && (
          <Row wrap justify="space-between">
            <Row gap="xs">
              {spools.slice(0, PREVIEW_SPOOL_COUNT).map(({ material, fillFraction }) => (
                <SpoolRing
                  key={material.id}
                  colour={material.colour}
                  fraction={fillFraction}
                  size={32}
                />
              ))}
            </Row>
            {lowSpoolCount > 0 && (
              <Badge tone="warning" label={t("workshop.materials.lowCount", { lowSpoolCount })} />
            )}
          </Row>
        )}
      </EntryCard>
      <EntryCard
        icon={Bolt}
        title={t("shared.collection.hardware")}
        description={t("workshop.hardware.description")}
        count={hardware.length}
        onPress={() => navigation.navigate("Hardware")}
      />
      <EntryCard
        icon={Store}
        title={t("shared.collection.profile")}
        description={t("workshop.business.description")}
        onPress={() => navigation.navigate("BusinessRates")}
      >
        <Stack gap="sm">
          <DetailRow
            label={t("workshop.business.laborRate")}
            value={`${formatter.formatRate(profile.laborRate, profile.currency)}/h`}
          />
          <DetailRow
            label={t("workshop.business.kwhPrice")}
            value={`${formatter.formatRate(profile.kwhPrice, profile.currency)}/kWh`}
          />
          <DetailRow
            label={t("workshop.business.taxPct")}
            value={formatter.formatPercentage(profile.taxPct)}
          />
        </Stack>
      </EntryCard>
      <RowGroup>
        <LinkRow
          icon={FileSpreadsheet}
          title={t("workshop.importSpreadsheet")}
          description={t("workshop.importSpreadsheetHint")}
          onPress={() => navigation.navigate("SpreadsheetImport", { target: "mixed" })}
        />
      </RowGroup>
    </Screen>
  );
}
