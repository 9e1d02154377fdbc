import { FREE_LIMITS, type PaywallReason } from "@layerworth/core/entitlements/limits";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Blend from "lucide-react-native/icons/blend";
import Boxes from "lucide-react-native/icons/boxes";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Disc from "lucide-react-native/icons/disc";
import FileCheck from "lucide-react-native/icons/file-check";
import Layers from "lucide-react-native/icons/layers";
import LockOpen from "lucide-react-native/icons/lock-open";
import Palette from "lucide-react-native/icons/palette";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/icon-tile";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

export type PaywallTopic = PaywallReason | "upgrade" | "renew" | "change";

const ICON_BY_TOPIC: Record<PaywallTopic, LucideIcon> = {
  printers: Layers,
  materials: Disc,
  orders: ClipboardList,
  jobs: Boxes,
  materialLines: Palette,
  purge: Blend,
  cleanPdf: FileCheck,
  upgrade: BadgeCheck,
  renew: LockOpen,
  change: ArrowLeftRight,
};

export function PaywallHeading({ topic }: { topic: PaywallTopic }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Row gap="md">
        <IconTile icon={ICON_BY_TOPIC[topic]} />
        <Text role="heading" variant="heading" fill maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          {t(`billing.topics.${topic}.title`)}
        </Text>
      </Row>
      <Text tone="neutral">{t(`billing.topics.${topic}.message`, FREE_LIMITS)}</Text>
    </Stack>
  );
}
